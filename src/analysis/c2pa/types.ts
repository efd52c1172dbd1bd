import type { AiInvolvement } from "../Evidence";
import type { MetadataField } from "../MediaMetadata";

export type SignatureStatus = "valid" | "invalid" | "unchecked";
export type BindingStatus = "match" | "mismatch" | "unchecked";
export type SignerStatus = "trusted" | "unknown" | "expired";

/** A value of the active manifest or of an ingredient, as input to the signature rules. */
export interface ManifestField extends MetadataField {
  /** What a match would mean for the file, from the action and the ingredient's relationship. */
  involvement: AiInvolvement;
  /** The action's software agent, or else the manifest's claim generator. */
  agentName: string | null;
}

export interface CredentialsAction {
  /** Such as `c2pa.created`. */
  action: string;
  agentName: string | null;
  /** The last path segment of the digital source type. */
  sourceType: string | null;
  /** ISO 8601. */
  time: string | null;
}

export interface CredentialsReport {
  /** The COSE signature and the assertion hashes. */
  signatureStatus: SignatureStatus;
  /** The hash of the file's content. */
  bindingStatus: BindingStatus;
  signerStatus: SignerStatus;
  /** From the leaf certificate's subject. It is only a claim unless `signerStatus` is trusted. */
  signerName: string | null;
  /** ISO 8601, from a verified timestamp. */
  signedAt: string | null;
  /** The actions of the ingredients and of the active manifest, oldest first. */
  actions: CredentialsAction[];
}

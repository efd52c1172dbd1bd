import type { Hasher } from "../bytes/Hasher";
import type { CheckCancellation } from "../cancellation";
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
  /** The action's own description, such as `Applied imperceptible SynthID watermark.` */
  description?: string;
  /**
   * The manifest that states the action verifies as the active one does, so the credentials
   * state applies to the action. If false, the action is unverified in every state.
   */
  isConfirmed: boolean;
}

export interface CredentialsReport {
  /** The COSE signature and the assertion hashes. */
  signatureStatus: SignatureStatus;
  /** The hash of the content. It is `unchecked` unless `signatureStatus` is `valid`. */
  bindingStatus: BindingStatus;
  signerStatus: SignerStatus;
  /** From the leaf certificate's subject. It is only a claim unless `signerStatus` is trusted. */
  signerName: string | null;
  /** ISO 8601, from a verified timestamp. */
  signedAt: string | null;
  /** The actions of the ingredients and of the active manifest, oldest first. */
  actions: CredentialsAction[];
  /** The active manifest names an earlier version or a part. Absent in earlier checks. */
  hasIngredients?: boolean;
  /** The binding fails, and the location fields are zeroed as Android's picker leaves them. */
  isLocationRemoved?: boolean;
  /** The credentials belong to a picture or an attachment of a PDF, not to the document. */
  isEmbedded?: boolean;
  /** The page of that picture. */
  pageNumber?: number;
  /** The file name of that attachment. */
  attachmentName?: string;
}

export interface ValidationContext {
  hasher: Hasher;
  checkCancellation: CheckCancellation;
}

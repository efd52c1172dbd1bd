import type { ByteSource } from "../bytes/ByteSource";
import type { NamedBox } from "../MediaMetadata";
import { findBoundManifest } from "./binding/findBoundManifest";
import { validateBinding } from "./binding/validateBinding";
import { listActionHistory, MAX_REPORTED_TEXT_LENGTH } from "./manifest/listActionHistory";
import type { Manifest, ManifestStore } from "./ManifestStore";
import { readClaimSignature } from "./signature/readClaimSignature";
import { verifyClaimSignature } from "./signature/verifyClaimSignature";
import { verifyHashedUris } from "./signature/verifyHashedUris";
import { validateSigner } from "./trust/validateSigner";
import type { BindingStatus, CredentialsReport } from "./types";
import type { ValidationContext } from "./ValidationContext";

interface ValidationRequest extends ValidationContext {
  store: ManifestStore;
  /** The file that `hasher.hashSegments` reads. If null, the binding is `unchecked`. */
  source: ByteSource | null;
  listBoxes?: () => Promise<NamedBox[]>;
}

type SignatureReport = Omit<CredentialsReport, "bindingStatus" | "actions">;

/** Validates the active manifest offline. Malformed input gives a status, never a rejection. */
export async function validateCredentials(request: ValidationRequest): Promise<CredentialsReport> {
  // The file is hashed on a native thread while JavaScript verifies the signatures.
  const [bindingStatus, signatureReport] = await Promise.all([
    validateContent(request),
    validateSignature(request.store.activeManifest, request),
  ]);
  return { ...signatureReport, bindingStatus, actions: listActionHistory(request.store) };
}

async function validateContent(request: ValidationRequest): Promise<BindingStatus> {
  const { store, source, ...context } = request;
  if (!source) return "unchecked";
  const manifest = await findBoundManifest(store, context);
  if (!manifest) return "unchecked";
  const hasUpdateManifest = store.activeManifest.isUpdate;
  return validateBinding(manifest, { ...context, source, hasUpdateManifest });
}

async function validateSignature(
  manifest: Manifest,
  context: ValidationContext,
): Promise<SignatureReport> {
  const claimSignature = readClaimSignature(manifest);
  const subject = claimSignature?.signer.subject;
  const signerName =
    (subject?.organization ?? subject?.commonName)?.slice(0, MAX_REPORTED_TEXT_LENGTH) ?? null;

  const claimStatus = await verifyClaimSignature(claimSignature, context);
  if (!claimSignature || claimStatus !== "valid") {
    // Certificates are public, so one that did not sign the claim says nothing about the signer.
    return { signatureStatus: claimStatus, signerStatus: "unknown", signerName, signedAt: null };
  }
  const signatureStatus = await verifyHashedUris(manifest.assertions, manifest.claim, context);
  return { signatureStatus, signerName, ...(await validateSigner(claimSignature, context)) };
}

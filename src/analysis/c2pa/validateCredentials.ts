import type { Asset } from "./binding/Asset";
import { type BindingReport, validateBinding } from "./binding/validateBinding";
import { listActionHistory, MAX_REPORTED_TEXT_LENGTH } from "./manifest/actions";
import { verifyHashedUris } from "./manifest/hashedUris";
import { listIngredients } from "./manifest/ingredients";
import type { Manifest, ManifestStore } from "./ManifestStore";
import {
  type ClaimSignature,
  readClaimSignature,
  verifyClaimSignature,
} from "./signature/claimSignature";
import { type SignerReport, validateSigner } from "./trust/validateSigner";
import type { CredentialsReport, SignatureStatus, ValidationContext } from "./types";
import { listConfirmedManifests, verifyIngredientLinks } from "./validateIngredients";

interface SignatureValidation extends SignerReport {
  signatureStatus: SignatureStatus;
  /** The manifests whose assertions the active manifest's signature covers. */
  signedManifests: Set<Manifest>;
  confirmedManifests: Set<Manifest>;
}

const UNCHECKED_BINDING: BindingReport = { bindingStatus: "unchecked" };

/**
 * Validates `store` offline against `asset`, or without a hard binding if `asset` is null.
 * Malformed input gives a status, never a rejection.
 */
export async function validateCredentials(
  store: ManifestStore,
  asset: Asset | null,
  context: ValidationContext,
): Promise<CredentialsReport> {
  const { activeManifest } = store;
  const claimSignature = readClaimSignature(activeManifest);
  const boundManifest = findBoundManifest(store);
  // The file is hashed on a native thread while JavaScript verifies the signatures.
  const [binding, { signedManifests, confirmedManifests, ...statuses }] = await Promise.all([
    asset &&
      validateBinding(boundManifest, { ...asset, hasUpdateManifest: activeManifest.isUpdate }),
    validateSignatures(store, claimSignature, context),
  ]);
  const subject = claimSignature?.signer.subject;
  const signerName = subject?.organization ?? subject?.commonName;
  return {
    ...statuses,
    // Anyone can compute the hash of other content, so only a signed hash is reported.
    ...(binding && signedManifests.has(boundManifest) ? binding : UNCHECKED_BINDING),
    signerName: signerName?.slice(0, MAX_REPORTED_TEXT_LENGTH) ?? null,
    actions: listActionHistory(store, confirmedManifests),
    hasIngredients: listIngredients(store, activeManifest).length > 0,
  };
}

/** Finds the manifest with the hard binding: the active one, or the parent of an update. */
function findBoundManifest(store: ManifestStore): Manifest {
  const updates = new Set<Manifest>();
  let manifest = store.activeManifest;
  while (manifest.isUpdate && !updates.has(manifest)) {
    updates.add(manifest);
    const parent = listIngredients(store, manifest).find((ingredient) => ingredient.isParent);
    manifest = parent?.manifest ?? manifest;
  }
  return manifest;
}

async function validateSignatures(
  store: ManifestStore,
  claimSignature: ClaimSignature | null,
  context: ValidationContext,
): Promise<SignatureValidation> {
  const { activeManifest } = store;
  const claimStatus = await verifyClaimSignature(claimSignature, context);
  if (!claimSignature || claimStatus === "invalid") return createFailedValidation("invalid");
  const hashStatus = await verifyHashedUris(
    activeManifest.assertions,
    activeManifest.claim,
    context,
  );
  if (hashStatus !== "valid") return createFailedValidation(hashStatus);
  if (claimStatus !== "valid") return createFailedValidation(claimStatus);
  const links = await verifyIngredientLinks(store, context);
  if (!links) return createFailedValidation("invalid");

  const signer = await validateSigner(claimSignature, context);
  const isTrusted = signer.signerStatus === "trusted";
  return {
    signatureStatus: "valid",
    ...signer,
    signedManifests: new Set([activeManifest, ...links.keys()]),
    confirmedManifests: await listConfirmedManifests(activeManifest, isTrusted, links, context),
  };
}

/** Certificates are public, so one that did not sign all of the store is not reported as trusted. */
function createFailedValidation(signatureStatus: SignatureStatus): SignatureValidation {
  return {
    signatureStatus,
    signerStatus: "unknown",
    signedAt: null,
    signedManifests: new Set(),
    confirmedManifests: new Set(),
  };
}

import { MAX_NESTING_DEPTH } from "../../limits";
import type { UnknownRecord } from "../encoding/values";
import { listIngredients, type Ingredient } from "../manifest/listIngredients";
import { isHashAssertion } from "../manifest/readManifest";
import type { Manifest, ManifestStore } from "../ManifestStore";
import { readClaimSignature } from "../signature/readClaimSignature";
import { verifyClaimSignature } from "../signature/verifyClaimSignature";
import { verifyHashedUris } from "../signature/verifyHashedUris";
import type { ValidationContext } from "../ValidationContext";

/**
 * Finds the manifest whose hard binding covers the file: the active one, or the first standard
 * parent of an update manifest. Returns null if the update does not authenticate that binding.
 */
export async function findBoundManifest(
  store: ManifestStore,
  context: ValidationContext,
): Promise<Manifest | null> {
  let manifest = store.activeManifest;
  for (let depth = 0; depth < MAX_NESTING_DEPTH; depth++) {
    if (!manifest.isUpdate) return manifest;
    const parent = listIngredients(store, manifest).find((ingredient) => ingredient.isParent);
    if (!parent?.manifest || !(await isParentIntact(manifest, parent, context))) return null;
    manifest = parent.manifest;
  }
  return null;
}

async function isParentIntact(
  update: Manifest,
  { manifest: parent, manifestReference, signatureReference }: Ingredient,
  context: ValidationContext,
): Promise<boolean> {
  if (!parent) return false;
  const isReferenced = async (
    hashedBytes: Uint8Array,
    reference: UnknownRecord,
  ): Promise<boolean> =>
    (await verifyHashedUris([{ reference, hashedBytes }], update.claim, context)) === "valid";
  if (await isReferenced(parent.hashedBytes, manifestReference)) return true;

  // Early writers hash only the claim, and a redaction leaves only the signature's hash intact.
  const isClaimIntact =
    (await isReferenced(parent.claimBytes, manifestReference)) ||
    ((await isReferenced(parent.hashedSignatureBytes, signatureReference)) &&
      (await verifyClaimSignature(readClaimSignature(parent), context)) === "valid");
  const bindings = parent.assertions.filter(isHashAssertion);
  return isClaimIntact && (await verifyHashedUris(bindings, parent.claim, context)) === "valid";
}

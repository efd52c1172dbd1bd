import { toArray, type UnknownRecord } from "./encoding/values";
import { getAssertionLabel, getManifestLabel, verifyHashedUris } from "./manifest/hashedUris";
import { type Ingredient, listIngredients } from "./manifest/ingredients";
import {
  type Assertion,
  isHashAssertion,
  type Manifest,
  type ManifestStore,
} from "./ManifestStore";
import { readClaimSignature, verifyClaimSignature } from "./signature/claimSignature";
import { isSignerTrusted } from "./trust/validateSigner";
import type { SignatureStatus, ValidationContext } from "./types";

/** Each costs up to three signature verifications. Further manifests stay unconfirmed. */
const MAX_CONFIRMED_MANIFEST_COUNT = 32;
/** Each hashes a whole manifest. With more, the store is invalid. */
const MAX_FAILED_LINK_COUNT = 32;

/** Maps the manifest of an ingredient to the manifest that hashes it, in breadth-first order. */
export type IngredientLinks = Map<Manifest, Manifest>;

/**
 * Follows the hashed URIs from the active manifest and lists the manifests that they authenticate.
 * Returns null if one was removed, replaced or edited after it was hashed.
 */
export async function verifyIngredientLinks(
  store: ManifestStore,
  context: ValidationContext,
): Promise<IngredientLinks | null> {
  const links: IngredientLinks = new Map();
  const redactions = new Set<Assertion>();
  // A link that fails without a redaction can pass once the manifest that declares it is reached.
  const failedManifests: Manifest[] = [];
  const passedManifests = new Set<Manifest>();
  // Iteration over a Set includes the entries that are added meanwhile.
  const manifests = new Set([store.activeManifest]);
  for (const manifest of manifests) {
    for (const assertion of listRedactedAssertions(store, manifest)) redactions.add(assertion);
    for (const ingredient of listIngredients(store, manifest)) {
      if (!ingredient.manifestLabel || ingredient.hasRecordedFailure) continue;
      if (!ingredient.manifest) return null;
      if (manifests.has(ingredient.manifest)) continue;
      const link = { ...ingredient, manifest: ingredient.manifest, claim: manifest.claim };
      const status = await verifyLink(link, redactions, context);
      if (status === "invalid") failedManifests.push(ingredient.manifest);
      else passedManifests.add(ingredient.manifest);
      if (failedManifests.length > MAX_FAILED_LINK_COUNT) return null;
      if (status !== "valid") continue;
      manifests.add(ingredient.manifest);
      links.set(ingredient.manifest, manifest);
    }
  }
  return failedManifests.every((manifest) => passedManifests.has(manifest)) ? links : null;
}

/**
 * Selects the manifests whose statements count as those of `activeManifest` do. A trusted signer
 * confers no trust on an untrusted one, which can itself attach any trusted manifest.
 */
export async function listConfirmedManifests(
  activeManifest: Manifest,
  isActiveTrusted: boolean,
  links: IngredientLinks,
  context: ValidationContext,
): Promise<Set<Manifest>> {
  const confirmedManifests = new Set([activeManifest]);
  for (const [manifest, referrer] of [...links].slice(0, MAX_CONFIRMED_MANIFEST_COUNT)) {
    const signature = confirmedManifests.has(referrer) && readClaimSignature(manifest);
    const isConfirmed =
      signature &&
      (await isSignerTrusted(signature, context)) === isActiveTrusted &&
      (await verifyClaimSignature(signature, context)) === "valid";
    if (isConfirmed) confirmedManifests.add(manifest);
  }
  return confirmedManifests;
}

interface Link extends Ingredient {
  manifest: Manifest;
  /** Of the manifest that uses the ingredient. It supplies the default hash algorithm. */
  claim: UnknownRecord;
}

/** The status is `unchecked` if the manifest was already invalid when it was hashed. */
async function verifyLink(
  { manifest, manifestReference, signatureReference, claim }: Link,
  redactions: Set<Assertion>,
  context: ValidationContext,
): Promise<SignatureStatus> {
  const verifyReference = (
    reference: UnknownRecord,
    hashedBytes: Uint8Array,
  ): Promise<SignatureStatus> => verifyHashedUris([{ reference, hashedBytes }], claim, context);
  const assertions = manifest.assertions.filter((assertion) => !redactions.has(assertion));
  const assertionStatus = await verifyHashedUris(assertions, manifest.claim, context);

  const manifestStatus = await verifyReference(manifestReference, manifest.hashedBytes);
  if (manifestStatus !== "invalid")
    return assertionStatus === "valid" ? manifestStatus : "unchecked";
  // Early writers hash only the claim.
  if ((await verifyReference(manifestReference, manifest.claimBytes)) === "valid") {
    return assertionStatus;
  }
  // After a redaction only the hash of the signature holds, which versions 1 and 2 lack.
  if (!signatureReference.hash) {
    return assertions.length < manifest.assertions.length ? "unchecked" : "invalid";
  }
  const isClaimSigned =
    (await verifyReference(signatureReference, manifest.hashedSignatureBytes)) === "valid" &&
    (await verifyClaimSignature(readClaimSignature(manifest), context)) === "valid";
  return isClaimSigned ? assertionStatus : "invalid";
}

/** Lists the blank, redactable assertions that an authenticated `claim` declares as redacted. */
function listRedactedAssertions(store: ManifestStore, { claim }: Manifest): Assertion[] {
  return toArray(claim.redacted_assertions)
    .flatMap((url) => {
      const manifest = store.manifestsByLabel.get(getManifestLabel({ url }) ?? "");
      const label = getAssertionLabel({ url });
      return manifest?.assertions.find((assertion) => assertion.label === label) ?? [];
    })
    .filter((assertion) => assertion.baseLabel !== "c2pa.actions" && !isHashAssertion(assertion))
    .filter((assertion) => Object.keys(assertion.content).length === 0);
}

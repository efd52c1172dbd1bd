import { toRecord, toText, type UnknownRecord } from "../encoding/values";
import type { Manifest, ManifestStore } from "../ManifestStore";
import { getManifestLabel } from "./jumbfUri";

export interface Ingredient {
  /** True for `parentOf`; false for `componentOf` and `inputTo`. */
  isParent: boolean;
  /** Stated for an ingredient that has no manifest of its own. */
  digitalSourceType: string | null;
  manifest: Manifest | undefined;
  manifestReference: UnknownRecord;
  signatureReference: UnknownRecord;
}

/** Lists the ingredients of `manifest`, its parent first. */
export function listIngredients(store: ManifestStore, manifest: Manifest): Ingredient[] {
  return manifest.assertions
    .filter((assertion) => assertion.baseLabel === "c2pa.ingredient")
    .map((assertion) => readIngredient(store, assertion.content))
    .sort((first, second) => Number(second.isParent) - Number(first.isParent));
}

function readIngredient(store: ManifestStore, content: UnknownRecord): Ingredient {
  const manifestReference = toRecord(content.activeManifest ?? content.c2pa_manifest);
  const manifestLabel = getManifestLabel(manifestReference);
  return {
    isParent: content.relationship === "parentOf",
    digitalSourceType: toText(content.digitalSourceType),
    manifest: manifestLabel ? store.manifestsByLabel.get(manifestLabel) : undefined,
    manifestReference,
    signatureReference: toRecord(content.claimSignature),
  };
}

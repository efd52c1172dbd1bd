import { toRecord, toText, type UnknownRecord } from "../encoding/values";
import type { Manifest, ManifestStore } from "../ManifestStore";
import { getManifestLabel } from "./jumbfUri";

export interface Ingredient {
  /** An earlier version of the file (`parentOf`), as opposed to a part of it or an input to it. */
  isParent: boolean;
  /** Stated for an ingredient that has no manifest of its own. */
  digitalSourceType: string | null;
  manifest: Manifest | undefined;
  manifestReference: UnknownRecord;
  signatureReference: UnknownRecord;
}

/** Lists the ingredients of `manifest`, its parent first. */
export function listIngredients(store: ManifestStore, manifest: Manifest): Ingredient[] {
  const assertions = manifest.assertions.filter(({ baseLabel }) => baseLabel === "c2pa.ingredient");
  const hasActions = manifest.assertions.some(({ baseLabel }) => baseLabel === "c2pa.actions");
  // A service that only signs a file again keeps its library's default of `componentOf`.
  const isSoleSource = assertions.length === 1 && !hasActions;
  return assertions
    .map((assertion) => readIngredient(store, assertion.content, isSoleSource))
    .sort((first, second) => Number(second.isParent) - Number(first.isParent));
}

function readIngredient(
  store: ManifestStore,
  content: UnknownRecord,
  isSoleSource: boolean,
): Ingredient {
  const manifestReference = toRecord(content.activeManifest ?? content.c2pa_manifest);
  const manifestLabel = getManifestLabel(manifestReference);
  return {
    isParent: isSoleSource || content.relationship === "parentOf",
    digitalSourceType: toText(content.digitalSourceType),
    manifest: manifestLabel ? store.manifestsByLabel.get(manifestLabel) : undefined,
    manifestReference,
    signatureReference: toRecord(content.claimSignature),
  };
}

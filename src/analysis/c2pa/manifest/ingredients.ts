import { toRecord, toRecords, toText, type UnknownRecord } from "../encoding/values";
import type { Manifest, ManifestStore } from "../ManifestStore";
import { getManifestLabel } from "./hashedUris";

/** Codes of a failed hash or signature. Those about trust in the signer do not match. */
const FAILURE_CODE_PATTERN = /^(?!timeStamp\.).*\.(?:mismatch|missing)$/;

export interface ProvenanceEntry {
  manifest: Manifest;
  /** The manifest describes a part or an input of the file, not an earlier version of it. */
  isComponent: boolean;
}

export interface Ingredient {
  /** An earlier version of the file (`parentOf`), as opposed to a part of it or an input to it. */
  isParent: boolean;
  /** Stated for an ingredient that has no manifest of its own. */
  digitalSourceType: string | null;
  /** Null for an ingredient that had no credentials. */
  manifestLabel: string | null;
  manifest: Manifest | undefined;
  /** The writer found the ingredient's credentials changed or invalid, and said so. */
  hasRecordedFailure: boolean;
  manifestReference: UnknownRecord;
  signatureReference: UnknownRecord;
}

/** Lists the active manifest and all that it derives from, each after its own ingredients. */
export function listProvenance(store: ManifestStore): ProvenanceEntry[] {
  const entries: ProvenanceEntry[] = [];
  const visitedManifests = new Set<Manifest>();

  // The store's limit on manifests bounds the depth.
  function visitManifest(manifest: Manifest, isComponent: boolean): void {
    if (visitedManifests.has(manifest)) return;
    visitedManifests.add(manifest);
    for (const ingredient of listIngredients(store, manifest)) {
      if (!ingredient.manifest) continue;
      visitManifest(ingredient.manifest, isComponent || !ingredient.isParent);
    }
    entries.push({ manifest, isComponent });
  }

  visitManifest(store.activeManifest, false);
  return entries;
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
    manifestLabel,
    manifest: manifestLabel ? store.manifestsByLabel.get(manifestLabel) : undefined,
    hasRecordedFailure: listRecordedCodes(content).some((code) => FAILURE_CODE_PATTERN.test(code)),
    manifestReference,
    signatureReference: toRecord(content.claimSignature),
  };
}

/** Versions 1 and 2 have `validationStatus`; version 3 has `validationResults`. */
function listRecordedCodes({ validationStatus, validationResults }: UnknownRecord): string[] {
  const { activeManifest, ingredientDeltas } = toRecord(validationResults);
  const deltas = toRecords(ingredientDeltas).map((delta) => delta.validationDeltas);
  const failures = [activeManifest, ...deltas].map((results) => toRecord(results).failure);
  return [validationStatus, ...failures]
    .flatMap(toRecords)
    .flatMap(({ code }) => toText(code) ?? []);
}

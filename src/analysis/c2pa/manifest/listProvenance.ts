import type { Manifest, ManifestStore } from "../ManifestStore";
import { listIngredients } from "./listIngredients";

export interface ProvenanceEntry {
  manifest: Manifest;
  /** The manifest describes a part or an input of the file, not an earlier version of it. */
  isComponent: boolean;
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

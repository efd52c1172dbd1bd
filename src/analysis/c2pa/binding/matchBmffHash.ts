import { toRecords, type UnknownRecord } from "../encoding/values";
import { matchSegments, type Asset } from "./Asset";
import { joinSegments, listHashedBoxes } from "./listHashedBoxes";
import { matchMerkleTrees } from "./matchMerkleTrees";
import { createRange } from "./ranges";

/** Checks `c2pa.hash.bmff.v2` or `.v3`, which has a hash of the file, Merkle trees, or both. */
export async function matchBmffHash(binding: UnknownRecord, asset: Asset): Promise<boolean> {
  const boxes = await listHashedBoxes(binding, asset);
  const trees = toRecords(binding.merkle).map((tree) => ({
    ...tree,
    alg: tree.alg ?? binding.alg,
  }));
  if (trees.length > 0) {
    if (!(await matchMerkleTrees(trees, boxes, asset))) return false;
    if (!binding.hash) return true;
  }
  // No exclusion can name bytes after the last box, so they are hashed.
  const trailer = createRange(boxes[boxes.length - 1]?.endOffset ?? 0, asset.source.size);
  return matchSegments(asset, [...joinSegments(boxes), trailer], binding);
}

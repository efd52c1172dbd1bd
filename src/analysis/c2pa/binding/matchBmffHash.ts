import { numberToBytesBE } from "@noble/curves/utils.js";

import { FormatError } from "../../errors";
import { type BoxHeader, listBoxHeaders } from "../../formats/isobmff/boxes";
import type { FileFormat } from "../../MediaMetadata";
import { toRecords, type UnknownRecord } from "../encoding/values";
import { assertMediaIsHashed } from "./assertMediaIsHashed";
import { matchSegments, type Asset } from "./Asset";
import { type ExcludedBox, listBmffExclusions } from "./listBmffExclusions";
import { type HashedBox, joinSegments, matchFragments, matchMediaData } from "./matchMerkleTrees";
import { createRange, subtractRanges } from "./ranges";

const OFFSET_FIELD_LENGTH = 8;
const ISOBMFF_FORMATS: FileFormat[] = ["3gp", "avif", "heic", "m4a", "mov", "mp4"];

/** Checks `c2pa.hash.bmff.v2` or `.v3`, which has a hash of the file, Merkle trees, or both. */
export async function matchBmffHash(binding: UnknownRecord, asset: Asset): Promise<boolean> {
  const { source, format } = asset;
  // The first boxes are not hashed, so a file of another format fits inside them.
  if (!ISOBMFF_FORMATS.includes(format)) return false;
  const rootBoxes = await listBoxHeaders(source, 0, source.size);
  const exclusionsByRoot = await listBmffExclusions(binding, rootBoxes, asset);
  const boxes = rootBoxes.map((box) => createHashedBox(box, exclusionsByRoot.get(box) ?? []));
  const trees = toRecords(binding.merkle).map((tree) => ({
    ...tree,
    alg: tree.alg ?? binding.alg,
  }));
  if (!(await matchDigests(binding, trees, boxes, asset))) return false;

  // Merkle trees cover the media data that the file hash leaves out.
  const excludedBoxes = [...exclusionsByRoot.values()]
    .flat()
    .filter(({ root }) => !(root.type === "mdat" && trees.length > 0 && binding.hash));
  await assertMediaIsHashed(excludedBoxes, rootBoxes, source);
  return true;
}

function createHashedBox(box: BoxHeader, excludedBoxes: ExcludedBox[]): HashedBox {
  const exclusions = excludedBoxes.flatMap(({ ranges }) => ranges);
  const ranges = subtractRanges(createRange(box.offset, box.endOffset), exclusions);
  const offsetField = numberToBytesBE(box.offset, OFFSET_FIELD_LENGTH);
  return { ...box, segments: ranges.length > 0 ? [offsetField, ...ranges] : [] };
}

async function matchDigests(
  binding: UnknownRecord,
  trees: UnknownRecord[],
  boxes: HashedBox[],
  asset: Asset,
): Promise<boolean> {
  // No exclusion can name bytes after the last box, so they are hashed.
  const trailer = createRange(boxes[boxes.length - 1]?.endOffset ?? 0, asset.source.size);
  const [firstTree] = trees;
  if (firstTree?.initHash) {
    return trailer.length === 0 && matchFragments(firstTree, boxes, asset);
  }
  if (firstTree && !(await matchMediaData(trees, boxes, asset))) return false;
  if (!binding.hash) throw new FormatError("binding.hash is missing, so moov is not hashed");
  return matchSegments(asset, [...joinSegments(boxes), trailer], binding);
}

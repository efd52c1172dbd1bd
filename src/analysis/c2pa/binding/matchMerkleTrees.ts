import { equalBytes } from "@noble/curves/utils.js";

import { assertEntryCount } from "../../assertEntryCount";
import { concatBytes } from "../../bytes/concatBytes";
import type { HashAlgorithm, HashSegment } from "../../bytes/Hasher";
import { FormatError } from "../../errors";
import type { BoxHeader } from "../../formats/isobmff/boxes";
import { requireBytes, requireUint, toArray, type UnknownRecord } from "../encoding/values";
import { requireHashAlgorithm } from "../signature/algorithms";
import { matchSegments, type Asset } from "./Asset";
import { createRange } from "./ranges";

/** The leaves start this far into an `mdat` box, whatever the size of its header. */
const MEDIA_DATA_LEAF_OFFSET = 16;

type Leaf = HashSegment[];

export interface HashedBox extends BoxHeader {
  /** The box's file offset and then its bytes outside the exclusions; empty if all are excluded. */
  segments: HashSegment[];
}

export function joinSegments(boxes: HashedBox[]): HashSegment[] {
  return boxes.flatMap((box) => box.segments);
}

/** Checks one tree for each `mdat`. */
export async function matchMediaData(
  trees: UnknownRecord[],
  boxes: HashedBox[],
  asset: Asset,
): Promise<boolean> {
  const mediaBoxes = boxes.filter((box) => box.type === "mdat");
  for (const [index, tree] of trees.entries()) {
    const box = mediaBoxes[index];
    if (!box || !(await matchLeaves(tree, splitMediaData(box, tree), asset))) return false;
  }
  return mediaBoxes.length === trees.length;
}

/** Checks the tree over the fragments of a fragmented file, and the boxes before them. */
export async function matchFragments(
  tree: UnknownRecord,
  boxes: HashedBox[],
  asset: Asset,
): Promise<boolean> {
  const startIndexes = boxes.flatMap((box, index) => (box.type === "moof" ? index : []));
  const initSegments = joinSegments(boxes.slice(0, startIndexes[0]));
  if (!(await matchSegments(asset, initSegments, { alg: tree.alg, hash: tree.initHash }))) {
    return false;
  }
  if (startIndexes.length === 0) {
    throw new FormatError(`None of ${boxes.length} boxes is moof: the fragments are other files`);
  }
  const leaves = startIndexes.map((startIndex, fragmentIndex) =>
    joinSegments(boxes.slice(startIndex, startIndexes[fragmentIndex + 1])),
  );
  return matchLeaves(tree, leaves, asset);
}

function splitMediaData(box: HashedBox, tree: UnknownRecord): Leaf[] {
  const variableSizes = toArray(tree.variableBlockSizes);
  const leaves: Leaf[] = [];
  let offset = box.offset + MEDIA_DATA_LEAF_OFFSET;
  while (offset < box.endOffset) {
    const size = variableSizes[leaves.length] ?? tree.fixedBlockSize ?? box.endOffset - offset;
    const endOffset = Math.min(offset + requireUint(size, "block size"), box.endOffset);
    leaves.push([createRange(offset, endOffset)]);
    assertEntryCount(leaves.length, "Merkle leaf");
    offset = endOffset;
  }
  return leaves;
}

/** The manifest holds one row of the tree. With every leaf at hand, no proof box is needed. */
async function matchLeaves(tree: UnknownRecord, leaves: Leaf[], asset: Asset): Promise<boolean> {
  const algorithm = requireHashAlgorithm(tree.alg);
  const expectedRow = toArray(tree.hashes).map((hash) => requireBytes(hash, "hashes"));
  if (expectedRow.length === 0) throw new FormatError("The Merkle tree has no hashes");
  if (leaves.length !== tree.count) return false;

  let row: Uint8Array[] = [];
  for (const leaf of leaves) {
    await asset.checkCancellation();
    row.push(await asset.hasher.hashSegments(algorithm, leaf));
  }
  while (row.length > expectedRow.length) row = await computeParentRow(row, algorithm, asset);
  return equalBytes(concatBytes(row), concatBytes(expectedRow));
}

async function computeParentRow(
  row: Uint8Array[],
  algorithm: HashAlgorithm,
  { hasher, checkCancellation }: Asset,
): Promise<Uint8Array[]> {
  const parentRow: Uint8Array[] = [];
  for (let index = 0; index < row.length; index += 2) {
    await checkCancellation();
    const children = concatBytes(row.slice(index, index + 2));
    // A last node without a sibling moves up unchanged.
    parentRow.push(index + 1 < row.length ? await hasher.hashBytes(algorithm, children) : children);
  }
  return parentRow;
}

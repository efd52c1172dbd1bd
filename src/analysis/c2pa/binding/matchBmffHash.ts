import { equalBytes, numberToBytesBE } from "@noble/curves/utils.js";

import { concatBytes } from "../../bytes/byteArrays";
import type { HashAlgorithm, HashSegment } from "../../bytes/Hasher";
import { FormatError } from "../../errors";
import { type BoxHeader, listBoxHeaders } from "../../formats/isobmff/boxes";
import { assertEntryCount } from "../../limits";
import type { FileFormat } from "../../MediaMetadata";
import {
  requireBytes,
  requireUint,
  toArray,
  toRecords,
  type UnknownRecord,
} from "../encoding/values";
import { requireHashAlgorithm } from "../signature/algorithms";
import { type Asset, matchSegments } from "./Asset";
import { assertMediaIsHashed, type ExcludedBox, listBmffExclusions } from "./bmffExclusions";
import { createRange, subtractRanges } from "./ranges";

const OFFSET_FIELD_LENGTH = 8;
const ISOBMFF_FORMATS: FileFormat[] = ["3gp", "avif", "heic", "m4a", "mov", "mp4"];

/** The leaves start this far into an `mdat` box, whatever the size of its header. */
const MEDIA_DATA_LEAF_OFFSET = 16;

type Leaf = HashSegment[];

interface HashedBox extends BoxHeader {
  /** The box's file offset and then its bytes outside the exclusions; empty if all are excluded. */
  segments: HashSegment[];
}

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
  if (!binding.hash) {
    throw new FormatError(`BMFF hash with ${trees.length} Merkle trees has no hash field for moov`);
  }
  return matchSegments(asset, [...joinSegments(boxes), trailer], binding);
}

function joinSegments(boxes: HashedBox[]): HashSegment[] {
  return boxes.flatMap((box) => box.segments);
}

/** Checks one tree for each `mdat`. */
async function matchMediaData(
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
async function matchFragments(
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

/** The manifest holds one row of the tree. All leaves are in the file, so no proof box is read. */
async function matchLeaves(tree: UnknownRecord, leaves: Leaf[], asset: Asset): Promise<boolean> {
  const algorithm = requireHashAlgorithm(tree.alg);
  const expectedRow = toArray(tree.hashes).map((hash) => requireBytes(hash, "hashes"));
  if (expectedRow.length === 0) {
    throw new FormatError(`Merkle tree over ${leaves.length} leaves has no hashes`);
  }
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

import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import { readMetadataBlock } from "../../bytes/rangeReads";
import { FormatError } from "../../errors";
import type { NamedBox } from "../../MediaMetadata";
import type { UnknownRecord } from "../encoding/values";
import { type Asset, isMetadataBox, matchSegments, STORE_BOX_NAME } from "./Asset";
import {
  containsOffset,
  createRange,
  getEndOffset,
  isOverlapping,
  listExclusions,
  readExclusion,
  subtractRanges,
} from "./ranges";

/** Writers do not exclude the padding byte of a RIFF chunk. */
const MAX_BOX_PADDING_LENGTH = 1;
/** What a container adds to a store: headers, and in Ogg a share of the length. */
const MAX_FRAMING_LENGTH = 1024;
const MAX_FRAMING_RATIO = 0.02;
/** Unless these bytes are hashed, a file of another format can be built in the excluded range. */
const FILE_SIGNATURE_LENGTH = 12;

/** Checks `c2pa.hash.data`, the hash of all bytes outside a list of ranges. */
export async function matchDataHash(binding: UnknownRecord, asset: Asset): Promise<boolean> {
  const signedExclusions = listExclusions(binding).map(readExclusion);
  const exclusions = asset.hasUpdateManifest
    ? await resizeStoreExclusion(signedExclusions, asset)
    : signedExclusions;
  if (exclusions.some((exclusion) => getEndOffset(exclusion) > asset.source.size)) return false;
  const fileRange = createRange(0, asset.source.size);
  const segments = subtractRanges(fileRange, exclusions);
  if (!(await matchSegments(asset, segments, binding))) return false;
  const mergedExclusions = subtractRanges(fileRange, segments);
  return matchExcludedRanges(mergedExclusions, asset);
}

/** An update manifest enlarges the store after signing, which moves all that follows the store. */
async function resizeStoreExclusion(exclusions: ByteRange[], asset: Asset): Promise<ByteRange[]> {
  if (!asset.listBoxes) throw new FormatError(`Format ${asset.format} has no listBoxes`);
  const boxes = await asset.listBoxes(Math.max(0, ...exclusions.map(getEndOffset)));
  const store = boxes.find(({ name }) => name === STORE_BOX_NAME);
  const storeExclusion = exclusions.find((exclusion) => exclusion.offset === store?.offset);
  if (!store || !storeExclusion) return exclusions;
  const addedLength = store.length - storeExclusion.length;
  return exclusions.map((exclusion) => {
    if (exclusion === storeExclusion) return store;
    const isAfterStore = exclusion.offset > store.offset;
    return isAfterStore ? { ...exclusion, offset: exclusion.offset + addedLength } : exclusion;
  });
}

/**
 * Examines the ranges that a matching data hash excludes. Returns false if content lies in the
 * exclusion of the store. Rejects with FormatError if the signer left content unhashed.
 */
async function matchExcludedRanges(exclusions: ByteRange[], asset: Asset): Promise<boolean> {
  if (exclusions.length === 0) return true;
  const boxes = await asset.listBoxes?.(Math.max(...exclusions.map(getEndOffset)));
  if (!boxes) {
    assertOnlyStoreIsExcluded(exclusions, asset.storeLength);
    return true;
  }

  const store = boxes.find(({ name }) => name === STORE_BOX_NAME);
  const storeExclusion = store && exclusions.find((range) => containsOffset(range, store.offset));
  if (storeExclusion && !(await matchStoreExclusion(storeExclusion, boxes, asset.source))) {
    return false;
  }
  for (const exclusion of exclusions) {
    const box = boxes.find((box) => isUnhashedContent(box, exclusion));
    if (box) throw new FormatError(`Box ${box.name} at offset ${box.offset} is not hashed`);
  }
  return true;
}

/** A store shrinks without its unsigned padding, and a whole picture can fill the freed space. */
async function matchStoreExclusion(
  exclusion: ByteRange,
  fileBoxes: NamedBox[],
  source: ByteSource,
): Promise<boolean> {
  const boxes = fileBoxes.filter((box) => isOverlapping(box, exclusion));
  if (boxes.some((box) => isUnhashedContent(box, exclusion))) return false;
  for (const gap of subtractRanges(exclusion, boxes)) {
    const bytes = await readMetadataBlock(source, gap);
    if (!bytes.every((byte) => byte === 0 || byte === 0xff)) return false;
  }
  // Early writers exclude the file's whole header. Elsewhere a second box can have been added.
  if (boxes.length > 1 && exclusion.offset > 0) {
    throw new FormatError(`The store's exclusion at ${exclusion.offset} has ${boxes.length} boxes`);
  }
  return true;
}

/** A box whose length is not hashed can hide the content after `exclusion` from a decoder. */
function isUnhashedContent(box: NamedBox, exclusion: ByteRange): boolean {
  if (!isMetadataBox(box)) return isOverlapping(box, exclusion);
  const excessLength = getEndOffset(box) - getEndOffset(exclusion);
  return containsOffset(exclusion, box.offset) && excessLength > MAX_BOX_PADDING_LENGTH;
}

function assertOnlyStoreIsExcluded(exclusions: ByteRange[], storeLength: number): void {
  const firstOffset = Math.min(...exclusions.map(({ offset }) => offset));
  if (firstOffset < FILE_SIGNATURE_LENGTH) {
    throw new FormatError(`The exclusion at offset ${firstOffset} covers the file signature`);
  }
  const excludedLength = exclusions.reduce((sum, { length }) => sum + length, 0);
  if (excludedLength > storeLength * (1 + MAX_FRAMING_RATIO) + MAX_FRAMING_LENGTH) {
    throw new FormatError(`Excluded length ${excludedLength} exceeds storeLength ${storeLength}`);
  }
}

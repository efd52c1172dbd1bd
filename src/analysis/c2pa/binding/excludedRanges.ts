import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import { readMetadataBlock } from "../../bytes/readMetadataBlock";
import { FormatError } from "../../errors";
import type { NamedBox } from "../../MediaMetadata";
import type { Asset } from "./Asset";
import { containsOffset, getEndOffset, isOverlapping, subtractRanges } from "./ranges";

export const STORE_BOX_NAME = "C2PA";

/** Boxes that hold no picture and no sound, by format: JPEG, PNG, RIFF and GIF. */
const METADATA_BOX_NAME = new RegExp(
  `^(?:${[
    STORE_BOX_NAME,
    "SOI|APP\\d+|COM",
    "eXIf|iTXt|tEXt|tIME|zTXt",
    "AVI |WAVE|WEBP|EXIF|XMP |JUNK|ID3 |id3 |bext|iXML",
    "21FE|21FF",
  ].join("|")})$`,
);
/** Writers leave the byte that pads a RIFF chunk out of its exclusion. */
const MAX_BOX_PADDING_LENGTH = 1;
/** What a container adds to a store: headers, and in Ogg a share of the length. */
const MAX_FRAMING_LENGTH = 1024;
const MAX_FRAMING_RATIO = 0.02;
/** Unless these bytes are hashed, a file of another format can be built in the excluded range. */
const FILE_SIGNATURE_LENGTH = 12;

/**
 * Examines the ranges that a matching data hash leaves out. Returns false if content has taken
 * the space of the store. Rejects with FormatError if the signer left content unhashed.
 */
export async function matchExcludedRanges(exclusions: ByteRange[], asset: Asset): Promise<boolean> {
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

export function isMetadataBox({ name }: NamedBox): boolean {
  return METADATA_BOX_NAME.test(name);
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

import { equalBytes } from "@noble/curves/utils.js";

import { type ByteRange, type ByteSource, createRangeSource } from "../../bytes/ByteSource";
import type { HashSegment } from "../../bytes/Hasher";
import type { EmbeddedManifestStore, FileFormat, NamedBox } from "../../MediaMetadata";
import { requireBytes, type UnknownRecord } from "../encoding/values";
import { requireHashAlgorithm } from "../signature/algorithms";
import type { ValidationContext } from "../types";
import { getEndOffset, isOverlapping } from "./ranges";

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

/** The content that a hard binding covers: a file, or one part of it. */
export interface Asset extends ValidationContext {
  source: ByteSource;
  format: FileFormat;
  listBoxes?: EmbeddedManifestStore["listBoxes"];
  storeLength: number;
  findZeroedLocation: () => Promise<ByteRange | undefined>;
  /** The store has grown since the hard binding was signed. */
  hasUpdateManifest?: boolean;
  /** Bytes that are known to differ. A digest that covers them is not compared. */
  redactedRange?: ByteRange;
}

/** Tests the digest of `segments` against the `alg` and `hash` fields of `expected`. */
export async function matchSegments(
  asset: Asset,
  segments: HashSegment[],
  expected: UnknownRecord,
): Promise<boolean> {
  const algorithm = requireHashAlgorithm(expected.alg);
  const expectedHash = requireBytes(expected.hash, "hash");
  const { redactedRange } = asset;
  if (redactedRange && segments.some((segment) => coversRange(segment, redactedRange))) return true;
  await asset.checkCancellation();
  return equalBytes(await asset.hasher.hashSegments(algorithm, segments), expectedHash);
}

function coversRange(segment: HashSegment, range: ByteRange): boolean {
  return !(segment instanceof Uint8Array) && isOverlapping(segment, range);
}

/** Presents `part` of `asset` as an asset whose offsets start at 0. */
export function createPartAsset(asset: Asset, part: ByteRange): Asset {
  const { source, hasher, listBoxes, redactedRange } = asset;
  const toAbsolute = (segment: HashSegment): HashSegment =>
    segment instanceof Uint8Array ? segment : { ...segment, offset: segment.offset + part.offset };
  const toRelative = <Range extends ByteRange>(range: Range): Range => ({
    ...range,
    offset: range.offset - part.offset,
  });
  const selectPartBoxes = (boxes: NamedBox[]): NamedBox[] =>
    boxes
      .filter((box) => box.offset >= part.offset && getEndOffset(box) <= getEndOffset(part))
      .map(toRelative);
  return {
    ...asset,
    source: createRangeSource(source, part),
    hasher: {
      hashBytes: (algorithm, bytes) => hasher.hashBytes(algorithm, bytes),
      hashSegments: (algorithm, segments) =>
        hasher.hashSegments(algorithm, segments.map(toAbsolute)),
    },
    listBoxes:
      listBoxes &&
      ((endOffset = part.length) => listBoxes(part.offset + endOffset).then(selectPartBoxes)),
    redactedRange: redactedRange && toRelative(redactedRange),
  };
}

export function isMetadataBox({ name }: NamedBox): boolean {
  return METADATA_BOX_NAME.test(name);
}

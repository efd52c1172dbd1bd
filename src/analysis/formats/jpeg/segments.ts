import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import { readMetadataBlock } from "../../bytes/rangeReads";
import { assertEntryCount, Budget } from "../../limits";

const MARKER_PREFIX = 0xff;
const FIRST_MARKER = 0xc0;
/** Indexed by the marker's distance from FIRST_MARKER. */
const MARKER_NAMES = [
  "SOF0 SOF1 SOF2 SOF3 DHT SOF5 SOF6 SOF7 JPG SOF9 SOF10 SOF11 DAC SOF13 SOF14 SOF15",
  "RST0 RST1 RST2 RST3 RST4 RST5 RST6 RST7 SOI EOI SOS DQT DNL DRI DHP EXP",
  "APP0 APP1 APP2 APP3 APP4 APP5 APP6 APP7 APP8 APP9 APP10 APP11 APP12 APP13 APP14 APP15",
  "JPG0 JPG1 JPG2 JPG3 JPG4 JPG5 JPG6 JPG7 JPG8 JPG9 JPG10 JPG11 JPG12 JPG13 COM",
].flatMap((row) => row.split(" "));
/** RST0 to EOI have no length and no payload. */
const FIRST_STANDALONE_MARKER = 0xd0;
const LAST_STANDALONE_MARKER = 0xd9;
const MARKER_SIZE = 2;
const LENGTH_SIZE = 2;
const SEARCH_STEP_BYTES = 4096;
const PREFIX_SIZE = 128;
const WINDOW_SIZE = SEARCH_STEP_BYTES + MARKER_SIZE + LENGTH_SIZE + PREFIX_SIZE;
const EMPTY_PREFIX = new Uint8Array(0);

export interface JpegSegment {
  name: string;
  offset: number;
  endOffset: number;
  payload: ByteRange;
  /** The first bytes of the payload, which identify its content. Empty for coding tables. */
  prefix: Uint8Array;
}

/**
 * Lists the segments from `startOffset` through the first one named `lastName`. Like a decoder, it
 * skips fill bytes, extraneous bytes and entropy-coded data, but stops at a gap over `maxGapLength`.
 */
export async function listSegments(
  source: ByteSource,
  startOffset: number,
  lastName: "SOS" | "EOI",
  maxGapLength: number,
): Promise<JpegSegment[]> {
  const segments: JpegSegment[] = [];
  let windowOffset = startOffset;
  let lastEndOffset = startOffset;

  while (windowOffset < Math.min(source.size, lastEndOffset + maxGapLength)) {
    const bytes = await source.readRange(windowOffset, WINDOW_SIZE);
    let index = findMarkerPrefix(bytes, 0);
    while (index !== -1 && index < SEARCH_STEP_BYTES) {
      const segment = parseSegment(bytes, index, windowOffset);
      if (segment) {
        segments.push(segment);
        if (segment.name === lastName) return segments;
        lastEndOffset = segment.endOffset;
      }
      index = findMarkerPrefix(bytes, Math.max(index + 1, lastEndOffset - windowOffset));
    }
    assertEntryCount(segments.length, "JPEG segment");
    windowOffset = Math.max(windowOffset + SEARCH_STEP_BYTES, lastEndOffset);
  }
  return segments;
}

/** Segments are usually adjacent, which needs no search. */
function findMarkerPrefix(bytes: Uint8Array, startIndex: number): number {
  return bytes[startIndex] === MARKER_PREFIX
    ? startIndex
    : bytes.indexOf(MARKER_PREFIX, startIndex);
}

/** Returns undefined if the marker prefix at `index` is a fill byte or stuffed data. */
function parseSegment(
  bytes: Uint8Array,
  index: number,
  windowOffset: number,
): JpegSegment | undefined {
  const marker = bytes[index + 1] ?? 0;
  const name = marker >= FIRST_MARKER ? MARKER_NAMES[marker - FIRST_MARKER] : undefined;
  if (!name) return undefined;

  let payloadIndex = index + MARKER_SIZE;
  let length = 0;
  if (marker < FIRST_STANDALONE_MARKER || marker > LAST_STANDALONE_MARKER) {
    const declaredLength = (bytes[payloadIndex] ?? 0) * 256 + (bytes[payloadIndex + 1] ?? 0);
    payloadIndex += LENGTH_SIZE;
    length = Math.max(0, declaredLength - LENGTH_SIZE);
  }
  const hasPrefix = length > 0 && name !== "DQT" && name !== "DHT";
  const prefix = hasPrefix
    ? bytes.subarray(payloadIndex, payloadIndex + Math.min(length, PREFIX_SIZE))
    : EMPTY_PREFIX;
  const payload = { offset: windowOffset + payloadIndex, length };
  return {
    name,
    offset: windowOffset + index,
    endOffset: payload.offset + length,
    payload,
    prefix,
  };
}

/** Reads the parts of a block that spans `segments`, omitting the header of each payload. */
export async function readPayloadParts(
  source: ByteSource,
  segments: JpegSegment[],
  getHeaderSize: (segment: JpegSegment) => number,
): Promise<Uint8Array[]> {
  const budget = new Budget();
  const parts: Uint8Array[] = [];
  for (const segment of segments) {
    budget.consume(segment.payload.length);
    const payload = await readMetadataBlock(source, segment.payload);
    parts.push(payload.subarray(getHeaderSize(segment)));
  }
  return parts;
}

import type { ByteRange, ByteSource } from "../../bytes/ByteSource";

const MARKER_PREFIX = 0xff;
const FIRST_MARKER = 0xc0;
/** Indexed by the marker's distance from FIRST_MARKER. */
const MARKER_NAMES = [
  "SOF0 SOF1 SOF2 SOF3 DHT SOF5 SOF6 SOF7 JPG SOF9 SOF10 SOF11 DAC SOF13 SOF14 SOF15",
  "RST0 RST1 RST2 RST3 RST4 RST5 RST6 RST7 SOI EOI SOS DQT DNL DRI DHP EXP",
  "APP0 APP1 APP2 APP3 APP4 APP5 APP6 APP7 APP8 APP9 APP10 APP11 APP12 APP13 APP14 APP15",
  "JPG0 JPG1 JPG2 JPG3 JPG4 JPG5 JPG6 JPG7 JPG8 JPG9 JPG10 JPG11 JPG12 JPG13 COM",
].flatMap((row) => row.split(" "));
const STANDALONE_MARKER_PATTERN = /^(RST|SOI|EOI)/;
const MARKER_SIZE = 2;
const LENGTH_SIZE = 2;
const SEARCH_STEP_BYTES = 1024;
const PREFIX_SIZE = 128;

export interface JpegSegment {
  name: string;
  offset: number;
  endOffset: number;
  payload: ByteRange;
  /** The first bytes of the payload, which identify its content. */
  prefix: Uint8Array;
}

/**
 * Finds the first segment within `maxDistance` bytes of `startOffset`. Like a decoder, it skips
 * fill bytes, stray bytes and entropy-coded data.
 */
export async function findNextSegment(
  source: ByteSource,
  startOffset: number,
  maxDistance: number,
): Promise<JpegSegment | undefined> {
  const endOffset = Math.min(startOffset + maxDistance, source.size);
  for (let offset = startOffset; offset < endOffset; offset += SEARCH_STEP_BYTES) {
    const length = SEARCH_STEP_BYTES + MARKER_SIZE + LENGTH_SIZE + PREFIX_SIZE;
    const bytes = await source.readRange(offset, length);
    let index = bytes.indexOf(MARKER_PREFIX);
    while (index !== -1 && index < SEARCH_STEP_BYTES) {
      const marker = bytes[index + 1] ?? 0;
      const name = marker >= FIRST_MARKER ? MARKER_NAMES[marker - FIRST_MARKER] : undefined;
      if (name) return parseSegment(name, offset + index, bytes.subarray(index + MARKER_SIZE));
      index = bytes.indexOf(MARKER_PREFIX, index + 1);
    }
  }
  return undefined;
}

/** `bytes` start after the marker. */
function parseSegment(name: string, offset: number, bytes: Uint8Array): JpegSegment {
  const hasLength = !STANDALONE_MARKER_PATTERN.test(name);
  const declaredLength = (bytes[0] ?? 0) * 256 + (bytes[1] ?? 0);
  const payload = {
    offset: offset + MARKER_SIZE + (hasLength ? LENGTH_SIZE : 0),
    length: hasLength ? Math.max(0, declaredLength - LENGTH_SIZE) : 0,
  };
  const prefix = bytes.subarray(LENGTH_SIZE, LENGTH_SIZE + Math.min(payload.length, PREFIX_SIZE));
  return { name, offset, endOffset: payload.offset + payload.length, payload, prefix };
}

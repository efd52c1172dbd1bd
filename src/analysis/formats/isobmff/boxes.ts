import { ByteReader } from "../../bytes/ByteReader";
import type { ByteSource } from "../../bytes/ByteSource";
import { FormatError } from "../../errors";
import { MAX_ENTRY_COUNT } from "../../limits";

const HEADER_SIZE = 8;
const LARGE_HEADER_SIZE = 16;
const SIZE_TO_PARENT_END = 0;
const SIZE_IS_64_BIT = 1;

/** The position of a box in a file. The 16-byte user type of a `uuid` box counts as its data. */
export interface BoxHeader {
  type: string;
  offset: number;
  dataOffset: number;
  endOffset: number;
}

/** A box in memory. */
export interface Box {
  type: string;
  /** The bytes after the header. */
  data: Uint8Array;
}

interface BoxSize {
  type: string;
  headerSize: number;
  /** Includes the header. */
  size: number;
}

function readBoxSize(reader: ByteReader, availableLength: number): BoxSize {
  const size = reader.readUint32BE();
  const type = reader.readAscii(4);
  if (size === SIZE_IS_64_BIT && availableLength >= LARGE_HEADER_SIZE) {
    return { type, headerSize: LARGE_HEADER_SIZE, size: reader.readUint64BE() };
  }
  return {
    type,
    headerSize: HEADER_SIZE,
    size: size === SIZE_TO_PARENT_END ? availableLength : size,
  };
}

/**
 * Reads the box header at `offset`, or returns null if no box starts there, as in a trailer.
 * A box that exceeds `parentEndOffset`, such as the `mdat` of a truncated file, ends there.
 */
export async function readBoxHeader(
  source: ByteSource,
  offset: number,
  parentEndOffset: number,
): Promise<BoxHeader | null> {
  const availableLength = parentEndOffset - offset;
  if (availableLength < HEADER_SIZE) return null;
  const reader = new ByteReader(await source.readRange(offset, LARGE_HEADER_SIZE));
  const { type, headerSize, size } = readBoxSize(reader, availableLength);
  if (size < headerSize) return null;
  const endOffset = offset + Math.min(size, availableLength);
  return { type, offset, dataOffset: offset + headerSize, endOffset };
}

/** Lists the sibling boxes from `startOffset` to `endOffset` without reading their data. */
export async function listBoxHeaders(
  source: ByteSource,
  startOffset: number,
  endOffset: number,
): Promise<BoxHeader[]> {
  const headers: BoxHeader[] = [];
  let header = await readBoxHeader(source, startOffset, endOffset);
  while (header) {
    headers.push(header);
    assertBoxCount(headers.length);
    header = await readBoxHeader(source, header.endOffset, endOffset);
  }
  return headers;
}

/**
 * Splits `bytes` into sibling boxes without copying. Throws FormatError if a box exceeds `bytes`.
 * A remainder shorter than a header, such as QuickTime's 32-bit list terminator, is ignored.
 */
export function parseBoxes(bytes: Uint8Array): Box[] {
  const reader = new ByteReader(bytes);
  const boxes: Box[] = [];
  while (reader.remainingLength >= HEADER_SIZE) {
    const { type, headerSize, size } = readBoxSize(reader, reader.remainingLength);
    boxes.push({ type, data: reader.readBytes(size - headerSize) });
    assertBoxCount(boxes.length);
  }
  return boxes;
}

export function findBox<T extends { type: string }>(boxes: T[], type: string): T | undefined {
  return boxes.find((box) => box.type === type);
}

function assertBoxCount(boxCount: number): void {
  if (boxCount > MAX_ENTRY_COUNT) {
    throw new FormatError(`Box count exceeds MAX_ENTRY_COUNT ${MAX_ENTRY_COUNT}`);
  }
}

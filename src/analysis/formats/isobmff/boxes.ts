import { ByteReader } from "../../bytes/ByteReader";
import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import { findInTail } from "../../bytes/rangeReads";
import { FormatError } from "../../errors";
import { assertEntryCount, MAX_ENTRY_COUNT } from "../../limits";
import type { MetadataCollector } from "../../metadata/MetadataCollector";

/** A full box starts its data with a version byte and 24 bits of flags. */
export const VERSION_AND_FLAGS_SIZE = 4;
export const BOX_SIZE_LENGTH = 4;
const HEADER_SIZE = 8;
const LARGE_HEADER_SIZE = 16;
const SIZE_TO_PARENT_END = 0;
const SIZE_IS_64_BIT = 1;

const LEADING_FRAGMENT_COUNT = 16;
const FRAGMENT_TAIL_LENGTH = 1024 * 1024;
/** The type of a movie fragment and the header of its first child. */
const FRAGMENT_SIGNATURE = "moof\0\0\0\x10mfhd";
/** A trailer also parses as a truncated box, but not as one of these. */
const CONTENT_TYPE_PATTERN = /^(ftyp|moov|moof|mdat|meta|udta|uuid|jxl.|jbrd|brob|jumb|Exif|xml )$/;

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
  if (size === SIZE_IS_64_BIT) {
    if (availableLength < LARGE_HEADER_SIZE)
      return { type, headerSize: HEADER_SIZE, size: Infinity };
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
): Promise<(BoxHeader & { isTruncated: boolean }) | null> {
  const availableLength = parentEndOffset - offset;
  if (availableLength < HEADER_SIZE) return null;
  const reader = new ByteReader(await source.readRange(offset, LARGE_HEADER_SIZE));
  const { type, headerSize, size } = readBoxSize(reader, availableLength);
  if (size < headerSize) return null;
  const endOffset = offset + Math.min(size, availableLength);
  return {
    type,
    offset,
    dataOffset: offset + headerSize,
    endOffset,
    isTruncated: size > availableLength,
  };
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
    assertEntryCount(headers.length, "Box");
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
    assertEntryCount(boxes.length, "Box");
  }
  return boxes;
}

export function findBox<T extends { type: string }>(boxes: T[], type: string): T | undefined {
  return boxes.find((box) => box.type === type);
}

export function requireBox<T extends { type: string }>(boxes: T[], type: string): T {
  const box = findBox(boxes, type);
  if (!box) throw new FormatError(`Required box ${type} is missing`);
  return box;
}

export async function listChildren(source: ByteSource, parent: BoxHeader): Promise<BoxHeader[]> {
  return await listBoxHeaders(source, await locateFirstChild(source, parent), parent.endOffset);
}

/** `meta` is a full box in MP4, but starts directly with its first child in QuickTime. */
export async function locateFirstChild(source: ByteSource, parent: BoxHeader): Promise<number> {
  if (parent.type !== "meta") return parent.dataOffset;
  const prefix = await source.readRange(parent.dataOffset, VERSION_AND_FLAGS_SIZE);
  return parent.dataOffset + (prefix.every((byte) => byte === 0) ? VERSION_AND_FLAGS_SIZE : 0);
}

export function getDataRange(box: BoxHeader): ByteRange {
  return { offset: box.dataOffset, length: box.endOffset - box.dataOffset };
}

export function readVersionAndFlags(reader: ByteReader): { version: number; flags: number } {
  const bits = reader.readUint32BE();
  return { version: bits >>> 24, flags: bits & 0xffffff };
}

/**
 * Lists the top-level boxes. A fragmented movie can have thousands of them, and keeps its metadata
 * before the first fragment or after the last, so the fragments in its middle are omitted.
 */
export async function listTopLevelBoxes(
  source: ByteSource,
  collector: MetadataCollector,
): Promise<BoxHeader[]> {
  const boxes: BoxHeader[] = [];
  let fragmentCount = 0;
  let box = await readBoxHeader(source, 0, source.size);
  while (box && boxes.length <= MAX_ENTRY_COUNT) {
    boxes.push(box);
    collector.isIncomplete = box.isTruncated && CONTENT_TYPE_PATTERN.test(box.type);
    let nextOffset = box.endOffset;
    if (box.type === "moof" && ++fragmentCount === LEADING_FRAGMENT_COUNT) {
      nextOffset = Math.max(nextOffset, await findLastFragment(source));
    }
    box = await readBoxHeader(source, nextOffset, source.size);
  }
  return collector.limitEntries("ISO BMFF", boxes);
}

/** Returns 0 if the last fragment exceeds the tail; fragments that large are few enough to walk. */
async function findLastFragment(source: ByteSource): Promise<number> {
  const typeOffset = await findInTail(source, FRAGMENT_TAIL_LENGTH, FRAGMENT_SIGNATURE, () => true);
  return typeOffset === null ? 0 : typeOffset - BOX_SIZE_LENGTH;
}

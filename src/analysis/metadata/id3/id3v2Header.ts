import { hasSignature, removeEscapeBytes } from "../../bytes/byteArrays";
import { ByteReader } from "../../bytes/ByteReader";
import type { ByteRange, ByteSource } from "../../bytes/ByteSource";

/** A footer repeats the header under another signature. */
const HEADER_SIZE = 10;
const MIN_VERSION = 2;
const MAX_VERSION = 4;
const UNSYNCHRONISATION_FLAG = 0x80;
const EXTENDED_HEADER_FLAG = 0x40;
const FOOTER_FLAG = 0x10;

export interface Id3v2Header {
  /** 2, 3 or 4. */
  version: number;
  isUnsynchronised: boolean;
  hasExtendedHeader: boolean;
  /** The extended header, the frames and the padding. */
  body: ByteRange;
  endOffset: number;
}

/** A syncsafe integer uses the low seven bits of each of its four bytes. */
export function decodeSyncsafe(value: number): number {
  return (
    (value & 0x7f) |
    ((value & 0x7f00) >> 1) |
    ((value & 0x7f0000) >> 2) |
    ((value & 0x7f000000) >> 3)
  );
}

export function removeUnsynchronisation(bytes: Uint8Array): Uint8Array {
  return removeEscapeBytes(bytes, "\xff\0");
}

/** Returns null if no ID3v2 tag starts at `offset`. */
export async function readId3v2Header(
  source: ByteSource,
  offset: number,
): Promise<Id3v2Header | null> {
  const bytes = await source.readRange(offset, HEADER_SIZE);
  if (bytes.length < HEADER_SIZE || !hasSignature(bytes, "ID3")) return null;

  const reader = new ByteReader(bytes, "ID3".length);
  const version = reader.readUint8();
  if (version < MIN_VERSION || version > MAX_VERSION) return null;
  reader.skipBytes(1); // revision
  const flags = reader.readUint8();
  const body = { offset: offset + HEADER_SIZE, length: decodeSyncsafe(reader.readUint32BE()) };
  return {
    version,
    isUnsynchronised: (flags & UNSYNCHRONISATION_FLAG) !== 0,
    hasExtendedHeader: (flags & EXTENDED_HEADER_FLAG) !== 0,
    body,
    endOffset: body.offset + body.length + (flags & FOOTER_FLAG ? HEADER_SIZE : 0),
  };
}

/** Returns the size of the appended ID3v2.4 tag that ends at `endOffset`, or 0 if none does. */
export async function readAppendedId3v2Size(
  source: ByteSource,
  endOffset: number,
): Promise<number> {
  if (endOffset < HEADER_SIZE) return 0;
  const reader = new ByteReader(await source.readRange(endOffset - HEADER_SIZE, HEADER_SIZE));
  if (!hasSignature(reader.bytes, "3DI\x04")) return 0;
  reader.skipBytes(6); // signature, version, revision, flags
  const tagSize = decodeSyncsafe(reader.readUint32BE()) + 2 * HEADER_SIZE;
  return tagSize <= endOffset ? tagSize : 0;
}

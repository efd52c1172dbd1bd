import { ByteReader } from "../../bytes/ByteReader";
import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import { inflateZlib } from "../../bytes/inflate";
import { readMetadataBlock } from "../../bytes/rangeReads";
import { decodeLatin1 } from "../../bytes/text";
import { FormatError } from "../../errors";
import type { Budget } from "../../limits";
import { decodeSyncsafe, type Id3v2Header, removeUnsynchronisation } from "./id3v2Header";

const V22_FRAME_HEADER_SIZE = 6;
const FRAME_HEADER_SIZE = 10;
const FRAME_ID_LENGTH = 4;
const DATA_LENGTH_SIZE = 4;
const NON_SYNCSAFE_BITS = 0x80808080;
/** Converters pad the three-character ids of ID3v2.2 with a space or NUL. */
const FRAME_ID_PATTERN = /^[A-Z0-9]{3}[A-Z0-9 \0]?$/;

const V23_FLAGS = {
  grouped: 0x20,
  compressed: 0x80,
  encrypted: 0x40,
  unsynchronised: 0,
  hasDataLength: 0x80,
};
const V24_FLAGS = {
  grouped: 0x40,
  compressed: 0x08,
  encrypted: 0x04,
  unsynchronised: 0x02,
  hasDataLength: 0x01,
};

export interface Id3v2Frame {
  frameId: string;
  flags: number;
  /** Relative to the tag's body. */
  data: ByteRange;
}

/** Reads the frame header at `offset` of a tag's `body`. Returns null after the last frame. */
export async function readFrameHeader(
  body: ByteSource,
  offset: number,
  version: number,
): Promise<Id3v2Frame | null> {
  const headerSize = version === 2 ? V22_FRAME_HEADER_SIZE : FRAME_HEADER_SIZE;
  const reader = new ByteReader(await body.readRange(offset, headerSize));
  if (reader.remainingLength < headerSize) return null;
  const frameId = reader.readAscii(version === 2 ? 3 : FRAME_ID_LENGTH);
  if (frameId.startsWith("\0")) return null;
  if (!FRAME_ID_PATTERN.test(frameId)) {
    throw new FormatError(`ID3v2 frame id ${frameId} at offset ${offset} is invalid`);
  }

  const dataOffset = offset + headerSize;
  if (version === 2) {
    const length = (reader.readUint8() << 16) | reader.readUint16BE();
    return { frameId, flags: 0, data: { offset: dataOffset, length } };
  }
  const rawSize = reader.readUint32BE();
  const length = version === 3 ? rawSize : await resolveV24FrameSize(body, dataOffset, rawSize);
  return { frameId, flags: reader.readUint16BE(), data: { offset: dataOffset, length } };
}

/** ID3v2.4 sizes are syncsafe, but some writers store plain integers as in ID3v2.3. */
async function resolveV24FrameSize(
  body: ByteSource,
  dataOffset: number,
  rawSize: number,
): Promise<number> {
  const syncsafeSize = decodeSyncsafe(rawSize);
  if (rawSize === syncsafeSize || rawSize & NON_SYNCSAFE_BITS) return rawSize;
  if (await isFrameBoundary(body, dataOffset + syncsafeSize)) return syncsafeSize;
  return (await isFrameBoundary(body, dataOffset + rawSize)) ? rawSize : syncsafeSize;
}

/** Tests whether a frame, the padding or the end of `body` is at `offset`. */
async function isFrameBoundary(body: ByteSource, offset: number): Promise<boolean> {
  if (offset > body.size) return false;
  const bytes = await body.readRange(offset, FRAME_ID_LENGTH);
  return bytes.every((byte) => byte === 0) || FRAME_ID_PATTERN.test(decodeLatin1(bytes));
}

/** Reads a frame's content and reverses the transformations that its flags declare. */
export async function readFrameContent(
  body: ByteSource,
  frame: Id3v2Frame,
  header: Id3v2Header,
  decompressionBudget: Budget,
): Promise<Uint8Array> {
  const isV24 = header.version === 4;
  const masks = isV24 ? V24_FLAGS : V23_FLAGS;
  if (frame.flags & masks.encrypted) {
    throw new FormatError(`Frame ${frame.frameId} is encrypted`, { skipCause: "encrypted" });
  }

  let bytes = await readMetadataBlock(body, frame.data);
  if (frame.flags & masks.unsynchronised || (isV24 && header.isUnsynchronised)) {
    bytes = removeUnsynchronisation(bytes);
  }
  if (frame.flags & masks.grouped) bytes = bytes.subarray(1);
  if (frame.flags & masks.hasDataLength) bytes = bytes.subarray(DATA_LENGTH_SIZE);
  if (!(frame.flags & masks.compressed)) return bytes;
  return inflateZlib(bytes, decompressionBudget.createBlockBudget());
}

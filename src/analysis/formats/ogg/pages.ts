import { hasSignature } from "../../bytes/byteArrays";
import { ByteReader } from "../../bytes/ByteReader";
import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import { findInTail } from "../../bytes/rangeReads";

/** The capture pattern and the version. */
const PAGE_SIGNATURE = "OggS\0";
const HEADER_SIZE = 27;
const MAX_SEGMENT_COUNT = 255;
/** A shorter segment ends its packet. */
const MAX_SEGMENT_LENGTH = 255;
const GRANULE_POSITION_OFFSET = 6;
export const MAX_PAGE_SIZE = HEADER_SIZE + MAX_SEGMENT_COUNT * (1 + MAX_SEGMENT_LENGTH);
const TAIL_LENGTH = 2 * MAX_PAGE_SIZE;

/** The part of a packet that one page holds. */
interface PacketPart extends ByteRange {
  endsPacket: boolean;
}

export interface Page {
  serialNumber: number;
  hasGranulePosition: boolean;
  parts: PacketPart[];
  endOffset: number;
}

/** Reads a page's header but not its data. Returns null if no complete page is at `offset`. */
export async function readPage(source: ByteSource, offset: number): Promise<Page | null> {
  const reader = new ByteReader(await source.readRange(offset, HEADER_SIZE + MAX_SEGMENT_COUNT));
  if (reader.remainingLength < HEADER_SIZE || !hasSignature(reader.bytes, PAGE_SIGNATURE)) {
    return null;
  }
  reader.skipBytes(GRANULE_POSITION_OFFSET);
  const hasGranulePosition = isGranulePosition(reader.readUint64LE());
  const serialNumber = reader.readUint32LE();
  reader.skipBytes(8); // sequence number, checksum
  const segmentCount = reader.readUint8();

  const parts: PacketPart[] = [];
  let endOffset = offset + HEADER_SIZE + segmentCount;
  let part: PacketPart | undefined;
  for (const segmentLength of reader.bytes.subarray(HEADER_SIZE, HEADER_SIZE + segmentCount)) {
    if (!part || part.endsPacket) {
      part = { offset: endOffset, length: 0, endsPacket: false };
      parts.push(part);
    }
    part.length += segmentLength;
    part.endsPacket = segmentLength < MAX_SEGMENT_LENGTH;
    endOffset += segmentLength;
  }
  return endOffset <= source.size ? { serialNumber, hasGranulePosition, parts, endOffset } : null;
}

/** Returns the granule position of a stream's last page, or 0 if the file ends without one. */
export async function readLastGranulePosition(
  source: ByteSource,
  serialNumber: number,
): Promise<number> {
  const pageOffset = await findInTail(source, TAIL_LENGTH, PAGE_SIGNATURE, (bytes) => {
    if (bytes.length < HEADER_SIZE) return false;
    const reader = new ByteReader(bytes, GRANULE_POSITION_OFFSET);
    return isGranulePosition(reader.readUint64LE()) && reader.readUint32LE() === serialNumber;
  });
  if (pageOffset === null) return 0;
  const header = await source.readRange(pageOffset, HEADER_SIZE);
  return new ByteReader(header, GRANULE_POSITION_OFFSET).readUint64LE();
}

/** A header page stores 0, and a page on which no packet ends stores 2^64 - 1. */
function isGranulePosition(value: number): boolean {
  return value > 0 && Number.isSafeInteger(value);
}

import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import { findInTail } from "../../bytes/findInTail";
import { ELEMENT_IDS } from "./elementIds";

const MAX_ID_LENGTH = 4;
const MAX_SIZE_LENGTH = 8;
export const MAX_HEADER_SIZE = MAX_ID_LENGTH + MAX_SIZE_LENGTH;

export interface ElementHeader {
  id: number;
  /** The length is Infinity if the writer left the size unknown, as a live recorder does. */
  data: ByteRange;
}

/** The leading zeros of a variable-length integer's first byte count its further bytes. */
function getVintLength(firstByte = 0): number {
  return Math.clz32(firstByte) - 23;
}

/** Returns null if `bytes` hold no complete, valid header at `offset`. */
export function parseElementHeader(bytes: Uint8Array, offset: number): ElementHeader | null {
  const idLength = getVintLength(bytes[offset]);
  const sizeOffset = offset + idLength;
  const sizeLength = getVintLength(bytes[sizeOffset]);
  const dataOffset = sizeOffset + sizeLength;
  if (idLength > MAX_ID_LENGTH || sizeLength > MAX_SIZE_LENGTH || dataOffset > bytes.length) {
    return null;
  }

  let id = 0;
  for (let index = offset; index < sizeOffset; index++) id = id * 256 + (bytes[index] ?? 0);

  const valueMask = 0xff >> sizeLength;
  let length = (bytes[sizeOffset] ?? 0) & valueMask;
  let isAllOnes = length === valueMask;
  for (let index = sizeOffset + 1; index < dataOffset; index++) {
    length = length * 256 + (bytes[index] ?? 0);
    isAllOnes &&= bytes[index] === 0xff;
  }
  return { id, data: { offset: dataOffset, length: isAllOnes ? Infinity : length } };
}

export async function readElementHeader(
  source: ByteSource,
  offset: number,
): Promise<ElementHeader | null> {
  if (offset >= source.size) return null;
  const header = parseElementHeader(await source.readRange(offset, MAX_HEADER_SIZE), 0);
  if (header) header.data.offset += offset;
  return header;
}

export function getEndOffset({ data }: ElementHeader): number {
  return data.offset + data.length;
}

/** Finds the last top-level element with `id` in the tail; its first child rules out chance. */
export async function findLastElement(
  source: ByteSource,
  tailLength: number,
  id: number,
  firstChildId: number,
): Promise<ElementHeader | null> {
  const signature = String.fromCharCode(id >>> 24, (id >> 16) & 0xff, (id >> 8) & 0xff, id & 0xff);
  const offset = await findInTail(source, tailLength, signature, (bytes) => {
    const header = parseElementHeader(bytes, 0);
    const childId = header && parseElementHeader(bytes, header.data.offset)?.id;
    return childId === firstChildId || childId === ELEMENT_IDS.crc32;
  });
  return offset === null ? null : await readElementHeader(source, offset);
}

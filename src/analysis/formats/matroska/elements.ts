import { decodeUintBE } from "../../bytes/byteArrays";
import { ByteReader } from "../../bytes/ByteReader";
import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import { findInTail, readMetadataBlock } from "../../bytes/rangeReads";
import { decodeUtf8 } from "../../bytes/text";
import { assertEntryCount } from "../../limits";

export const ELEMENT_IDS = {
  docType: 0x4282,
  segment: 0x18538067,

  seekHead: 0x114d9b74,
  seek: 0x4dbb,
  seekId: 0x53ab,
  seekPosition: 0x53ac,

  info: 0x1549a966,
  timestampScale: 0x2ad7b1,
  duration: 0x4489,
  dateUtc: 0x4461,
  title: 0x7ba9,
  muxingApp: 0x4d80,
  writingApp: 0x5741,

  tracks: 0x1654ae6b,
  trackEntry: 0xae,
  trackNumber: 0xd7,
  trackUid: 0x73c5,
  defaultDuration: 0x23e383,
  trackType: 0x83,
  codecId: 0x86,
  codecPrivate: 0x63a2,
  video: 0xe0,
  pixelWidth: 0xb0,
  pixelHeight: 0xba,
  projection: 0x7670,
  projectionPoseRoll: 0x7675,

  cluster: 0x1f43b675,
  timestamp: 0xe7,
  crc32: 0xbf,
  simpleBlock: 0xa3,
  blockGroup: 0xa0,
  block: 0xa1,

  tags: 0x1254c367,
  tag: 0x7373,
  targets: 0x63c0,
  tagTrackUid: 0x63c5,
  simpleTag: 0x67c8,
  tagName: 0x45a3,
  tagString: 0x4487,
};

const MAX_ID_LENGTH = 4;
const MAX_SIZE_LENGTH = 8;
export const MAX_HEADER_SIZE = MAX_ID_LENGTH + MAX_SIZE_LENGTH;

const NO_DATA = new Uint8Array(0);
const MAX_INTEGER_LENGTH = 8;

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
function parseElementHeader(bytes: Uint8Array, offset: number): ElementHeader | null {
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

/** Finds the last top-level element with `id` in the tail. `firstChildId` confirms the match. */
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

/** The children of an EBML element in memory. An absent child reads as empty, or as 0. */
export class MasterElement {
  private readonly bytes: Uint8Array;
  private readonly children: ElementHeader[] = [];

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
    let child = parseElementHeader(bytes, 0);
    while (child) {
      this.children.push(child);
      assertEntryCount(this.children.length, "EBML element");
      child = parseElementHeader(bytes, getEndOffset(child));
    }
  }

  static async read(source: ByteSource, header: ElementHeader): Promise<MasterElement> {
    return new MasterElement(await readMetadataBlock(source, header.data));
  }

  listBytes(id: number): Uint8Array[] {
    return this.children.filter((child) => child.id === id).map((child) => this.getData(child));
  }

  listMasters(id: number): MasterElement[] {
    return this.listBytes(id).map((bytes) => new MasterElement(bytes));
  }

  getMaster(id: number): MasterElement {
    return new MasterElement(this.getBytes(id));
  }

  getBytes(id: number): Uint8Array {
    const child = this.children.find((candidate) => candidate.id === id);
    return child ? this.getData(child) : NO_DATA;
  }

  getText(id: number): string {
    return decodeUtf8(new ByteReader(this.getBytes(id)).readNullTerminatedBytes());
  }

  getUnsigned(id: number): number {
    return decodeUintBE(this.getBytes(id).subarray(0, MAX_INTEGER_LENGTH));
  }

  getFloat(id: number): number {
    const { buffer, byteOffset, length } = this.getBytes(id);
    const view = new DataView(buffer, byteOffset, length);
    if (length === Float32Array.BYTES_PER_ELEMENT) return view.getFloat32(0);
    return length === Float64Array.BYTES_PER_ELEMENT ? view.getFloat64(0) : 0;
  }

  private getData(child: ElementHeader): Uint8Array {
    return this.bytes.subarray(child.data.offset, getEndOffset(child));
  }
}

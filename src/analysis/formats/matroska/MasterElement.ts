import { assertEntryCount } from "../../assertEntryCount";
import { ByteReader } from "../../bytes/ByteReader";
import type { ByteSource } from "../../bytes/ByteSource";
import { decodeUintBE } from "../../bytes/decodeUintBE";
import { readMetadataBlock } from "../../bytes/readMetadataBlock";
import { decodeUtf8 } from "../../bytes/text";
import { type ElementHeader, getEndOffset, parseElementHeader } from "./elementHeaders";

const NO_DATA = new Uint8Array(0);
const MAX_INTEGER_LENGTH = 8;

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

import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import { hasSignature } from "../../bytes/hasSignature";
import { readMetadataBlock } from "../../bytes/readMetadataBlock";
import { FormatError } from "../../errors";
import { MAX_ENTRY_COUNT } from "../../limits";

const MAX_HEADER_SIZE = 16;
const BIG_TIFF_VERSION = 43;
/** The size in bytes of one value, indexed by field type. */
const TYPE_SIZES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4, 0, 0, 8, 8, 8];

/** The range locates the value, whether or not it is stored inside the entry. */
export interface IfdEntry extends ByteRange {
  tag: number;
  type: number;
  /** Meaningful only if the value is a single unsigned integer. */
  integerValue: number;
}

/** An image file directory. */
export interface Ifd {
  entries: IfdEntry[];
  /** As declared, which includes the omitted entries. */
  entryCount: number;
  /** 0 at the end of the chain. */
  nextOffset: number;
}

export function findEntry(ifd: Ifd, tag: number): IfdEntry | undefined {
  return ifd.entries.find((entry) => entry.tag === tag);
}

/** Reads the directory structure that TIFF files and EXIF blocks share. */
export class TiffReader {
  readonly source: ByteSource;
  readonly firstIfdOffset: number;
  private readonly isLittleEndian: boolean;
  /** BigTIFF widens offsets and counts to 8 bytes. */
  private readonly offsetSize: 4 | 8;

  static async open(source: ByteSource): Promise<TiffReader> {
    return new TiffReader(source, await source.readRange(0, MAX_HEADER_SIZE));
  }

  private constructor(source: ByteSource, header: Uint8Array) {
    this.source = source;
    this.isLittleEndian = hasSignature(header, "II");
    if (!this.isLittleEndian && !hasSignature(header, "MM")) {
      throw new FormatError("TIFF header has no byte order mark");
    }
    this.offsetSize = this.decodeUint(header, 2, 2) === BIG_TIFF_VERSION ? 8 : 4;
    this.firstIfdOffset = this.decodeUint(header, this.offsetSize, this.offsetSize);
  }

  /** Omits entries that point outside the source, as editors that truncate EXIF leave them. */
  async readIfd(ifdOffset: number): Promise<Ifd> {
    const countSize = this.offsetSize === 8 ? 8 : 2;
    const countBytes = await this.source.readRange(ifdOffset, countSize);
    const entryCount = this.decodeUint(countBytes, 0, countSize);
    if (entryCount > MAX_ENTRY_COUNT) {
      throw new FormatError(`IFD entry count ${entryCount} exceeds limit ${MAX_ENTRY_COUNT}`);
    }

    const entrySize = 4 + 2 * this.offsetSize;
    const tableOffset = ifdOffset + countSize;
    const tableLength = entryCount * entrySize;
    const table = await this.source.readRange(tableOffset, tableLength + this.offsetSize);
    const entries: IfdEntry[] = [];
    for (let index = 0; index + entrySize <= table.length; index += entrySize) {
      const entry = this.decodeEntry(table, index, tableOffset);
      if (entry.offset + entry.length <= this.source.size) entries.push(entry);
    }
    return {
      entries,
      entryCount,
      nextOffset: this.decodeUint(table, tableLength, this.offsetSize),
    };
  }

  async readIntegers(entry: IfdEntry, maxCount: number): Promise<number[]> {
    const typeSize = getTypeSize(entry.type);
    const length = Math.min(entry.length, maxCount * typeSize);
    const bytes = await readMetadataBlock(this.source, { offset: entry.offset, length });
    return Array.from({ length: length / typeSize }, (_, index) =>
      this.decodeUint(bytes, index * typeSize, typeSize),
    );
  }

  private decodeEntry(table: Uint8Array, index: number, tableOffset: number): IfdEntry {
    const type = this.decodeUint(table, index + 2, 2);
    const typeSize = getTypeSize(type);
    const length = typeSize * this.decodeUint(table, index + 4, this.offsetSize);
    const valueIndex = index + 4 + this.offsetSize;
    const isInline = length <= this.offsetSize;
    const integerValue = this.decodeUint(table, valueIndex, isInline ? typeSize : this.offsetSize);
    const offset = isInline ? tableOffset + valueIndex : integerValue;
    return { tag: this.decodeUint(table, index, 2), type, offset, length, integerValue };
  }

  /** Bytes past the end count as zero, so a truncated directory ends its chain. */
  private decodeUint(bytes: Uint8Array, offset: number, size: number): number {
    let value = 0;
    for (let index = 0; index < size; index++) {
      value = value * 256 + (bytes[offset + (this.isLittleEndian ? size - 1 - index : index)] ?? 0);
    }
    return value;
  }
}

/** Unknown types, and the UTF-8 type of EXIF 3.0, are counted in bytes. */
function getTypeSize(type: number): number {
  return TYPE_SIZES[type] || 1;
}

import { assertEntryCount } from "../../assertEntryCount";
import type { ByteRange } from "../../bytes/ByteSource";
import { hasSignature } from "../../bytes/hasSignature";
import { FormatError } from "../../errors";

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
  /** Entries whose values end after the TIFF data, as editors that truncate EXIF leave them. */
  outOfRangeEntries: IfdEntry[];
  /** The TIFF data ends before the directory's last entry. */
  isTruncated: boolean;
  /** 0 at the end of the chain. */
  nextOffset: number;
}

export function findEntry(ifd: Ifd, tag: number): IfdEntry | undefined {
  return ifd.entries.find((entry) => entry.tag === tag);
}

/** Decodes the directory structure that TIFF files and EXIF blocks share. */
export class TiffDecoder {
  readonly firstIfdOffset: number;
  private readonly tiffSize: number;
  private readonly isLittleEndian: boolean;
  /** BigTIFF widens offsets and counts to 8 bytes. */
  private readonly offsetSize: 4 | 8;
  private readonly countSize: 2 | 8;
  private readonly entrySize: number;

  constructor(header: Uint8Array, tiffSize: number) {
    this.tiffSize = tiffSize;
    this.isLittleEndian = hasSignature(header, "II");
    if (!this.isLittleEndian && !hasSignature(header, "MM")) {
      throw new FormatError(`TIFF byte order mark [${header.subarray(0, 2)}] is not II or MM`);
    }
    const isBigTiff = this.decodeUint(header, 2, 2) === BIG_TIFF_VERSION;
    this.offsetSize = isBigTiff ? 8 : 4;
    this.countSize = isBigTiff ? 8 : 2;
    this.entrySize = 4 + 2 * this.offsetSize;
    this.firstIfdOffset = this.decodeUint(header, this.offsetSize, this.offsetSize);
  }

  /** Returns the length of a directory, given at least its first 8 bytes. */
  getIfdLength(bytes: Uint8Array): number {
    return this.countSize + this.decodeEntryCount(bytes) * this.entrySize + this.offsetSize;
  }

  /** `bytes` starts at `ifdOffset`. */
  decodeIfd(bytes: Uint8Array, ifdOffset: number): Ifd {
    const { countSize, entrySize } = this;
    const entryCount = this.decodeEntryCount(bytes);
    const endIndex = countSize + entryCount * entrySize;
    const lastIndex = Math.min(endIndex, bytes.length) - entrySize;
    const entries: IfdEntry[] = [];
    const outOfRangeEntries: IfdEntry[] = [];
    for (let index = countSize; index <= lastIndex; index += entrySize) {
      const entry = this.decodeEntry(bytes, index, ifdOffset);
      if (entry.offset + entry.length <= this.tiffSize) entries.push(entry);
      else outOfRangeEntries.push(entry);
    }
    return {
      entries,
      outOfRangeEntries,
      isTruncated: endIndex > bytes.length,
      nextOffset: this.decodeUint(bytes, endIndex, this.offsetSize),
    };
  }

  decodeIntegers(bytes: Uint8Array, type: number): number[] {
    const typeSize = getTypeSize(type);
    return Array.from({ length: bytes.length / typeSize }, (_, index) =>
      this.decodeUint(bytes, index * typeSize, typeSize),
    );
  }

  private decodeEntryCount(bytes: Uint8Array): number {
    const entryCount = this.decodeUint(bytes, 0, this.countSize);
    assertEntryCount(entryCount, "IFD entry");
    return entryCount;
  }

  private decodeEntry(bytes: Uint8Array, index: number, ifdOffset: number): IfdEntry {
    const type = this.decodeUint(bytes, index + 2, 2);
    const typeSize = getTypeSize(type);
    const length = typeSize * this.decodeUint(bytes, index + 4, this.offsetSize);
    const valueIndex = index + 4 + this.offsetSize;
    const isInline = length <= this.offsetSize;
    const integerValue = this.decodeUint(bytes, valueIndex, isInline ? typeSize : this.offsetSize);
    const offset = isInline ? ifdOffset + valueIndex : integerValue;
    return { tag: this.decodeUint(bytes, index, 2), type, offset, length, integerValue };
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

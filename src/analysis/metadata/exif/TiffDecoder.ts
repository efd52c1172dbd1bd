import { hasSignature } from "../../bytes/byteArrays";
import type { ByteRange } from "../../bytes/ByteSource";
import { FormatError } from "../../errors";
import { assertEntryCount } from "../../limits";

export const TIFF_SIGNATURES = ["II*\0", "MM\0*", "II+\0", "MM\0+"];
export const EXIF_IFD_TAG = 0x8769;
export const GPS_IFD_TAG = 0x8825;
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

/** Such as `0x010f`. */
export function formatTagNumber(tag: number): string {
  return `0x${tag.toString(16).padStart(4, "0")}`;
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
    const view = createView(header);
    const isBigTiff = this.decodeUint(view, 2, 2) === BIG_TIFF_VERSION;
    this.offsetSize = isBigTiff ? 8 : 4;
    this.countSize = isBigTiff ? 8 : 2;
    this.entrySize = 4 + 2 * this.offsetSize;
    this.firstIfdOffset = this.decodeUint(view, this.offsetSize, this.offsetSize);
  }

  /** Returns the length of a directory, given at least its first 8 bytes. */
  getIfdLength(bytes: Uint8Array): number {
    return (
      this.countSize + this.decodeEntryCount(createView(bytes)) * this.entrySize + this.offsetSize
    );
  }

  /** `bytes` starts at `ifdOffset`. Omits the entries that `isIncluded` rejects. */
  decodeIfd(
    bytes: Uint8Array,
    ifdOffset: number,
    isIncluded?: (tag: number, type: number) => boolean,
  ): Ifd {
    const { countSize, entrySize, isLittleEndian } = this;
    const view = createView(bytes);
    const entryCount = this.decodeEntryCount(view);
    const endIndex = countSize + entryCount * entrySize;
    const lastIndex = Math.min(endIndex, bytes.length) - entrySize;
    const entries: IfdEntry[] = [];
    const outOfRangeEntries: IfdEntry[] = [];
    for (let index = countSize; index <= lastIndex; index += entrySize) {
      const tag = view.getUint16(index, isLittleEndian);
      const type = view.getUint16(index + 2, isLittleEndian);
      if (isIncluded && !isIncluded(tag, type)) continue;
      const entry = this.decodeEntry(view, index, ifdOffset);
      if (entry.offset + entry.length <= this.tiffSize) entries.push(entry);
      else outOfRangeEntries.push(entry);
    }
    return {
      entries,
      outOfRangeEntries,
      isTruncated: endIndex > bytes.length,
      nextOffset: this.decodeUint(view, endIndex, this.offsetSize),
    };
  }

  decodeIntegers(bytes: Uint8Array, type: number): number[] {
    const typeSize = getTypeSize(type);
    const view = createView(bytes);
    return Array.from({ length: bytes.length / typeSize }, (_, index) =>
      this.decodeUint(view, index * typeSize, typeSize),
    );
  }

  private decodeEntryCount(view: DataView): number {
    const entryCount = this.decodeUint(view, 0, this.countSize);
    assertEntryCount(entryCount, "IFD entry");
    return entryCount;
  }

  private decodeEntry(view: DataView, index: number, ifdOffset: number): IfdEntry {
    const { offsetSize, isLittleEndian } = this;
    const tag = view.getUint16(index, isLittleEndian);
    const type = view.getUint16(index + 2, isLittleEndian);
    const typeSize = getTypeSize(type);
    const length = typeSize * this.decodeUint(view, index + 4, offsetSize);
    const valueIndex = index + 4 + offsetSize;
    const isInline = length <= offsetSize;
    const integerValue = this.decodeUint(view, valueIndex, isInline ? typeSize : offsetSize);
    const offset = isInline ? ifdOffset + valueIndex : integerValue;
    return { tag, type, offset, length, integerValue };
  }

  /** A value past the end counts as zero, so a truncated directory ends its chain. */
  private decodeUint(view: DataView, offset: number, size: number): number {
    const { isLittleEndian } = this;
    if (offset + size > view.byteLength) return 0;
    if (size === 4) return view.getUint32(offset, isLittleEndian);
    if (size === 2) return view.getUint16(offset, isLittleEndian);
    if (size === 1) return view.getUint8(offset);
    const firstWord = view.getUint32(offset, isLittleEndian);
    const secondWord = view.getUint32(offset + 4, isLittleEndian);
    return isLittleEndian ? secondWord * 2 ** 32 + firstWord : firstWord * 2 ** 32 + secondWord;
  }
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Unknown types, and the UTF-8 type of EXIF 3.0, are counted in bytes. */
export function getTypeSize(type: number): number {
  return TYPE_SIZES[type] || 1;
}

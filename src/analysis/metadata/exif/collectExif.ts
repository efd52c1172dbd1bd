import { decodeUintBE, hasSignature } from "../../bytes/byteArrays";
import { type ByteRange, type ByteSource, createMemorySource } from "../../bytes/ByteSource";
import { FormatError } from "../../errors";
import { Budget, MAX_RETAINED_METADATA_LENGTH } from "../../limits";
import { createTextFields } from "../fields";
import { collectIptc } from "../iptc/collectIptc";
import type { MetadataCollector } from "../MetadataCollector";
import { collectXmp } from "../xmp/collectXmp";
import { findTextTag } from "./findTextTag";
import { listOrientationFields, ORIENTATION_TAG } from "./orientation";
import { EXIF_IFD_TAG, findEntry, type Ifd, type IfdEntry, TiffDecoder } from "./TiffDecoder";

export const EXIF_SIGNATURE = "Exif\0";
/** The signature and one padding byte. */
export const EXIF_HEADER_SIZE = 6;
const TIFF_OFFSET_SIZE = 4;
const SHORT_TYPE = 3;
const RATIONAL_TYPE = 5;
const SIGNED_RATIONAL_TYPE = 10;
/** TIFF files store XMP and IPTC as tags. Android apps do the same in a JPEG's EXIF. */
const EMBEDDED_BLOCK_COLLECTORS = new Map([
  [0x02bc, collectXmp],
  [0x83bb, collectIptc],
]);

export async function collectExifRange(
  source: ByteSource,
  range: ByteRange,
  collector: MetadataCollector,
): Promise<void> {
  const bytes = await collector.tryReadRange("EXIF", source, range);
  if (bytes) collectExif(bytes, collector, range.offset);
}

/** `fileOffset` locates `bytes` if the file stores them verbatim. */
export function collectExif(
  bytes: Uint8Array,
  collector: MetadataCollector,
  fileOffset?: number,
): void {
  collector.tryParseBlock("EXIF", () => {
    const tiffOffset = findTiffOffset(bytes);
    const tiff = bytes.subarray(tiffOffset);
    const ifds = decodeDirectories(tiff);
    collector.addFields("EXIF", listOrientationFields(ifds[0]));
    for (const entry of listValueEntries(ifds, collector)) {
      collectEntryValue(entry, tiff.subarray(entry.offset, entry.offset + entry.length), collector);
    }
    if (collector.exifSource) return;
    collector.exifSource = createMemorySource(tiff);
    if (fileOffset !== undefined) collector.exifOffset = fileOffset + tiffOffset;
  });
}

/**
 * JPEG puts a signature before the TIFF header; HEIF and JPEG XL put its offset there. Writers copy
 * either into other containers, or omit it.
 */
function findTiffOffset(bytes: Uint8Array): number {
  if (hasSignature(bytes, EXIF_SIGNATURE)) return EXIF_HEADER_SIZE;
  if (bytes[0] !== 0) return 0;
  const offset = TIFF_OFFSET_SIZE + decodeUintBE(bytes.subarray(0, TIFF_OFFSET_SIZE));
  return hasSignature(bytes, EXIF_SIGNATURE, offset) ? offset + EXIF_HEADER_SIZE : offset;
}

function decodeDirectories(tiff: Uint8Array): [Ifd, ...Ifd[]] {
  const decoder = new TiffDecoder(tiff, tiff.length);
  const { firstIfdOffset } = decoder;
  if (firstIfdOffset > tiff.length) {
    throw new FormatError(`IFD offset ${firstIfdOffset} exceeds block length ${tiff.length}`);
  }
  const firstIfd = decoder.decodeIfd(tiff.subarray(firstIfdOffset), firstIfdOffset, mayBeField);
  const exifIfdOffset = findExifIfdOffset(firstIfd, firstIfdOffset);
  if (!exifIfdOffset) return [firstIfd];
  return [firstIfd, decoder.decodeIfd(tiff.subarray(exifIfdOffset), exifIfdOffset, mayBeField)];
}

/** Most entries are numeric camera settings. */
function mayBeField(tag: number, type: number): boolean {
  if (type === SHORT_TYPE) return tag === ORIENTATION_TAG;
  return type !== RATIONAL_TYPE && type !== SIGNED_RATIONAL_TYPE;
}

/** Text is in IFD0 and its EXIF IFD. No other pointer is followed, so a cycle has no effect. */
export function findExifIfdOffset(firstIfd: Ifd, firstIfdOffset: number): number | undefined {
  const offset = findEntry(firstIfd, EXIF_IFD_TAG)?.integerValue;
  return offset === firstIfdOffset ? undefined : offset;
}

/** Lists the entries whose values `collectEntryValue` needs. */
export function listValueEntries(ifds: Ifd[], collector: MetadataCollector): IfdEntry[] {
  const valueEntries: IfdEntry[] = [];
  // Entries can overlap, so the source size does not bound their sum.
  const budget = new Budget(MAX_RETAINED_METADATA_LENGTH);
  for (const ifd of ifds) {
    if (ifd.isTruncated || ifd.outOfRangeEntries.some(holdsMetadata)) {
      collector.skipPart("EXIF", "incomplete");
    }
    for (const entry of ifd.entries) {
      if (!holdsMetadata(entry)) continue;
      if (budget.tryConsume(entry.length)) valueEntries.push(entry);
      else collector.skipPart("EXIF", "too_large");
    }
  }
  return valueEntries;
}

function holdsMetadata(entry: IfdEntry): boolean {
  return findTextTag(entry) !== undefined || EMBEDDED_BLOCK_COLLECTORS.has(entry.tag);
}

export function collectEntryValue(
  entry: IfdEntry,
  value: Uint8Array,
  collector: MetadataCollector,
): void {
  const collectBlock = EMBEDDED_BLOCK_COLLECTORS.get(entry.tag);
  const textTag = findTextTag(entry);
  if (collectBlock) {
    collectBlock(value, collector);
  } else if (textTag) {
    const field = { source: "exif", block: "EXIF", key: textTag.key, role: textTag.role } as const;
    collector.addFields("EXIF", createTextFields(field, textTag.decodeValue(value)));
  }
}

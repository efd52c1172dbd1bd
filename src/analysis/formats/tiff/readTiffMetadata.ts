import type { ByteSource } from "../../bytes/ByteSource";
import { assertEntryCount, MAX_FILE_BYTES, MAX_METADATA_BLOCK_BYTES } from "../../limits";
import type { MediaMetadata } from "../../MediaMetadata";
import {
  collectEntryValue,
  findExifIfdOffset,
  listValueEntries,
} from "../../metadata/exif/collectExif";
import { findOrientation, listOrientationFields } from "../../metadata/exif/orientation";
import { findEntry, type Ifd, type IfdEntry } from "../../metadata/exif/TiffDecoder";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import {
  describeTiffImage,
  getImageSize,
  hasVendorSignature,
  SIGNATURE_LENGTH,
} from "./describeTiffImage";
import { TiffReader } from "./TiffReader";

const SUB_IFDS_TAG = 0x014a;
const C2PA_TAG = 0xcd41;
const MAX_SUB_IFD_COUNT = 8;
/** Four samples of 64 bits. */
const MAX_PIXEL_SIZE = 32;
/** The tags of the offsets and the lengths of strips, then of tiles. */
const IMAGE_DATA_TAGS = [
  { offsetsTag: 0x0111, lengthsTag: 0x0117 },
  { offsetsTag: 0x0144, lengthsTag: 0x0145 },
];

/** Reads a TIFF file, or a camera's raw file that has the same structure. */
export async function readTiffMetadata(
  source: ByteSource,
  collector: MetadataCollector,
): Promise<MediaMetadata> {
  const reader = await TiffReader.open(source);
  const firstIfd = await reader.readIfd(reader.firstIfdOffset);
  const exifIfd = await collectTags(source, reader, firstIfd, collector);

  const pageIfds = await listPageIfds(reader, firstIfd, collector);
  const [manifestEntry] = pageIfds.flatMap((ifd) => findEntry(ifd, C2PA_TAG) ?? []);
  const store = manifestEntry && (await collector.tryReadRange("C2PA", source, manifestEntry));
  collector.manifestStore = store && { parts: [store] };

  const signature = await source.readRange(0, SIGNATURE_LENGTH);
  const subIfds = (await collector.tryReadBlock("TIFF", () => listSubIfds(reader, firstIfd))) ?? [];
  for (const ifd of new Set([firstIfd, ...pageIfds.slice(-1), ...subIfds, exifIfd ?? firstIfd])) {
    collector.isIncomplete ||=
      ifd.isTruncated ||
      ifd.outOfRangeEntries.some((entry) => containsEndOfFile(entry, source.size)) ||
      // The vendors' own variants state the length that the image data has after decompression.
      (!hasVendorSignature(signature) && (await readImageEndOffset(reader, ifd)) > source.size);
  }

  const orientation = findOrientation(collector.fields);
  return collector.toMetadata(
    describeTiffImage(signature, [firstIfd, ...subIfds], exifIfd, orientation),
  );
}

/** Collects the tags of the first directory and of its EXIF directory, which it returns. */
async function collectTags(
  source: ByteSource,
  reader: TiffReader,
  firstIfd: Ifd,
  collector: MetadataCollector,
): Promise<Ifd | undefined> {
  collector.exifSource = source;
  collector.exifOffset = 0;
  collector.addFields("EXIF", listOrientationFields(firstIfd));
  const exifIfdOffset = findExifIfdOffset(firstIfd, reader.firstIfdOffset);
  const exifIfd = exifIfdOffset
    ? await collector.tryReadBlock("EXIF", () => reader.readIfd(exifIfdOffset))
    : undefined;
  for (const entry of listValueEntries(exifIfd ? [firstIfd, exifIfd] : [firstIfd], collector)) {
    const value = await collector.tryReadRange("EXIF", source, entry);
    if (value) collectEntryValue(entry, value, collector);
  }
  return exifIfd;
}

/** Follows the chain of directories, which has one for each page. */
async function listPageIfds(
  reader: TiffReader,
  firstIfd: Ifd,
  collector: MetadataCollector,
): Promise<Ifd[]> {
  const ifdByOffset = new Map([[reader.firstIfdOffset, firstIfd]]);
  await collector.tryReadBlock("TIFF", async () => {
    let entryCount = 0;
    let offset = firstIfd.nextOffset;
    // Some writers leave other data in the position of the last pointer.
    while (offset !== 0 && offset <= MAX_FILE_BYTES && !ifdByOffset.has(offset)) {
      const ifd = await reader.readIfd(offset);
      ifdByOffset.set(offset, ifd);
      entryCount += 1 + ifd.entries.length + ifd.outOfRangeEntries.length;
      assertEntryCount(entryCount, "IFD entry");
      offset = ifd.nextOffset;
    }
  });
  return [...ifdByOffset.values()];
}

async function listSubIfds(reader: TiffReader, firstIfd: Ifd): Promise<Ifd[]> {
  const entry = findEntry(firstIfd, SUB_IFDS_TAG);
  const subIfds: Ifd[] = [];
  for (const offset of entry ? await reader.readIntegers(entry, MAX_SUB_IFD_COUNT) : []) {
    if (offset > 0) subIfds.push(await reader.readIfd(offset));
  }
  return subIfds;
}

/** Values are stored back to back, so truncation splits one. A wrong offset rarely does. */
function containsEndOfFile({ offset, length }: IfdEntry, fileSize: number): boolean {
  const paddingLength = fileSize % 2;
  return offset <= fileSize + paddingLength && length <= MAX_METADATA_BLOCK_BYTES;
}

/** Returns the offset after the last strip or tile, or 0 if `ifd` locates none. */
async function readImageEndOffset(reader: TiffReader, ifd: Ifd): Promise<number> {
  for (const { offsetsTag, lengthsTag } of IMAGE_DATA_TAGS) {
    const offsets = findEntry(ifd, offsetsTag);
    const lengths = findEntry(ifd, lengthsTag);
    if (!offsets || !lengths) continue;
    const length = await reader.readLastInteger(lengths);
    // Decoders ignore a length that no image of this size can have.
    const { width, height } = getImageSize(ifd);
    const isLengthValid = length <= width * height * MAX_PIXEL_SIZE || width === 0;
    return (await reader.readLastInteger(offsets)) + (isLengthValid ? length : 0);
  }
  return 0;
}

import type { ByteSource } from "../../bytes/ByteSource";
import { readMetadataBlock } from "../../bytes/readMetadataBlock";
import { MAX_ENTRY_COUNT } from "../../limits";
import type { MediaMetadata, MetadataField } from "../../MediaMetadata";
import { listEmbeddedBlocks } from "../../metadata/exif/listEmbeddedBlocks";
import { applyOrientation, listOrientationFields } from "../../metadata/exif/orientation";
import {
  decodeTextFields,
  findExifIfdOffset,
  listTextEntries,
} from "../../metadata/exif/textEntries";
import { findEntry, type Ifd, type IfdEntry } from "../../metadata/exif/TiffDecoder";
import { MetadataCollector } from "../../metadata/MetadataCollector";
import type { PixelSize } from "../../pixels/types";
import { TiffReader } from "./TiffReader";

const WIDTH_TAG = 0x0100;
const HEIGHT_TAG = 0x0101;
const SUB_IFDS_TAG = 0x014a;
const DNG_VERSION_TAG = 0xc612;
const C2PA_TAG = 0xcd41;
const MAX_SUB_IFD_COUNT = 8;

export async function readTiffMetadata(source: ByteSource): Promise<MediaMetadata> {
  const reader = await TiffReader.open(source);
  const firstIfd = await reader.readIfd(reader.firstIfdOffset);
  const collector = new MetadataCollector();

  await collector.addFields("EXIF", () => readTagFields(source, reader, firstIfd));
  for (const { name, range, readFields } of listEmbeddedBlocks(firstIfd)) {
    await collector.addFields(name, async () => readFields(await readMetadataBlock(source, range)));
  }
  collector.manifestStore = await collector.tryReadBlock("C2PA", async () => {
    const entry = await findManifestEntry(reader, firstIfd);
    return entry && { parts: [await readMetadataBlock(source, entry)] };
  });

  const isDng = findEntry(firstIfd, DNG_VERSION_TAG) !== undefined;
  return collector.toMetadata({
    format: isDng ? "dng" : "tiff",
    mediaType: "image",
    mimeType: isDng ? "image/x-adobe-dng" : "image/tiff",
    ...applyOrientation(await readLargestImageSize(reader, firstIfd), collector.fields),
  });
}

async function readTagFields(
  source: ByteSource,
  reader: TiffReader,
  firstIfd: Ifd,
): Promise<MetadataField[]> {
  const ifds = [firstIfd];
  const exifIfdOffset = findExifIfdOffset(firstIfd, reader.firstIfdOffset);
  if (exifIfdOffset) ifds.push(await reader.readIfd(exifIfdOffset));

  const fields = listOrientationFields(firstIfd);
  for (const { range, textTag } of listTextEntries(ifds)) {
    fields.push(...decodeTextFields(textTag, await readMetadataBlock(source, range)));
  }
  return fields;
}

/** The manifest store is in the last directory of the chain, which has one for each page. */
async function findManifestEntry(reader: TiffReader, firstIfd: Ifd): Promise<IfdEntry | undefined> {
  const visitedOffsets = new Set([reader.firstIfdOffset]);
  let ifd = firstIfd;
  let entryCount = 0;
  while (ifd.nextOffset !== 0 && !findEntry(ifd, C2PA_TAG)) {
    if (visitedOffsets.has(ifd.nextOffset) || entryCount > MAX_ENTRY_COUNT) return undefined;
    visitedOffsets.add(ifd.nextOffset);
    ifd = await reader.readIfd(ifd.nextOffset);
    entryCount += Math.max(1, ifd.entryCount);
  }
  return findEntry(ifd, C2PA_TAG);
}

/** In a raw file, the first directory describes a preview and a SubIFD describes the photo. */
async function readLargestImageSize(reader: TiffReader, firstIfd: Ifd): Promise<PixelSize> {
  let largestSize = getImageSize(firstIfd);
  const entry = findEntry(firstIfd, SUB_IFDS_TAG);
  for (const offset of entry ? await reader.readIntegers(entry, MAX_SUB_IFD_COUNT) : []) {
    const size = getImageSize(await reader.readIfd(offset));
    if (size.width * size.height > largestSize.width * largestSize.height) largestSize = size;
  }
  return largestSize;
}

function getImageSize(ifd: Ifd): PixelSize {
  return {
    width: findEntry(ifd, WIDTH_TAG)?.integerValue ?? 0,
    height: findEntry(ifd, HEIGHT_TAG)?.integerValue ?? 0,
  };
}

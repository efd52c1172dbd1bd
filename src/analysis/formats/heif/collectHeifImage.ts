import { ByteReader } from "../../bytes/ByteReader";
import { type ByteSource, createMemorySource } from "../../bytes/ByteSource";
import { createSegmentedSource } from "../../bytes/createSegmentedSource";
import { inflateZlib } from "../../bytes/inflate";
import { readMetadataBlock } from "../../bytes/readMetadataBlock";
import { FormatError } from "../../errors";
import type { FileDescription, MetadataField } from "../../MediaMetadata";
import { readExifFields } from "../../metadata/exif/readExifFields";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { readXmpFields } from "../../metadata/xmp/readXmpFields";
import {
  type Box,
  type BoxHeader,
  getDataRange,
  parseBoxes,
  requireBox,
  VERSION_AND_FLAGS_SIZE,
} from "../isobmff/boxes";
import { listMetadataItems, type MetadataItem } from "./listMetadataItems";
import { parseItemLocations } from "./parseItemLocations";
import { parsePrimaryItemSize } from "./parsePrimaryItemSize";

/** A portrait photo has one XMP item for each depth map and matte, about ten in all. */
const MAX_METADATA_ITEM_COUNT = 64;

/** Collects the EXIF and XMP items of a HEIF `meta` box and describes its primary image. */
export async function collectHeifImage(
  source: ByteSource,
  metaBox: BoxHeader,
  format: "heic" | "avif",
  collector: MetadataCollector,
): Promise<FileDescription> {
  const metaData = await readMetadataBlock(source, getDataRange(metaBox));
  const boxes = parseBoxes(metaData.subarray(VERSION_AND_FLAGS_SIZE));
  const size = parsePrimaryItemSize(boxes);
  await collector.tryReadBlock("HEIF items", () => collectItems(source, boxes, collector));
  return { format, mediaType: "image", mimeType: `image/${format}`, ...size };
}

async function collectItems(
  source: ByteSource,
  boxes: Box[],
  collector: MetadataCollector,
): Promise<void> {
  const items = listMetadataItems(requireBox(boxes, "iinf"));
  const locations = parseItemLocations(requireBox(boxes, "iloc"));
  for (const item of items.slice(0, MAX_METADATA_ITEM_COUNT)) {
    await collector.addFields(item.blockName, async () => {
      const location = locations.get(item.itemId);
      if (!location) throw new FormatError(`Item ${item.itemId} has no location`);
      const container = location.isInItemData
        ? createMemorySource(requireBox(boxes, "idat").data)
        : source;
      const itemSource = createSegmentedSource(container, location.extents);
      return parseItem(
        item,
        await readMetadataBlock(itemSource, { offset: 0, length: itemSource.size }),
      );
    });
  }
}

function parseItem(item: MetadataItem, bytes: Uint8Array): MetadataField[] {
  if (item.blockName === "XMP")
    return readXmpFields(item.isCompressed ? inflateZlib(bytes) : bytes);

  // An EXIF item starts with the offset of its TIFF header, which some writers omit.
  const reader = new ByteReader(bytes);
  const tiffOffset = reader.readUint32BE();
  const hasTiffOffset = tiffOffset < reader.remainingLength;
  return readExifFields(hasTiffOffset ? bytes.subarray(reader.offset + tiffOffset) : bytes);
}

import { type ByteSource, createMemorySource, createSegmentedSource } from "../../bytes/ByteSource";
import { inflateZlib } from "../../bytes/inflate";
import { readMetadataBlock } from "../../bytes/rangeReads";
import { FormatError } from "../../errors";
import type { PixelSize } from "../../MediaMetadata";
import { collectExif } from "../../metadata/exif/collectExif";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { collectXmp } from "../../metadata/xmp/collectXmp";
import {
  type Box,
  type BoxHeader,
  findBox,
  getDataRange,
  parseBoxes,
  requireBox,
  VERSION_AND_FLAGS_SIZE,
} from "../isobmff/boxes";
import { listMetadataItems, parseItemLocations } from "./items";
import { parsePrimaryItemSize } from "./parsePrimaryItemSize";

export const HEIF_BLOCK = "HEIF";
/** A portrait photo has one XMP item for each depth map and matte, about ten in all. */
const MAX_METADATA_ITEM_COUNT = 64;

/**
 * Collects the EXIF and XMP items of a HEIF `meta` box and returns the size of its primary image.
 * A sequence need not have one.
 */
export async function collectHeifImage(
  source: ByteSource,
  metaBox: BoxHeader,
  collector: MetadataCollector,
): Promise<PixelSize | undefined> {
  const metaData = await readMetadataBlock(source, getDataRange(metaBox));
  const boxes = parseBoxes(metaData.subarray(VERSION_AND_FLAGS_SIZE));
  if (findBox(boxes, "iinf")) {
    await collector.tryReadBlock(HEIF_BLOCK, () => collectItems(source, boxes, collector));
  }
  return findBox(boxes, "pitm") && parsePrimaryItemSize(boxes);
}

async function collectItems(
  source: ByteSource,
  boxes: Box[],
  collector: MetadataCollector,
): Promise<void> {
  const locations = parseItemLocations(requireBox(boxes, "iloc"));
  for (const { extents } of locations.values()) {
    collector.isIncomplete ||= extents.some(({ offset, length }) => offset + length > source.size);
  }

  const items = listMetadataItems(requireBox(boxes, "iinf"));
  for (const item of collector.limitEntries(HEIF_BLOCK, items, MAX_METADATA_ITEM_COUNT)) {
    await collector.tryReadBlock(item.blockName, async () => {
      const location = locations.get(item.itemId);
      if (!location) throw new FormatError(`Item ${item.itemId} has no location`);
      const { isInItemData, extents } = location;
      const container = isInItemData ? createMemorySource(requireBox(boxes, "idat").data) : source;
      const itemSource = createSegmentedSource(container, extents);
      const bytes = await readMetadataBlock(itemSource, { offset: 0, length: itemSource.size });

      if (item.blockName === "EXIF") {
        const isContiguous = !isInItemData && extents.length === 1;
        collectExif(bytes, collector, isContiguous ? extents[0]?.offset : undefined);
      } else if (item.isCompressed) {
        collectXmp(
          inflateZlib(bytes, collector.decompressionBudget.createBlockBudget()),
          collector,
        );
      } else {
        collectXmp(bytes, collector);
      }
    });
  }
}

import { hasSignature } from "../../bytes/byteArrays";
import { ByteReader } from "../../bytes/ByteReader";
import type { ByteSource } from "../../bytes/ByteSource";
import { readMetadataBlock } from "../../bytes/rangeReads";
import { decodeUtf16, decodeUtf8 } from "../../bytes/text";
import type { MetadataField } from "../../MediaMetadata";
import { createTagFields, readUntypedFields } from "../../metadata/fields";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { collectXmpRange } from "../../metadata/xmp/collectXmp";
import { type BoxHeader, getDataRange, parseBoxes } from "../isobmff/boxes";
import { collectItemList, listReadableChildren, MP4_BLOCK, parseItem } from "./collectItemList";

const ASSET_BOX_TYPES = ["titl", "dscp", "auth", "perf", "cprt", "albm"];
/** Version, flags and language. */
const ASSET_HEADER_SIZE = 6;
const MAX_UINT16 = 0xffff;

/** Collects the `meta` and `udta` boxes among the `children` of a movie or a track. */
export async function collectMovieTags(
  source: ByteSource,
  children: BoxHeader[],
  collector: MetadataCollector,
): Promise<void> {
  for (const box of children) {
    if (box.type === "meta") {
      await collector.tryReadBlock(MP4_BLOCK, () => collectItemList(source, box, collector));
    } else if (box.type === "udta") {
      await collector.tryReadBlock(MP4_BLOCK, () => collectUserData(source, box, collector));
    }
  }
}

async function collectUserData(
  source: ByteSource,
  userDataBox: BoxHeader,
  collector: MetadataCollector,
): Promise<void> {
  for (const box of await listReadableChildren(source, userDataBox, collector)) {
    if (box.type === "meta") {
      await collector.tryReadBlock(MP4_BLOCK, () => collectItemList(source, box, collector));
    } else if (box.type === "XMP_") {
      await collectXmpRange(source, getDataRange(box), collector);
    } else {
      await collector.tryAddFields(MP4_BLOCK, () => readUserDataFields(source, box));
    }
  }
}

async function readUserDataFields(source: ByteSource, box: BoxHeader): Promise<MetadataField[]> {
  const range = getDataRange(box);
  if (box.type.startsWith("©")) {
    return parseQuickTimeText(box.type, await readMetadataBlock(source, range));
  }
  if (ASSET_BOX_TYPES.includes(box.type)) {
    return parse3gppAsset(box.type, await readMetadataBlock(source, range));
  }
  return await readUntypedFields(source, range, MP4_BLOCK, box.type);
}

function parseQuickTimeText(key: string, data: Uint8Array): MetadataField[] {
  // Some writers put an `ilst` item directly into `udta`.
  if (hasSignature(data, "data\0", 4)) return parseItem(key, parseBoxes(data));
  const reader = new ByteReader(data);
  const length = reader.readUint16BE();
  reader.skipBytes(2); // language
  const bytes = reader.readRemainingBytes();
  // FFmpeg writes all of a text whose length overflows the field.
  const textBytes = bytes.length > MAX_UINT16 ? bytes : bytes.subarray(0, length);
  return createTagFields(MP4_BLOCK, key, decodeUtf8(textBytes));
}

function parse3gppAsset(key: string, data: Uint8Array): MetadataField[] {
  const bytes = data.subarray(ASSET_HEADER_SIZE);
  const text = hasSignature(bytes, "\xfe\xff") ? decodeUtf16(bytes, false) : decodeUtf8(bytes);
  return createTagFields(MP4_BLOCK, key, text);
}

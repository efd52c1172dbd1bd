import { ByteReader } from "../../bytes/ByteReader";
import type { ByteSource } from "../../bytes/ByteSource";
import { readMetadataBlock } from "../../bytes/rangeReads";
import { decodeUtf16, decodeUtf8 } from "../../bytes/text";
import { MAX_ENTRY_COUNT } from "../../limits";
import type { MetadataField } from "../../MediaMetadata";
import { createTagFields, isText } from "../../metadata/fields";
import { type MetadataCollector, recordUnlistedData } from "../../metadata/MetadataCollector";
import {
  type Box,
  type BoxHeader,
  findBox,
  getDataRange,
  locateFirstChild,
  parseBoxes,
  readBoxHeader,
  VERSION_AND_FLAGS_SIZE,
} from "../isobmff/boxes";

export const MP4_BLOCK = "MP4";
const KEYS_HEADER_SIZE = 8;
const UTF8_DATA_TYPE = 1;
const UTF16_DATA_TYPE = 2;
const IMPLICIT_DATA_TYPE = 0;
const ARTWORK_KEYS = ["covr", "com.apple.quicktime.artwork"];

/** Collects the `ilst` of a `meta` box. An item is named by its type, a `keys` entry or a `name`. */
export async function collectItemList(
  source: ByteSource,
  metaBox: BoxHeader,
  collector: MetadataCollector,
): Promise<void> {
  const boxes = await listReadableChildren(source, metaBox, collector);
  const keysBox = findBox(boxes, "keys");
  const listBox = findBox(boxes, "ilst");
  if (!listBox) return;

  const keyNames = keysBox ? await readKeyNames(source, keysBox) : [];
  for (const item of await listReadableChildren(source, listBox, collector)) {
    const key = resolveKey(item.type, keyNames);
    if (ARTWORK_KEYS.includes(key)) continue;
    await collector.tryAddFields(MP4_BLOCK, async () =>
      parseItem(key, parseBoxes(await readMetadataBlock(source, getDataRange(item)))),
    );
  }
}

/** Lists the children of `parent` up to an error or the entry limit, which `collector` records. */
export async function listReadableChildren(
  source: ByteSource,
  parent: BoxHeader,
  collector: MetadataCollector,
): Promise<BoxHeader[]> {
  const children: BoxHeader[] = [];
  let offset = await locateFirstChild(source, parent);
  while (children.length < MAX_ENTRY_COUNT) {
    const child = await readBoxHeader(source, offset, parent.endOffset);
    if (!child) break;
    if (child.isTruncated) collector.skipPart(MP4_BLOCK, "incomplete");
    children.push(child);
    offset = child.endOffset;
  }
  const remainder = { offset, length: parent.endOffset - offset };
  await recordUnlistedData(
    MP4_BLOCK,
    source,
    { remainder, entryCount: children.length },
    collector,
  );
  return children;
}

/** Each entry has the syntax of a box whose type is the namespace. */
async function readKeyNames(source: ByteSource, keysBox: BoxHeader): Promise<string[]> {
  const data = await readMetadataBlock(source, getDataRange(keysBox));
  return parseBoxes(data.subarray(KEYS_HEADER_SIZE)).map((entry) =>
    decodeUtf8(new ByteReader(entry.data).readNullTerminatedBytes()),
  );
}

/** An item type that starts with NULs is a one-based index into `keyNames`. */
function resolveKey(itemType: string, keyNames: string[]): string {
  if (!itemType.startsWith("\0\0")) return itemType;
  const keyIndex = (itemType.charCodeAt(2) << 8) | itemType.charCodeAt(3);
  return keyNames[keyIndex - 1] ?? `#${keyIndex}`;
}

export function parseItem(itemKey: string, boxes: Box[]): MetadataField[] {
  const nameBox = itemKey === "----" ? findBox(boxes, "name") : undefined;
  const key = nameBox ? decodeUtf8(nameBox.data.subarray(VERSION_AND_FLAGS_SIZE)) : itemKey;
  return boxes
    .filter((box) => box.type === "data")
    .flatMap((box) => createTagFields(MP4_BLOCK, key, decodeValue(box.data)));
}

/** Returns an empty string for a number or an image. */
function decodeValue(data: Uint8Array): string {
  const reader = new ByteReader(data);
  const dataType = reader.readUint32BE();
  reader.skipBytes(4); // locale
  const value = reader.readRemainingBytes();
  if (dataType === UTF16_DATA_TYPE) return decodeUtf16(value, false);
  const isUtf8 = dataType === UTF8_DATA_TYPE || (dataType === IMPLICIT_DATA_TYPE && isText(value));
  return isUtf8 ? decodeUtf8(value) : "";
}

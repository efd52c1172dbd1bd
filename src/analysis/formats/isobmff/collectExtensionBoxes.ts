import { toHex } from "@exodus/bytes/hex.js";

import { type ByteRange, type ByteSource, createRangeSource } from "../../bytes/ByteSource";
import { readMetadataBlock, readPrefix } from "../../bytes/rangeReads";
import { decodeLatin1 } from "../../bytes/text";
import { FormatError } from "../../errors";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { collectSamsungTrailer } from "../../metadata/samsung/collectSamsungTrailer";
import { collectXmpRange } from "../../metadata/xmp/collectXmp";
import { type BoxHeader, findBox, readBoxHeader, VERSION_AND_FLAGS_SIZE } from "./boxes";

const UUID_SIZE = 16;
const XMP_UUID = "be7acfcb97a942e89c71999491e3afac";
const C2PA_UUID = "d8fec3d61b0e483c92975828877ec481";
const MERKLE_OFFSET_SIZE = 8;
/** In the order of their stores: the last manifest is the active one. */
const STORE_PURPOSES = ["manifest", "original", "update"];

/** Collects the top-level boxes that images and movies share: XMP, C2PA and Samsung's trailer. */
export async function collectExtensionBoxes(
  source: ByteSource,
  boxes: BoxHeader[],
  collector: MetadataCollector,
): Promise<void> {
  const c2paPayloads: ByteRange[] = [];
  for (const box of boxes) {
    const offset = box.dataOffset + UUID_SIZE;
    if (box.type !== "uuid" || offset > box.endOffset) continue;
    const uuid = toHex(await source.readRange(box.dataOffset, UUID_SIZE));
    const payload = { offset, length: box.endOffset - offset };
    if (uuid === C2PA_UUID) c2paPayloads.push(payload);
    if (uuid === XMP_UUID) await collectXmpRange(source, payload, collector);
  }

  const stores = await collector.tryReadBlock("C2PA", () => readStores(source, c2paPayloads));
  if (stores?.length) collector.manifestStore ??= { parts: stores };

  // The trailer is wrapped in a `sefd` box, or simply follows the last box.
  const length = findBox(boxes, "sefd")?.endOffset ?? source.size;
  await collectSamsungTrailer(createRangeSource(source, { offset: 0, length }), collector);
}

async function readStores(source: ByteSource, payloads: ByteRange[]): Promise<Uint8Array[]> {
  const storeByPurpose = new Map<string, Uint8Array>();
  for (const payload of payloads) {
    const reader = await readPrefix(source, payload);
    reader.skipBytes(VERSION_AND_FLAGS_SIZE);
    const purpose = decodeLatin1(reader.readNullTerminatedBytes());
    if (!STORE_PURPOSES.includes(purpose) || storeByPurpose.has(purpose)) continue;
    reader.skipBytes(MERKLE_OFFSET_SIZE);
    // Padding can follow the store, which is itself a box.
    const offset = payload.offset + reader.offset;
    const store = await readBoxHeader(source, offset, payload.offset + payload.length);
    if (!store) throw new FormatError(`No manifest store starts at offset ${offset}`);
    const range = { offset, length: store.endOffset - offset };
    storeByPurpose.set(purpose, await readMetadataBlock(source, range));
  }
  return STORE_PURPOSES.flatMap((purpose) => storeByPurpose.get(purpose) ?? []);
}

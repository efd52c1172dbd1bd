import { hasSignature } from "../../bytes/byteArrays";
import { ByteReader } from "../../bytes/ByteReader";
import { type ByteSource, createRangeSource } from "../../bytes/ByteSource";
import { readMetadataBlock } from "../../bytes/rangeReads";
import { decodeLatin1, decodeUtf8 } from "../../bytes/text";
import { FormatError } from "../../errors";
import { assertEntryCount } from "../../limits";
import { createTagFields } from "../fields";
import type { MetadataCollector } from "../MetadataCollector";

const BLOCK = "APE";
/** The optional header has the same size. */
const FOOTER_SIZE = 32;
const HAS_HEADER_FLAG = 0x80000000;
/** Value length, flags, a key of up to 255 bytes and its terminator. */
const MAX_ITEM_HEADER_SIZE = 264;
const BINARY_ITEM_FLAG = 0x02;

/** Collects the APEv1 or APEv2 tag that ends at `endOffset`. Returns its size, or 0 if none does. */
export async function collectApeTag(
  source: ByteSource,
  endOffset: number,
  collector: MetadataCollector,
): Promise<number> {
  if (endOffset < FOOTER_SIZE) return 0;
  const reader = new ByteReader(await source.readRange(endOffset - FOOTER_SIZE, FOOTER_SIZE));
  if (!hasSignature(reader.bytes, "APETAGEX")) return 0;
  reader.skipBytes(12); // signature, version
  const sizeWithoutHeader = reader.readUint32LE();
  const itemCount = reader.readUint32LE();
  const headerSize = reader.readUint32LE() & HAS_HEADER_FLAG ? FOOTER_SIZE : 0;

  const tagSize = await collector.tryReadBlock(BLOCK, async () => {
    if (sizeWithoutHeader < FOOTER_SIZE || headerSize + sizeWithoutHeader > endOffset) {
      throw new FormatError(`APE tag size ${sizeWithoutHeader} is invalid at offset ${endOffset}`);
    }
    const range = {
      offset: endOffset - sizeWithoutHeader,
      length: sizeWithoutHeader - FOOTER_SIZE,
    };
    await collectItems(createRangeSource(source, range), itemCount, collector);
    return headerSize + sizeWithoutHeader;
  });
  return tagSize ?? 0;
}

async function collectItems(
  items: ByteSource,
  itemCount: number,
  collector: MetadataCollector,
): Promise<void> {
  let offset = 0;
  for (let itemIndex = 0; itemIndex < itemCount; itemIndex++) {
    assertEntryCount(itemIndex + 1, "APE item");
    const reader = new ByteReader(await items.readRange(offset, MAX_ITEM_HEADER_SIZE));
    const length = reader.readUint32LE();
    const flags = reader.readUint32LE();
    const key = decodeLatin1(reader.readNullTerminatedBytes());
    const value = { offset: offset + reader.offset, length };
    if (!(flags & BINARY_ITEM_FLAG)) {
      await collector.tryAddFields(BLOCK, async () =>
        createTagFields(BLOCK, key, decodeUtf8(await readMetadataBlock(items, value))),
      );
    }
    offset = value.offset + length;
  }
}

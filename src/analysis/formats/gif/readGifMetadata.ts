import { hasSignature } from "../../bytes/byteArrays";
import { ByteReader } from "../../bytes/ByteReader";
import type { ByteSource } from "../../bytes/ByteSource";
import { readMetadataBlock } from "../../bytes/rangeReads";
import { decodeUtf8 } from "../../bytes/text";
import type { MediaMetadata, MetadataField, NamedBox } from "../../MediaMetadata";
import { createTextFields } from "../../metadata/fields";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { collectXmpRange } from "../../metadata/xmp/collectXmp";
import {
  C2PA_EXTENSION_HEADER,
  EXTENSION_HEADER_SIZE,
  joinSubBlocks,
  listGifBlocks,
  recordMissingTrailer,
  SIGNATURE_SIZE,
} from "./blocks";

const XMP_EXTENSION_HEADER = "\x21\xff\x0bXMP DataXMP";
/** XMP is not split into sub-blocks. This trailer leads any sub-block walk to a terminator. */
const XMP_TRAILER_SIZE = 258;

/** A frame does not state its length, so this steps through every frame to reach the extensions. */
export async function readGifMetadata(
  source: ByteSource,
  collector: MetadataCollector,
): Promise<MediaMetadata> {
  const blocks = await listGifBlocks(source, source.size);
  if (blocks[blocks.length - 1]?.name !== "3B")
    await recordMissingTrailer(source, blocks, collector);
  const reader = new ByteReader(await source.readRange(SIGNATURE_SIZE, 4));
  const width = reader.readUint16LE();
  const height = reader.readUint16LE();

  for (const block of blocks) {
    if (block.name === "21FE") {
      await collector.tryAddFields("GIF comment", () => readCommentFields(source, block));
    } else if (block.name === "21FF") {
      await collectApplicationExtension(source, block, collector);
    } else if (block.name === "C2PA") {
      collector.manifestStore ??= await collector.tryReadBlock("C2PA", async () => ({
        parts: [await readExtensionData(source, block, C2PA_EXTENSION_HEADER.length)],
        listBoxes: (endOffset = source.size) => listGifBlocks(source, endOffset),
      }));
    }
  }
  return collector.toMetadata({
    format: "gif",
    mediaType: "image",
    mimeType: "image/gif",
    width,
    height,
  });
}

async function readCommentFields(source: ByteSource, block: NamedBox): Promise<MetadataField[]> {
  const text = decodeUtf8(await readExtensionData(source, block, EXTENSION_HEADER_SIZE));
  return createTextFields({ source: "exif", block: "GIF", key: "Comment", role: "comment" }, text);
}

async function collectApplicationExtension(
  source: ByteSource,
  block: NamedBox,
  collector: MetadataCollector,
): Promise<void> {
  const header = await source.readRange(block.offset, XMP_EXTENSION_HEADER.length);
  if (!hasSignature(header, XMP_EXTENSION_HEADER)) return;
  const length = block.length - header.length - XMP_TRAILER_SIZE;
  await collectXmpRange(source, { offset: block.offset + header.length, length }, collector);
}

async function readExtensionData(
  source: ByteSource,
  block: NamedBox,
  headerSize: number,
): Promise<Uint8Array> {
  return joinSubBlocks((await readMetadataBlock(source, block)).subarray(headerSize));
}

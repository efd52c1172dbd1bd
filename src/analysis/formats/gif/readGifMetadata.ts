import { ByteReader } from "../../bytes/ByteReader";
import type { ByteSource } from "../../bytes/ByteSource";
import { hasSignature } from "../../bytes/hasSignature";
import { readMetadataBlock } from "../../bytes/readMetadataBlock";
import { decodeUtf8 } from "../../bytes/text";
import type { MediaMetadata, MetadataField, NamedBox } from "../../MediaMetadata";
import { createTextFields } from "../../metadata/createTextFields";
import { MetadataCollector } from "../../metadata/MetadataCollector";
import { readXmpFields } from "../../metadata/xmp/readXmpFields";
import {
  C2PA_EXTENSION_HEADER,
  EXTENSION_HEADER_SIZE,
  listGifBlocks,
  SIGNATURE_SIZE,
} from "./listGifBlocks";
import { joinSubBlocks } from "./subBlocks";

/**
 * A frame does not state its length, so reaching an extension means reading every frame before it.
 * C2PA precedes the first frame; XMP and comments usually do.
 */
const MAX_SEARCH_OFFSET = 4 * 1024 * 1024;
const XMP_EXTENSION_HEADER = "\x21\xff\x0bXMP DataXMP";
/** XMP is not split into sub-blocks. This trailer leads any sub-block walk to a terminator. */
const XMP_TRAILER_SIZE = 258;

export async function readGifMetadata(source: ByteSource): Promise<MediaMetadata> {
  const reader = new ByteReader(await source.readRange(SIGNATURE_SIZE, 4));
  const width = reader.readUint16LE();
  const height = reader.readUint16LE();

  const collector = new MetadataCollector();
  for (const block of await listGifBlocks(source, MAX_SEARCH_OFFSET)) {
    if (block.name === "21FE") {
      await collector.addFields("GIF comment", () => readCommentFields(source, block));
    } else if (block.name === "21FF") {
      await collector.addFields("XMP", () => readApplicationFields(source, block));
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

async function readApplicationFields(
  source: ByteSource,
  block: NamedBox,
): Promise<MetadataField[]> {
  const bytes = await readMetadataBlock(source, block);
  if (!hasSignature(bytes, XMP_EXTENSION_HEADER)) return [];
  return readXmpFields(bytes.subarray(XMP_EXTENSION_HEADER.length, -XMP_TRAILER_SIZE));
}

async function readExtensionData(
  source: ByteSource,
  block: NamedBox,
  headerSize: number,
): Promise<Uint8Array> {
  return joinSubBlocks((await readMetadataBlock(source, block)).subarray(headerSize));
}

import { type ByteSource, createRangeSource } from "../../bytes/ByteSource";
import { readMetadataBlock } from "../../bytes/readMetadataBlock";
import { decodeUtf8 } from "../../bytes/text";
import type { MetadataField } from "../../MediaMetadata";
import { collectId3v2Tags } from "../../metadata/id3/collectId3v2Tags";
import { createTagFields } from "../../metadata/mediaTags/createTagFields";
import { readUntypedFields } from "../../metadata/mediaTags/readUntypedFields";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { readXmpFields } from "../../metadata/xmp/readXmpFields";
import { type Chunk, listSubchunks } from "./chunks";

const INFO_BLOCK = "RIFF INFO";

/** Collects a chunk that any RIFF form can hold. */
export async function collectChunkMetadata(
  source: ByteSource,
  chunk: Chunk,
  collector: MetadataCollector,
): Promise<void> {
  switch (chunk.name) {
    case "INFO":
      await collector.tryReadBlock(INFO_BLOCK, () => collectInfoList(source, chunk, collector));
      break;
    case "id3 ":
    case "ID3 ":
      await collectId3v2Tags(createRangeSource(source, chunk.data), 0, collector);
      break;
    case "XMP ":
    case "_PMX":
      await collector.addFields("XMP", async () =>
        readXmpFields(await readMetadataBlock(source, chunk.data)),
      );
      break;
    case "C2PA":
    case "JUNK":
      break;
    default:
      if (!chunk.isList) await collector.addFields("RIFF", () => readVendorFields(source, chunk));
  }
}

/** Binary data is reported by its length, since the chunk id alone can identify the writer. */
async function readVendorFields(
  source: ByteSource,
  { name, data }: Chunk,
): Promise<MetadataField[]> {
  const fields = await readUntypedFields(source, data, "RIFF", name);
  return fields.length > 0
    ? fields
    : createTagFields("RIFF", name, `${data.length} bytes`, "other");
}

async function collectInfoList(
  source: ByteSource,
  list: Chunk,
  collector: MetadataCollector,
): Promise<void> {
  for (const { name, data } of await listSubchunks(source, list)) {
    await collector.addFields(INFO_BLOCK, async () =>
      createTagFields(INFO_BLOCK, name, decodeUtf8(await readMetadataBlock(source, data))),
    );
  }
}

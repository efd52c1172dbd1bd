import { type ByteSource, createRangeSource } from "../../bytes/ByteSource";
import { readMetadataBlock } from "../../bytes/rangeReads";
import { decodeUtf8 } from "../../bytes/text";
import type { MetadataField, NamedBox } from "../../MediaMetadata";
import { createTagFields, readUntypedFields } from "../../metadata/fields";
import { collectId3v2Tags } from "../../metadata/id3/collectId3v2Tags";
import { type MetadataCollector, recordUnlistedData } from "../../metadata/MetadataCollector";
import { collectXmpRange } from "../../metadata/xmp/collectXmp";
import { type Chunk, findChunk, getDataEndOffset, LIST_HEADER_SIZE, listSubchunks } from "./chunks";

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
      await collectXmpRange(source, chunk.data, collector);
      break;
    case "C2PA":
    case "JUNK":
      break;
    default:
      if (!chunk.isList)
        await collector.tryAddFields("RIFF", () => readVendorFields(source, chunk));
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
  const chunks = await listSubchunks(source, list);
  for (const { name, data, isTruncated } of chunks) {
    if (isTruncated) return collector.skipPart(INFO_BLOCK, "incomplete");
    await collector.tryAddFields(INFO_BLOCK, async () =>
      createTagFields(INFO_BLOCK, name, decodeUtf8(await readMetadataBlock(source, data))),
    );
  }
  const lastChunk = chunks[chunks.length - 1];
  const offset = lastChunk ? getDataEndOffset(lastChunk) : list.data.offset;
  const remainder = { offset, length: getDataEndOffset(list) - offset };
  await recordUnlistedData(INFO_BLOCK, source, { remainder, entryCount: chunks.length }, collector);
}

/** Collects the `C2PA` chunk among the top-level `chunks` of a file of `formType`. */
export async function collectManifestChunk(
  source: ByteSource,
  formType: string,
  chunks: Chunk[],
  collector: MetadataCollector,
): Promise<void> {
  const chunk = findChunk(chunks, "C2PA");
  if (!chunk) return;
  collector.manifestStore ??= await collector.tryReadBlock("C2PA", async () => ({
    parts: [await readMetadataBlock(source, chunk.data)],
    // A box hash counts the file header as a box that is named after the form type.
    listBoxes: async () => [
      { name: formType, offset: 0, length: LIST_HEADER_SIZE },
      ...chunks.map(toNamedBox),
    ],
  }));
}

function toNamedBox({ name, offset, data }: Chunk): NamedBox {
  return { name, offset, length: data.offset - offset + data.length + (data.length % 2) };
}

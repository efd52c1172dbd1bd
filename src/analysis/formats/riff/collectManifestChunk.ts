import type { ByteSource } from "../../bytes/ByteSource";
import { readMetadataBlock } from "../../bytes/readMetadataBlock";
import type { NamedBox } from "../../MediaMetadata";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { type Chunk, findChunk, LIST_HEADER_SIZE } from "./chunks";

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

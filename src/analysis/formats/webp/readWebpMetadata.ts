import type { ByteSource } from "../../bytes/ByteSource";
import { readMetadataBlock } from "../../bytes/readMetadataBlock";
import { FormatError } from "../../errors";
import type { MediaMetadata } from "../../MediaMetadata";
import { applyOrientation } from "../../metadata/exif/orientation";
import { readExifFields } from "../../metadata/exif/readExifFields";
import { MetadataCollector } from "../../metadata/MetadataCollector";
import { LIST_HEADER_SIZE, listChunks } from "../riff/chunks";
import { collectChunkMetadata } from "../riff/collectChunkMetadata";
import { collectManifestChunk } from "../riff/collectManifestChunk";
import { readWebpSize } from "./readWebpSize";

const IMAGE_CHUNK_NAMES = ["VP8X", "VP8 ", "VP8L", "ALPH", "ICCP", "ANIM", "ANMF"];

export async function readWebpMetadata(source: ByteSource): Promise<MediaMetadata> {
  // Some writers append metadata without updating the RIFF size or the VP8X feature flags.
  const chunks = await listChunks(source, LIST_HEADER_SIZE, source.size);
  if (!chunks[0]) throw new FormatError("WebP file has no chunk");
  const size = await readWebpSize(source, chunks[0]);

  const collector = new MetadataCollector();
  for (const chunk of chunks) {
    if (chunk.name === "EXIF") {
      await collector.addFields("EXIF", async () =>
        readExifFields(await readMetadataBlock(source, chunk.data)),
      );
    } else if (!IMAGE_CHUNK_NAMES.includes(chunk.name)) {
      await collectChunkMetadata(source, chunk, collector);
    }
  }
  await collectManifestChunk(source, "WEBP", chunks, collector);

  return collector.toMetadata({
    format: "webp",
    mediaType: "image",
    mimeType: "image/webp",
    ...applyOrientation(size, collector.fields),
  });
}

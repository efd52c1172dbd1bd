import type { ByteSource } from "../../bytes/ByteSource";
import { FormatError } from "../../errors";
import type { MediaMetadata } from "../../MediaMetadata";
import { collectExifRange } from "../../metadata/exif/collectExif";
import { applyOrientation, findOrientation } from "../../metadata/exif/orientation";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { LIST_HEADER_SIZE, listChunks } from "../riff/chunks";
import { collectChunkMetadata } from "../riff/collectChunkMetadata";
import { collectManifestChunk } from "../riff/collectManifestChunk";
import { examineFormEnd } from "../riff/examineFormEnd";
import { readWebpSize } from "./readWebpSize";

const IMAGE_CHUNK_NAMES = ["VP8X", "VP8 ", "VP8L", "ALPH", "ICCP", "ANIM", "ANMF"];

export async function readWebpMetadata(
  source: ByteSource,
  collector: MetadataCollector,
): Promise<MediaMetadata> {
  // Some writers append metadata without updating the RIFF size or the VP8X feature flags.
  const chunks = await listChunks(source, LIST_HEADER_SIZE, source.size);
  await examineFormEnd(source, chunks, collector);
  if (!chunks[0]) throw new FormatError("WebP file has no chunk");
  const size = await readWebpSize(source, chunks[0]);

  for (const chunk of chunks) {
    if (chunk.name === "EXIF") {
      await collectExifRange(source, chunk.data, collector);
    } else if (!IMAGE_CHUNK_NAMES.includes(chunk.name)) {
      await collectChunkMetadata(source, chunk, collector);
    }
  }
  await collectManifestChunk(source, "WEBP", chunks, collector);

  const orientation = findOrientation(collector.fields);
  return collector.toMetadata({
    format: "webp",
    mediaType: "image",
    mimeType: "image/webp",
    ...applyOrientation(size, orientation),
    orientation,
  });
}

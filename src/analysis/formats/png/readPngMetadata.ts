import { ByteReader } from "../../bytes/ByteReader";
import type { ByteSource } from "../../bytes/ByteSource";
import { readMetadataBlock } from "../../bytes/rangeReads";
import { FormatError } from "../../errors";
import type { MediaMetadata, PixelSize } from "../../MediaMetadata";
import { collectExifRange } from "../../metadata/exif/collectExif";
import { applyOrientation, findOrientation } from "../../metadata/exif/orientation";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { collectSamsungTrailer } from "../../metadata/samsung/collectSamsungTrailer";
import { listChunks, listPngBoxes, type PngChunk, recordMissingEnd } from "./chunks";
import { collectTextChunk, TEXT_CHUNK_TYPES } from "./collectTextChunk";

export async function readPngMetadata(
  source: ByteSource,
  collector: MetadataCollector,
): Promise<MediaMetadata> {
  const chunks = await listChunks(source);
  if (!chunks.some(({ type }) => type === "IEND"))
    await recordMissingEnd(source, chunks, collector);
  const storedSize = await readImageSize(source, chunks);

  for (const { type, data } of chunks) {
    if (TEXT_CHUNK_TYPES.includes(type)) {
      await collector.tryReadBlock(`PNG ${type}`, async () =>
        collectTextChunk(type, await readMetadataBlock(source, data), collector),
      );
    } else if (type === "eXIf") {
      await collectExifRange(source, data, collector);
    } else if (type === "caBX") {
      collector.manifestStore ??= await collector.tryReadBlock("C2PA", async () => ({
        parts: [await readMetadataBlock(source, data)],
        listBoxes: (endOffset?: number) => listPngBoxes(source, endOffset),
      }));
    }
  }
  const hasTrailer = chunks[chunks.length - 1]?.endOffset !== source.size;
  if (hasTrailer) await collectSamsungTrailer(source, collector);

  const orientation = findOrientation(collector.fields);
  const { width, height } = applyOrientation(storedSize, orientation);
  return collector.toMetadata({
    format: "png",
    mediaType: "image",
    mimeType: "image/png",
    width,
    height,
    orientation,
  });
}

async function readImageSize(source: ByteSource, chunks: PngChunk[]): Promise<PixelSize> {
  const header = chunks.find(({ type }) => type === "IHDR");
  if (!header) throw new FormatError(`None of ${chunks.length} chunks is IHDR`);
  const reader = new ByteReader(await readMetadataBlock(source, header.data));
  return { width: reader.readUint32BE(), height: reader.readUint32BE() };
}

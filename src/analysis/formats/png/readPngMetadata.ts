import { ByteBudget } from "../../bytes/ByteBudget";
import { ByteReader } from "../../bytes/ByteReader";
import type { ByteSource } from "../../bytes/ByteSource";
import { readMetadataBlock } from "../../bytes/readMetadataBlock";
import { FormatError } from "../../errors";
import type { MediaMetadata } from "../../MediaMetadata";
import { applyOrientation } from "../../metadata/exif/orientation";
import { readExifFields } from "../../metadata/exif/readExifFields";
import { MetadataCollector } from "../../metadata/MetadataCollector";
import { readSamsungFields, SAMSUNG_BLOCK_NAME } from "../../metadata/samsung/readSamsungFields";
import type { PixelSize } from "../../pixels/types";
import type { PngChunk } from "./chunks";
import { listNonImageChunks } from "./listNonImageChunks";
import { listPngBoxes } from "./listPngBoxes";
import { readTextChunkFields, TEXT_CHUNK_TYPES } from "./readTextChunkFields";

export async function readPngMetadata(source: ByteSource): Promise<MediaMetadata> {
  const chunks = await listNonImageChunks(source);
  const storedSize = await readImageSize(source, chunks);
  const collector = new MetadataCollector();
  const inflateBudget = new ByteBudget();

  for (const { type, data } of chunks) {
    if (TEXT_CHUNK_TYPES.includes(type)) {
      await collector.addFields(`PNG ${type}`, async () =>
        readTextChunkFields(type, await readMetadataBlock(source, data), inflateBudget),
      );
    } else if (type === "eXIf") {
      await collector.addFields("EXIF", async () =>
        readExifFields(await readMetadataBlock(source, data)),
      );
    } else if (type === "caBX") {
      collector.manifestStore ??= await collector.tryReadBlock("C2PA", async () => ({
        parts: [await readMetadataBlock(source, data)],
        listBoxes: (endOffset?: number) => listPngBoxes(source, endOffset),
      }));
    }
  }
  await collector.addFields(SAMSUNG_BLOCK_NAME, () => readSamsungFields(source));

  const { width, height } = applyOrientation(storedSize, collector.fields);
  return collector.toMetadata({
    format: "png",
    mediaType: "image",
    mimeType: "image/png",
    width,
    height,
  });
}

async function readImageSize(source: ByteSource, chunks: PngChunk[]): Promise<PixelSize> {
  const header = chunks.find(({ type }) => type === "IHDR");
  if (!header) throw new FormatError(`None of ${chunks.length} chunks is IHDR`);
  const reader = new ByteReader(await readMetadataBlock(source, header.data));
  return { width: reader.readUint32BE(), height: reader.readUint32BE() };
}

import { ByteReader } from "../../bytes/ByteReader";
import type { ByteSource } from "../../bytes/ByteSource";
import { readMetadataBlock } from "../../bytes/readMetadataBlock";
import { FormatError } from "../../errors";
import { MAX_ENTRY_COUNT } from "../../limits";
import type { MediaMetadata } from "../../MediaMetadata";
import { applyOrientation } from "../../metadata/exif/orientation";
import { readExifFields } from "../../metadata/exif/readExifFields";
import { MetadataCollector } from "../../metadata/MetadataCollector";
import { readSamsungFields, SAMSUNG_BLOCK_NAME } from "../../metadata/samsung/readSamsungFields";
import type { PixelSize } from "../../pixels/types";
import {
  isSameImageChunkSize,
  PNG_SIGNATURE,
  type PngChunk,
  readPngChunk,
  skipImageData,
} from "./chunks";
import { listPngBoxes } from "./listPngBoxes";
import { readTextChunkFields, TEXT_CHUNK_TYPES } from "./readTextChunkFields";

const METADATA_CHUNK_TYPES = [...TEXT_CHUNK_TYPES, "eXIf", "caBX"];

export async function readPngMetadata(source: ByteSource): Promise<MediaMetadata> {
  const collector = new MetadataCollector();
  let storedSize: PixelSize | undefined;
  let previousChunk: PngChunk | undefined;
  let offset = PNG_SIGNATURE.length;

  // The walk does not stop at IDAT or IEND, because writers append text after both.
  for (let chunkIndex = 0; chunkIndex < MAX_ENTRY_COUNT; chunkIndex++) {
    const chunk = await readPngChunk(source, offset);
    if (!chunk) break;
    if (chunk.type === "IHDR") storedSize ??= await readImageSize(source, chunk);
    else if (METADATA_CHUNK_TYPES.includes(chunk.type))
      await collectChunk(source, chunk, collector);

    const isInImageRun = previousChunk && isSameImageChunkSize(previousChunk, chunk);
    offset = isInImageRun ? await skipImageData(source, chunk) : chunk.endOffset;
    previousChunk = chunk;
  }
  if (!storedSize) throw new FormatError(`No IHDR chunk before offset ${offset}`);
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

async function readImageSize(source: ByteSource, { data }: PngChunk): Promise<PixelSize> {
  const reader = new ByteReader(await readMetadataBlock(source, data));
  return { width: reader.readUint32BE(), height: reader.readUint32BE() };
}

async function collectChunk(
  source: ByteSource,
  { type, data }: PngChunk,
  collector: MetadataCollector,
): Promise<void> {
  if (TEXT_CHUNK_TYPES.includes(type)) {
    await collector.addFields(`PNG ${type}`, async () =>
      readTextChunkFields(type, await readMetadataBlock(source, data)),
    );
  } else if (type === "eXIf") {
    await collector.addFields("EXIF", async () =>
      readExifFields(await readMetadataBlock(source, data)),
    );
  } else if (type === "caBX") {
    collector.manifestStore ??= await collector.tryReadBlock("C2PA", async () => ({
      bytes: await readMetadataBlock(source, data),
      listBoxes: () => listPngBoxes(source),
    }));
  }
}

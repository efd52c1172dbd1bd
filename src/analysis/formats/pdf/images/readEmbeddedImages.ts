import { type ByteSource, createMemorySource, createRangeSource } from "../../../bytes/ByteSource";
import type { EmbeddedImage } from "../../../MediaMetadata";
import { MetadataCollector } from "../../../metadata/MetadataCollector";
import {
  collectJpegMetadata,
  hasScanHeader,
  listHeaderSegments,
} from "../../jpeg/readJpegMetadata";
import { collectAttachedMetadata } from "../metadataObjects";
import type { Drawing } from "../readPageTree";
import { JPEG_FILTER, listFilterNames, locateStreamData, readStream } from "../streams/readStream";
import { type PdfFile, type PdfStream, toUnsignedInteger } from "../syntax/objects";
import { createImageDataReader } from "./createImageDataReader";
import { ImageFinder } from "./ImageFinder";

const IMAGE_BLOCK_NAME = "PDF XObject";
const INITIAL_PREFIX_BYTES = 4 * 1024;
const PREFIX_GROWTH_FACTOR = 4;

export async function readEmbeddedImages(
  file: PdfFile,
  pages: Drawing[],
  collector: MetadataCollector,
): Promise<EmbeddedImage[]> {
  const finder = new ImageFinder(file, collector);
  const images: EmbeddedImage[] = [];
  for (const [pageIndex, page] of pages.entries()) {
    for (const stream of await finder.findNewImages(page)) {
      const imageCollector = new MetadataCollector(collector);
      await collector.tryReadBlock(IMAGE_BLOCK_NAME, async () => {
        images.push(await readImage(file, stream, pageIndex + 1, imageCollector));
      });
      for (const { part, cause } of imageCollector.skipped) collector.skipPart(part, cause);
    }
  }
  return images;
}

async function readImage(
  file: PdfFile,
  stream: PdfStream,
  pageNumber: number,
  collector: MetadataCollector,
): Promise<EmbeddedImage> {
  const width = toUnsignedInteger(await file.resolve(stream.dictionary.get("Width"))) ?? 0;
  const height = toUnsignedInteger(await file.resolve(stream.dictionary.get("Height"))) ?? 0;
  await collectAttachedMetadata(file, stream.dictionary, collector);
  if ((await listFilterNames(file, stream)).includes(JPEG_FILTER)) {
    await collector.tryReadBlock(IMAGE_BLOCK_NAME, async () => {
      const jpeg = await openJpegHeaders(file, stream);
      const segments = await listHeaderSegments(jpeg);
      await collectJpegMetadata(jpeg, segments, collector);
      if (!hasScanHeader(segments)) collector.skipPart(IMAGE_BLOCK_NAME, "malformed");
    });
  }

  return {
    pageNumber,
    width,
    height,
    fields: collector.fields,
    manifestStore: collector.limitManifestStore(collector.manifestStore),
    ...(await createImageDataReader(file, stream, { width, height })),
  };
}

/** Returns the JPEG data of `stream` through its last header, without loading its pixel data. */
async function openJpegHeaders(file: PdfFile, stream: PdfStream): Promise<ByteSource> {
  const range = await locateStreamData(file, stream);
  const isStoredVerbatim = !file.decryptor && (await listFilterNames(file, stream)).length === 1;
  if (isStoredVerbatim) return createRangeSource(file.source, range);

  // Ciphers and outer filters allow no random access.
  for (let length = INITIAL_PREFIX_BYTES; ; length *= PREFIX_GROWTH_FACTOR) {
    const prefix = createMemorySource(await readStream(file, stream, { maxStoredLength: length }));
    if (hasScanHeader(await listHeaderSegments(prefix)) || length >= range.length) return prefix;
  }
}

import { ByteBudget } from "../../../bytes/ByteBudget";
import type { EmbeddedImage } from "../../../MediaMetadata";
import type { MetadataCollector } from "../../../metadata/MetadataCollector";
import { collectAttachedMetadata } from "../collectAttachedMetadata";
import type { PdfFile } from "../PdfFile";
import type { Drawing } from "../readPageTree";
import { JPEG_FILTER, listFilterNames } from "../streams/readStream";
import { type PdfStream, toUnsignedInteger } from "../syntax/objects";
import { createImageDataReader } from "./createImageDataReader";
import { ImageFinder } from "./ImageFinder";
import { readJpegStreamMetadata } from "./readJpegStreamMetadata";

const IMAGE_BLOCK_NAME = "PDF image";

export async function readEmbeddedImages(
  file: PdfFile,
  pages: Drawing[],
  collector: MetadataCollector,
): Promise<EmbeddedImage[]> {
  const finder = new ImageFinder(file, collector);
  const images: EmbeddedImage[] = [];
  const metadataBudget = new ByteBudget();
  for (const [pageIndex, page] of pages.entries()) {
    for (const stream of await finder.findNewImages(page)) {
      await collector.tryReadBlock(IMAGE_BLOCK_NAME, async () => {
        metadataBudget.assertNotExceeded();
        const image = await readImage(file, stream, pageIndex + 1, collector.createChild());
        metadataBudget.consume(getMetadataLength(image));
        images.push(image);
      });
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
  const jpeg = (await listFilterNames(file, stream)).includes(JPEG_FILTER)
    ? await collector.tryReadBlock(IMAGE_BLOCK_NAME, () => readJpegStreamMetadata(file, stream))
    : undefined;

  return {
    pageNumber,
    width,
    height,
    fields: collector.fields.concat(jpeg?.fields ?? []),
    manifestStore: collector.manifestStore ?? jpeg?.manifestStore,
    readImageData: await createImageDataReader(file, stream, { width, height }),
  };
}

function getMetadataLength({ fields, manifestStore }: EmbeddedImage): number {
  const textLength = fields.reduce(
    (length, { key, value }) => length + key.length + value.length,
    0,
  );
  return (manifestStore?.parts ?? []).reduce((length, part) => length + part.length, textLength);
}

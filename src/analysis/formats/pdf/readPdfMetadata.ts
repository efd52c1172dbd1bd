import type { ByteSource } from "../../bytes/ByteSource";
import type { CheckCancellation } from "../../cancellation";
import type { MediaMetadata } from "../../MediaMetadata";
import { MetadataCollector } from "../../metadata/MetadataCollector";
import { collectAttachedMetadata } from "./collectAttachedMetadata";
import { readEmbeddedImages } from "./images/readEmbeddedImages";
import { openPdf } from "./openPdf";
import { INFO_BLOCK_NAME, readInfoFields } from "./readInfoFields";
import { readPageTree } from "./readPageTree";

/** Reads the document's metadata and that of the images on its first pages, but no page text. */
export async function readPdfMetadata(
  source: ByteSource,
  checkCancellation: CheckCancellation,
): Promise<MediaMetadata> {
  const { file, trailer, catalog } = await openPdf(source, checkCancellation);
  const collector = new MetadataCollector();
  await collector.addFields(INFO_BLOCK_NAME, () => readInfoFields(file, trailer));
  await collectAttachedMetadata(file, catalog, collector);
  const { pageCount, firstPages } = await readPageTree(file, catalog, collector);
  const images = await readEmbeddedImages(file, firstPages, collector);

  return {
    ...collector.toMetadata({ format: "pdf", mediaType: "pdf", mimeType: "application/pdf" }),
    document: { pageCount, checkedPageCount: firstPages.length, images, attachments: [] },
  };
}

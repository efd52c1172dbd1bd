import type { ByteSource } from "../../bytes/ByteSource";
import type { CheckCancellation } from "../../cancellation";
import type { MediaMetadata } from "../../MediaMetadata";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { listEmbeddedFiles } from "./attachments/listEmbeddedFiles";
import { type ReadAttachedFile, readAttachments } from "./attachments/readAttachments";
import { collectAttachedMetadata } from "./collectAttachedMetadata";
import { collectInfo } from "./collectInfo";
import { endsBeforeTrailer } from "./fileBounds";
import { readEmbeddedImages } from "./images/readEmbeddedImages";
import { openPdf } from "./openPdf";
import { readPageTree } from "./readPageTree";

/** Reads the metadata of the document, its attachments and the images on its first pages. */
export async function readPdfMetadata(
  source: ByteSource,
  collector: MetadataCollector,
  checkCancellation: CheckCancellation,
  readAttachedFile: ReadAttachedFile,
): Promise<MediaMetadata> {
  collector.isIncomplete = await endsBeforeTrailer(source);
  const { file, trailer, catalog } = await openPdf(source, collector, checkCancellation);
  await collectInfo(file, trailer, collector);
  await collectAttachedMetadata(file, catalog, collector);
  const { pageCount, firstPages } = await readPageTree(file, catalog, collector);
  const images = await readEmbeddedImages(file, firstPages, collector);
  const embeddedFiles = await listEmbeddedFiles(file, catalog, firstPages, collector);
  const attachments = await readAttachments(file, embeddedFiles, readAttachedFile, collector);

  return {
    ...collector.toMetadata({ format: "pdf", mediaType: "pdf", mimeType: "application/pdf" }),
    document: { pageCount, checkedPageCount: firstPages.length, images, attachments },
  };
}

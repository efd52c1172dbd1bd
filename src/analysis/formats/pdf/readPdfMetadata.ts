import { type ByteSource, createRangeSource } from "../../bytes/ByteSource";
import type { CheckCancellation } from "../../cancellation";
import { FormatError } from "../../errors";
import type { MediaMetadata } from "../../MediaMetadata";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { listEmbeddedFiles } from "./attachments/listEmbeddedFiles";
import { type ReadAttachedFile, readAttachments } from "./attachments/readAttachments";
import { createDecryptor } from "./encryption/createDecryptor";
import { endsBeforeTrailer, findHeaderOffset } from "./fileBounds";
import { readEmbeddedImages } from "./images/readEmbeddedImages";
import { collectAttachedMetadata, collectInfo } from "./metadataObjects";
import { ObjectStore } from "./ObjectStore";
import { readPageTree } from "./readPageTree";
import type { PdfDictionary, PdfFile } from "./syntax/objects";
import { readCrossReference } from "./xref/readCrossReference";
import { rebuildCrossReference } from "./xref/rebuildCrossReference";
import type { CrossReference } from "./xref/sections";

interface OpenedPdf {
  file: PdfFile;
  trailer: PdfDictionary;
  catalog: PdfDictionary;
}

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

/** Rebuilds the cross-reference if the file's own does not lead to the catalog. */
async function openPdf(
  fileSource: ByteSource,
  collector: MetadataCollector,
  checkCancellation: CheckCancellation,
): Promise<OpenedPdf> {
  const source = await skipToHeader(fileSource);

  async function readCatalog(crossReference: CrossReference): Promise<OpenedPdf> {
    const { trailer } = crossReference;
    const file = new ObjectStore(source, crossReference, collector, checkCancellation);
    if (trailer.get("Encrypt")) file.decryptor = await createDecryptor(file, trailer);
    const catalog = await file.resolve(trailer.get("Root"));
    if (!(catalog instanceof Map)) {
      throw new FormatError(`Root has type ${typeof catalog}, expected a dictionary`);
    }
    return { file, trailer, catalog };
  }

  try {
    return await readCatalog(await readCrossReference(source, checkCancellation));
  } catch (error) {
    if (!(error instanceof FormatError)) throw error;
    return await readCatalog(await rebuildCrossReference(source, collector));
  }
}

/** Offsets count from the header. */
async function skipToHeader(source: ByteSource): Promise<ByteSource> {
  const offset = (await findHeaderOffset(source)) ?? 0;
  return createRangeSource(source, { offset, length: source.size - offset });
}

import { type ByteSource, createRangeSource } from "../../bytes/ByteSource";
import type { CheckCancellation } from "../../cancellation";
import { FormatError } from "../../errors";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { createDecryptor } from "./encryption/createDecryptor";
import { findHeaderOffset } from "./fileBounds";
import { ObjectStore } from "./ObjectStore";
import type { PdfFile } from "./PdfFile";
import type { PdfDictionary } from "./syntax/objects";
import type { CrossReference } from "./xref/CrossReference";
import { readCrossReference } from "./xref/readCrossReference";
import { rebuildCrossReference } from "./xref/rebuildCrossReference";

interface OpenedPdf {
  file: PdfFile;
  trailer: PdfDictionary;
  catalog: PdfDictionary;
}

/** Rebuilds the cross-reference if the file's own does not lead to the catalog. */
export async function openPdf(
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
    if (!(catalog instanceof Map)) throw new FormatError("The trailer's Root is not a dictionary");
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

import { type ByteSource, createRangeSource } from "../../bytes/ByteSource";
import type { CheckCancellation } from "../../cancellation";
import { FormatError } from "../../errors";
import { DETECTION_HEADER_SIZE, PDF_HEADER_PATTERN } from "../detectFormat";
import { createDecryptor } from "./encryption/createDecryptor";
import { ObjectStore } from "./ObjectStore";
import type { PdfFile } from "./PdfFile";
import { findPattern } from "./syntax/findPattern";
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
  checkCancellation: CheckCancellation,
): Promise<OpenedPdf> {
  const source = await skipToHeader(fileSource);

  async function readCatalog(crossReference: CrossReference): Promise<OpenedPdf> {
    const { trailer } = crossReference;
    const file = new ObjectStore(source, crossReference, checkCancellation);
    if (trailer.get("Encrypt")) file.decryptor = await createDecryptor(file, trailer);
    const catalog = await file.resolve(trailer.get("Root"));
    if (!(catalog instanceof Map)) throw new FormatError("The trailer's Root is not a dictionary");
    return { file, trailer, catalog };
  }

  try {
    return await readCatalog(await readCrossReference(source, checkCancellation));
  } catch (error) {
    if (!(error instanceof FormatError)) throw error;
    return await readCatalog(await rebuildCrossReference(source));
  }
}

/** Offsets count from the header, which a download script's stray output can precede. */
async function skipToHeader(source: ByteSource): Promise<ByteSource> {
  const searchRange = { offset: 0, length: DETECTION_HEADER_SIZE };
  const offset = (await findPattern(source, searchRange, PDF_HEADER_PATTERN))?.offset ?? 0;
  return createRangeSource(source, { offset, length: source.size - offset });
}

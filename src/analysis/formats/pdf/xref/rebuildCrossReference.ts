import type { ByteSource } from "../../../bytes/ByteSource";
import { FormatError } from "../../../errors";
import { MAX_ENTRY_COUNT } from "../../../limits";
import type { MetadataCollector } from "../../../metadata/MetadataCollector";
import { isStreamEnd } from "../streams/readStream";
import { type PdfDictionary, PdfStream, toDictionary, toUnsignedInteger } from "../syntax/objects";
import { findPattern, readIndirectObject } from "../syntax/sourceReads";
import { type CrossReference, readTrailer } from "./sections";

const BLOCK_NAME = "PDF xref";
const HEADER_PATTERN = /\d{1,10}\s{1,2}\d{1,5}\s{1,2}obj|trailer/;
/** Excludes the data of streams with a correct direct Length, which is skipped. */
const MAX_SEARCH_BYTES = 64 * 1024 * 1024;
/** Malformed objects are left out. Each can cost a read of the maximum object size. */
const MAX_MALFORMED_COUNT = 64;

/** Locates the objects of a corrupt file by their headers. The last definition of each counts. */
export async function rebuildCrossReference(
  source: ByteSource,
  collector: MetadataCollector,
): Promise<CrossReference> {
  const trailer: PdfDictionary = new Map();
  const objectOffsets = new Map<number, number>();
  const streamNumbers: number[] = [];
  let offset = 0;
  let maxOffset = MAX_SEARCH_BYTES;
  let malformedCount = 0;

  function mergeTrailer(dictionary: PdfDictionary): void {
    for (const [key, value] of dictionary) trailer.set(key, value);
  }

  async function indexObject(objectOffset: number): Promise<void> {
    const object = await readIndirectObject(source, objectOffset);
    if (!object) return;
    const { reference, value } = object;
    objectOffsets.set(reference.objectNumber, objectOffset);
    offset = object.endOffset;
    if (toDictionary(value).get("Type") === "Catalog") trailer.set("Root", reference);
    if (!(value instanceof PdfStream)) return;

    const type = value.dictionary.get("Type");
    if (type === "XRef") mergeTrailer(value.dictionary);
    if (type === "ObjStm") streamNumbers.unshift(reference.objectNumber);
    const length = toUnsignedInteger(value.dictionary.get("Length")) ?? 0;
    if (await isStreamEnd(source, offset + length)) {
      offset += length;
      maxOffset += length;
    }
  }

  let headerCount = 0;
  for (; headerCount < MAX_ENTRY_COUNT; headerCount++) {
    const header = await findPattern(
      source,
      { offset, length: maxOffset - offset },
      HEADER_PATTERN,
    );
    if (!header) break;
    offset = header.offset + header.text.length;
    try {
      if (header.text === "trailer") mergeTrailer(await readTrailer(source, header.offset));
      else await indexObject(header.offset);
    } catch (error) {
      malformedCount++;
      if (!(error instanceof FormatError) || malformedCount > MAX_MALFORMED_COUNT) throw error;
      collector.skipPart(BLOCK_NAME, error.skipCause);
    }
  }
  if (headerCount === MAX_ENTRY_COUNT) collector.skipPart(BLOCK_NAME, "too_many");
  else if (maxOffset < source.size) collector.skipPart(BLOCK_NAME, "too_large");

  return {
    trailer,
    async locateObject(objectNumber) {
      const objectOffset = objectOffsets.get(objectNumber);
      return objectOffset === undefined ? { streamNumbers } : { offset: objectOffset };
    },
  };
}

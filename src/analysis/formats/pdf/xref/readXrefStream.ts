import { ByteReader } from "../../../bytes/ByteReader";
import { decodeUintBE } from "../../../bytes/decodeUintBE";
import { FormatError } from "../../../errors";
import type { PdfFile } from "../PdfFile";
import { readStream } from "../streams/readStream";
import { type PdfDictionary, PdfStream, toArray, toUnsignedInteger } from "../syntax/objects";
import { readIndirectObject } from "../syntax/readIndirectObject";
import { type CrossReference, findEntryOffset, type Subsection } from "./CrossReference";

const UNCOMPRESSED_ENTRY_TYPE = 1;
const COMPRESSED_ENTRY_TYPE = 2;

export async function readXrefStream(file: PdfFile, offset: number): Promise<CrossReference> {
  const stream = (await readIndirectObject(file.source, offset))?.value;
  if (!(stream instanceof PdfStream) || stream.dictionary.get("Type") !== "XRef") {
    throw new FormatError(`No cross-reference section at offset ${offset}`);
  }
  const entries = await readStream(file, stream);
  const fieldSizes = toArray(stream.dictionary.get("W")).map(toUnsignedInteger);
  const [typeSize = 0, valueSize = 0, indexSize = 0] = fieldSizes;
  const subsections = listSubsections(stream.dictionary, typeSize + valueSize + indexSize);

  return {
    trailer: stream.dictionary,
    async locateObject(objectNumber) {
      const entryOffset = findEntryOffset(subsections, objectNumber);
      if (entryOffset === undefined) return undefined;
      const reader = new ByteReader(entries, entryOffset);
      const type =
        typeSize === 0 ? UNCOMPRESSED_ENTRY_TYPE : decodeUintBE(reader.readBytes(typeSize));
      const value = decodeUintBE(reader.readBytes(valueSize));
      if (type === UNCOMPRESSED_ENTRY_TYPE) return { offset: value };
      return type === COMPRESSED_ENTRY_TYPE ? { streamNumbers: [value] } : undefined;
    },
  };
}

function listSubsections(dictionary: PdfDictionary, entrySize: number): Subsection[] {
  const pairs = toArray(dictionary.get("Index") ?? [0, dictionary.get("Size")]);
  const subsections: Subsection[] = [];
  let offset = 0;
  for (let index = 0; index < pairs.length; index += 2) {
    const firstNumber = toUnsignedInteger(pairs[index]) ?? 0;
    const entryCount = toUnsignedInteger(pairs[index + 1]) ?? 0;
    subsections.push({ firstNumber, entryCount, entrySize, offset });
    offset += entryCount * entrySize;
  }
  return subsections;
}

import { decodeUintBE } from "../../../bytes/byteArrays";
import { ByteReader } from "../../../bytes/ByteReader";
import type { ByteSource } from "../../../bytes/ByteSource";
import { decodeLatin1 } from "../../../bytes/text";
import { FormatError } from "../../../errors";
import { assertEntryCount } from "../../../limits";
import { readStream } from "../streams/readStream";
import {
  type PdfDictionary,
  type PdfFile,
  PdfStream,
  toArray,
  toDictionary,
  toUnsignedInteger,
} from "../syntax/objects";
import { parseAtOffset, readIndirectObject } from "../syntax/sourceReads";

const LINE_WINDOW_BYTES = 80;
const XREF_KEYWORD_PATTERN = /^\s*xref/;
/** Captures the first entry too: entries should have 20 bytes, but 19 and 21 occur. */
const SUBSECTION_PATTERN = /^(\s*(\d+) +(\d+)\s+)(\d{10} \d{5} [nf]\s*)?/;
const USED_ENTRY_PATTERN = /^(\d{10}) \d{5} n/;
const TRAILER_KEYWORD_PATTERN = /\s*trailer/y;

const UNCOMPRESSED_ENTRY_TYPE = 1;
const COMPRESSED_ENTRY_TYPE = 2;

/** A file offset, or the numbers of the object streams that may hold the object. */
type ObjectLocation = { offset: number } | { streamNumbers: number[] };

export interface CrossReference {
  trailer: PdfDictionary;
  /** Returns undefined for an object that is free or not listed. */
  locateObject(objectNumber: number): Promise<ObjectLocation | undefined>;
}

/** A run of equally sized entries for consecutive object numbers. */
interface Subsection {
  firstNumber: number;
  entryCount: number;
  entrySize: number;
  offset: number;
}

/** Returns undefined if no table starts at `tableOffset`. Entries are read when looked up. */
export async function readXrefTable(
  source: ByteSource,
  tableOffset: number,
): Promise<CrossReference | undefined> {
  const keyword = await matchAtOffset(source, tableOffset, XREF_KEYWORD_PATTERN);
  if (!keyword) return undefined;

  const subsections: Subsection[] = [];
  let offset = tableOffset + keyword[0].length;
  let match = await matchAtOffset(source, offset, SUBSECTION_PATTERN);
  while (match) {
    const [, header = "", firstNumber, entryCount, firstEntry = ""] = match;
    const subsection = {
      firstNumber: Number(firstNumber),
      entryCount: Number(entryCount),
      entrySize: firstEntry.length,
      offset: offset + header.length,
    };
    subsections.push(subsection);
    assertEntryCount(subsections.length, "Cross-reference subsection");
    offset = subsection.offset + subsection.entryCount * subsection.entrySize;
    match = await matchAtOffset(source, offset, SUBSECTION_PATTERN);
  }

  return {
    trailer: await readTrailer(source, offset),
    async locateObject(objectNumber) {
      const entryOffset = findEntryOffset(subsections, objectNumber);
      if (entryOffset === undefined) return undefined;
      const entry = await matchAtOffset(source, entryOffset, USED_ENTRY_PATTERN);
      // Some writers list an object that they omitted as in use at offset 0.
      const objectOffset = Number(entry?.[1] ?? 0);
      return objectOffset > 0 ? { offset: objectOffset } : undefined;
    },
  };
}

export function readTrailer(source: ByteSource, offset: number): Promise<PdfDictionary> {
  return parseAtOffset(source, offset, (parser) => {
    if (!parser.readPattern(TRAILER_KEYWORD_PATTERN)) {
      throw new FormatError(`No trailer keyword at offset ${offset}`);
    }
    return toDictionary(parser.readObject());
  });
}

async function matchAtOffset(
  source: ByteSource,
  offset: number,
  pattern: RegExp,
): Promise<RegExpExecArray | null> {
  return pattern.exec(decodeLatin1(await source.readRange(offset, LINE_WINDOW_BYTES)));
}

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

function findEntryOffset(subsections: Subsection[], objectNumber: number): number | undefined {
  for (const { firstNumber, entryCount, entrySize, offset } of subsections) {
    const index = objectNumber - firstNumber;
    if (index >= 0 && index < entryCount) return offset + index * entrySize;
  }
  return undefined;
}

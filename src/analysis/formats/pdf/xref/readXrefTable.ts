import { assertEntryCount } from "../../../assertEntryCount";
import type { ByteSource } from "../../../bytes/ByteSource";
import { decodeLatin1 } from "../../../bytes/text";
import { FormatError } from "../../../errors";
import { type PdfDictionary, toDictionary } from "../syntax/objects";
import { parseAtOffset } from "../syntax/parseAtOffset";
import { type CrossReference, findEntryOffset, type Subsection } from "./CrossReference";

const LINE_WINDOW_BYTES = 80;
const XREF_KEYWORD_PATTERN = /^\s*xref/;
/** Captures the first entry too: entries should have 20 bytes, but 19 and 21 occur. */
const SUBSECTION_PATTERN = /^(\s*(\d+) +(\d+)\s+)(\d{10} \d{5} [nf]\s*)?/;
const USED_ENTRY_PATTERN = /^(\d{10}) \d{5} n/;
const TRAILER_KEYWORD_PATTERN = /\s*trailer/y;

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

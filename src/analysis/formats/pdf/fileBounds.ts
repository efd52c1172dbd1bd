// Download scripts and mail gateways put other data before a PDF's header and after its end.
import type { ByteSource } from "../../bytes/ByteSource";
import { decodeLatin1 } from "../../bytes/text";
import { findPattern } from "./syntax/sourceReads";

const HEADER_PATTERN = /%PDF-\d/;
/** Every reader accepts this many bytes before the header. */
const MAX_STANDARD_HEADER_OFFSET = 1024;
const MAX_HEADER_OFFSET = 1024 * 1024;
const TAIL_LENGTH = 2048;
const MAX_WINDOW_LENGTH = 256 * 1024;
const MAX_KEYWORD_LENGTH = 16;
/** The group matches a keyword that follows the last object of a revision. */
const KEYWORD_PATTERN = /(startxref|%%EOF)|endobj|\d obj\b/g;

export async function findHeaderOffset(source: ByteSource): Promise<number | undefined> {
  const searchRange = { offset: 0, length: MAX_HEADER_OFFSET };
  return (await findPattern(source, searchRange, HEADER_PATTERN))?.offset;
}

/** A header far into the file counts only if no other data follows the PDF, as it does in an archive. */
export async function isPdfAfterLeadingBytes(source: ByteSource): Promise<boolean> {
  const headerOffset = await findHeaderOffset(source);
  if (headerOffset === undefined) return false;
  if (headerOffset <= MAX_STANDARD_HEADER_OFFSET) return true;
  const tail = await source.readRange(Math.max(0, source.size - TAIL_LENGTH), TAIL_LENGTH);
  return decodeLatin1(tail).includes("startxref") || (await endsBeforeTrailer(source));
}

/** Tests whether the last keyword of the file belongs to an object, so that no trailer follows it. */
export async function endsBeforeTrailer(source: ByteSource): Promise<boolean> {
  let endOffset = source.size;
  while (endOffset > 0) {
    const length = Math.min(TAIL_LENGTH + source.size - endOffset, MAX_WINDOW_LENGTH, endOffset);
    endOffset -= length;
    const text = decodeLatin1(await source.readRange(endOffset, length + MAX_KEYWORD_LENGTH));
    const lastKeyword = Array.from(text.matchAll(KEYWORD_PATTERN)).pop();
    if (lastKeyword) return lastKeyword[1] === undefined;
  }
  return false;
}

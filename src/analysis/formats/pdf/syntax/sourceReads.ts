import type { ByteRange, ByteSource } from "../../../bytes/ByteSource";
import { decodeLatin1 } from "../../../bytes/text";
import { FormatError } from "../../../errors";
import { type PdfObject, PdfReference, PdfStream } from "./objects";
import { PdfParser } from "./PdfParser";

const OBJECT_HEADER_PATTERN = /\s*(\d+)\s+(\d+)\s*obj/y;
const STREAM_KEYWORD_PATTERN = /\s*stream *\r?\n?/y;

const INITIAL_WINDOW_BYTES = 512;
const WINDOW_GROWTH_FACTOR = 4;
const MAX_WINDOW_BYTES = 8 * 1024 * 1024;
/** A token this close to the end of the window may continue after it. */
const LOOKAHEAD_BYTES = 32;

const SEARCH_STEP_BYTES = 2048;
/** Successive reads overlap by this much. */
const MAX_MATCH_LENGTH = 32;

interface IndirectObject {
  reference: PdfReference;
  value: PdfObject;
  /** The offset after the value. For a stream, that is the start of its data. */
  endOffset: number;
}

/** Returns undefined if no object header is at `offset`. */
export function readIndirectObject(
  source: ByteSource,
  offset: number,
): Promise<IndirectObject | undefined> {
  return parseAtOffset(source, offset, (parser) => {
    const header = parser.readPattern(OBJECT_HEADER_PATTERN);
    if (!header) return undefined;
    const reference = new PdfReference(Number(header[1]), Number(header[2]));
    let value = parser.readObject();
    if (value instanceof Map && parser.readPattern(STREAM_KEYWORD_PATTERN)) {
      value = new PdfStream(reference, value, offset + parser.offset);
    }
    return { reference, value, endOffset: offset + parser.offset };
  });
}

/** Runs `parse` on the text at `offset`. Objects state no length, so the window grows to fit. */
export async function parseAtOffset<Result>(
  source: ByteSource,
  offset: number,
  parse: (parser: PdfParser) => Result,
): Promise<Result> {
  for (let size = INITIAL_WINDOW_BYTES; size <= MAX_WINDOW_BYTES; size *= WINDOW_GROWTH_FACTOR) {
    const parser = new PdfParser(decodeLatin1(await source.readRange(offset, size)));
    const isWindowSufficient = (): boolean =>
      offset + size >= source.size || parser.offset + LOOKAHEAD_BYTES <= size;
    try {
      const result = parse(parser);
      if (isWindowSufficient()) return result;
    } catch (error) {
      if (!(error instanceof FormatError) || isWindowSufficient()) throw error;
    }
  }
  throw new FormatError(`PDF object at offset ${offset} exceeds ${MAX_WINDOW_BYTES} bytes`, {
    skipCause: "too_large",
  });
}

/** Finds the first match of `pattern` that starts in `range`. */
export async function findPattern(
  source: ByteSource,
  range: ByteRange,
  pattern: RegExp,
): Promise<{ offset: number; text: string } | undefined> {
  const endOffset = Math.min(range.offset + range.length, source.size);
  for (let offset = range.offset; offset < endOffset; offset += SEARCH_STEP_BYTES) {
    const bytes = await source.readRange(offset, SEARCH_STEP_BYTES + MAX_MATCH_LENGTH);
    const match = pattern.exec(decodeLatin1(bytes));
    if (match && match.index < SEARCH_STEP_BYTES) {
      return { offset: offset + match.index, text: match[0] };
    }
  }
  return undefined;
}

import type { ByteSource } from "../../../bytes/ByteSource";
import { decodeLatin1 } from "../../../bytes/text";
import { FormatError } from "../../../errors";
import { PdfParser } from "./PdfParser";

const INITIAL_WINDOW_BYTES = 512;
const WINDOW_GROWTH_FACTOR = 4;
const MAX_WINDOW_BYTES = 8 * 1024 * 1024;
/** A token this close to the end of the window may continue after it. */
const LOOKAHEAD_BYTES = 32;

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

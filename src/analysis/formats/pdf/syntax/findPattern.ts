import type { ByteRange, ByteSource } from "../../../bytes/ByteSource";
import { decodeLatin1 } from "../../../bytes/text";

const SEARCH_STEP_BYTES = 2048;
/** Successive reads overlap by this much. */
const MAX_MATCH_LENGTH = 32;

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

import type { ByteSource } from "./ByteSource";
import { hasSignature } from "./hasSignature";

const FIRST_WINDOW_LENGTH = 8 * 1024;
/** Consecutive windows overlap by this length, so `isMatch` sees at least this many bytes. */
const MATCH_LENGTH = 32;

/**
 * Searches the last `tailLength` bytes backwards for a structure that no index points to. Returns
 * the offset of the last `signature` that `isMatch` accepts, or null.
 */
export async function findInTail(
  source: ByteSource,
  tailLength: number,
  signature: string,
  isMatch: (bytes: Uint8Array, offset: number) => boolean,
): Promise<number | null> {
  const firstByte = signature.charCodeAt(0);
  const tailOffset = Math.max(0, source.size - tailLength);
  let endOffset = source.size;
  while (endOffset > tailOffset) {
    const windowLength = FIRST_WINDOW_LENGTH + source.size - endOffset;
    const offset = Math.max(tailOffset, endOffset - windowLength);
    const bytes = await source.readRange(offset, endOffset - offset + MATCH_LENGTH);
    let index = endOffset - offset;
    while (index > 0) {
      index = bytes.lastIndexOf(firstByte, index - 1);
      if (hasSignature(bytes, signature, index) && isMatch(bytes.subarray(index), offset + index)) {
        return offset + index;
      }
    }
    endOffset = offset;
  }
  return null;
}

import { FormatError } from "../errors";
import { MAX_METADATA_BLOCK_BYTES } from "../limits";
import { hasSignature } from "./byteArrays";
import { ByteReader } from "./ByteReader";
import type { ByteRange, ByteSource } from "./ByteSource";

/** Covers the fixed-size fields of every header structure that the parsers decode. */
const PREFIX_LENGTH = 128;

const FIRST_WINDOW_LENGTH = 8 * 1024;
/** Consecutive windows overlap by this length, so `isMatch` sees at least this many bytes. */
const MATCH_LENGTH = 32;

/** Reads all of `range`. Throws FormatError if it exceeds the file or the block size limit. */
export async function readMetadataBlock(source: ByteSource, range: ByteRange): Promise<Uint8Array> {
  const { offset, length } = range;
  if (length > MAX_METADATA_BLOCK_BYTES) {
    throw new FormatError(`Block length ${length} exceeds limit ${MAX_METADATA_BLOCK_BYTES}`, {
      skipCause: "too_large",
    });
  }
  if (offset < 0 || length < 0) {
    throw new FormatError(`Block offset ${offset} or length ${length} is negative`);
  }
  if (offset + length > source.size) {
    throw new FormatError(
      `Block of ${length} bytes at offset ${offset} exceeds source size ${source.size}`,
      { skipCause: "incomplete" },
    );
  }
  return await source.readRange(offset, length);
}

/** Returns a reader over the start of `range`, without the table or media data that follows. */
export async function readPrefix(source: ByteSource, range: ByteRange): Promise<ByteReader> {
  return new ByteReader(
    await source.readRange(range.offset, Math.min(range.length, PREFIX_LENGTH)),
  );
}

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

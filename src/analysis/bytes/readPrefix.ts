import { ByteReader } from "./ByteReader";
import type { ByteRange, ByteSource } from "./ByteSource";

/** Covers the fixed-size fields of every header structure that the parsers decode. */
const PREFIX_LENGTH = 128;

/** Returns a reader over the start of `range`, without the table or media data that follows. */
export async function readPrefix(source: ByteSource, range: ByteRange): Promise<ByteReader> {
  return new ByteReader(
    await source.readRange(range.offset, Math.min(range.length, PREFIX_LENGTH)),
  );
}

import { FormatError } from "../errors";
import { MAX_METADATA_BLOCK_BYTES } from "../limits";
import type { ByteRange, ByteSource } from "./ByteSource";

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

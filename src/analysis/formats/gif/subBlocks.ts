import { ByteReader } from "../../bytes/ByteReader";
import type { ByteSource } from "../../bytes/ByteSource";

export const TRAILER = 0x3b;
const READ_STEP_BYTES = 4096;

// A sequence of sub-blocks prefixes each with its length in one byte, and ends with an empty one.

/** Returns the offset after the sequence, or Infinity if the file ends inside it. */
export async function skipSubBlocks(source: ByteSource, startOffset: number): Promise<number> {
  let offset = startOffset;
  while (offset < source.size) {
    const bytes = await source.readRange(offset, READ_STEP_BYTES);
    let index = 0;
    do {
      const length = bytes[index];
      if (!length) return offset + index + 1;
      // Some writers omit the empty sub-block before the trailer.
      if (length === TRAILER && offset + index + 1 === source.size) return offset + index;
      index += 1 + length;
    } while (index < bytes.length);
    offset += index;
  }
  return Infinity;
}

export function joinSubBlocks(bytes: Uint8Array): Uint8Array {
  const reader = new ByteReader(bytes);
  const output = new Uint8Array(bytes.length);
  let outputLength = 0;
  for (let length = reader.readUint8(); length > 0; length = reader.readUint8()) {
    output.set(reader.readBytes(length), outputLength);
    outputLength += length;
  }
  return output.subarray(0, outputLength);
}

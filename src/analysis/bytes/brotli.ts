import { FormatError } from "../errors";
import { type Budget, MAX_METADATA_BLOCK_BYTES } from "../limits";
import { ByteReader } from "./ByteReader";

const SIZE_FIELD_LENGTH = 4;

/** A stream of several meta-blocks states no length, so its output is padded to the block limit. */
export async function decompressBrotli(stream: Uint8Array, budget: Budget): Promise<Uint8Array> {
  const { brotliDecodedSize } = await import("brotli-lib/decode");
  const declaredLength = brotliDecodedSize(stream);
  const outputLength = declaredLength > 0 ? declaredLength : MAX_METADATA_BLOCK_BYTES;
  budget.consume(outputLength);
  const output = await decompressBrotliPrefix(stream, outputLength);
  if (declaredLength <= 0 && output[outputLength - 1] !== 0) {
    throw new FormatError(`Brotli output exceeds ${outputLength} bytes`, {
      skipCause: "too_large",
    });
  }
  return output;
}

/** Returns exactly `outputLength` bytes, with zeros after the end of a shorter stream. */
async function decompressBrotliPrefix(
  stream: Uint8Array,
  outputLength: number,
): Promise<Uint8Array> {
  const { brotliDecode } = await import("brotli-lib/decode");
  try {
    // Decoding stops at `outputLength`. The `maxOutputSize` option is checked only afterwards.
    return brotliDecode(stream, outputLength);
  } catch (cause) {
    throw new FormatError(`Malformed Brotli stream of ${stream.length} bytes`, { cause });
  }
}

/** Decompresses a Brotli stream that holds one box of at most `maxLength` bytes. */
export async function decompressBox(stream: Uint8Array, maxLength: number): Promise<Uint8Array> {
  const sizeField = await decompressBrotliPrefix(stream, SIZE_FIELD_LENGTH);
  const boxSize = new ByteReader(sizeField).readUint32BE();
  if (boxSize < SIZE_FIELD_LENGTH || boxSize > maxLength) {
    throw new FormatError(`Compressed box size ${boxSize} is invalid for maxLength ${maxLength}`, {
      skipCause: boxSize > maxLength ? "too_large" : "malformed",
    });
  }
  return decompressBrotliPrefix(stream, boxSize);
}

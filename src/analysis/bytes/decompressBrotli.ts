import { FormatError } from "../errors";
import { MAX_METADATA_BLOCK_BYTES } from "../limits";
import type { ByteBudget } from "./ByteBudget";

/** A stream of several meta-blocks states no length, so its output is padded to the block limit. */
export async function decompressBrotli(
  stream: Uint8Array,
  budget: ByteBudget,
): Promise<Uint8Array> {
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
export async function decompressBrotliPrefix(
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

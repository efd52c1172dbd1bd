import { ByteReader } from "../../bytes/ByteReader";
import { FormatError } from "../../errors";

const SIZE_FIELD_LENGTH = 4;

/** Decompresses a Brotli stream that holds one box of at most `maxLength` bytes. */
export async function decompressBox(stream: Uint8Array, maxLength: number): Promise<Uint8Array> {
  const sizeField = await decompressPrefix(stream, SIZE_FIELD_LENGTH);
  const boxSize = new ByteReader(sizeField).readUint32BE();
  if (boxSize < SIZE_FIELD_LENGTH || boxSize > maxLength) {
    throw new FormatError(`Compressed box size ${boxSize} is invalid for maxLength ${maxLength}`, {
      skipCause: boxSize > maxLength ? "too_large" : "malformed",
    });
  }
  return decompressPrefix(stream, boxSize);
}

async function decompressPrefix(stream: Uint8Array, outputLength: number): Promise<Uint8Array> {
  const { brotliDecode } = await import("brotli-lib/decode");
  try {
    // Decoding stops at `outputLength`. The `maxOutputSize` option is checked only afterwards.
    return brotliDecode(stream, outputLength);
  } catch (cause) {
    throw new FormatError(`Malformed Brotli stream of ${stream.length} bytes`, { cause });
  }
}

import { ByteReader } from "../../bytes/ByteReader";
import { decompressBrotliPrefix } from "../../bytes/decompressBrotli";
import { FormatError } from "../../errors";

const SIZE_FIELD_LENGTH = 4;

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

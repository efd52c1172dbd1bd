import type { ByteReader } from "../../bytes/ByteReader";
import { hasSignature } from "../../bytes/hasSignature";
import { decodeLatin1, decodeUtf16, decodeUtf8 } from "../../bytes/text";
import { FormatError } from "../../errors";

const LATIN1 = 0;
const UTF16_WITH_BOM = 1;
const UTF16_BIG_ENDIAN = 2;
const UTF8 = 3;

/** Byte order marks stay in the result as U+FEFF, which `String.prototype.trim` removes. */
export function decodeId3Text(bytes: Uint8Array, encoding: number): string {
  switch (encoding) {
    case LATIN1:
      return decodeLatin1(bytes);
    case UTF16_WITH_BOM:
      return decodeUtf16(bytes, !hasSignature(bytes, "\xfe\xff"));
    case UTF16_BIG_ENDIAN:
      return decodeUtf16(bytes, false);
    case UTF8:
      return decodeUtf8(bytes);
    default:
      throw new FormatError(`ID3v2 text encoding ${encoding} is undefined`);
  }
}

/** Reads text up to its terminator, which is one NUL code unit of `encoding`. */
export function readTerminatedText(reader: ByteReader, encoding: number): string {
  if (encoding !== UTF16_WITH_BOM && encoding !== UTF16_BIG_ENDIAN) {
    return decodeId3Text(reader.readNullTerminatedBytes(), encoding).trim();
  }
  const startOffset = reader.offset;
  let endOffset = startOffset;
  while (reader.remainingLength >= 2 && reader.readUint16BE() !== 0) endOffset = reader.offset;
  return decodeId3Text(reader.bytes.subarray(startOffset, endOffset), encoding).trim();
}

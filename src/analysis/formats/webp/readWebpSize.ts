import type { ByteReader } from "../../bytes/ByteReader";
import type { ByteSource } from "../../bytes/ByteSource";
import { readPrefix } from "../../bytes/readPrefix";
import { FormatError } from "../../errors";
import type { PixelSize } from "../../pixels/types";
import type { Chunk } from "../riff/chunks";

const VP8_START_CODE = "\x9d\x01\x2a";
const VP8L_SIGNATURE = 0x2f;
const DIMENSION_BIT_COUNT = 14;
const DIMENSION_MASK = 2 ** DIMENSION_BIT_COUNT - 1;

/** Reads the size from the first chunk: the canvas of an extended file, or the only bitstream. */
export async function readWebpSize(source: ByteSource, firstChunk: Chunk): Promise<PixelSize> {
  const reader = await readPrefix(source, firstChunk.data);
  switch (firstChunk.name) {
    case "VP8X":
      reader.skipBytes(4); // feature flags
      return { width: readUint24LE(reader) + 1, height: readUint24LE(reader) + 1 };
    case "VP8 ":
      return readLossySize(reader);
    case "VP8L":
      return readLosslessSize(reader);
    default:
      throw new FormatError(`First WebP chunk ${firstChunk.name} is not an image header`);
  }
}

function readLossySize(reader: ByteReader): PixelSize {
  reader.skipBytes(3); // frame tag
  if (reader.readAscii(3) !== VP8_START_CODE) throw new FormatError("VP8 start code is missing");
  return {
    width: reader.readUint16LE() & DIMENSION_MASK,
    height: reader.readUint16LE() & DIMENSION_MASK,
  };
}

function readLosslessSize(reader: ByteReader): PixelSize {
  if (reader.readUint8() !== VP8L_SIGNATURE) throw new FormatError("VP8L signature is missing");
  const bits = reader.readUint32LE();
  return {
    width: (bits & DIMENSION_MASK) + 1,
    height: ((bits >>> DIMENSION_BIT_COUNT) & DIMENSION_MASK) + 1,
  };
}

function readUint24LE(reader: ByteReader): number {
  return reader.readUint16LE() | (reader.readUint8() << 16);
}

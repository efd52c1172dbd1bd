import { ByteReader } from "../../bytes/ByteReader";
import type { ByteSource } from "../../bytes/ByteSource";
import { FormatError } from "../../errors";
import type { MediaMetadata } from "../../MediaMetadata";

const FILE_HEADER_SIZE = 14;
/** The header's own size, the width and the height. */
const SIZE_FIELDS_LENGTH = 12;
/** The oldest header, which has 16-bit dimensions. */
const CORE_HEADER_SIZE = 12;
const HEADER_SIZES = [CORE_HEADER_SIZE, 16, 40, 52, 56, 64, 108, 124];

/** A BMP file has no text fields. */
export async function readBmpMetadata(source: ByteSource): Promise<MediaMetadata> {
  const reader = new ByteReader(await source.readRange(FILE_HEADER_SIZE, SIZE_FIELDS_LENGTH));
  const headerSize = reader.readUint32LE();
  // The two-letter signature alone also matches text.
  if (!HEADER_SIZES.includes(headerSize)) {
    throw new FormatError(`Unknown BMP header size ${headerSize}`);
  }
  // A negative height means that the rows are stored top-down.
  const [width, height] =
    headerSize === CORE_HEADER_SIZE
      ? [reader.readUint16LE(), reader.readUint16LE()]
      : [reader.readInt32LE(), Math.abs(reader.readInt32LE())];
  return {
    description: { format: "bmp", mediaType: "image", mimeType: "image/bmp", width, height },
    fields: [],
    malformedBlocks: [],
    skipped: [],
    isIncomplete: false,
  };
}

import { hasSignature } from "../../bytes/byteArrays";
import { ByteReader } from "../../bytes/ByteReader";
import type { ByteSource } from "../../bytes/ByteSource";
import type { MediaMetadata } from "../../MediaMetadata";
import type { MetadataCollector } from "../../metadata/MetadataCollector";

const PIXEL_OFFSET_INDEX = 10;
const FILE_HEADER_SIZE = 14;
/** The oldest header, which has 16-bit dimensions. */
const CORE_HEADER_SIZE = 12;
/** The shortest header that states a compression. */
const INFO_HEADER_SIZE = 40;
const HEADER_SIZES = [CORE_HEADER_SIZE, 16, INFO_HEADER_SIZE, 52, 56, 64, 108, 124];
/** BI_RGB, BI_BITFIELDS and BI_ALPHABITFIELDS. */
const UNCOMPRESSED_TYPES = [0, 3, 6];
const ROW_ALIGNMENT = 4;

/** The two-letter signature alone also matches text. */
export function isBmpHeader(header: Uint8Array): boolean {
  return (
    hasSignature(header, "BM") &&
    HEADER_SIZES.includes(header[FILE_HEADER_SIZE] ?? 0) &&
    hasSignature(header, "\0\0\0", FILE_HEADER_SIZE + 1)
  );
}

/** A BMP file has no text fields. */
export async function readBmpMetadata(
  source: ByteSource,
  collector: MetadataCollector,
): Promise<MediaMetadata> {
  const headers = await source.readRange(0, FILE_HEADER_SIZE + INFO_HEADER_SIZE);
  const reader = new ByteReader(headers, PIXEL_OFFSET_INDEX);
  const availableLength = source.size - reader.readUint32LE();
  collector.isIncomplete = availableLength <= 0;

  const headerSize = reader.readUint32LE();
  // A negative height means that the rows are stored top-down.
  const [width, height] =
    headerSize === CORE_HEADER_SIZE
      ? [reader.readUint16LE(), reader.readUint16LE()]
      : [reader.readInt32LE(), Math.abs(reader.readInt32LE())];
  reader.skipBytes(2); // plane count
  const rowLength = Math.ceil((width * reader.readUint16LE()) / 8);
  const isCompressed =
    headerSize >= INFO_HEADER_SIZE && !UNCOMPRESSED_TYPES.includes(reader.readUint32LE());
  // Some writers leave the last row unpadded.
  const pixelLength = isCompressed
    ? reader.readUint32LE()
    : Math.ceil(rowLength / ROW_ALIGNMENT) * ROW_ALIGNMENT * (height - 1) + rowLength;
  collector.isIncomplete ||= availableLength < pixelLength;

  return collector.toMetadata({
    format: "bmp",
    mediaType: "image",
    mimeType: "image/bmp",
    width,
    height,
  });
}

import { encodeUint16LE, encodeUint32LE, joinBytes } from "./joinBytes";

const FILE_HEADER_SIZE = 14;
const INFO_HEADER_SIZE = 40;

/** Builds a black 32-bit BMP. A negative `height` stores the rows top-down. */
export function buildBmp({ width = 64, height = 48 } = {}): Uint8Array {
  const pixels = new Uint8Array(width * Math.abs(height) * 4);
  const pixelOffset = FILE_HEADER_SIZE + INFO_HEADER_SIZE;
  return joinBytes(
    joinBytes(
      "BM",
      encodeUint32LE(pixelOffset + pixels.length),
      encodeUint32LE(0),
      encodeUint32LE(pixelOffset),
    ),
    joinBytes(encodeUint32LE(INFO_HEADER_SIZE), encodeUint32LE(width), encodeUint32LE(height)),
    joinBytes(encodeUint16LE(1), encodeUint16LE(32), new Uint8Array(24)),
    pixels,
  );
}

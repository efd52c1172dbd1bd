import { joinBytes, uint16LE, uint32LE } from "./joinBytes";

const FILE_HEADER_SIZE = 14;
const INFO_HEADER_SIZE = 40;

/** Builds a black 32-bit BMP. A negative `height` stores the rows top-down. */
export function buildBmp({ width = 64, height = 48 } = {}): Uint8Array {
  const pixels = new Uint8Array(width * Math.abs(height) * 4);
  const pixelOffset = FILE_HEADER_SIZE + INFO_HEADER_SIZE;
  return joinBytes(
    joinBytes("BM", uint32LE(pixelOffset + pixels.length), uint32LE(0), uint32LE(pixelOffset)),
    joinBytes(uint32LE(INFO_HEADER_SIZE), uint32LE(width), uint32LE(height)),
    joinBytes(uint16LE(1), uint16LE(32), new Uint8Array(24)),
    pixels,
  );
}

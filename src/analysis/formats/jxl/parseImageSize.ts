import { hasSignature } from "../../bytes/hasSignature";
import { FormatError } from "../../errors";
import { applyOrientation } from "../../metadata/exif/orientation";
import type { PixelSize } from "../../pixels/types";

export const CODESTREAM_SIGNATURE = "\xff\x0a";
/** Covers the size and the orientation. No codestream is shorter. */
export const SIZE_HEADER_LENGTH = 12;
const DIMENSION_BIT_COUNTS = [9, 13, 18, 30];
/** By code, from 1. Code 0 means that the width follows. */
const ASPECT_RATIOS = [
  [1, 1],
  [12, 10],
  [4, 3],
  [3, 2],
  [16, 9],
  [5, 4],
  [2, 1],
] as const;

/** Returns the displayed size. The codestream's orientation overrides that of EXIF. */
export function parseImageSize(header: Uint8Array): PixelSize {
  if (!hasSignature(header, CODESTREAM_SIGNATURE)) {
    throw new FormatError(`Codestream starts with [${header.subarray(0, 2)}], expected [255,10]`);
  }
  let bitOffset = CODESTREAM_SIGNATURE.length * 8;

  /** Fields are packed with the least significant bit first. */
  function readBits(bitCount: number): number {
    let value = 0;
    for (let index = 0; index < bitCount; index++, bitOffset++) {
      value |= (((header[bitOffset >> 3] ?? 0) >> (bitOffset & 7)) & 1) << index;
    }
    return value;
  }

  const isMultipleOf8 = readBits(1) === 1;
  function readDimension(): number {
    if (isMultipleOf8) return (readBits(5) + 1) * 8;
    return readBits(DIMENSION_BIT_COUNTS[readBits(2)] ?? 0) + 1;
  }

  const height = readDimension();
  const ratio = ASPECT_RATIOS[readBits(3) - 1];
  const width = ratio ? Math.floor((height * ratio[0]) / ratio[1]) : readDimension();
  const hasDefaultMetadata = readBits(1) === 1;
  const hasOrientation = !hasDefaultMetadata && readBits(1) === 1;
  return applyOrientation({ width, height }, hasOrientation ? readBits(3) + 1 : undefined);
}

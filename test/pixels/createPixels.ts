import type { PixelSize, RgbaImage } from "../../src/analysis/pixels/types";

/** `getColor` returns red, green, blue and an optional alpha, each clamped to 0..255. */
export function createPixels(
  { width, height }: PixelSize,
  getColor: (x: number, y: number) => number[],
): RgbaImage {
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) data.set(getColor(x, y), (y * width + x) * 4);
  }
  return { width, height, data: new Uint8Array(data) };
}

export function getPixel({ width, data }: RgbaImage, x: number, y: number): number[] {
  const offset = (y * width + x) * 4;
  return [...data.subarray(offset, offset + 4)];
}

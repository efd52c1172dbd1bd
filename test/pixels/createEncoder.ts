import sharp from "sharp";

import type { RgbaImage } from "../../src/analysis/pixels/types";

/** Returns a sharp pipeline over `pixels`, as in `createEncoder(pixels).png().toBuffer()`. */
export function createEncoder({ width, height, data }: RgbaImage) {
  return sharp(data, { raw: { width, height, channels: 4 } });
}

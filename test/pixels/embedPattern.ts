import { join } from "node:path";

import sharp from "sharp";

import type { RgbaImage } from "../../src/analysis/pixels/types";
import { createPixels, getPixel } from "./createPixels";

/** Adds the signs of a vendor's watermark template, which training writes, as one grey level. */
export async function embedPattern(pixels: RgbaImage, vendor: "google" | "openai") {
  const pattern = await sharp(join(__dirname, `patterns/${vendor}.png`))
    .resize(pixels.width, pixels.height, { fit: "fill", kernel: "nearest" })
    .extractChannel(0)
    .raw()
    .toBuffer();
  return createPixels(pixels, (x, y) => {
    const offset = pattern[y * pixels.width + x] ? 1 : -1;
    const [red, green, blue] = getPixel(pixels, x, y);
    return [red + offset, green + offset, blue + offset];
  });
}

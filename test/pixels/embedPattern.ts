import sharp from "sharp";

import type { RgbaImage } from "../../src/analysis/pixels/types";
import { createPixels, getPixel } from "./createPixels";

/** Relative to the project, because Jest and Playwright use different module systems. */
const PATTERN_DIRECTORY = "test/pixels/patterns";
const FINGERPRINT_PERIOD = 16;

type Vendor = "google" | "openai" | "firefly" | "sana";

/** Adds the signs of a vendor's first template, which training writes, as one grey level. */
export async function embedPattern(pixels: RgbaImage, vendor: Vendor) {
  const pattern = await sharp(`${PATTERN_DIRECTORY}/${vendor}.png`)
    .resize(pixels.width, pixels.height, { fit: "fill", kernel: "nearest" })
    .extractChannel(0)
    .raw()
    .toBuffer();
  return addGreyLevels(pixels, (x, y) => (pattern[y * pixels.width + x] ? 1 : -1));
}

/** Repeats the tile of Midjourney's fingerprint, which training writes, at up to 6 grey levels. */
export async function embedFingerprint(pixels: RgbaImage) {
  const tile = await sharp(`${PATTERN_DIRECTORY}/midjourney.png`)
    .extractChannel(0)
    .raw()
    .toBuffer();
  return addGreyLevels(pixels, (x, y) => {
    const level = tile[(y % FINGERPRINT_PERIOD) * FINGERPRINT_PERIOD + (x % FINGERPRINT_PERIOD)];
    return (6 * (level - 128)) / 127;
  });
}

function addGreyLevels(pixels: RgbaImage, getOffset: (x: number, y: number) => number) {
  return createPixels(pixels, (x, y) => {
    const offset = getOffset(x, y);
    const [red, green, blue] = getPixel(pixels, x, y);
    return [red + offset, green + offset, blue + offset];
  });
}

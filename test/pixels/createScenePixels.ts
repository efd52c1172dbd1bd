import type { PixelSize, RgbaImage } from "../../src/analysis/pixels/types";
import { createPixels } from "./createPixels";

/** Soft colour fields with sensor-like noise. The same `seed` gives the same pixels. */
export function createScenePixels(size: PixelSize, seed = 1): RgbaImage {
  let state = seed;
  function generateNoise() {
    state = (state * 48271) % 0x7fffffff;
    return (state / 0x7fffffff - 0.5) * 12;
  }

  return createPixels(size, (x, y) => {
    const luma = 128 + 50 * Math.sin(x / 71 + seed) * Math.cos(y / 53) + generateNoise();
    return [luma + 25 * Math.sin(y / 97), luma, luma + 25 * Math.cos((x + y) / 113)];
  });
}

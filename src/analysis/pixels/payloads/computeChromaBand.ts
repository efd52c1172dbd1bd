import type { PixelSize, RgbaImage } from "../types";

/** `bgr` describes a writer that exchanged red and blue before embedding its payload. */
export type ChannelOrder = "rgb" | "bgr";

export interface ChromaBand extends PixelSize {
  values: Float32Array;
}

/** Returns the Haar approximation of YUV's U channel: half the sum of each 2 × 2 cell. */
export function computeChromaBand(pixels: RgbaImage, channelOrder: ChannelOrder): ChromaBand {
  const { data } = pixels;
  const width = pixels.width >> 1;
  const height = pixels.height >> 1;
  const rowLength = pixels.width * 4;
  const values = new Float32Array(width * height);

  const isRgb = channelOrder === "rgb";
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      // Hermes inlines no function, and this loop runs 200,000 times for a picture.
      const top = 2 * y * rowLength + 8 * x;
      const bottom = top + rowLength;
      const first = data[top]! + data[top + 4]! + data[bottom]! + data[bottom + 4]!;
      const green = data[top + 1]! + data[top + 5]! + data[bottom + 1]! + data[bottom + 5]!;
      const third = data[top + 2]! + data[top + 6]! + data[bottom + 2]! + data[bottom + 6]!;
      const blue = isRgb ? third : first;
      const luma = 0.299 * (isRgb ? first : third) + 0.587 * green + 0.114 * blue;
      values[y * width + x] = (0.492 * (blue - luma) + 4 * 128) / 2;
    }
  }
  return { width, height, values };
}

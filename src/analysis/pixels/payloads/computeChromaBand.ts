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

  function sumCell(offset: number): number {
    const nextRowOffset = offset + rowLength;
    return data[offset]! + data[offset + 4]! + data[nextRowOffset]! + data[nextRowOffset + 4]!;
  }

  const redIndex = channelOrder.indexOf("r");
  const blueIndex = channelOrder.indexOf("b");
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const offset = 2 * y * rowLength + 8 * x;
      const blue = sumCell(offset + blueIndex);
      const luma = 0.299 * sumCell(offset + redIndex) + 0.587 * sumCell(offset + 1) + 0.114 * blue;
      values[y * width + x] = (0.492 * (blue - luma) + 4 * 128) / 2;
    }
  }
  return { width, height, values };
}

import type { DecodedImage, PixelRect, PixelSize, Tensor } from "../types";

const CHANNEL_COUNT = 4;

/** Reads `area` of each frame at `size`, as a tensor of [frames, height, width, RGBA]. */
export function readFrames(
  frames: DecodedImage[],
  area: PixelRect,
  size: PixelSize = area,
): Tensor {
  const isResized = size.width !== area.width || size.height !== area.height;
  const frameLength = size.width * size.height * CHANNEL_COUNT;
  const data = new Uint8Array(frames.length * frameLength);
  frames.forEach((frame, frameIndex) => {
    const pixels = isResized ? frame.readResized(area, size) : frame.readRegion(area);
    data.set(pixels.data, frameIndex * frameLength);
  });
  return { data, dimensions: [frames.length, size.height, size.width, CHANNEL_COUNT] };
}

export function createVector(...values: number[]): Tensor {
  return { data: new Float32Array(values), dimensions: [values.length] };
}

/** Reads row `index` of a tensor whose rows are x, y, width and height. */
export function getBox({ data }: Tensor, index = 0): PixelRect {
  const [x = 0, y = 0, width = 0, height = 0] = data.subarray(4 * index, 4 * index + 4);
  return { x, y, width, height };
}

/** Moves and scales `box` by the transform that takes `source` to `target`. */
export function mapBox(box: PixelRect, source: PixelRect, target: PixelRect): PixelRect {
  const scaleX = target.width / source.width;
  const scaleY = target.height / source.height;
  return {
    x: target.x + (box.x - source.x) * scaleX,
    y: target.y + (box.y - source.y) * scaleY,
    width: box.width * scaleX,
    height: box.height * scaleY,
  };
}

/** Returns the bounds of an image of `size` after resampling by `scale`. */
export function getScaledBounds({ width, height }: PixelSize, scale: number): PixelRect {
  return { x: 0, y: 0, width: Math.round(width * scale), height: Math.round(height * scale) };
}

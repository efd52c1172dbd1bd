import type { DecodedImage, PixelRect, PixelSize, Tensor } from "./types";

/** Admits the usual generator sizes unscaled, and bounds the time and memory of a model run. */
const MAX_PIXEL_COUNT = 2_500_000;
/** The size of a copy from a chat app, on which the models are trained. */
const REDUCED_LONG_SIDE = 1280;

export function getModelInputSize({ width, height }: PixelSize): PixelSize {
  if (width * height <= MAX_PIXEL_COUNT) return { width, height };
  const longSide = Math.max(width, height);
  return {
    width: Math.ceil((width * REDUCED_LONG_SIDE) / longSide),
    height: Math.ceil((height * REDUCED_LONG_SIDE) / longSide),
  };
}

/** Returns the `pixels` input of both models. The graphs do all further preprocessing. */
export function readModelInput(
  image: DecodedImage,
  region: PixelRect = { x: 0, y: 0, width: image.width, height: image.height },
): Tensor {
  const inputSize = getModelInputSize(region);
  const { width, height, data } =
    inputSize.width === region.width
      ? image.readRegion(region)
      : image.readResized(region, inputSize);
  return { data, dimensions: [height, width, 4] };
}

import type { RgbaImage, Tensor } from "./types";

/** Returns the `pixels` input of both models. The graphs do all further preprocessing. */
export function convertToTensor({ width, height, data }: RgbaImage): Tensor {
  return { data, dimensions: [height, width, 4] };
}

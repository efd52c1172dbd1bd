import type { PixelSize, RgbaImage } from "../types";

/** Row-major luma from 0 to 255. */
export interface LumaImage extends PixelSize {
  values: Float32Array;
}

/** Row-major gradient components, in luma levels per pixel. */
export interface GradientField extends PixelSize {
  horizontal: Float32Array;
  vertical: Float32Array;
}

/** The direction of a weaker gradient is mostly rounding noise. */
const NOISE_MAGNITUDE = 0.25;

export function computeLuma(red: number, green: number, blue: number): number {
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}

function convertToLuma({ width, height, data }: RgbaImage): LumaImage {
  const values = new Float32Array(width * height);
  for (let index = 0, offset = 0; index < values.length; index++, offset += 4) {
    values[index] = computeLuma(data[offset]!, data[offset + 1]!, data[offset + 2]!);
  }
  return { width, height, values };
}

/** Applies the Sobel operator. Pixels outside the image repeat the nearest one. */
export function computeGradients({ width, height, values }: LumaImage): GradientField {
  const horizontal = new Float32Array(values.length);
  const vertical = new Float32Array(values.length);
  for (let y = 0; y < height; y++) {
    const row = y * width;
    const above = y > 0 ? row - width : row;
    const below = y < height - 1 ? row + width : row;
    for (let x = 0; x < width; x++) {
      const left = x > 0 ? x - 1 : x;
      const right = x < width - 1 ? x + 1 : x;
      const diagonal = values[below + right]! - values[above + left]!;
      const antidiagonal = values[above + right]! - values[below + left]!;
      const rowDifference = values[row + right]! - values[row + left]!;
      const columnDifference = values[below + x]! - values[above + x]!;
      horizontal[row + x] = (2 * rowDifference + diagonal + antidiagonal) / 8;
      vertical[row + x] = (2 * columnDifference + diagonal - antidiagonal) / 8;
    }
  }
  return { width, height, horizontal, vertical };
}

/** Returns unit gradients, which do not depend on a mark's contrast. Flat areas give zero. */
export function computeDirections(pixels: RgbaImage): GradientField {
  const field = computeGradients(convertToLuma(pixels));
  const { horizontal, vertical } = field;
  for (let index = 0; index < horizontal.length; index++) {
    const x = horizontal[index]!;
    const y = vertical[index]!;
    const magnitude = Math.max(Math.sqrt(x * x + y * y), NOISE_MAGNITUDE);
    horizontal[index] = x / magnitude;
    vertical[index] = y / magnitude;
  }
  return field;
}

import type { PixelRect, PixelSize } from "../types";
import type { GradientField } from "./gradients";
import type { EdgePoint } from "./outline";

export interface ScoredBox {
  box: PixelRect;
  score: number;
}

interface ScanRequest {
  /** Points inside the box, in interleaved order. */
  points: EdgePoint[];
  size: PixelSize;
  /** The area that must contain the box. */
  area: PixelRect;
  minScore: number;
}

/** A position is abandoned when its sum is this far below the sum that `minScore` requires. */
const MAX_DEFICIT = 2;

/**
 * Slides `points` over `area`. The score of a position is the mean cosine between their normals
 * and `directions`. Returns the best position, if it scores more than `minScore`.
 */
export function scanPositions(
  { width, height, horizontal, vertical }: GradientField,
  { points, size, area, minScore }: ScanRequest,
): ScoredBox | undefined {
  const offsets = new Int32Array(
    points.map(({ x, y }) => Math.floor(y * size.height) * width + Math.floor(x * size.width)),
  );
  const normalsX = new Float32Array(points.map((point) => point.normalX));
  const normalsY = new Float32Array(points.map((point) => point.normalY));
  const pointCount = points.length;

  const firstX = Math.max(0, Math.floor(area.x));
  const firstY = Math.max(0, Math.floor(area.y));
  const lastX = Math.min(width, area.x + area.width + 1) - size.width;
  const lastY = Math.min(height, area.y + area.height + 1) - size.height;

  let bestBox: PixelRect | undefined;
  let bestSurplus = 0;
  for (let y = firstY; y <= lastY; y++) {
    for (let x = firstX; x <= lastX; x++) {
      const origin = y * width + x;
      let surplus = 0;
      for (let index = 0; index < pointCount && surplus > -MAX_DEFICIT; index++) {
        const offset = origin + offsets[index]!;
        const cosine =
          horizontal[offset]! * normalsX[index]! + vertical[offset]! * normalsY[index]!;
        surplus += cosine - minScore;
      }
      if (surplus > bestSurplus) {
        bestSurplus = surplus;
        bestBox = { x, y, width: size.width, height: size.height };
      }
    }
  }
  return bestBox && { box: bestBox, score: minScore + bestSurplus / pointCount };
}

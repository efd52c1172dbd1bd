import type { PixelRect, PixelSize } from "../types";
import type { GradientField } from "./gradients";
import type { EdgePoint } from "./outline";

export interface ScoredBox {
  box: PixelRect;
  score: number;
}

interface ScanRequest {
  outline: EdgePoint[];
  size: PixelSize;
  /** The area that must contain the box. */
  area: PixelRect;
  minScore: number;
}

const MAX_POINT_COUNT = 96;
/** A position is abandoned when its sum is this far below the sum that `minScore` requires. */
const MAX_DEFICIT = 2.5;

/**
 * Slides `outline` over `area`. The score of a position is the mean cosine between the outline's
 * normals and `directions`. Returns the best position, if it scores more than `minScore`.
 */
export function scanPositions(
  { width, height, horizontal, vertical }: GradientField,
  { outline, size, area, minScore }: ScanRequest,
): ScoredBox | undefined {
  const points = outline.filter(isInsideBox).slice(0, MAX_POINT_COUNT);
  const offsets = points.map(
    ({ x, y }) => Math.floor(y * size.height) * width + Math.floor(x * size.width),
  );
  const normalsX = points.map((point) => point.normalX);
  const normalsY = points.map((point) => point.normalY);
  const pointCount = points.length;

  const firstX = Math.max(0, Math.floor(area.x));
  const firstY = Math.max(0, Math.floor(area.y));
  const lastX = Math.min(width, area.x + area.width + 1) - size.width;
  const lastY = Math.min(height, area.y + area.height + 1) - size.height;

  let best: ScoredBox | undefined;
  let bestScore = minScore;
  for (let y = firstY; y <= lastY; y++) {
    for (let x = firstX; x <= lastX; x++) {
      const origin = y * width + x;
      let surplus = 0;
      for (let index = 0; index < pointCount && surplus > -MAX_DEFICIT; index++) {
        const offset = origin + offsets[index]!;
        surplus +=
          horizontal[offset]! * normalsX[index]! + vertical[offset]! * normalsY[index]! - bestScore;
      }
      if (surplus > 0) {
        bestScore += surplus / pointCount;
        best = { box: { x, y, ...size }, score: bestScore };
      }
    }
  }
  return best;
}

function isInsideBox({ x, y }: EdgePoint): boolean {
  return x > 0 && x < 1 && y > 0 && y < 1;
}

import type { PixelRect } from "../types";
import type { GradientField } from "./gradients";
import type { EdgePoint } from "./outline";
import { measureAgreement } from "./scoreOutline";

const MAX_POINT_COUNT = 160;
const STEP_SIZES = [1, 1, 0.5, 0.5, 0.25];
/** Translations, and stretches about the centre. Stretches absorb differences between fonts. */
const ADJUSTMENTS: PixelRect[] = [
  { x: 1, y: 0, width: 0, height: 0 },
  { x: 0, y: 1, width: 0, height: 0 },
  { x: -1, y: 0, width: 2, height: 0 },
  { x: 0, y: -0.5, width: 0, height: 1 },
];

/** Moves and stretches `initialBox` by coordinate ascent until `outline` fits the image best. */
export function alignOutline(
  directions: GradientField,
  outline: EdgePoint[],
  initialBox: PixelRect,
): PixelRect {
  const points = outline.slice(0, MAX_POINT_COUNT);
  let bestBox = initialBox;
  let bestAgreement = measureAgreement(directions, points, bestBox);
  for (const stepSize of STEP_SIZES) {
    for (const adjustment of ADJUSTMENTS) {
      for (const step of [stepSize, -stepSize]) {
        const box = adjustBox(bestBox, adjustment, step);
        const agreement = measureAgreement(directions, points, box);
        if (agreement > bestAgreement) {
          bestBox = box;
          bestAgreement = agreement;
          break;
        }
      }
    }
  }
  return bestBox;
}

function adjustBox(box: PixelRect, adjustment: PixelRect, step: number): PixelRect {
  return {
    x: box.x + step * adjustment.x,
    y: box.y + step * adjustment.y,
    width: box.width + step * adjustment.width,
    height: box.height + step * adjustment.height,
  };
}

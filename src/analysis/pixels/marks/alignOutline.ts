import type { PixelRect } from "../types";
import type { GradientField } from "./gradients";
import type { EdgePoint } from "./outline";
import { measureAgreement } from "./scoreOutline";

type AdjustBox = (box: PixelRect, step: number) => PixelRect;

const MAX_POINT_COUNT = 160;
const STEP_SIZES = [1, 1, 0.5, 0.5, 0.25];
/** The relative change of height for a step of 1. It absorbs differences between fonts. */
const STRETCH_PER_STEP = 0.025;

const ADJUSTMENTS: AdjustBox[] = [
  (box, step) => ({ ...box, x: box.x + step }),
  (box, step) => ({ ...box, y: box.y + step }),
  (box, step) => scaleBox(box, 1 + (2 * step) / box.width, 1 + (2 * step) / box.width),
  (box, step) => scaleBox(box, 1, 1 + STRETCH_PER_STEP * step),
];

/** Moves and scales `initialBox` by coordinate ascent, to where `outline` agrees best. */
export function alignOutline(
  directions: GradientField,
  outline: EdgePoint[],
  initialBox: PixelRect,
): PixelRect {
  const points = outline.slice(0, MAX_POINT_COUNT);
  let bestBox = initialBox;
  let bestAgreement = measureAgreement(directions, points, bestBox);
  for (const stepSize of STEP_SIZES) {
    for (const adjustBox of ADJUSTMENTS) {
      for (const box of [adjustBox(bestBox, stepSize), adjustBox(bestBox, -stepSize)]) {
        const agreement = measureAgreement(directions, points, box);
        if (agreement > bestAgreement) {
          bestBox = box;
          bestAgreement = agreement;
        }
      }
    }
  }
  return bestBox;
}

/** Scales `box` about its centre. */
function scaleBox(box: PixelRect, scaleX: number, scaleY: number): PixelRect {
  const width = box.width * scaleX;
  const height = box.height * scaleY;
  return {
    x: box.x - (width - box.width) / 2,
    y: box.y - (height - box.height) / 2,
    width,
    height,
  };
}

import type { PixelRect } from "../types";
import type { GradientField } from "./gradients";
import type { EdgePoint } from "./outline";

const WEAKEST_PART_WEIGHT = 0.35;

/**
 * Scores from −1 to 1 how completely the image shows `outline` in `box`. The weakest part has
 * extra weight, because similar words and single edges agree in some parts only.
 */
export function scoreOutline(
  directions: GradientField,
  outline: EdgePoint[],
  box: PixelRect,
): number {
  const partAgreements = splitOutline(outline, box).map((part) =>
    measureAgreement(directions, part, box),
  );
  return (
    (1 - WEAKEST_PART_WEIGHT) * measureAgreement(directions, outline, box) +
    WEAKEST_PART_WEIGHT * Math.min(...partAgreements)
  );
}

/**
 * Returns the mean cubed cosine between the points' normals and the image's directions. Cubing
 * keeps the sign and discounts edges that are only roughly parallel, such as those of a highlight.
 */
export function measureAgreement(
  { width, height, horizontal, vertical }: GradientField,
  points: EdgePoint[],
  box: PixelRect,
): number {
  let sum = 0;
  for (const point of points) {
    const x = box.x + point.x * box.width - 0.5;
    const y = box.y + point.y * box.height - 0.5;
    if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) continue;
    const cosine =
      point.normalX * interpolateValue(horizontal, width, x, y) +
      point.normalY * interpolateValue(vertical, width, x, y);
    sum += cosine * cosine * cosine;
  }
  return sum / points.length;
}

/** Splits a wide mark into squares of about one character, and a compact mark into quadrants. */
function splitOutline(outline: EdgePoint[], box: PixelRect): EdgePoint[][] {
  const columnCount = Math.max(2, Math.round(box.width / box.height));
  const rowCount = columnCount > 2 ? 1 : 2;
  const parts = Array.from({ length: columnCount * rowCount }, (): EdgePoint[] => []);
  for (const point of outline) {
    const row = getCellIndex(point.y, rowCount);
    parts[row * columnCount + getCellIndex(point.x, columnCount)]!.push(point);
  }
  return parts.filter((part) => part.length > 0);
}

function getCellIndex(fraction: number, cellCount: number): number {
  return Math.min(Math.max(Math.floor(fraction * cellCount), 0), cellCount - 1);
}

function interpolateValue(values: Float32Array, width: number, x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const upper = row * width + column;
  const lower = upper + width;
  const upperValue = values[upper]! + (x - column) * (values[upper + 1]! - values[upper]!);
  const lowerValue = values[lower]! + (x - column) * (values[lower + 1]! - values[lower]!);
  return upperValue + (y - row) * (lowerValue - upperValue);
}

import type { PixelRect, RgbaImage } from "../types";
import { computeLuma } from "./gradients";
import type { MarkFill, Range, Rgb } from "./layouts/MarkLayout";
import type { EdgePoint } from "./outline";

/** Pixels between an edge and the samples on its two sides, which clears the edge's blur. */
const SAMPLE_DISTANCE = 2;
const MAX_CHROMA_INCREASE = 8;
/** JPEG stores colour at half resolution, so adjacent cells mix. */
const MAX_CHANNEL_ERROR = 48;

/** Tests the colours of the shape that `outline` has in `box`. */
export function hasExpectedFill(
  pixels: RgbaImage,
  box: PixelRect,
  outline: EdgePoint[],
  fill: MarkFill,
): boolean {
  return "opacity" in fill
    ? isTranslucentWhite(pixels, box, outline, fill.opacity)
    : hasCellColors(pixels, box, fill.cellColors);
}

/** White at opacity α gives α · 255 + (1 − α) · background, which never increases chroma. */
function isTranslucentWhite(
  pixels: RgbaImage,
  box: PixelRect,
  outline: EdgePoint[],
  [minOpacity, maxOpacity]: Range,
): boolean {
  const opacities: number[] = [];
  const chromaIncreases: number[] = [];
  for (const point of outline) {
    const x = box.x + point.x * box.width;
    const y = box.y + point.y * box.height;
    const offsetX = SAMPLE_DISTANCE * point.normalX;
    const offsetY = SAMPLE_DISTANCE * point.normalY;
    const inside = getColor(pixels, x + offsetX, y + offsetY);
    const outside = getColor(pixels, x - offsetX, y - offsetY);
    const outsideLuma = computeLuma(...outside);
    opacities.push((computeLuma(...inside) - outsideLuma) / Math.max(255 - outsideLuma, 1));
    chromaIncreases.push(computeChroma(inside) - computeChroma(outside));
  }
  const opacity = computeMedian(opacities);
  return (
    opacity >= minOpacity &&
    opacity <= maxOpacity &&
    computeMedian(chromaIncreases) <= MAX_CHROMA_INCREASE
  );
}

function hasCellColors(pixels: RgbaImage, box: PixelRect, cellColors: readonly Rgb[]): boolean {
  const cellWidth = box.width / cellColors.length;
  return cellColors.every((expectedColor, cellIndex) =>
    getColor(pixels, box.x + (cellIndex + 0.5) * cellWidth, box.y + box.height / 2).every(
      (value, channel) => Math.abs(value - expectedColor[channel]!) <= MAX_CHANNEL_ERROR,
    ),
  );
}

function getColor({ width, height, data }: RgbaImage, x: number, y: number): Rgb {
  const column = Math.min(Math.max(Math.floor(x), 0), width - 1);
  const row = Math.min(Math.max(Math.floor(y), 0), height - 1);
  const offset = (row * width + column) * 4;
  return [data[offset]!, data[offset + 1]!, data[offset + 2]!];
}

function computeChroma(color: Rgb): number {
  return Math.max(...color) - Math.min(...color);
}

function computeMedian(values: number[]): number {
  return Float32Array.from(values).sort()[Math.floor(values.length / 2)]!;
}

import type { CheckCancellation } from "../../cancellation";
import type { DecodedImage, PixelRect, PixelSize } from "../types";
import { computeDirections } from "./gradients";
import { ImageWindow } from "./ImageWindow";
import type { MarkLayout, Range } from "./layouts/MarkLayout";
import { type EdgePoint, getAspectRatio, getOutline } from "./outline";
import { scanPositions, type ScoredBox } from "./scanPositions";

/** The largest ratio between two mark heights that are searched at one resolution. */
const MAX_BAND_RATIO = 1.6;
/** Differences between consecutive mark sizes, in pixels of the search resolution. */
const MAX_WIDTH_STEP = 2;
const MAX_HEIGHT_STEP = 1;
const MAX_POINT_COUNT = 96;

/**
 * Searches at low resolution, and returns the most similar box in each band of the sizes that
 * `layout` allows. Its score is more lenient than the final one, so one threshold serves both.
 */
export async function findCandidates(
  image: DecodedImage,
  layout: MarkLayout,
  checkCancellation: CheckCancellation,
): Promise<ScoredBox[]> {
  const aspectRatio = getAspectRatio(layout.template);
  const candidates: ScoredBox[] = [];
  for (const [minHeight, maxHeight] of listHeightBands(image, layout)) {
    const scale = layout.searchHeight / minHeight;
    const bandArea = getSearchArea(image, layout, [minHeight, maxHeight]);
    const imageWindow = new ImageWindow(image, bandArea, 2 / scale, scale);
    const directions = computeDirections(imageWindow.pixels);
    const outline = getOutline(layout.template, ((minHeight + maxHeight) / 2) * scale);
    const points = outline.filter(isInsideBox).slice(0, MAX_POINT_COUNT);

    let best: ScoredBox | undefined;
    const heightStep = Math.min(MAX_WIDTH_STEP / aspectRatio, MAX_HEIGHT_STEP) / scale;
    for (let height = minHeight; height <= maxHeight; height += heightStep) {
      await checkCancellation();
      const match = scanPositions(directions, {
        points,
        size: { width: height * scale * aspectRatio, height: height * scale },
        area: imageWindow.mapFromImage(getSearchArea(image, layout, [height, height])),
        minScore: layout.minScore,
      });
      if (match && (!best || match.score > best.score)) best = match;
    }
    if (best) candidates.push({ score: best.score, box: imageWindow.mapToImage(best.box) });
  }
  return candidates;
}

/** Splits the allowed heights, in pixels, into bands of equal ratio. */
function listHeightBands(image: PixelSize, layout: MarkLayout): Range[] {
  const shortSide = Math.min(image.width, image.height);
  const minHeight = Math.max(layout.height[0] * shortSide, layout.searchHeight);
  const heightRatio = (layout.height[1] * shortSide) / minHeight;
  const bandCount = Math.max(0, Math.ceil(Math.log(heightRatio) / Math.log(MAX_BAND_RATIO)));
  return Array.from({ length: bandCount }, (_, index) => [
    minHeight * heightRatio ** (index / bandCount),
    minHeight * heightRatio ** ((index + 1) / bandCount),
  ]);
}

/** Returns the area that contains every allowed box whose height is in the range. */
function getSearchArea(
  image: PixelSize,
  layout: MarkLayout,
  [minHeight, maxHeight]: Range,
): PixelRect {
  if (!layout.position) return { x: 0, y: 0, width: image.width, height: image.height };
  const { corner, marginX, marginY } = layout.position;
  const offsetX = marginX[0] * minHeight;
  const offsetY = marginY[0] * minHeight;
  const width = (marginX[1] + getAspectRatio(layout.template)) * maxHeight - offsetX;
  const height = (marginY[1] + 1) * maxHeight - offsetY;
  return {
    x: corner.endsWith("Left") ? offsetX : image.width - offsetX - width,
    y: corner.startsWith("top") ? offsetY : image.height - offsetY - height,
    width,
    height,
  };
}

/** A point outside the box could be outside the image. */
function isInsideBox({ x, y }: EdgePoint): boolean {
  return x > 0 && x < 1 && y > 0 && y < 1;
}

import cornerManifest from "../../../../assets/models/cornerMarks.json";
import { getBounds, getPixelCount } from "../geometry";
import type { DecodedImage, PixelRect, RunModel } from "../types";
import { type Corner, MARK_LAYOUTS, type MarkLayout } from "./markLayouts";
import { createVector, getBox, getScaledBounds, mapBox, readFrames } from "./markTensors";

export interface MarkCandidate {
  layout: MarkLayout;
  isMirrored: boolean;
  /** In pixels of the whole frame. */
  box: PixelRect;
  score: number;
}

const CORNERS: Corner[] = ["topLeft", "topRight", "bottomLeft", "bottomRight"];
const CORNER_LAYOUTS = MARK_LAYOUTS.filter(({ position }) => position);
const MOVING_LAYOUTS = MARK_LAYOUTS.filter(({ position }) => !position);
/** The graphs return two rows for each layout, in this order. */
const MIRROR_STATES = [false, true];
/** Bounds the memory of the search. Only an image over 26 times as long as wide exceeds it. */
const MAX_SEARCH_PIXEL_COUNT = 1_000_000;

/** Returns the best box of each corner layout in `picture`, from all `frames` together. */
export async function findCornerCandidates(
  frames: DecodedImage[],
  picture: PixelRect,
  runModel: RunModel,
): Promise<MarkCandidate[]> {
  const shortSide = Math.min(picture.width, picture.height);
  const cornerInputs = CORNERS.map((corner) => {
    const bounds = getScaledBounds(cornerManifest.corners[corner], shortSide);
    return [corner, readFrames(frames, anchorBox(bounds, picture, corner))];
  });
  const { scores, boxes } = await runModel("cornerMarks", {
    ...Object.fromEntries(cornerInputs),
    shortSide: createVector(shortSide),
  });
  return CORNER_LAYOUTS.flatMap((layout, layoutIndex) =>
    MIRROR_STATES.map((isMirrored, mirrorIndex) => {
      const row = MIRROR_STATES.length * layoutIndex + mirrorIndex;
      const box = anchorBox(getBox(boxes!, row), picture, layout.position!.corner, isMirrored);
      return { layout, isMirrored, box, score: scores!.data[row]! };
    }),
  );
}

/** Returns the best box of each layout that has no fixed position. */
export async function findMovingCandidates(
  frame: DecodedImage,
  runModel: RunModel,
): Promise<MarkCandidate[]> {
  const bounds = getBounds(frame);
  const shortSide = Math.min(frame.width, frame.height);
  const aspectRatio = Math.max(frame.width, frame.height) / shortSide;
  const candidates: MarkCandidate[] = [];
  for (const layout of MOVING_LAYOUTS) {
    const scale = layout.searchHeight / (layout.height[0] * shortSide);
    if (scale > 1 || aspectRatio < (layout.minImageAspectRatio ?? 1)) continue;
    const searchBounds = getScaledBounds(frame, scale);
    if (getPixelCount(searchBounds) > MAX_SEARCH_PIXEL_COUNT) continue;
    const pixels = readFrames([frame], bounds, searchBounds);
    const { scores, boxes } = await runModel("movingMark", { pixels });
    MIRROR_STATES.forEach((isMirrored, row) => {
      const box = mapBox(getBox(boxes!, row), searchBounds, bounds);
      candidates.push({ layout, isMirrored, box, score: scores!.data[row]! });
    });
  }
  return candidates;
}

/** Takes `box.x` and `box.y` as margins from `corner`, or from the corner that mirrors it. */
function anchorBox(
  box: PixelRect,
  picture: PixelRect,
  corner: Corner,
  isMirrored = false,
): PixelRect {
  const isLeft = corner.endsWith("Left") !== isMirrored;
  return {
    ...box,
    x: picture.x + (isLeft ? box.x : picture.width - box.width - box.x),
    y: picture.y + (corner.startsWith("top") ? box.y : picture.height - box.height - box.y),
  };
}

import type { ViewStyle } from "react-native";

import type { RelativeRect } from "../../analysis/Evidence";
import type { PixelRect, PixelSize } from "../../analysis/pixels/types";
import type { Check } from "../../checks/Check";
import {
  getCloseUpRegion,
  getMarkRegion,
  getPictureAspectRatio,
  getPreviewAspectRatio,
} from "../../checks/pictureRegions";

/** Keeps the verdict chip from covering a panorama, and fits a close-up. */
const MIN_FRAME_HEIGHT = 140;
/** A frame exceeds its limits by this much rather than leave a thin margin beside the picture. */
const HEIGHT_TOLERANCE = 16;
const OUTLINE_MARGIN = 5;
const CLOSE_UP_MAX_HEIGHT = 92;
const CLOSE_UP_INSET = 14;
const CLOSE_UP_GAP = 10;

/** The picture's own height at `width`, within the limits. */
export function getFrameHeight(check: Check, width: number, maxHeight: number): number {
  const pictureHeight = Math.round(width / getPictureAspectRatio(check));
  const limitedHeight = clamp(pictureHeight, MIN_FRAME_HEIGHT, maxHeight);
  return Math.abs(pictureHeight - limitedHeight) <= HEIGHT_TOLERANCE
    ? pictureHeight
    : limitedHeight;
}

/** Centres a rectangle of `aspectRatio` in `frame`, as the CSS property `object-fit` does. */
export function fitRect(
  aspectRatio: number,
  frame: PixelSize,
  fit: "contain" | "cover",
): PixelRect {
  const selectLength = fit === "contain" ? Math.min : Math.max;
  const width = selectLength(frame.width, frame.height * aspectRatio);
  const height = width / aspectRatio;
  return { x: (frame.width - width) / 2, y: (frame.height - height) / 2, width, height };
}

/** Converts `region`, which is relative to `bounds`, to the coordinates of `bounds`. */
export function projectRegion(region: RelativeRect, bounds: PixelRect): PixelRect {
  return {
    x: bounds.x + region.x * bounds.width,
    y: bounds.y + region.y * bounds.height,
    width: region.width * bounds.width,
    height: region.height * bounds.height,
  };
}

/** The outline around the mark, which stays inside `frame`. */
export function getMarkOutline(check: Check, frame: PixelSize): PixelRect | null {
  const region = getMarkRegion(check);
  if (!region) return null;
  const mark = projectRegion(region, fitRect(getPictureAspectRatio(check), frame, "contain"));
  const x = Math.max(mark.x - OUTLINE_MARGIN, 0);
  const y = Math.max(mark.y - OUTLINE_MARGIN, 0);
  const right = Math.min(mark.x + mark.width + OUTLINE_MARGIN, frame.width);
  const bottom = Math.min(mark.y + mark.height + OUTLINE_MARGIN, frame.height);
  return { x, y, width: right - x, height: bottom - y };
}

function getCloseUpSize(check: Check, maxSize: PixelSize): PixelSize {
  const aspectRatio = getPreviewAspectRatio(check);
  const region = getCloseUpRegion(check, aspectRatio);
  const closeUpAspectRatio = region ? (aspectRatio * region.width) / region.height : 1;
  return fitRect(closeUpAspectRatio, maxSize, "contain");
}

/** Positions the close-up above or below `outline`, on the side with the greater available height. */
export function getCloseUpRect(check: Check, outline: PixelRect, frame: PixelSize): PixelRect {
  const outlineBottom = outline.y + outline.height;
  const isAbove = outline.y > frame.height - outlineBottom;
  const availableHeight = isAbove ? outline.y : frame.height - outlineBottom;
  const { width, height } = getCloseUpSize(check, {
    width: frame.width * 0.6,
    height: Math.min(frame.height * 0.4, availableHeight - 2 * CLOSE_UP_GAP, CLOSE_UP_MAX_HEIGHT),
  });
  const centeredX = outline.x + (outline.width - width) / 2;
  return {
    x: clamp(centeredX, CLOSE_UP_INSET, frame.width - width - CLOSE_UP_INSET),
    y: isAbove ? outline.y - CLOSE_UP_GAP - height : outlineBottom + CLOSE_UP_GAP,
    width,
    height,
  };
}

export function hasOverlap(first: PixelRect, second: PixelRect): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function getPositionStyle({ x, y, width, height }: PixelRect): ViewStyle {
  return { position: "absolute", left: x, top: y, width, height };
}

/** `max` wins if it is less than `min`. */
export function clamp(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

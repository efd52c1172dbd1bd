import type { RelativeRect } from "../Evidence";
import type { PixelRect, PixelSize } from "./types";

const MIN_IMAGE_SIDE = 128;

/** An unknown size is not too small. */
export function isTooSmall({ width, height }: Partial<PixelSize>): boolean {
  return !!width && !!height && Math.min(width, height) < MIN_IMAGE_SIDE;
}

export function getBounds({ width, height }: PixelSize): PixelRect {
  return { x: 0, y: 0, width, height };
}

export function getPixelCount({ width = 0, height = 0 }: Partial<PixelSize>): number {
  return width * height;
}

export function convertToRelativeRect(rect: PixelRect, imageSize: PixelSize): RelativeRect {
  return {
    x: rect.x / imageSize.width,
    y: rect.y / imageSize.height,
    width: rect.width / imageSize.width,
    height: rect.height / imageSize.height,
  };
}

/** Returns the area of the intersection divided by that of the union. */
export function computeOverlap(first: PixelRect, second: PixelRect): number {
  const width =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  const intersection = Math.max(0, width) * Math.max(0, height);
  return intersection / (getPixelCount(first) + getPixelCount(second) - intersection);
}

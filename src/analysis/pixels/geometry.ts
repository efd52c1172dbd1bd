import type { RelativeRect } from "../Evidence";
import type { PixelRect, PixelSize } from "./types";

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

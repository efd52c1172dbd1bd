import type { DecodedImage, PixelRect, RgbaImage } from "../types";

/** A resampled part of an image, with the mapping between the two coordinate systems. */
export class ImageWindow {
  readonly pixels: RgbaImage;
  private readonly region: PixelRect;
  private readonly scaleX: number;
  private readonly scaleY: number;

  /** Reads `area` and `padding` pixels around it, clipped to the image, at about `scale`. */
  constructor(image: DecodedImage, area: PixelRect, padding: number, scale: number) {
    const x = Math.max(0, Math.floor(area.x - padding));
    const y = Math.max(0, Math.floor(area.y - padding));
    const width = Math.min(image.width, Math.ceil(area.x + area.width + padding)) - x;
    const height = Math.min(image.height, Math.ceil(area.y + area.height + padding)) - y;
    this.region = { x, y, width, height };
    this.pixels = image.readResized(this.region, {
      width: Math.ceil(width * scale),
      height: Math.ceil(height * scale),
    });
    this.scaleX = this.pixels.width / width;
    this.scaleY = this.pixels.height / height;
  }

  mapFromImage({ x, y, width, height }: PixelRect): PixelRect {
    return {
      x: (x - this.region.x) * this.scaleX,
      y: (y - this.region.y) * this.scaleY,
      width: width * this.scaleX,
      height: height * this.scaleY,
    };
  }

  mapToImage({ x, y, width, height }: PixelRect): PixelRect {
    return {
      x: this.region.x + x / this.scaleX,
      y: this.region.y + y / this.scaleY,
      width: width / this.scaleX,
      height: height / this.scaleY,
    };
  }
}

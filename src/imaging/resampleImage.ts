import type { MipmapMode, SkCanvas, SkImage } from "@shopify/react-native-skia";

import { PixelError } from "../analysis/pixels/PixelError";
import type { PixelRect, PixelSize } from "../analysis/pixels/types";
import type { SkiaModule } from "./SkiaModule";

/**
 * Resamples `region` by 2 × 2 box averages down to the last mipmap level that is at least as large
 * as `outputSize`, then bilinearly. Skia caches the levels, so the cost follows `outputSize`.
 * The caller disposes the result.
 */
export function resampleImage(
  skia: SkiaModule,
  image: SkImage,
  region: PixelRect,
  outputSize: PixelSize,
): SkImage {
  const horizontalLevel = getMipmapLevel(region.width / outputSize.width);
  const verticalLevel = getMipmapLevel(region.height / outputSize.height);
  if (horizontalLevel === verticalLevel) {
    return drawScaled(skia, image, region, outputSize, skia.MipmapMode.Nearest);
  }

  // Skia selects one level by the more reduced axis, which would blur the other axis.
  const doubledSize =
    horizontalLevel > verticalLevel
      ? { width: outputSize.width * 2, height: outputSize.height }
      : { width: outputSize.width, height: outputSize.height * 2 };
  const doubledImage = resampleImage(skia, image, region, doubledSize);
  try {
    const doubledRegion = { x: 0, y: 0, ...doubledSize };
    return drawScaled(skia, doubledImage, doubledRegion, outputSize, skia.MipmapMode.None);
  } finally {
    doubledImage.dispose();
  }
}

function getMipmapLevel(reductionRatio: number): number {
  return Math.max(0, Math.floor(Math.log2(reductionRatio)));
}

function drawScaled(
  skia: SkiaModule,
  image: SkImage,
  region: PixelRect,
  outputSize: PixelSize,
  mipmapMode: MipmapMode,
): SkImage {
  return renderImage(skia, outputSize, (canvas) => {
    canvas.scale(outputSize.width / region.width, outputSize.height / region.height);
    // The drawImageRect methods use the strict source constraint, which disables mipmaps.
    canvas.drawImageOptions(image, -region.x, -region.y, skia.FilterMode.Linear, mipmapMode);
  });
}

/** The caller disposes the result. */
export function renderImage(
  skia: SkiaModule,
  { width, height }: PixelSize,
  drawContent: (canvas: SkCanvas) => void,
): SkImage {
  // Surface.Make rasterizes on the CPU, so the result does not depend on a GPU driver.
  const surface = skia.Skia.Surface.Make(width, height);
  if (!surface) throw new PixelError(`Skia could not allocate a surface of ${width} × ${height}`);
  try {
    drawContent(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

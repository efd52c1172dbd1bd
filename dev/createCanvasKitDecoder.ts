import type { RgbaImage } from "../src/analysis/pixels/types";
import { createDecodedImageFromPixels } from "../src/imaging/createDecodedImage";
import type { SkiaDecoder } from "../src/imaging/createPixelPlatform";
import { assertDecodableSize } from "../src/imaging/decodedSize";
import type { SkiaModule } from "../src/imaging/SkiaModule";

/** `loadSkia` resolves after `LoadSkiaWeb` has set the global `CanvasKit`. */
export function createCanvasKitDecoder(loadSkia: () => Promise<SkiaModule>): SkiaDecoder {
  return {
    decodeBytes: async (bytes, orientation) =>
      createDecodedImageFromPixels(await loadSkia(), decodeRgba(bytes), orientation),
    importPixels: async (pixels) => createDecodedImageFromPixels(await loadSkia(), pixels),
  };
}

/**
 * React Native Skia reads the stored sample values on a phone, but converts them to sRGB on the
 * web, which destroys a watermark payload. Reading in the image's own colour space converts nothing.
 */
function decodeRgba(bytes: Uint8Array): RgbaImage {
  const image = CanvasKit.MakeImageFromEncoded(bytes);
  if (!image) throw new Error(`CanvasKit has no codec for the ${bytes.length} image bytes`);
  const colorSpace = image.getColorSpace();
  try {
    const size = { width: image.width(), height: image.height() };
    assertDecodableSize(size);
    const data = image.readPixels(0, 0, {
      ...size,
      colorSpace,
      colorType: CanvasKit.ColorType.RGBA_8888,
      alphaType: CanvasKit.AlphaType.Unpremul,
    });
    if (!data) throw new Error(`CanvasKit could not decode the ${bytes.length} image bytes`);
    return { ...size, data: data as Uint8Array };
  } finally {
    colorSpace.delete();
    image.delete();
  }
}

import type { ImageInfo, SkData, SkImage } from "@shopify/react-native-skia";

import { PixelError } from "../analysis/pixels/PixelError";
import type { DecodedImage, PixelRect, PixelSize, RgbaImage } from "../analysis/pixels/types";
import { orientImage } from "./orientation";
import { resampleImage } from "./resampleImage";
import type { SkiaModule } from "./SkiaModule";

const BYTES_PER_PIXEL = 4;

/** Takes ownership of `storedImage`. A lazily decoded image would be decoded at every read. */
export function createDecodedImage(
  skia: SkiaModule,
  storedImage: SkImage,
  orientation = 1,
): DecodedImage {
  const rasterImage = orientImage(skia, storedImage, orientation);
  return {
    width: rasterImage.width(),
    height: rasterImage.height(),
    readRegion: (region) => readPixels(skia, rasterImage, region),
    readResized(region, outputSize) {
      const resampledImage = resampleImage(skia, rasterImage, region, outputSize);
      try {
        return readPixels(skia, resampledImage, { ...outputSize, x: 0, y: 0 });
      } finally {
        resampledImage.dispose();
      }
    },
    dispose: () => rasterImage.dispose(),
  };
}

export function createDecodedImageFromPixels(
  skia: SkiaModule,
  pixels: RgbaImage,
  orientation?: number,
): DecodedImage {
  const data = createSkiaData(skia, pixels.data);
  const imageInfo = createRgbaInfo(skia, pixels);
  const image = skia.Skia.Image.MakeImage(imageInfo, data, pixels.width * BYTES_PER_PIXEL);
  data.dispose();
  if (!image) throw new PixelError(`Skia rejected an image of ${pixels.width} × ${pixels.height}`);
  return createDecodedImage(skia, image, orientation);
}

export function createSkiaData(skia: SkiaModule, bytes: Uint8Array): SkData {
  // The native fromBytes copies the whole backing buffer and ignores the view's offset and length.
  const isWholeBuffer = bytes.byteLength === bytes.buffer.byteLength;
  return skia.Skia.Data.fromBytes(isWholeBuffer ? bytes : new Uint8Array(bytes));
}

function readPixels(skia: SkiaModule, image: SkImage, region: PixelRect): RgbaImage {
  const { x, y, width, height } = region;
  const data = image.readPixels(x, y, createRgbaInfo(skia, region));
  if (!data)
    throw new PixelError(`Skia could not read ${width} × ${height} pixels at (${x}, ${y})`);
  // Only floating-point colour types give a Float32Array.
  return { width, height, data: data as Uint8Array };
}

function createRgbaInfo(skia: SkiaModule, { width, height }: PixelSize): ImageInfo {
  return { width, height, colorType: skia.ColorType.RGBA_8888, alphaType: skia.AlphaType.Unpremul };
}

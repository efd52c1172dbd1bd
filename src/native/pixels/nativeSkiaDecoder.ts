import * as skia from "@shopify/react-native-skia";

import type { DecodedImage } from "../../analysis/pixels/types";
import {
  createDecodedImage,
  createDecodedImageFromPixels,
  createSkiaData,
} from "../../imaging/createDecodedImage";
import type { SkiaDecoder } from "../../imaging/createPixelPlatform";
import { assertDecodableSize } from "../../imaging/decodedSize";

export const nativeSkiaDecoder: SkiaDecoder = {
  decodeBytes,
  importPixels: async (pixels) => createDecodedImageFromPixels(skia, pixels),
};

/** Native reads and raster surfaces have no colour space, so the colour profile has no effect. */
async function decodeBytes(bytes: Uint8Array, orientation?: number): Promise<DecodedImage> {
  const data = createSkiaData(skia, bytes);
  const lazyImage = skia.Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!lazyImage) throw new Error(`Skia has no codec for the ${bytes.length} image bytes`);
  try {
    assertDecodableSize({ width: lazyImage.width(), height: lazyImage.height() });
    const rasterImage = lazyImage.makeNonTextureImage();
    if (!rasterImage) throw new Error(`Skia could not decode the ${bytes.length} image bytes`);
    return createDecodedImage(skia, rasterImage, orientation);
  } finally {
    lazyImage.dispose();
  }
}

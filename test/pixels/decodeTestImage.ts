import { nodeSkiaDecoder } from "../../dev/node/nodeSkiaDecoder";
import type { DecodedImage, RgbaImage } from "../../src/analysis/pixels/types";

const undisposedImages: DecodedImage[] = [];

afterEach(() => {
  for (const image of undisposedImages.splice(0)) image.dispose();
});

/** Returns a Skia image of encoded bytes or of pixels. It is disposed after the test. */
export async function decodeTestImage(source: Uint8Array | RgbaImage) {
  const image =
    "data" in source
      ? await nodeSkiaDecoder.importPixels(source)
      : await nodeSkiaDecoder.decodeBytes(source);
  undisposedImages.push(image);
  return image;
}

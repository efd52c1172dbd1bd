import type { SkImage } from "@shopify/react-native-skia";

import { decodeLatin1 } from "../analysis/bytes/text";
import { renderImage } from "./resampleImage";
import type { SkiaModule } from "./SkiaModule";

/** By EXIF orientation: the image is mirrored horizontally first, and then turned clockwise. */
const TRANSFORMS: Partial<Record<number, { isMirrored: boolean; degrees: number }>> = {
  2: { isMirrored: true, degrees: 0 },
  3: { isMirrored: false, degrees: 180 },
  4: { isMirrored: true, degrees: 180 },
  5: { isMirrored: true, degrees: 270 },
  6: { isMirrored: false, degrees: 90 },
  7: { isMirrored: true, degrees: 90 },
  8: { isMirrored: false, degrees: 270 },
};

const WEBP_FIRST_CHUNK_OFFSET = 12;
const VP8X_FLAGS_OFFSET = 20;
const VP8X_EXIF_FLAG = 0x08;

/** Returns `image` as it is displayed. Takes ownership of `image`. */
export function orientImage(skia: SkiaModule, image: SkImage, orientation: number): SkImage {
  const transform = TRANSFORMS[orientation];
  if (!transform) return image;

  const width = image.width();
  const height = image.height();
  const size = transform.degrees % 180 === 0 ? { width, height } : { width: height, height: width };
  try {
    return renderImage(skia, size, (canvas) => {
      canvas.translate(size.width / 2, size.height / 2);
      canvas.rotate(transform.degrees, 0, 0);
      canvas.scale(transform.isMirrored ? -1 : 1, 1);
      canvas.drawImage(image, -width / 2, -height / 2);
    });
  } finally {
    image.dispose();
  }
}

/**
 * Skia applies a WebP's orientation only if its EXIF chunk lacks the `Exif` prefix that many writers
 * add. With the flag cleared it never reads the chunk, so no image is turned twice.
 */
export function disableWebpExif(bytes: Uint8Array): void {
  const chunkId = bytes.subarray(WEBP_FIRST_CHUNK_OFFSET, WEBP_FIRST_CHUNK_OFFSET + 4);
  if (decodeLatin1(chunkId) === "VP8X") bytes[VP8X_FLAGS_OFFSET]! &= ~VP8X_EXIF_FLAG;
}

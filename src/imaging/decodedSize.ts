import { PixelError } from "../analysis/pixels/PixelError";
import type { PixelSize } from "../analysis/pixels/types";

/**
 * The largest generator outputs have 17 megapixels, so a larger image has no watermark payload or
 * upsampling artefact that depends on its exact pixel grid.
 */
const MAX_FULL_SIZE_PIXEL_COUNT = 18_000_000;
/** Admits an 8K video frame and an A4 scan at 600 dpi. Decoding holds two bitmaps of 144 MB. */
const MAX_DECODED_PIXEL_COUNT = 36_000_000;
/** The long side to which a decoder reduces a video frame. All sampled frames are held at once. */
export const MAX_VIDEO_FRAME_SIDE = 1920;

/** Returns null if the image is analysed at full size. JPEG decoders subsample by powers of two. */
export function getReducedSize({ width, height }: PixelSize): PixelSize | null {
  let divisor = 1;
  while ((width / divisor) * (height / divisor) > MAX_FULL_SIZE_PIXEL_COUNT) divisor *= 2;
  if (divisor === 1) return null;
  return { width: Math.ceil(width / divisor), height: Math.ceil(height / divisor) };
}

/** Takes the size from the codec's own header, which a container can understate. */
export function assertDecodableSize({ width, height }: PixelSize): void {
  if (width * height > MAX_DECODED_PIXEL_COUNT) {
    throw new PixelError(`Image of ${width} × ${height} exceeds ${MAX_DECODED_PIXEL_COUNT} pixels`);
  }
}

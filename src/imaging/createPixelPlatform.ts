import type { FileFormat } from "../analysis/MediaMetadata";
import type {
  DecodedImage,
  PixelPlatform,
  PixelSize,
  RgbaImage,
  RunModel,
} from "../analysis/pixels/types";

const SKIA_FORMATS: FileFormat[] = ["jpeg", "png", "webp", "gif", "bmp"];

/**
 * Bounds a decoded image to 72 MB. The largest generator outputs have 17 megapixels, so a larger
 * image has no watermark payload or upsampling artefact that depends on its exact pixel grid.
 */
const MAX_DECODED_PIXEL_COUNT = 18_000_000;

export interface SkiaDecoder {
  /** Applies the EXIF orientation and ignores the colour profile. */
  decodeBytes(bytes: Uint8Array): Promise<DecodedImage>;
  importPixels(pixels: RgbaImage): Promise<DecodedImage>;
}

/** One file, as the platform's own decoders read it. */
export interface MediaFile {
  readBytes(): Promise<Uint8Array>;
  /** Decodes to `reducedSize` without a full-size bitmap; if it is null, at full size. */
  decodeImage(reducedSize: PixelSize | null): Promise<DecodedImage>;
  decodeVideoFrame(timeSec: number): Promise<DecodedImage>;
}

/** Decodes with Skia where it can, so that every platform analyses the same pixel values. */
export function createPixelPlatform(
  file: MediaFile,
  skiaDecoder: SkiaDecoder,
  runModel: RunModel,
): PixelPlatform {
  return {
    async decodeImage({ format, width = 0, height = 0 }) {
      const reducedSize = getReducedSize({ width, height });
      if (reducedSize || !SKIA_FORMATS.includes(format)) return file.decodeImage(reducedSize);
      return skiaDecoder.decodeBytes(await file.readBytes());
    },
    decodeVideoFrame: (timeSec) => file.decodeVideoFrame(timeSec),
    decodeEmbeddedImage: (imageData) =>
      imageData.encoding === "jpeg"
        ? skiaDecoder.decodeBytes(imageData.bytes)
        : skiaDecoder.importPixels(imageData.image),
    runModel,
  };
}

/** Divides by a power of two, the factors at which JPEG and HEVC decoders subsample. */
function getReducedSize({ width, height }: PixelSize): PixelSize | null {
  let divisor = 1;
  while ((width / divisor) * (height / divisor) > MAX_DECODED_PIXEL_COUNT) divisor *= 2;
  if (divisor === 1) return null;
  return { width: Math.ceil(width / divisor), height: Math.ceil(height / divisor) };
}

import type { FileFormat } from "../analysis/MediaMetadata";
import { getBounds } from "../analysis/pixels/geometry";
import type {
  DecodedImage,
  PixelPlatform,
  PixelSize,
  RgbaImage,
  RunModel,
} from "../analysis/pixels/types";
import { getReducedSize } from "./decodedSize";
import { disableWebpExif } from "./orientation";

const SKIA_FORMATS: FileFormat[] = ["jpeg", "png", "webp", "gif", "bmp"];
const TRANSPARENCY_SAMPLE_SIZE = { width: 64, height: 64 };

export interface SkiaDecoder {
  /**
   * Ignores the colour profile. Skia applies a JPEG's EXIF orientation itself; that of another
   * format is passed as `orientation`.
   */
  decodeBytes(bytes: Uint8Array, orientation?: number): Promise<DecodedImage>;
  importPixels(pixels: RgbaImage): Promise<DecodedImage>;
}

/** One file, as the platform's own decoders read it. */
export interface MediaFile {
  readBytes(): Promise<Uint8Array>;
  /** Decodes to `reducedSize`, or at full size if it is null. */
  decodeImage(reducedSize: PixelSize | null): Promise<DecodedImage>;
  /** Returns the frame that is shown at `timeSec`, reduced to at most MAX_VIDEO_FRAME_SIDE. */
  decodeVideoFrame: PixelPlatform["decodeVideoFrame"];
}

/** Decodes with Skia where it can, so that every platform analyses the same pixel values. */
export function createPixelPlatform(
  file: MediaFile,
  skiaDecoder: SkiaDecoder,
  runModel: RunModel,
): PixelPlatform {
  return {
    async decodeImage({ format, width = 0, height = 0, orientation }) {
      const reducedSize = getReducedSize({ width, height });
      if (reducedSize || !SKIA_FORMATS.includes(format)) return file.decodeImage(reducedSize);
      const bytes = await file.readBytes();
      if (format === "webp") disableWebpExif(bytes);
      const image = await skiaDecoder.decodeBytes(bytes, orientation);
      if (!isNearlyTransparent(image)) return image;
      // Skia reports no error for corrupt pixel data and fills the missing rows with transparency.
      // The platform's decoder distinguishes that from a valid image with few visible pixels.
      image.dispose();
      return file.decodeImage(null);
    },
    decodeVideoFrame: file.decodeVideoFrame,
    decodeEmbeddedImage: (imageData) =>
      imageData.encoding === "jpeg"
        ? skiaDecoder.decodeBytes(imageData.bytes)
        : skiaDecoder.importPixels(imageData.image),
    runModel,
  };
}

function isNearlyTransparent(image: DecodedImage): boolean {
  if (image.readRegion({ x: 0, y: 0, width: 1, height: 1 }).data.some(Boolean)) return false;
  return !image.readResized(getBounds(image), TRANSPARENCY_SAMPLE_SIZE).data.some(Boolean);
}

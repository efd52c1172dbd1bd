import type { FileFormat } from "../analysis/MediaMetadata";
import { PixelError } from "../analysis/pixels/PixelError";
import type {
  DecodedImage,
  PixelPlatform,
  PixelSize,
  RgbaImage,
  RunModel,
} from "../analysis/pixels/types";
import { getReducedSize } from "./decodedSize";

const SKIA_FORMATS: FileFormat[] = ["jpeg", "png", "webp", "gif", "bmp"];
const TRANSPARENCY_SAMPLE_SIZE = { width: 64, height: 64 };

export interface SkiaDecoder {
  /** Applies the EXIF orientation and ignores the colour profile. */
  decodeBytes(bytes: Uint8Array): Promise<DecodedImage>;
  importPixels(pixels: RgbaImage): Promise<DecodedImage>;
}

/** One file, as the platform's own decoders read it. */
export interface MediaFile {
  readBytes(): Promise<Uint8Array>;
  /** Decodes to `reducedSize`, or at full size if it is null. */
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
      const image = await skiaDecoder.decodeBytes(await file.readBytes());
      if (!isFullyTransparent(image)) return image;
      image.dispose();
      throw new PixelError(`The ${format} file has no decodable pixel`);
    },
    decodeVideoFrame: (timeSec) => file.decodeVideoFrame(timeSec),
    decodeEmbeddedImage: (imageData) =>
      imageData.encoding === "jpeg"
        ? skiaDecoder.decodeBytes(imageData.bytes)
        : skiaDecoder.importPixels(imageData.image),
    runModel,
  };
}

/** Skia reports no error for corrupt pixel data, and fills the missing rows with transparency. */
function isFullyTransparent(image: DecodedImage): boolean {
  if (image.readRegion({ x: 0, y: 0, width: 1, height: 1 }).data.some(Boolean)) return false;
  const wholeImage = { x: 0, y: 0, width: image.width, height: image.height };
  return !image.readResized(wholeImage, TRANSPARENCY_SAMPLE_SIZE).data.some(Boolean);
}

import { MAX_PIXEL_COUNT, MAX_VIDEO_FRAME_COUNT } from "../limits";
import type { EmbeddedImage, FileDescription, MediaMetadata } from "../MediaMetadata";
import type { DecodedImage, DetectorContext, PixelPlatform, PixelSize } from "./types";

const MIN_IMAGE_SIDE = 128;
const MAX_DOCUMENT_IMAGE_COUNT = 8;

/** Both members are absent if the file itself is the image. */
export interface ImageLocation {
  frameTimeSec?: number;
  pageNumber?: number;
}

export interface SelectedImage {
  location: ImageLocation;
  decodeImage(): Promise<DecodedImage>;
}

export interface ImageSelection {
  imageOrigin: DetectorContext["imageOrigin"];
  images: SelectedImage[];
  /** Images that exceed a limit or have an unsupported encoding. */
  skippedImageCount: number;
}

/** Chooses the images to analyse without decoding any. Returns null if the file has none. */
export function selectImages(
  { description, document }: MediaMetadata,
  platform: PixelPlatform,
): ImageSelection | null {
  if (document?.images.length) return selectDocumentImages(document.images, platform);
  if (description.mediaType !== "image" && description.mediaType !== "video") return null;

  const imageOrigin = description.mediaType === "video" ? "video_frame" : "image";
  if (getPixelCount(description) > MAX_PIXEL_COUNT) {
    return { imageOrigin, images: [], skippedImageCount: 1 };
  }
  if (isTooSmall(description)) return { imageOrigin, images: [], skippedImageCount: 0 };
  const images =
    imageOrigin === "video_frame"
      ? selectVideoFrames(description, platform)
      : [{ location: {}, decodeImage: () => platform.decodeImage(description) }];
  return { imageOrigin, images, skippedImageCount: 0 };
}

/** An unknown size is not too small. */
export function isTooSmall({ width, height }: Partial<PixelSize>): boolean {
  return !!width && !!height && Math.min(width, height) < MIN_IMAGE_SIDE;
}

/** Samples the centres of equal intervals, which avoids fades at either end. */
function selectVideoFrames(
  { durationSec = 0 }: FileDescription,
  platform: PixelPlatform,
): SelectedImage[] {
  const frameCount = durationSec > 0 ? MAX_VIDEO_FRAME_COUNT : 1;
  return Array.from({ length: frameCount }, (_, frameIndex) => {
    const frameTimeMs = Math.floor(((frameIndex + 0.5) / frameCount) * durationSec * 1000);
    const frameTimeSec = frameTimeMs / 1000;
    return {
      location: { frameTimeSec },
      decodeImage: () => platform.decodeVideoFrame(frameTimeSec),
    };
  });
}

/** Takes the largest images. Icons and rules are too small to count as skipped. */
function selectDocumentImages(
  embeddedImages: EmbeddedImage[],
  platform: PixelPlatform,
): ImageSelection {
  const candidates = embeddedImages
    .filter((image) => !isTooSmall(image))
    .sort((first, second) => getPixelCount(second) - getPixelCount(first));
  const images = candidates
    .flatMap(({ pageNumber, readImageData, width, height }): SelectedImage[] => {
      if (!readImageData || width * height > MAX_PIXEL_COUNT) return [];
      return [
        {
          location: { pageNumber },
          decodeImage: async () => platform.decodeEmbeddedImage(await readImageData()),
        },
      ];
    })
    .slice(0, MAX_DOCUMENT_IMAGE_COUNT);
  return { imageOrigin: "document", images, skippedImageCount: candidates.length - images.length };
}

function getPixelCount({ width = 0, height = 0 }: Partial<PixelSize>): number {
  return width * height;
}

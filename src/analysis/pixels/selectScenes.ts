import { MAX_PIXEL_COUNT, MAX_VIDEO_FRAME_COUNT } from "../limits";
import type { EmbeddedImage, FileDescription, MediaMetadata } from "../MediaMetadata";
import type { Scene } from "./Detector";
import { getPixelCount, isTooSmall } from "./geometry";
import type { DecodedImage, PixelPlatform } from "./types";

const MAX_DOCUMENT_IMAGE_COUNT = 8;

export interface DocumentLocation {
  pageNumber: number;
  /** In `DocumentContents.images`. */
  imageIndex: number;
}

export interface FrameSource {
  /** Absent for a still picture. */
  timeSec?: number;
  decodeFrame(): Promise<DecodedImage>;
}

export interface SceneSource {
  origin: Scene["origin"];
  documentLocation?: DocumentLocation;
  frames: FrameSource[];
  /** Used if none of `frames` can be decoded. */
  fallbackFrame?: FrameSource;
}

export interface SceneSelection {
  scenes: SceneSource[];
  /** Images that exceed a limit or have an unsupported encoding. */
  skippedImageCount: number;
  unsupportedEncodings?: string[];
}

/** Chooses the images to analyse without decoding any. Returns null if the file has none. */
export function selectScenes(
  { description, document }: MediaMetadata,
  platform: PixelPlatform,
): SceneSelection | null {
  if (document?.images.length) return selectDocumentImages(document.images, platform);
  if (description.mediaType !== "image" && description.mediaType !== "video") return null;

  if (getPixelCount(description) > MAX_PIXEL_COUNT) return { scenes: [], skippedImageCount: 1 };
  if (isTooSmall(description)) return { scenes: [], skippedImageCount: 0 };
  const scene: SceneSource =
    description.mediaType === "video"
      ? selectVideoFrames(description, platform)
      : { origin: "image", frames: [{ decodeFrame: () => platform.decodeImage(description) }] };
  return { scenes: [scene], skippedImageCount: 0 };
}

/** Samples the centres of equal intervals, which avoids fades at either end. */
function selectVideoFrames(
  { durationSec = 0 }: FileDescription,
  platform: PixelPlatform,
): SceneSource {
  const firstFrame = { timeSec: 0, decodeFrame: () => platform.decodeVideoFrame(0) };
  if (durationSec <= 0) return { origin: "video", frames: [firstFrame] };

  const sampleTimesSec = Array.from({ length: MAX_VIDEO_FRAME_COUNT }, (_, frameIndex) => {
    return Math.floor(((frameIndex + 0.5) / MAX_VIDEO_FRAME_COUNT) * durationSec * 1000) / 1000;
  });
  const frames = sampleTimesSec.map((timeSec) => ({
    timeSec,
    decodeFrame: () => platform.decodeVideoFrame(timeSec, sampleTimesSec),
  }));
  // A decoder may find no frame after the start of the last one, which can be the only one.
  return { origin: "video", frames, fallbackFrame: firstFrame };
}

/** Takes the largest images. Icons and rules are too small to count as skipped. */
function selectDocumentImages(
  embeddedImages: EmbeddedImage[],
  platform: PixelPlatform,
): SceneSelection {
  const candidates = embeddedImages
    .filter((image) => !isTooSmall(image))
    .sort((first, second) => getPixelCount(second) - getPixelCount(first));
  const scenes = candidates
    .flatMap((image): SceneSource[] => {
      const { pageNumber, readImageData } = image;
      if (!readImageData || getPixelCount(image) > MAX_PIXEL_COUNT) return [];
      const documentLocation = { pageNumber, imageIndex: embeddedImages.indexOf(image) };
      const decodeFrame = async (): Promise<DecodedImage> =>
        platform.decodeEmbeddedImage(await readImageData());
      return [{ origin: "document", documentLocation, frames: [{ decodeFrame }] }];
    })
    .slice(0, MAX_DOCUMENT_IMAGE_COUNT);
  const encodings = new Set(candidates.flatMap((image) => image.unsupportedEncoding ?? []));
  return {
    scenes,
    skippedImageCount: candidates.length - scenes.length,
    ...(encodings.size > 0 && { unsupportedEncodings: [...encodings] }),
  };
}

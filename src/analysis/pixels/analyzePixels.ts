import type { CheckCancellation } from "../cancellation";
import { FormatError } from "../errors";
import type { Evidence } from "../Evidence";
import type { MediaMetadata } from "../MediaMetadata";
import { createDuplicateCheck } from "./createDuplicateCheck";
import { guardPlatform } from "./guardPlatform";
import { mergeEvidence, type ImageEvidence } from "./mergeEvidence";
import { PIXEL_DETECTORS } from "./pixelDetectors";
import { PixelError } from "./PixelError";
import { isTooSmall, selectImages, type SelectedImage } from "./selectImages";
import type { DetectorContext, PixelCoverage, PixelPlatform, Spectrum } from "./types";

export interface PixelAnalysis {
  evidence: Evidence[];
  coverage: PixelCoverage;
  /** Of the first analysed image. */
  spectrum: Spectrum | null;
}

interface Detections {
  images: ImageEvidence[];
  spectrum: Spectrum | null;
  undecodableImageCount: number;
  hasDetectorFailure: boolean;
}

/** Runs Deep Detection. A failed decoder or model shows in `coverage` and does not reject. */
export async function analyzePixels(
  metadata: MediaMetadata,
  pixelPlatform: PixelPlatform,
  checkCancellation: CheckCancellation,
): Promise<PixelAnalysis> {
  const platform = guardPlatform(pixelPlatform, checkCancellation);
  const selection = selectImages(metadata, platform);
  if (!selection) {
    const counts = { analyzedImageCount: 0, skippedImageCount: 0, frameTimesSec: [] };
    return { evidence: [], coverage: { status: "no_images", ...counts }, spectrum: null };
  }

  const detections = await runDetectors(selection.images, {
    imageOrigin: selection.imageOrigin,
    imageCount: selection.images.length,
    runModel: platform.runModel,
    checkCancellation,
  });
  const skippedImageCount = selection.skippedImageCount + detections.undecodableImageCount;
  return {
    evidence: mergeEvidence(detections.images),
    coverage: {
      status: getStatus(detections, skippedImageCount),
      analyzedImageCount: detections.images.length,
      skippedImageCount,
      frameTimesSec: detections.images.flatMap(({ location }) => location.frameTimeSec ?? []),
    },
    spectrum: detections.spectrum,
  };
}

/** Keeps one decoded image in memory at a time. */
async function runDetectors(
  images: SelectedImage[],
  context: DetectorContext,
): Promise<Detections> {
  const detections: Detections = {
    images: [],
    spectrum: null,
    undecodableImageCount: 0,
    hasDetectorFailure: false,
  };
  const isDuplicate = createDuplicateCheck();

  for (const { location, decodeImage } of images) {
    await context.checkCancellation();
    const image = await tryStep(decodeImage);
    if (!image) {
      detections.undecodableImageCount += 1;
      continue;
    }
    try {
      if (isTooSmall(image)) continue;
      // Android returns the nearest keyframe, so several frame times can give the same frame.
      if (context.imageOrigin === "video_frame" && (await tryStep(() => isDuplicate(image)))) {
        continue;
      }

      const evidence: Evidence[] = [];
      for (const detectEvidence of PIXEL_DETECTORS) {
        await context.checkCancellation();
        const items = await tryStep(() => detectEvidence(image, context));
        if (items) evidence.push(...items);
        else detections.hasDetectorFailure = true;
      }
      detections.images.push({ location, evidence });
    } finally {
      image.dispose();
    }
  }
  return detections;
}

/** Returns null if a decoder or a model fails. Programming errors and cancellation propagate. */
async function tryStep<Result>(runStep: () => Result | Promise<Result>): Promise<Result | null> {
  try {
    return await runStep();
  } catch (error) {
    if (!(error instanceof PixelError || error instanceof FormatError)) throw error;
    console.warn(`A pixel analysis step failed: ${error.message}`);
    return null;
  }
}

function getStatus(detections: Detections, skippedImageCount: number): PixelCoverage["status"] {
  if (detections.hasDetectorFailure) return "failed";
  if (detections.images.length > 0) return "completed";
  return skippedImageCount > 0 ? "failed" : "too_small";
}

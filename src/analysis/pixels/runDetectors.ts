import { FormatError } from "../errors";
import type { Evidence } from "../Evidence";
import { createDuplicateCheck } from "./createDuplicateCheck";
import { computeSpectrum } from "./frequency/computeSpectrum";
import type { ImageEvidence } from "./mergeEvidence";
import { PIXEL_DETECTORS } from "./pixelDetectors";
import { PixelError } from "./PixelError";
import { isTooSmall, type SelectedImage } from "./selectImages";
import type { DetectorContext, Spectrum } from "./types";

export interface Detections {
  /** One entry for each analysed image. */
  images: ImageEvidence[];
  spectrum: Spectrum | null;
  undecodableImageCount: number;
  hasDetectorFailure: boolean;
}

/** Keeps one decoded image in memory at a time. */
export async function runDetectors(
  images: SelectedImage[],
  context: DetectorContext,
): Promise<Detections> {
  const detections: Detections = {
    images: [],
    spectrum: null,
    undecodableImageCount: 0,
    hasDetectorFailure: false,
  };
  const isVideo = context.imageOrigin === "video_frame";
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
      if (isVideo && (await tryStep(() => isDuplicate(image)))) continue;

      const evidence: Evidence[] = [];
      for (const detectEvidence of PIXEL_DETECTORS) {
        await context.checkCancellation();
        const items = await tryStep(() => detectEvidence(image, context));
        if (items) evidence.push(...items);
        else detections.hasDetectorFailure = true;
      }
      detections.images.push({ location, evidence });
      detections.spectrum ??= await tryStep(() => computeSpectrum(image, context));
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

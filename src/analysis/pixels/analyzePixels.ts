import type { CheckCancellation } from "../cancellation";
import type { Evidence } from "../Evidence";
import type { MediaMetadata } from "../MediaMetadata";
import { guardPlatform } from "./guardPlatform";
import { mergeEvidence } from "./mergeEvidence";
import { runDetectors, type Detections } from "./runDetectors";
import { selectImages } from "./selectImages";
import type { PixelCoverage, PixelPlatform, Spectrum } from "./types";

export interface PixelAnalysis {
  evidence: Evidence[];
  coverage: PixelCoverage;
  /** Of the first analysed image. */
  spectrum: Spectrum | null;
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

function getStatus(detections: Detections, skippedImageCount: number): PixelCoverage["status"] {
  if (detections.hasDetectorFailure) return "failed";
  if (detections.images.length > 0) return "completed";
  return skippedImageCount > 0 ? "failed" : "too_small";
}

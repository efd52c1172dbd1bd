import type { Evidence } from "../../Evidence";
import type { DecodedImage, DetectorContext, PixelSize } from "../types";
import { findGridPeriod } from "./findGridPeriod";
import { MAX_REGION_SIDE, runFrequencyModel, type FrequencyAnalysis } from "./runFrequencyModel";

/** The classifier is trained on no smaller image. */
const MIN_IMAGE_SIDE = 384;
/** Larger images are mostly camera originals, whose own patterns the classifier often matches. */
const MAX_CLASSIFIED_SIDE = 1600;
/** How much more often the classifier errs on an image that the model sees only a crop of. */
const CROP_RATE_FACTOR = 4;
const MAX_WEAK_FALSE_POSITIVE_RATE = 0.018;
const MAX_MODERATE_FALSE_POSITIVE_RATE = 0.002;
const MIN_PEAK_PROMINENCE = 2;

const FREQUENCY_INDICATION = {
  source: "frequency",
  kind: "indication",
  detectorName: null,
} as const;

/** Returns weak or moderate items, and at most one moderate item. */
export async function detectFrequencyArtifacts(
  image: DecodedImage,
  { imageOrigin, imageCount, runModel }: DetectorContext,
): Promise<Evidence[]> {
  // A video codec removes noise and adds its own block grid, so the limits below do not hold.
  if (imageOrigin === "video_frame") return [];
  if (Math.min(image.width, image.height) < MIN_IMAGE_SIDE) return [];

  const analysis = await runFrequencyModel(image, runModel);
  return [
    ...listClassifierEvidence(analysis, image, imageCount),
    ...listPeakEvidence(analysis, imageCount),
  ];
}

function listClassifierEvidence(
  { falsePositiveRate }: FrequencyAnalysis,
  { width, height }: PixelSize,
  imageCount: number,
): Evidence[] {
  const longSide = Math.max(width, height);
  if (longSide > MAX_CLASSIFIED_SIDE) return [];

  const sizeFactor = longSide > MAX_REGION_SIDE ? CROP_RATE_FACTOR : 1;
  const fileRate = falsePositiveRate * sizeFactor * imageCount;
  if (fileRate > MAX_WEAK_FALSE_POSITIVE_RATE) return [];
  return [
    {
      ...FREQUENCY_INDICATION,
      strength: fileRate <= MAX_MODERATE_FALSE_POSITIVE_RATE ? "moderate" : "weak",
      finding: "texture_statistics",
      field: "Pixels › Texture statistics",
      value: `${width} × ${height} px`,
    },
  ];
}

function listPeakEvidence({ getLogPower }: FrequencyAnalysis, imageCount: number): Evidence[] {
  const period = findGridPeriod(getLogPower, MIN_PEAK_PROMINENCE + Math.log(imageCount));
  if (period === null) return [];
  return [
    {
      ...FREQUENCY_INDICATION,
      // Halftone prints and patterned backgrounds have the same peaks.
      strength: "weak",
      finding: "spectrum_peaks",
      field: "Pixels › Grid period",
      value: `${period.toFixed(1)} px`,
    },
  ];
}

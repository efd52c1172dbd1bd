import type { Evidence } from "../../Evidence";
import { getModelInputSize } from "../readModelInput";
import type { DecodedImage, DetectorContext } from "../types";
import { findGridPeriod } from "./findGridPeriod";
import { runFrequencyModel } from "./runFrequencyModel";

/** The training set has no smaller AI image. */
const MIN_IMAGE_SIDE = 384;
const MIN_PEAK_PROMINENCE = 2;
const MAX_WEAK_FALSE_POSITIVE_RATE = 0.015;
const MAX_MODERATE_FALSE_POSITIVE_RATE = 0.002;

const COMMON_MEMBERS = { source: "frequency", kind: "indication", detectorName: null } as const;

/** Returns weak or moderate items, and at most one moderate item. */
export async function detectFrequencyArtifacts(
  image: DecodedImage,
  { imageOrigin, imageCount, runModel }: DetectorContext,
): Promise<Evidence[]> {
  // A video codec removes sensor noise and adds its own block grid, so real footage looks generated.
  if (imageOrigin === "video_frame") return [];
  const inputSize = getModelInputSize(image);
  if (Math.min(inputSize.width, inputSize.height) < MIN_IMAGE_SIDE) return [];

  const { getLogPower, falsePositiveRate } = await runFrequencyModel(image, runModel);
  const evidence: Evidence[] = [];

  const fileFalsePositiveRate = falsePositiveRate * imageCount;
  if (fileFalsePositiveRate <= MAX_WEAK_FALSE_POSITIVE_RATE) {
    evidence.push({
      ...COMMON_MEMBERS,
      strength: fileFalsePositiveRate <= MAX_MODERATE_FALSE_POSITIVE_RATE ? "moderate" : "weak",
      finding: "texture_statistics",
      field: "Pixels › Texture statistics",
      value: `${inputSize.width} × ${inputSize.height} px`,
    });
  }

  const period = findGridPeriod(getLogPower, MIN_PEAK_PROMINENCE + Math.log(imageCount));
  if (period !== null) {
    evidence.push({
      ...COMMON_MEMBERS,
      // Halftone prints and patterned backgrounds have the same peaks.
      strength: "weak",
      finding: "spectrum_peaks",
      field: "Pixels › Grid period",
      value: `${((period * image.width) / inputSize.width).toFixed(1)} px`,
    });
  }
  return evidence;
}

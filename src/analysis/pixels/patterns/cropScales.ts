import manifest from "../../../../assets/models/freeCrops.json";
import type { PixelSize } from "../types";

/** Of generators' outputs, long side over short. Ratios that differ by 1% share one entry. */
const ORIGINAL_ASPECT_RATIOS = [1.245, 1.336, 1.495, 1.785, 1.833];
const UNCROPPED_ASPECT_TOLERANCE = 0.012;
/** A smaller crop has also been reduced, which leaves too little of the pattern for this search. */
const MIN_LONG_SIDE = 600;

/**
 * Lists the shares of a generated picture's height and width that a crop of `size` may have kept.
 * Returns none for a standard aspect ratio, which a freehand crop seldom has.
 */
export function listCropScales({ width, height }: PixelSize): [number, number][] {
  if (Math.max(width, height) < MIN_LONG_SIDE) return [];
  const logDifferences = [1, ...ORIGINAL_ASPECT_RATIOS.flatMap((ratio) => [ratio, 1 / ratio])].map(
    (originalRatio) => Math.log(width / height / originalRatio),
  );
  if (logDifferences.some((difference) => Math.abs(difference) < UNCROPPED_ASPECT_TOLERANCE)) {
    return [];
  }
  const scales = logDifferences.flatMap(listScalesForAspect);
  return scales.length >= manifest.minProposalCount ? scales : [];
}

/** `logDifference` is the logarithm of the width's share over the height's. */
function listScalesForAspect(logDifference: number): [number, number][] {
  const { minScale, scaleStep } = manifest;
  const stepCount = (-Math.log(minScale) - Math.abs(logDifference)) / scaleStep;
  return Array.from({ length: Math.max(0, Math.round(stepCount)) }, (_, index) => {
    const logLargerScale = -(index + 0.5) * scaleStep;
    return [
      Math.exp(logLargerScale - Math.max(0, logDifference)),
      Math.exp(logLargerScale + Math.min(0, logDifference)),
    ];
  });
}

import axisCropManifest from "../../../../assets/models/axisCrops.json";
import manifest from "../../../../assets/models/patterns.json";
import type { DetectorScore, Scene } from "../Detector";
import type { Tensor } from "../types";

/** Without a pattern, each hypothesis of a search has a normally distributed z-score. */
interface NullDistribution {
  hypothesisCount: number;
  /** The standard deviation measured on non-AI files, plus a safety margin. */
  deviation: number;
}

export const TEMPLATE_SEARCH = { hypothesisCount: manifest.stillTemplateCount, deviation: 1.2 };
export const AXIS_CROP_SEARCH = {
  hypothesisCount: axisCropManifest.hypothesisCount,
  deviation: 1.05,
};
/** Two watermarks, at up to 100 scales and 6,400 offsets. */
export const FREE_CROP_SEARCH = { hypothesisCount: 1_280_000, deviation: 1.15 };
const VIDEO_TEMPLATE_SEARCH = { hypothesisCount: 1, deviation: 1.12 };

/** Converts the outputs of a pattern graph, which follow the order of the template groups. */
export function convertZScores(
  { uprightScores, mirroredScores }: Record<string, Tensor>,
  search: NullDistribution,
  { origin, pictureRegion }: Pick<Scene, "origin"> & Pick<DetectorScore, "pictureRegion">,
): DetectorScore[] {
  return manifest.templateGroups.flatMap(({ vendor, products, isVideo }, groupIndex) =>
    [false, true].flatMap((isMirrored): DetectorScore[] => {
      const zScore = (isMirrored ? mirroredScores : uprightScores)?.data[groupIndex];
      if (zScore === undefined || (isVideo && origin !== "video")) return [];
      return [
        {
          finding: "watermark_pattern",
          field: "Pixels › Phase template",
          value: products,
          detectorName: vendor,
          falsePositiveRate: computeRate(zScore, isVideo ? VIDEO_TEMPLATE_SEARCH : search),
          pictureRegion,
          isMirrored,
        },
      ];
    }),
  );
}

/** Uses Mills's upper bound on the tail of a normal distribution. */
function computeRate(zScore: number, { hypothesisCount, deviation }: NullDistribution): number {
  if (zScore <= 0) return 1;
  const standardScore = zScore / deviation;
  const density = Math.exp(-(standardScore ** 2) / 2) / Math.sqrt(2 * Math.PI);
  return Math.min(1, (hypothesisCount * density) / standardScore);
}

import type { EvidenceSource, EvidenceStrength } from "../Evidence";
import { MAX_STRONG_RATE, type DetectorScore, type PixelFinding } from "./Detector";
import type { ExaminedScene } from "./examineScene";

export const DESCENDING_STRENGTHS: EvidenceStrength[] = ["strong", "moderate", "weak"];
const MAX_MODERATE_RATE = 0.002;

/** For each strength that applies: the highest false-positive rate per file. */
type RateLimits = Partial<Record<EvidenceStrength, number>>;

interface FindingRule {
  source: EvidenceSource;
  maxRates: RateLimits;
  /**
   * The highest rate at which the finding can be one of a pair. A finding that names a generator
   * needs a rate at which it would also be reported alone.
   */
  maxPairedRate?: number;
}

export const FINDING_RULES: Record<PixelFinding, FindingRule> = {
  visible_mark: { source: "visible_watermark", maxRates: { strong: MAX_STRONG_RATE } },
  watermark_payload: { source: "invisible_watermark", maxRates: { strong: MAX_STRONG_RATE } },
  watermark_pattern: {
    source: "invisible_watermark",
    maxRates: { strong: MAX_STRONG_RATE, moderate: MAX_MODERATE_RATE },
    maxPairedRate: MAX_MODERATE_RATE,
  },
  // The highest non-AI score in the calibration has about MAX_STRONG_RATE.
  decoder_fingerprint: {
    source: "frequency",
    maxRates: { strong: MAX_STRONG_RATE / 2, moderate: MAX_MODERATE_RATE },
    maxPairedRate: MAX_MODERATE_RATE,
  },
  texture_statistics: { source: "frequency", maxRates: { weak: 0.002 }, maxPairedRate: 0.1 },
  // Halftone prints and patterned backgrounds have the same peaks.
  spectrum_peaks: { source: "frequency", maxRates: { weak: 0.002 } },
  learned_appearance: { source: "frequency", maxRates: { weak: 0.012 }, maxPairedRate: 0.15 },
};

/**
 * A pair is the classifier's score and one other. On non-AI pictures the two are independent, so the
 * product of their rates ranks the pair (Fisher's method).
 */
const MAX_PAIR_PRODUCTS: RateLimits = { moderate: 1.5e-4, weak: 2.5e-3 };

interface RatedScore {
  score: DetectorScore;
  fileRate: number;
}

export interface Match extends RatedScore {
  scene: ExaminedScene;
  strength: EvidenceStrength;
}

/** Returns the scores of `scene` that reach a strength, alone or as one of a pair. */
export function listMatches(scene: ExaminedScene, sceneCount: number): Match[] {
  const ratedScores = scene.detectorRuns
    .flatMap(({ result }) => result?.scores ?? [])
    .map((score) => ({
      score,
      fileRate: score.falsePositiveRate * sceneCount * countHypotheses(score, scene),
    }))
    .sort((first, second) => first.fileRate - second.fileRate);
  const pair = findPair(ratedScores);
  const pairProduct = pair.reduce((product, { fileRate }) => product * fileRate, 1);

  return ratedScores.flatMap((ratedScore) => {
    const { maxRates } = FINDING_RULES[ratedScore.score.finding];
    const strength = DESCENDING_STRENGTHS.find(
      (level) =>
        isWithinLimit(ratedScore.fileRate, maxRates, level) ||
        (pair.includes(ratedScore) && isWithinLimit(pairProduct, MAX_PAIR_PRODUCTS, level)),
    );
    return strength ? [{ ...ratedScore, scene, strength }] : [];
  });
}

/**
 * A weighted Bonferroni correction. The upright whole frame has the full error budget, and all
 * other views share a second one, so that searching them costs a plain copy no sensitivity.
 */
function countHypotheses(score: DetectorScore, { frameCount, regions }: ExaminedScene): number {
  if (score.isOnlyView) return 1;
  const otherViewCount = 2 * regions.length + 1;
  const viewCount = score.pictureRegion || score.isMirrored ? otherViewCount : 1;
  return viewCount * (score.frameIndex === undefined ? 1 : frameCount);
}

/** Returns the classifier's score and the best other score that can be paired, or nothing. */
function findPair(ascendingScores: RatedScore[]): RatedScore[] {
  const candidates = ascendingScores.filter(
    ({ score, fileRate }) => fileRate <= (FINDING_RULES[score.finding].maxPairedRate ?? -1),
  );
  const appearance = candidates.find(({ score }) => score.finding === "learned_appearance");
  const partner = candidates.find((candidate) => candidate !== appearance);
  return appearance && partner ? [appearance, partner] : [];
}

function isWithinLimit(rate: number, limits: RateLimits, strength: EvidenceStrength): boolean {
  return rate <= (limits[strength] ?? -1);
}

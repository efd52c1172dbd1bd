import type { Evidence, EvidenceSource, EvidenceStrength } from "../Evidence";
import { MAX_STRONG_RATE, type DetectorScore, type PixelFinding } from "./Detector";
import type { ExaminedScene } from "./examineScene";
import { convertToRelativeRect } from "./geometry";

const DESCENDING_STRENGTHS: EvidenceStrength[] = ["strong", "moderate", "weak"];
const MAX_MODERATE_RATE = 0.002;

interface FindingRule {
  source: EvidenceSource;
  /** For each strength that the finding can have: the highest false-positive rate per file. */
  maxRates: Partial<Record<EvidenceStrength, number>>;
}

const FINDING_RULES: Record<PixelFinding, FindingRule> = {
  visible_mark: { source: "visible_watermark", maxRates: { strong: MAX_STRONG_RATE } },
  watermark_payload: { source: "invisible_watermark", maxRates: { strong: MAX_STRONG_RATE } },
  watermark_pattern: {
    source: "invisible_watermark",
    maxRates: { strong: MAX_STRONG_RATE, moderate: MAX_MODERATE_RATE },
  },
  texture_statistics: {
    source: "frequency",
    maxRates: { moderate: MAX_MODERATE_RATE, weak: 0.018 },
  },
  // Halftone prints and patterned backgrounds have the same peaks.
  spectrum_peaks: { source: "frequency", maxRates: { weak: 0.002 } },
};

interface Match {
  scene: ExaminedScene;
  score: DetectorScore;
  fileRate: number;
  strength: EvidenceStrength;
}

/**
 * Returns one indication for each fact, from its best match in any scene, frame or view. Two
 * moderate indications give Likely AI, which statistics alone must not reach, so all but the first
 * become weak.
 */
export function poolScores(scenes: ExaminedScene[]): Evidence[] {
  const matches = scenes
    .flatMap((scene) => dropCompetingMarks(listMatches(scene, scenes.length)))
    .sort(compareFileRates);
  const bestMatches = matches.filter(
    (match) => match === matches.find((other) => isSameFact(match, other)),
  );
  const laterModerateMatches = bestMatches
    .filter(({ strength }) => strength === "moderate")
    .slice(1);
  return bestMatches.map((match) => {
    const repeats = matches.filter((other) => isSameFact(match, other));
    const item = { ...describeMatch(match), ...locateMatch(match, repeats) };
    return laterModerateMatches.includes(match) ? { ...item, strength: "weak" } : item;
  });
}

function listMatches(scene: ExaminedScene, sceneCount: number): Match[] {
  const scores = scene.detectorRuns.flatMap(({ result }) => result?.scores ?? []);
  return scores.flatMap((score) => {
    const fileRate = score.falsePositiveRate * sceneCount * countHypotheses(score, scene);
    const { maxRates } = FINDING_RULES[score.finding];
    const strength = DESCENDING_STRENGTHS.find((level) => fileRate <= (maxRates[level] ?? -1));
    return strength ? [{ scene, score, fileRate, strength }] : [];
  });
}

/**
 * A weighted Bonferroni correction. The upright whole frame has the full error budget, and all
 * other views share a second one, so that searching them costs a plain copy no sensitivity.
 */
function countHypotheses(score: DetectorScore, { frameCount, regions }: ExaminedScene): number {
  const otherViewCount = 2 * regions.length + 1;
  const viewCount = score.pictureRegion || score.isMirrored ? otherViewCount : 1;
  return viewCount * (score.frameIndex === undefined ? 1 : frameCount);
}

/** Keeps one product's mark. A vendor's mark can contain the generic label, which then matches too. */
function dropCompetingMarks(matches: Match[]): Match[] {
  const marks = matches
    .filter(({ score }) => score.finding === "visible_mark")
    .sort(compareFileRates);
  const bestMark = marks.find(({ score }) => score.detectorName) ?? marks[0];
  if (!bestMark) return matches;
  return matches.filter((match) => !marks.includes(match) || isSameFact(match, bestMark));
}

function compareFileRates(first: Match, second: Match): number {
  return first.fileRate - second.fileRate;
}

function isSameFact({ score: first }: Match, { score: second }: Match): boolean {
  return first.finding === second.finding && first.detectorName === second.detectorName;
}

function describeMatch({ score, strength }: Match): Evidence {
  const { finding, field, value, detectorName, involvement } = score;
  const { source } = FINDING_RULES[finding];
  const item = { source, strength, finding, field, value, detectorName };
  return { ...item, kind: "indication", ...(involvement && { involvement }) };
}

function locateMatch(match: Match, repeats: Match[]): Partial<Evidence> {
  const { frameSize, documentLocation } = match.scene;
  const frameScores = repeats
    .map(({ score }) => score)
    .sort((first, second) => (first.frameIndex ?? 0) - (second.frameIndex ?? 0));
  const frameTimesSec = match.scene.frameTimesSec.filter((_, index) =>
    frameScores.some(({ frameIndex = index }) => frameIndex === index),
  );
  // A mark can move, and the screens show the first of `frameTimesSec`.
  const { markRegion, pictureRegion, isMirrored } = frameScores[0] ?? match.score;
  return {
    ...documentLocation,
    ...(frameTimesSec.length > 0 && { frameTimesSec }),
    ...(markRegion && { region: convertToRelativeRect(markRegion, frameSize) }),
    ...(pictureRegion && { pictureRegion: convertToRelativeRect(pictureRegion, frameSize) }),
    ...(isMirrored && { isMirrored }),
  };
}

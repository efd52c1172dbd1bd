import {
  type DetectorContext,
  type DetectorResult,
  type DetectorScore,
  MAX_STRONG_RATE,
  type Scene,
} from "../Detector";
import { getBounds } from "../geometry";
import type { DecodedImage } from "../types";
import { findCornerCandidates, findMovingCandidates, type MarkCandidate } from "./findCandidates";
import { verifyCandidate } from "./verifyCandidate";

interface MarkMatch extends MarkCandidate, Pick<DetectorScore, "frameIndex" | "pictureRegion"> {}

/** The increase of a score that halves the rate of chance matches. */
const SCORE_PER_HALVING = 0.02;
const DEFAULT_MIN_SEARCH_SCORE = 0.45;
const MAX_VERIFIED_COUNT = 4;

/** Finds the logos and labels that generators draw on their output, upright or mirrored. */
export async function detectVisibleMarks(
  scene: Scene,
  context: DetectorContext,
): Promise<DetectorResult> {
  const matches = [
    ...(await searchEachFrame(scene, context)),
    ...(await searchAllFrames(scene, context)),
  ];
  const scores = matches
    .filter((match) => !isStaticLogo(match, matches, scene.frames.length))
    .map((match) => describeMatch(match, scene));
  return { status: "completed", scores, artifacts: {} };
}

/** Finds marks that move, or that only a part of a clip shows. */
async function searchEachFrame({ frames }: Scene, context: DetectorContext): Promise<MarkMatch[]> {
  const matches: MarkMatch[] = [];
  for (const [frameIndex, frame] of frames.entries()) {
    await context.checkCancellation();
    const candidates = [
      ...(await findCornerCandidates([frame], getBounds(frame), context.runModel)),
      ...(await findMovingCandidates(frame, context.runModel)),
    ];
    const frameMatches = await verifyBestCandidates([frame], candidates, context);
    matches.push(...frameMatches.map((match) => ({ ...match, frameIndex })));
  }
  return matches;
}

/** Finds fixed marks in each picture region, and those that are too faint for a single frame. */
async function searchAllFrames(
  { frames, regions }: Scene,
  context: DetectorContext,
): Promise<MarkMatch[]> {
  const matches: MarkMatch[] = [];
  for (const pictureRegion of frames.length > 1 ? [undefined, ...regions] : regions) {
    await context.checkCancellation();
    const picture = pictureRegion ?? getBounds(frames[0]);
    const candidates = await findCornerCandidates(frames, picture, context.runModel);
    const pictureMatches = await verifyBestCandidates(frames, candidates, context);
    matches.push(...pictureMatches.map((match) => ({ ...match, pictureRegion })));
  }
  return matches;
}

async function verifyBestCandidates(
  frames: DecodedImage[],
  candidates: MarkCandidate[],
  { runModel }: DetectorContext,
): Promise<MarkCandidate[]> {
  const bestCandidates = candidates
    .filter((candidate) => getScoreMargin(candidate) >= 0)
    .sort((first, second) => getScoreMargin(second) - getScoreMargin(first))
    .slice(0, MAX_VERIFIED_COUNT);
  const matches: MarkCandidate[] = [];
  for (const candidate of bestCandidates) {
    const match = await verifyCandidate(frames, candidate, runModel);
    if (match) matches.push(match);
  }
  return matches;
}

function getScoreMargin({ score, layout }: MarkCandidate): number {
  return score - (layout.minSearchScore ?? DEFAULT_MIN_SEARCH_SCORE);
}

/** An animated logo appears in the second half of a clip, so a still picture never has one. */
function isStaticLogo(
  { layout, frameIndex }: MarkMatch,
  matches: MarkMatch[],
  frameCount: number,
): boolean {
  if (!layout.isAnimated) return false;
  if (frameIndex === undefined) return true;
  return matches.some(
    (other) => other.layout === layout && (other.frameIndex ?? Infinity) < frameCount / 2,
  );
}

function describeMatch(
  { layout, box, score, ...location }: MarkMatch,
  { origin }: Scene,
): DetectorScore {
  const [width, height, x, y] = [box.width, box.height, box.x, box.y].map(Math.round);
  const videoProductName = origin === "video" ? layout.videoProductName : undefined;
  return {
    ...location,
    finding: "visible_mark",
    field: "Pixels › visible mark",
    value: `${width} × ${height} px (${x}, ${y})`,
    detectorName: videoProductName ?? layout.productName,
    involvement: layout.involvement,
    falsePositiveRate: MAX_STRONG_RATE * 2 ** ((layout.minScore - score) / SCORE_PER_HALVING),
    markRegion: box,
  };
}

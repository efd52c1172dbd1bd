import type { Evidence } from "../Evidence";
import type { ExaminedScene } from "./examineScene";
import { convertToRelativeRect } from "./geometry";
import { DESCENDING_STRENGTHS, FINDING_RULES, listMatches, type Match } from "./rateScores";

/** Returns one indication for each fact, from its best match in any scene, frame or view. */
export function poolScores(scenes: ExaminedScene[]): Evidence[] {
  const matches = scenes
    .flatMap((scene) => dropCompetingMarks(listMatches(scene, scenes.length)))
    .sort(compareSignificance);
  const bestMatches = matches.filter(
    (match) => match === matches.find((other) => isSameFact(match, other)),
  );
  const demotedMatches = listUnpairedModerateMatches(bestMatches).slice(1);
  return bestMatches.map((match) => {
    const repeats = matches.filter((other) => isSameFact(match, other));
    const item = { ...describeMatch(match), ...locateMatch(match, repeats) };
    return demotedMatches.includes(match) ? { ...item, strength: "weak" } : item;
  });
}

/**
 * Two moderate indications give Likely AI, so only a calibrated pair may keep both. The classifier
 * is moderate only in such a pair.
 */
function listUnpairedModerateMatches(matches: Match[]): Match[] {
  const moderateMatches = matches.filter(({ strength }) => strength === "moderate");
  const hasPair = moderateMatches.some(({ score }) => score.finding === "learned_appearance");
  return hasPair ? [] : moderateMatches;
}

/** Keeps one product's mark. A vendor's mark can contain the generic label, which then matches too. */
function dropCompetingMarks(matches: Match[]): Match[] {
  const marks = matches
    .filter(({ score }) => score.finding === "visible_mark")
    .sort(compareSignificance);
  const bestMark = marks.find(({ score }) => score.detectorName) ?? marks[0];
  if (!bestMark) return matches;
  return matches.filter((match) => !marks.includes(match) || isSameFact(match, bestMark));
}

function compareSignificance(first: Match, second: Match): number {
  return (
    DESCENDING_STRENGTHS.indexOf(first.strength) - DESCENDING_STRENGTHS.indexOf(second.strength) ||
    first.fileRate - second.fileRate
  );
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

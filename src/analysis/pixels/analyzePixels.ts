import type { CheckCancellation } from "../cancellation";
import type { Evidence, RelativeRect } from "../Evidence";
import type { MediaMetadata } from "../MediaMetadata";
import { examineScene, type DetectorRun, type ExaminedScene } from "./examineScene";
import { convertToRelativeRect } from "./geometry";
import { guardPlatform } from "./guardPlatform";
import { poolScores } from "./poolScores";
import { selectScenes } from "./selectScenes";
import type { PixelCoverage, PixelPlatform, SkippedDetector, Spectrum } from "./types";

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
  signal?: AbortSignal,
): Promise<PixelAnalysis> {
  const platform = guardPlatform(pixelPlatform, checkCancellation, signal);
  const selection = selectScenes(metadata, platform);
  if (!selection) {
    const counts = { analyzedImageCount: 0, skippedImageCount: 0, frameTimesSec: [] };
    return { evidence: [], coverage: { status: "no_images", ...counts }, spectrum: null };
  }

  const scenes: ExaminedScene[] = [];
  let { skippedImageCount } = selection;
  // One scene is in memory at a time.
  for (const source of selection.scenes) {
    const outcome = await examineScene(source, { runModel: platform.runModel, checkCancellation });
    if (outcome.scene) scenes.push(outcome.scene);
    skippedImageCount += outcome.skippedFrameCount;
  }

  const evidence = poolScores(scenes);
  const detectorRuns = scenes.flatMap((scene) => scene.detectorRuns);
  const skippedDetectors = listSkippedDetectors(detectorRuns);
  const pictureRegion = metadata.document ? undefined : selectPictureRegion(scenes, evidence);
  const { unsupportedEncodings } = selection;
  const coverageDetails: CoverageDetails = {
    analyzedImageCount: scenes.reduce((sum, { frameCount }) => sum + frameCount, 0),
    skippedImageCount,
    frameTimesSec: scenes.flatMap(({ frameTimesSec }) => frameTimesSec),
    ...(unsupportedEncodings && { unsupportedEncodings }),
    ...(skippedDetectors.length > 0 && { skippedDetectors }),
    ...(pictureRegion && { pictureRegion }),
  };
  return {
    evidence,
    coverage: { status: getStatus(scenes, coverageDetails), ...coverageDetails },
    spectrum: detectorRuns.flatMap(({ result }) => result?.artifacts.spectrum ?? [])[0] ?? null,
  };
}

type CoverageDetails = Omit<PixelCoverage, "status">;

function getStatus(scenes: ExaminedScene[], details: CoverageDetails): PixelCoverage["status"] {
  if (scenes.some(hasFailedStep)) return "failed";
  if (scenes.length > 0) return "completed";
  if (details.unsupportedEncodings) return "unsupported";
  return details.skippedImageCount > 0 ? "failed" : "too_small";
}

function hasFailedStep({ hasRegionFailure, detectorRuns }: ExaminedScene): boolean {
  return hasRegionFailure || detectorRuns.some(({ result }) => !result);
}

function listSkippedDetectors(detectorRuns: DetectorRun[]): SkippedDetector[] {
  const detectors = new Set(detectorRuns.map((run) => run.detector));
  return [...detectors].flatMap((detector): SkippedDetector[] => {
    const runs = detectorRuns.filter((run) => run.detector === detector);
    if (runs.some(({ result }) => !result)) return [{ detector, cause: "failed" }];
    const isTooSmall = runs.every(({ result }) => result?.status === "too_small");
    return isTooSmall ? [{ detector, cause: "too_small" }] : [];
  });
}

/** A strong finding shows which view is the picture: a generator can also draw a whole screenshot. */
function selectPictureRegion(
  [scene]: ExaminedScene[],
  evidence: Evidence[],
): RelativeRect | undefined {
  const strongItem = evidence.find(({ strength }) => strength === "strong");
  if (strongItem) return strongItem.pictureRegion;
  return scene?.isFramed ? convertToRelativeRect(scene.regions[0]!, scene.frameSize) : undefined;
}

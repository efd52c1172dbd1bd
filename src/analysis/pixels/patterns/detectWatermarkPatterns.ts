import axisCropManifest from "../../../../assets/models/axisCrops.json";
import manifest from "../../../../assets/models/patterns.json";
import { convertToTensor } from "../convertToTensor";
import {
  MAX_STRONG_RATE,
  type DetectorContext,
  type DetectorResult,
  type DetectorScore,
  type Scene,
} from "../Detector";
import { getBounds, getPixelCount } from "../geometry";
import type { DecodedImage, PixelRect, PixelSize, RgbaImage, Tensor } from "../types";
import { listCropScales } from "./cropScales";

/** Without a pattern, each hypothesis of a search has a normally distributed z-score. */
interface NullDistribution {
  hypothesisCount: number;
  /** The standard deviation measured on non-AI files, plus a safety margin. */
  deviation: number;
}

const STILL_SEARCH = { hypothesisCount: manifest.stillTemplateCount, deviation: 1.2 };
const VIDEO_SEARCH = { hypothesisCount: 1, deviation: 1.12 };
const AXIS_CROP_SEARCH = { hypothesisCount: axisCropManifest.hypothesisCount, deviation: 1.05 };
/** Two watermarks, at up to 100 scales and 6,400 offsets. */
const FREE_CROP_SEARCH = { hypothesisCount: 1_280_000, deviation: 1.15 };

/** No number of views or scenes makes such a match weaker than strong, so the search can stop. */
const MAX_CLEAR_RATE = MAX_STRONG_RATE / 1000;
/** The graph resamples its input. A larger image is reduced first, to bound memory. */
const MAX_UNSCALED_PIXEL_COUNT = 5_000_000;
const REDUCED_PIXEL_COUNT = 1024 * 768;

/** The whole frame or one region, pooled over all frames. */
interface View {
  pictureRegion: PixelRect | undefined;
  spectrum: Tensor;
}

/** Correlates a scene with the fixed patterns that Google's and OpenAI's generators leave. */
export async function detectWatermarkPatterns(
  scene: Scene,
  context: DetectorContext,
): Promise<DetectorResult> {
  return { status: "completed", scores: await searchScene(scene, context), artifacts: {} };
}

/** Runs the cheapest searches first, and stops at a clear match. */
async function searchScene(scene: Scene, context: DetectorContext): Promise<DetectorScore[]> {
  const scores: DetectorScore[] = [];
  const views: View[] = [];
  for (const pictureRegion of [undefined, ...scene.regions]) {
    const match = await matchTemplates(scene, pictureRegion, context);
    scores.push(...match.scores);
    if (scores.some(isClearMatch)) return scores;
    views.push({ pictureRegion, spectrum: match.spectrum });
  }

  const croppedViews = views.slice(scene.isFramed ? 1 : 0, 2);
  for (const view of croppedViews) {
    scores.push(...(await searchAxisCrops(view, context)));
    if (scores.some(isClearMatch)) return scores;
  }
  // A video's pattern is too faint for this many hypotheses.
  if (scene.origin === "video") return scores;
  const view = croppedViews[0]!;
  return [
    ...scores,
    ...(await searchFreeCrops(view, view.pictureRegion ?? scene.frames[0], context)),
  ];
}

function isClearMatch({ falsePositiveRate }: DetectorScore): boolean {
  return falsePositiveRate <= MAX_CLEAR_RATE;
}

async function matchTemplates(
  { origin, frames }: Scene,
  pictureRegion: PixelRect | undefined,
  context: DetectorContext,
): Promise<{ scores: DetectorScore[]; spectrum: Tensor }> {
  const residuals = await computeResiduals(frames, pictureRegion ?? getBounds(frames[0]), context);
  const outputs = await context.runModel("patterns", { residuals });
  const scores = manifest.templateGroups.flatMap(({ isVideo }, groupIndex) => {
    if (isVideo && origin !== "video") return [];
    const search = isVideo ? VIDEO_SEARCH : STILL_SEARCH;
    return [
      { ...createScore(outputs.uprightScores!, groupIndex, search), pictureRegion },
      {
        ...createScore(outputs.mirroredScores!, groupIndex, search),
        pictureRegion,
        isMirrored: true,
      },
    ];
  });
  return { scores, spectrum: outputs.spectrum! };
}

async function computeResiduals(
  frames: DecodedImage[],
  region: PixelRect,
  { runModel }: DetectorContext,
): Promise<Tensor> {
  const { residualSize } = manifest;
  const data = new Float32Array(frames.length * residualSize ** 2);
  for (const [frameIndex, frame] of frames.entries()) {
    const pixels = convertToTensor(readPixels(frame, region));
    const { residual } = await runModel("patternResidual", { pixels });
    data.set(residual!.data, frameIndex * residualSize ** 2);
  }
  return { data, dimensions: [frames.length, residualSize, residualSize] };
}

function readPixels(image: DecodedImage, region: PixelRect): RgbaImage {
  if (getPixelCount(region) <= MAX_UNSCALED_PIXEL_COUNT) return image.readRegion(region);
  const scale = Math.sqrt(REDUCED_PIXEL_COUNT / getPixelCount(region));
  return image.readResized(region, {
    width: Math.ceil(region.width * scale),
    height: Math.ceil(region.height * scale),
  });
}

async function searchAxisCrops(
  view: View,
  { runModel }: DetectorContext,
): Promise<DetectorScore[]> {
  const { scores } = await runModel("axisCrops", { spectrum: view.spectrum });
  return createCropScores(scores!, view, AXIS_CROP_SEARCH);
}

async function searchFreeCrops(
  view: View,
  size: PixelSize,
  { runModel }: DetectorContext,
): Promise<DetectorScore[]> {
  const cropScales = listCropScales(size);
  if (cropScales.length === 0) return [];
  const scales = { data: new Float32Array(cropScales.flat()), dimensions: [cropScales.length, 2] };
  const { scores } = await runModel("freeCrops", { spectrum: view.spectrum, scales });
  return createCropScores(scores!, view, FREE_CROP_SEARCH);
}

function createCropScores(
  zScores: Tensor,
  { pictureRegion }: View,
  search: NullDistribution,
): DetectorScore[] {
  return Array.from(zScores.data, (_, groupIndex) => ({
    ...createScore(zScores, groupIndex, search),
    pictureRegion,
  }));
}

/** `zScores` is in the order of the manifest's template groups. */
function createScore(zScores: Tensor, groupIndex: number, search: NullDistribution): DetectorScore {
  const { vendor, products } = manifest.templateGroups[groupIndex]!;
  const standardScore = zScores.data[groupIndex]! / search.deviation;
  return {
    finding: "watermark_pattern",
    field: "Pixels › Phase template",
    value: products,
    detectorName: vendor,
    falsePositiveRate: Math.min(1, search.hypothesisCount * boundNormalTail(standardScore)),
  };
}

/** Mills's upper bound on the probability that a standard normal variable exceeds `value`. */
function boundNormalTail(value: number): number {
  return value > 0 ? Math.exp(-(value ** 2) / 2) / (value * Math.sqrt(2 * Math.PI)) : 1;
}

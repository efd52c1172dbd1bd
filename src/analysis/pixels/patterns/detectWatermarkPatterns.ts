import manifest from "../../../../assets/models/patterns.json";
import {
  convertToTensor,
  MAX_STRONG_RATE,
  type DetectorContext,
  type DetectorResult,
  type DetectorScore,
  type Scene,
} from "../Detector";
import { getBounds, getPixelCount } from "../geometry";
import type { DecodedImage, PixelRect, RgbaImage, RunModel, Tensor } from "../types";
import { listCropScales } from "./cropScales";
import { AXIS_CROP_SEARCH, convertZScores, FREE_CROP_SEARCH, TEMPLATE_SEARCH } from "./zScores";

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

/** Correlates a scene with the fixed patterns that some generators leave in every picture. */
export async function detectWatermarkPatterns(
  scene: Scene,
  context: DetectorContext,
): Promise<DetectorResult> {
  return { status: "completed", scores: await searchScene(scene, context.runModel), artifacts: {} };
}

/** Runs the cheapest searches first, and stops at a clear match. */
async function searchScene(
  { origin, frames, regions, isFramed }: Scene,
  runModel: RunModel,
): Promise<DetectorScore[]> {
  const scores: DetectorScore[] = [];
  const views: View[] = [];
  for (const pictureRegion of [undefined, ...regions]) {
    const residuals = await computeResiduals(
      frames,
      pictureRegion ?? getBounds(frames[0]),
      runModel,
    );
    const outputs = await runModel("patterns", { residuals });
    scores.push(...convertZScores(outputs, TEMPLATE_SEARCH, { origin, pictureRegion }));
    if (scores.some(isClearMatch)) return scores;
    views.push({ pictureRegion, spectrum: outputs.spectrum! });
  }

  // Crop searches are slow: they take the first region, and the whole frame unless it is a border.
  const croppedViews = views.slice(isFramed ? 1 : 0, 2);
  for (const { pictureRegion, spectrum } of croppedViews) {
    const outputs = await runModel("axisCrops", { spectrum });
    scores.push(...convertZScores(outputs, AXIS_CROP_SEARCH, { origin, pictureRegion }));
    if (scores.some(isClearMatch)) return scores;
  }

  const { pictureRegion, spectrum } = croppedViews[0]!;
  // A video's pattern is too faint for this many hypotheses.
  const cropScales = origin === "video" ? [] : listCropScales(pictureRegion ?? frames[0]);
  if (cropScales.length === 0) return scores;
  const scales = { data: new Float32Array(cropScales.flat()), dimensions: [cropScales.length, 2] };
  const outputs = await runModel("freeCrops", { spectrum, scales });
  return [...scores, ...convertZScores(outputs, FREE_CROP_SEARCH, { origin, pictureRegion })];
}

function isClearMatch({ falsePositiveRate }: DetectorScore): boolean {
  return falsePositiveRate <= MAX_CLEAR_RATE;
}

async function computeResiduals(
  frames: DecodedImage[],
  region: PixelRect,
  runModel: RunModel,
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

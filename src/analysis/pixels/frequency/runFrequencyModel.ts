import { readModelInput } from "../readModelInput";
import type { DecodedImage, RunModel } from "../types";

/** The side of the tiles whose spectra the model averages. Frequencies are in cycles per tile. */
export const TILE_SIZE = 128;
export const NYQUIST_FREQUENCY = TILE_SIZE / 2;

export interface FrequencyAnalysis {
  /** The estimated share of non-AI images that the classifier scores higher. */
  falsePositiveRate: number;
  /** The natural logarithm of the power, in squared grey levels, at any integer frequency. */
  getLogPower(horizontalFrequency: number, verticalFrequency: number): number;
}

/** The detector and the report's spectrum share one run. */
const analysisCache = new WeakMap<DecodedImage, FrequencyAnalysis>();

export async function runFrequencyModel(
  image: DecodedImage,
  runModel: RunModel,
): Promise<FrequencyAnalysis> {
  const cachedAnalysis = analysisCache.get(image);
  if (cachedAnalysis) return cachedAnalysis;

  const outputs = await runModel("frequency", { pixels: readModelInput(image) });
  const analysis: FrequencyAnalysis = {
    falsePositiveRate: outputs.falsePositiveRate!.data[0]!,
    getLogPower: (horizontalFrequency, verticalFrequency) =>
      outputs.logPower!.data[getBinIndex(horizontalFrequency, verticalFrequency)]!,
  };
  analysisCache.set(image, analysis);
  return analysis;
}

/** The spectrum of a real image is point-symmetric, so the model returns only its right half. */
function getBinIndex(horizontalFrequency: number, verticalFrequency: number): number {
  const sign = wrapFrequency(horizontalFrequency) > NYQUIST_FREQUENCY ? -1 : 1;
  const row = wrapFrequency(sign * verticalFrequency);
  return row * (NYQUIST_FREQUENCY + 1) + wrapFrequency(sign * horizontalFrequency);
}

function wrapFrequency(frequency: number): number {
  return frequency & (TILE_SIZE - 1);
}

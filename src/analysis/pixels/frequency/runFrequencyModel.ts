import manifest from "../../../../assets/models/frequency.json";
import { convertToTensor } from "../convertToTensor";
import type { DecodedImage, PixelRect, PixelSize, RunModel } from "../types";

/** The side of the tiles whose spectra the model averages. Frequencies are in cycles per tile. */
export const TILE_SIZE = manifest.tileSize;
export const NYQUIST_FREQUENCY = TILE_SIZE / 2;

export interface FrequencyAnalysis {
  /** The estimated share of non-AI images that the classifier scores higher. */
  falsePositiveRate: number;
  /** The natural logarithm of the power, in squared grey levels, at any integer frequency. */
  getLogPower(horizontalFrequency: number, verticalFrequency: number): number;
}

export async function runFrequencyModel(
  image: DecodedImage,
  runModel: RunModel,
): Promise<FrequencyAnalysis> {
  const pixels = convertToTensor(image.readRegion(getCentralRegion(image)));
  const outputs = await runModel("frequency", { pixels });
  return {
    falsePositiveRate: outputs.falsePositiveRate!.data[0]!,
    getLogPower: (horizontalFrequency, verticalFrequency) =>
      outputs.logPower!.data[getBinIndex(horizontalFrequency, verticalFrequency)]!,
  };
}

/** Resampling would erase a periodic pattern, and an unaligned crop would shift its phase. */
function getCentralRegion(imageSize: PixelSize): PixelRect {
  const width = Math.min(imageSize.width, manifest.maxRegionSide);
  const height = Math.min(imageSize.height, manifest.maxRegionSide);
  const x = alignToMacroblock((imageSize.width - width) / 2);
  const y = alignToMacroblock((imageSize.height - height) / 2);
  return { x, y, width, height };
}

function alignToMacroblock(offset: number): number {
  return offset - (offset % manifest.macroblockSize);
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

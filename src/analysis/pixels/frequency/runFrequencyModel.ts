import manifest from "../../../../assets/models/frequency.json";
import { convertToTensor } from "../Detector";
import type { DecodedImage, PixelRect, PixelSize, RunModel } from "../types";

/** The side of the tiles whose spectra the model averages. Frequencies are in cycles per tile. */
export const TILE_SIZE = manifest.tileSize;
export const NYQUIST_FREQUENCY = TILE_SIZE / 2;

export interface FamilyMatch {
  name: string;
  /** The estimated share of non-AI images that match any named family at least as well. */
  falsePositiveRate: number;
}

export interface FrequencyAnalysis {
  /** The estimated share of non-AI images that match any decoder's fingerprint at least as well. */
  falsePositiveRate: number;
  bestFamily: FamilyMatch;
  /** The natural logarithm of the power, in squared grey levels, at any integer frequency. */
  getLogPower(horizontalFrequency: number, verticalFrequency: number): number;
}

export async function runFrequencyModel(
  image: DecodedImage,
  runModel: RunModel,
): Promise<FrequencyAnalysis> {
  const region = getCentralRegion(image);
  const sizes = [image, ...listNativeSizes(image)];
  const outputs = await runModel("frequency", {
    pixels: convertToTensor(image.readRegion(region)),
    origin: { data: Float32Array.of(region.x, region.y), dimensions: [2] },
    sizes: {
      data: new Float32Array(sizes.flatMap(({ width, height }) => [width, height])),
      dimensions: [sizes.length, 2],
    },
  });
  return {
    falsePositiveRate: outputs.falsePositiveRate!.data[0]!,
    bestFamily: selectBestFamily([...outputs.familyRates!.data]),
    getLogPower: (horizontalFrequency, verticalFrequency) =>
      outputs.logPower!.data[getBinIndex(horizontalFrequency, verticalFrequency)]!,
  };
}

/** Lists the generators' sizes of which the image may be a resized copy, to within a pixel. */
function listNativeSizes({ width, height }: PixelSize): PixelSize[] {
  return manifest.nativeSizes.filter((nativeSize) => {
    const scale = width / nativeSize.width;
    const aspectError = Math.abs(width * nativeSize.height - height * nativeSize.width);
    return (
      (width !== nativeSize.width || height !== nativeSize.height) &&
      scale >= manifest.minScale &&
      scale <= manifest.maxScale &&
      aspectError <= Math.max(nativeSize.width, nativeSize.height)
    );
  });
}

/** The model needs whole JPEG macroblocks, which have the period of a fingerprint. */
function getCentralRegion(imageSize: PixelSize): PixelRect {
  const width = alignToPeriod(Math.min(imageSize.width, manifest.maxRegionSide));
  const height = alignToPeriod(Math.min(imageSize.height, manifest.maxRegionSide));
  const x = alignToPeriod((imageSize.width - width) / 2);
  const y = alignToPeriod((imageSize.height - height) / 2);
  return { x, y, width, height };
}

function alignToPeriod(length: number): number {
  return length - (length % manifest.period);
}

function selectBestFamily(familyRates: number[]): FamilyMatch {
  const falsePositiveRate = Math.min(...familyRates);
  return { name: manifest.familyNames[familyRates.indexOf(falsePositiveRate)]!, falsePositiveRate };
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

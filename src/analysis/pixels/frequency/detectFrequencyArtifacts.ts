import manifest from "../../../../assets/models/frequency.json";
import { hasGeneratorSize } from "../../rules/findWeakEvidence";
import type { DetectorContext, DetectorResult, DetectorScore, Scene } from "../Detector";
import { getPixelCount } from "../geometry";
import type { PixelSize, Spectrum } from "../types";
import { findGrid } from "./findGrid";
import {
  NYQUIST_FREQUENCY,
  runFrequencyModel,
  TILE_SIZE,
  type FrequencyAnalysis,
} from "./runFrequencyModel";

/** How much more often the classifier errs on an image that the model sees only a crop of. */
const CROP_RATE_FACTOR = 4;
/** Above this, its errors grow with about the cube of the pixel count. */
const LARGE_PIXEL_COUNT = 2_000_000;
/** The share of non-AI images whose most prominent grid reaches REFERENCE_PROMINENCE. */
const REFERENCE_PEAK_RATE = 0.002;
const REFERENCE_PROMINENCE = 2;
/** From the rounding noise of 8-bit samples to the low frequencies of a high-contrast photo. */
const MIN_LOG_POWER = -2.5;
const MAX_LOG_POWER = 10;

/** Scores the traces of an image decoder. Resampling erases them, so no region is searched. */
export async function detectFrequencyArtifacts(
  { origin, frames: [image] }: Scene,
  { runModel }: DetectorContext,
): Promise<DetectorResult> {
  const analysis = await runFrequencyModel(image, runModel);
  const artifacts = { spectrum: createSpectrum(analysis) };
  // A video codec removes noise and adds its own block grid, so the calibration does not hold.
  if (origin === "video") return { status: "not_applicable", scores: [], artifacts };
  if (Math.min(image.width, image.height) < manifest.minImageSide) {
    return { status: "too_small", scores: [], artifacts };
  }
  const scores = [scoreTexture(analysis, image), scorePeaks(analysis)];
  return { status: "completed", scores, artifacts };
}

function scoreTexture({ falsePositiveRate }: FrequencyAnalysis, size: PixelSize): DetectorScore {
  return {
    finding: "texture_statistics",
    field: "Pixels › Texture statistics",
    value: `${size.width} × ${size.height} px`,
    detectorName: null,
    falsePositiveRate: falsePositiveRate * getRateFactor(size),
  };
}

/** Most large images are camera originals, whose own patterns the classifier often matches. */
function getRateFactor({ width, height }: PixelSize): number {
  const isSeenWhole = Math.max(width, height) <= manifest.maxRegionSide;
  if (isSeenWhole || hasGeneratorSize({ mediaType: "image", width, height })) return 1;
  return CROP_RATE_FACTOR * Math.max(1, getPixelCount({ width, height }) / LARGE_PIXEL_COUNT) ** 3;
}

function scorePeaks({ getLogPower }: FrequencyAnalysis): DetectorScore {
  const { period, prominence } = findGrid(getLogPower);
  return {
    finding: "spectrum_peaks",
    field: "Pixels › Grid period",
    value: `${period.toFixed(1)} px`,
    detectorName: null,
    falsePositiveRate: REFERENCE_PEAK_RATE * Math.exp(REFERENCE_PROMINENCE - prominence),
  };
}

function createSpectrum({ getLogPower }: FrequencyAnalysis): Spectrum {
  const magnitudes = new Uint8ClampedArray(TILE_SIZE * TILE_SIZE);
  for (let y = 0; y < TILE_SIZE; y++) {
    for (let x = 0; x < TILE_SIZE; x++) {
      const logPower = getLogPower(x - NYQUIST_FREQUENCY, y - NYQUIST_FREQUENCY);
      magnitudes[y * TILE_SIZE + x] =
        (255 * (logPower - MIN_LOG_POWER)) / (MAX_LOG_POWER - MIN_LOG_POWER);
    }
  }
  return { size: TILE_SIZE, magnitudes: new Uint8Array(magnitudes.buffer) };
}

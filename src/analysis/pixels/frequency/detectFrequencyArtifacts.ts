import type { DetectorContext, DetectorResult, DetectorScore, Scene } from "../Detector";
import type { PixelSize, Spectrum } from "../types";
import { findGrid } from "./findGrid";
import {
  MAX_REGION_SIDE,
  NYQUIST_FREQUENCY,
  runFrequencyModel,
  TILE_SIZE,
  type FrequencyAnalysis,
} from "./runFrequencyModel";

/** The classifier is trained on no smaller image. */
const MIN_IMAGE_SIDE = 384;
/** Larger images are mostly camera originals, whose own patterns the classifier often matches. */
const MAX_CLASSIFIED_SIDE = 1600;
/** How much more often the classifier errs on an image that the model sees only a crop of. */
const CROP_RATE_FACTOR = 4;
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
  if (Math.min(image.width, image.height) < MIN_IMAGE_SIDE) {
    return { status: "too_small", scores: [], artifacts };
  }
  const scores = [scoreTexture(analysis, image), scorePeaks(analysis)];
  return { status: "completed", scores, artifacts };
}

function scoreTexture(
  { falsePositiveRate }: FrequencyAnalysis,
  { width, height }: PixelSize,
): DetectorScore {
  const longSide = Math.max(width, height);
  const sizeFactor = longSide > MAX_REGION_SIDE ? CROP_RATE_FACTOR : 1;
  return {
    finding: "texture_statistics",
    field: "Pixels › Texture statistics",
    value: `${width} × ${height} px`,
    detectorName: null,
    falsePositiveRate: longSide > MAX_CLASSIFIED_SIDE ? 1 : falsePositiveRate * sizeFactor,
  };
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

import manifest from "../../../../assets/models/frequency.json";
import type { DetectorContext, DetectorResult, DetectorScore, Scene } from "../Detector";
import type { PixelSize, Spectrum } from "../types";
import { findGrid } from "./findGrid";
import {
  NYQUIST_FREQUENCY,
  runFrequencyModel,
  TILE_SIZE,
  type FrequencyAnalysis,
} from "./runFrequencyModel";

/** Above this false-positive rate, the best family is too often the wrong one to be named. */
const MAX_NAMED_RATE = 0.001;
/** The share of non-AI images whose most prominent grid reaches REFERENCE_PROMINENCE. */
const REFERENCE_PEAK_RATE = 0.002;
const REFERENCE_PROMINENCE = 2;
/** From the rounding noise of 8-bit samples to the low frequencies of a high-contrast photo. */
const MIN_LOG_POWER = -2.5;
const MAX_LOG_POWER = 10;

/** Scores the traces of an image decoder. A screenshot erases them, so no region is searched. */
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
  const scores = [scoreFingerprints(analysis, image), scorePeaks(analysis)];
  return { status: "completed", scores, artifacts };
}

/** A named family and the general texture are one fact, so only one of them is scored. */
function scoreFingerprints(
  { falsePositiveRate, bestFamily }: FrequencyAnalysis,
  { width, height }: PixelSize,
): DetectorScore {
  if (bestFamily.falsePositiveRate <= MAX_NAMED_RATE) {
    return {
      finding: "decoder_fingerprint",
      field: "Pixels › Decoder fingerprint",
      value: bestFamily.name,
      detectorName: bestFamily.name,
      falsePositiveRate: bestFamily.falsePositiveRate,
    };
  }
  return {
    finding: "texture_statistics",
    field: "Pixels › Texture statistics",
    value: `${width} × ${height} px`,
    detectorName: null,
    falsePositiveRate,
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

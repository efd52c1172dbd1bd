import { NYQUIST_FREQUENCY, TILE_SIZE, type FrequencyAnalysis } from "./runFrequencyModel";

type GetLogPower = FrequencyAnalysis["getLogPower"];

/** Image decoders upsample by at most 16. */
const MIN_FREQUENCY = TILE_SIZE / 16;
/** In bins: just outside the main lobe of the Hann window. */
const BACKGROUND_DISTANCE = 3;
const JPEG_BLOCK_FREQUENCY = TILE_SIZE / 8;
/** The powers of waves with amplitudes of 0.5 and 0.15 grey levels. */
const JPEG_STAIRCASE_LOG_POWER = 6;
const BANDING_LOG_POWER = 3.7;

export interface Grid {
  /** In pixels. */
  period: number;
  /** The natural logarithm of the peaks' power relative to their background. */
  prominence: number;
}

/** Returns the most prominent square grid or checkerboard. */
export function findGrid(getLogPower: GetLogPower): Grid {
  let grid: Grid = { period: TILE_SIZE / MIN_FREQUENCY, prominence: -Infinity };
  for (let frequency = MIN_FREQUENCY; frequency <= NYQUIST_FREQUENCY; frequency++) {
    const prominence = computeGridProminence(getLogPower, frequency);
    if (prominence > grid.prominence) grid = { period: TILE_SIZE / frequency, prominence };
  }
  return grid;
}

/** Upsampling repeats equally along both axes, which stripes and fences do not. */
function computeGridProminence(getLogPower: GetLogPower, frequency: number): number {
  const axisProminence = Math.min(
    computeProminence(getLogPower, frequency, 0),
    computeProminence(getLogPower, 0, frequency),
  );
  const diagonalProminence = Math.min(
    computeProminence(getLogPower, frequency, frequency),
    computeProminence(getLogPower, frequency, -frequency),
  );
  return Math.max(axisProminence, diagonalProminence);
}

/**
 * The steps between JPEG blocks have random signs, so they give ridges along the spectrum's rows
 * and columns, not points. Against the higher of the two backgrounds, a ridge has no prominence.
 */
function computeProminence(getLogPower: GetLogPower, x: number, y: number): number {
  const rowBackground =
    (getLogPower(x - BACKGROUND_DISTANCE, y) + getLogPower(x + BACKGROUND_DISTANCE, y)) / 2;
  const columnBackground =
    (getLogPower(x, y - BACKGROUND_DISTANCE) + getLogPower(x, y + BACKGROUND_DISTANCE)) / 2;
  return (
    getLogPower(x, y) - Math.max(rowBackground, columnBackground, getQuantizationLogPower(x, y))
  );
}

/** Quantisation turns a smooth gradient into regular steps, most of all between JPEG blocks. */
function getQuantizationLogPower(x: number, y: number): number {
  const nearestHarmonic = Math.round((x + y) / JPEG_BLOCK_FREQUENCY) * JPEG_BLOCK_FREQUENCY;
  const isBlockHarmonic = (x === 0 || y === 0) && Math.abs(x + y - nearestHarmonic) <= 1;
  return isBlockHarmonic ? JPEG_STAIRCASE_LOG_POWER : BANDING_LOG_POWER;
}

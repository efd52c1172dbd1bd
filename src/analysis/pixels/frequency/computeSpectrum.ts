import type { DecodedImage, DetectorContext, Spectrum } from "../types";
import { NYQUIST_FREQUENCY, runFrequencyModel, TILE_SIZE } from "./runFrequencyModel";

/** From the rounding noise of 8-bit samples to the low frequencies of a high-contrast photo. */
const MIN_LOG_POWER = -2.5;
const MAX_LOG_POWER = 10;

/** Returns the spectrum in which `detectFrequencyArtifacts` looks for peaks. */
export async function computeSpectrum(
  image: DecodedImage,
  { runModel }: DetectorContext,
): Promise<Spectrum> {
  const { getLogPower } = await runFrequencyModel(image, runModel);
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

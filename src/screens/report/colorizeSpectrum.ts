import { interpolate } from "react-native-reanimated";

/** A ramp from near black through violet and orange to pale yellow. */
const RAMP_MAGNITUDES = [0, 70, 135, 195, 255];
const RAMP_CHANNELS = [
  [14, 74, 176, 245, 255],
  [11, 22, 56, 140, 243],
  [38, 110, 104, 48, 180],
  [255, 255, 255, 255, 255],
];

/** Maps each magnitude to an RGBA pixel. */
export function colorizeSpectrum(magnitudes: Uint8Array): Uint8Array {
  const ramp = Array.from({ length: 256 }, (_, magnitude) =>
    RAMP_CHANNELS.map((channel) => interpolate(magnitude, RAMP_MAGNITUDES, channel)),
  );
  const rampPixels = new Uint32Array(Uint8Array.from(ramp.flat()).buffer);
  const pixels = Uint32Array.from(magnitudes, (magnitude) => rampPixels[magnitude] ?? 0);
  return new Uint8Array(pixels.buffer);
}

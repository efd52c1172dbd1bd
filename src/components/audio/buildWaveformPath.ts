export const WAVEFORM_STROKE_WIDTH = 4;

/** Returns an SVG path with one vertical line for each peak, to be stroked with round caps. */
export function buildWaveformPath(peaks: number[], width: number, height: number): string {
  const barSpacing = width / peaks.length;
  return peaks
    .map((peak, index) => {
      const barLength = Math.max(peak * (height - WAVEFORM_STROKE_WIDTH), 1);
      return `M${(index + 0.5) * barSpacing} ${(height - barLength) / 2}v${barLength}`;
    })
    .join("");
}

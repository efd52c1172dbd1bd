/** Returns seconds, or undefined if the file leaves either value unset. */
export function computeDuration(unitCount: number, unitsPerSecond: number): number | undefined {
  const durationSec = unitCount / unitsPerSecond;
  return durationSec > 0 && Number.isFinite(durationSec) ? durationSec : undefined;
}

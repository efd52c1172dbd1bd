import type { VideoTiming } from "../MediaMetadata";

/** Durations are rounded, and can include a start delay of part of a frame. */
const FRAME_COUNT_TOLERANCE = 0.2;
/** A later time is a negative one that was read as unsigned. */
const MAX_CREATION_TIME_MS = Date.UTC(2200, 0, 1);

/** Returns seconds, or undefined if the file leaves either value unset. */
export function computeDuration(unitCount: number, unitsPerSecond: number): number | undefined {
  const durationSec = unitCount / unitsPerSecond;
  return durationSec > 0 && Number.isFinite(durationSec) ? durationSec : undefined;
}

export function computeVideoTiming(
  durationSec: number,
  frameRate: number,
): VideoTiming | undefined {
  const frameCount = Math.floor(durationSec * frameRate + FRAME_COUNT_TOLERANCE);
  return frameCount > 0 && Number.isFinite(frameCount) ? { frameCount, frameRate } : undefined;
}

/** Returns ISO 8601 in UTC. A writer without a clock stores its own epoch or that of Unix. */
export function formatCreationTime(epochMs: number, elapsedSec: number): string | undefined {
  const timeMs = epochMs + elapsedSec * 1000;
  const isSet = elapsedSec > 0 && timeMs > 0 && timeMs < MAX_CREATION_TIME_MS;
  return isSet ? new Date(timeMs).toISOString() : undefined;
}

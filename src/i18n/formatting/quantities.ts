import type { TFunction } from "i18next";

import type { FileDescription } from "../../analysis/MediaMetadata";

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export function formatFileSize(t: TFunction, sizeBytes: number): string {
  if (sizeBytes < KILOBYTE) return t("format.bytes", { value: sizeBytes });
  if (sizeBytes < MEGABYTE) {
    return t("format.kilobytes", { value: Math.round(sizeBytes / KILOBYTE) });
  }
  return t("format.megabytes", { value: sizeBytes / MEGABYTE });
}

/** `m:ss`, or `h:mm:ss` from one hour. */
export function formatDuration(durationSec: number): string {
  const totalSeconds = Math.round(durationSec);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, "0");
  return hours > 0 ? `${hours}:${minutes.padStart(2, "0")}:${seconds}` : `${minutes}:${seconds}`;
}

/** In tenths of a second, because the frames of a short clip are less than a second apart. */
export function formatFrameTimes(t: TFunction, frameTimesSec: number[]): string {
  return frameTimesSec.map((value) => t("format.seconds", { value })).join(" · ");
}

export function formatDimensions({ width, height }: FileDescription): string | null {
  return width && height ? `${width} × ${height}` : null;
}

/** Such as `PNG · 1536 × 1024` or `MP3 · 0:42`. */
export function formatFileSummary(description: FileDescription): string {
  const duration = description.durationSec && formatDuration(description.durationSec);
  return [description.format.toUpperCase(), formatDimensions(description), duration]
    .filter(Boolean)
    .join(" · ");
}

import type { TFunction } from "i18next";

import type { FileDescription, FileFormat } from "../../analysis/MediaMetadata";

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
/** A fourth digit moves a size to the next unit. */
const MAX_UNIT_COUNT = 999;

/** The formats whose name is not their identifier in upper case. */
const FORMAT_NAMES: Partial<Record<FileFormat, string>> = {
  jxl: "JPEG XL",
  webp: "WebP",
  webm: "WebM",
  ogg: "Ogg",
};

export function formatFileSize(t: TFunction, sizeBytes: number): string {
  if (sizeBytes <= MAX_UNIT_COUNT) return t("format.bytes", { value: sizeBytes });
  const kilobyteCount = Math.round(sizeBytes / KILOBYTE);
  if (kilobyteCount <= MAX_UNIT_COUNT) return t("format.kilobytes", { value: kilobyteCount });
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

export function getFormatName(format: FileFormat): string {
  return FORMAT_NAMES[format] ?? format.toUpperCase();
}

/** Such as `PNG · 1536 × 1024` or `MP3 · 0:42`. */
export function formatFileSummary(description: FileDescription): string {
  const duration = description.durationSec && formatDuration(description.durationSec);
  return [getFormatName(description.format), formatDimensions(description), duration]
    .filter(Boolean)
    .join(" · ");
}

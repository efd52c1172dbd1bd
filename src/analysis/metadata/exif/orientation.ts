import type { MetadataField } from "../../MediaMetadata";
import type { PixelSize } from "../../pixels/types";
import { findEntry, type Ifd } from "./TiffDecoder";

const ORIENTATION_TAG = 0x0112;
const ORIENTATION_KEY = "Orientation";
const TRANSPOSING_ORIENTATIONS = ["5", "6", "7", "8"];

export function listOrientationFields(ifd: Ifd): MetadataField[] {
  const entry = findEntry(ifd, ORIENTATION_TAG);
  if (!entry) return [];
  const value = String(entry.integerValue);
  return [{ source: "exif", block: "EXIF", key: ORIENTATION_KEY, role: "other", value }];
}

/** Returns the displayed size of an image, given its stored size and its fields. */
export function applyOrientation({ width, height }: PixelSize, fields: MetadataField[]): PixelSize {
  const field = fields.find(({ block, key }) => block === "EXIF" && key === ORIENTATION_KEY);
  const isTransposed = field !== undefined && TRANSPOSING_ORIENTATIONS.includes(field.value);
  return isTransposed ? { width: height, height: width } : { width, height };
}

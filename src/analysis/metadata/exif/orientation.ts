import type { MetadataField, PixelSize } from "../../MediaMetadata";
import { findEntry, type Ifd } from "./TiffDecoder";

export const ORIENTATION_TAG = 0x0112;
const ORIENTATION_KEY = "Orientation";
const FIRST_TRANSPOSING_ORIENTATION = 5;

export function listOrientationFields(ifd: Ifd): MetadataField[] {
  const entry = findEntry(ifd, ORIENTATION_TAG);
  if (!entry) return [];
  const value = String(entry.integerValue);
  return [{ source: "exif", block: "EXIF", key: ORIENTATION_KEY, role: "other", value }];
}

/** Returns a value from 2 to 8, or undefined if the image is stored upright. */
export function findOrientation(fields: MetadataField[]): number | undefined {
  const field = fields.find(({ block, key }) => block === "EXIF" && key === ORIENTATION_KEY);
  const orientation = Number(field?.value);
  return orientation >= 2 && orientation <= 8 ? orientation : undefined;
}

/** Returns the displayed size of an image, given its stored size. */
export function applyOrientation({ width, height }: PixelSize, orientation = 1): PixelSize {
  const isTransposed = orientation >= FIRST_TRANSPOSING_ORIENTATION;
  return isTransposed ? { width: height, height: width } : { width, height };
}

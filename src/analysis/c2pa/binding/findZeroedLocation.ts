import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import { findBox, getDataRange, listBoxHeaders, listChildren } from "../../formats/isobmff/boxes";
import { TiffReader } from "../../formats/tiff/TiffReader";
import type { MediaMetadata } from "../../MediaMetadata";
import { findEntry, GPS_IFD_TAG } from "../../metadata/exif/TiffDecoder";

const LATITUDE_TAG = 2;
const LONGITUDE_TAG = 4;
/** Degrees, minutes and seconds as three rationals. */
const COORDINATE_LENGTH = 24;
const MOVIE_FORMATS = ["mp4", "mov", "3gp"];
/** Android zeroes the type of a location box with its data, or replaces it with `free`. */
const REDACTED_BOX_TYPES = ["\0\0\0\0", "free"];
/** The data of an `©xyz` or `loci` box. */
const LOCATION_DATA_LENGTH = { min: 12, max: 64 };

/** Finds a location that was overwritten with zeros in place, as Android does for a picked file. */
export async function findZeroedLocation(
  source: ByteSource,
  { description, exifSource, exifOffset }: MediaMetadata,
): Promise<ByteRange | undefined> {
  if (MOVIE_FORMATS.includes(description.format)) return findZeroedLocationBox(source);
  if (!exifSource || exifOffset === undefined) return undefined;
  const latitude = await findZeroedLatitude(exifSource);
  return latitude && { offset: exifOffset + latitude.offset, length: latitude.length };
}

async function findZeroedLatitude(exifSource: ByteSource): Promise<ByteRange | undefined> {
  const reader = await TiffReader.open(exifSource);
  const gpsEntry = findEntry(await reader.readIfd(reader.firstIfdOffset), GPS_IFD_TAG);
  if (!gpsEntry) return undefined;
  const gpsIfd = await reader.readIfd(gpsEntry.integerValue);
  const coordinates = [LATITUDE_TAG, LONGITUDE_TAG].map((tag) => findEntry(gpsIfd, tag));
  for (const entry of coordinates) {
    if (entry?.length !== COORDINATE_LENGTH || !(await isZeroed(exifSource, entry)))
      return undefined;
  }
  return coordinates[0];
}

async function findZeroedLocationBox(source: ByteSource): Promise<ByteRange | undefined> {
  const movie = findBox(await listBoxHeaders(source, 0, source.size), "moov");
  const userData = movie && findBox(await listChildren(source, movie), "udta");
  for (const box of userData ? await listChildren(source, userData) : []) {
    const data = getDataRange(box);
    const isCandidate =
      REDACTED_BOX_TYPES.includes(box.type) &&
      data.length >= LOCATION_DATA_LENGTH.min &&
      data.length <= LOCATION_DATA_LENGTH.max;
    if (isCandidate && (await isZeroed(source, data))) return data;
  }
  return undefined;
}

async function isZeroed(source: ByteSource, { offset, length }: ByteRange): Promise<boolean> {
  return (await source.readRange(offset, length)).every((byte) => byte === 0);
}

import type { MetadataField } from "../MediaMetadata";

/** Decimal degrees. South and west are negative. */
export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface FileLocation {
  coordinates: Coordinates | null;
  /** From the most to the least specific: sublocation, city, state, country. */
  placeNames: string[];
}

type Field = Pick<MetadataField, "block" | "key" | "value">;

/** Each entry has the XMP and the IPTC key of one level. */
const PLACE_NAME_KEYS = [
  ["Iptc4xmpCore:Location", "Sub-location"],
  ["photoshop:City", "City"],
  ["photoshop:State", "Province-State"],
  ["photoshop:Country", "Country-PrimaryLocationName"],
];
/** QuickTime, Android and Matroska. */
const ISO_6709_KEY_PATTERN =
  /^(?:com\.apple\.quicktime\.location\.ISO6709|©xyz|location(?:-\w+)?)$/i;
const ISO_6709_PATTERN = /^([+-]\d{1,2}(?:\.\d+)?)([+-]\d{1,3}(?:\.\d+)?)(?![\d.])/;
const LOCATION_KEY_PATTERN = /gps|latitude|longt?itude|location|©xyz|\b(?:city|state|country)/i;

export function isLocationField({ block, key }: Field): boolean {
  return block === "GPS" || LOCATION_KEY_PATTERN.test(key);
}

export function findLocation(fields: Field[]): FileLocation {
  const candidates = [
    findGpsCoordinates(fields, ""),
    findGpsCoordinates(fields, "exif:"),
    findIso6709Coordinates(fields),
  ];
  const placeNames = PLACE_NAME_KEYS.flatMap(
    (keys) => fields.find(({ key }) => keys.includes(key))?.value ?? [],
  );
  return {
    coordinates: candidates.find(isValidPosition) ?? null,
    placeNames: [...new Set(placeNames)],
  };
}

/** A camera without a fix writes 0, 0, and Android's photo picker overwrites a position with it. */
function isValidPosition({ latitude, longitude }: Coordinates): boolean {
  const isInRange = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
  return isInRange && (latitude !== 0 || longitude !== 0);
}

function findGpsCoordinates(fields: Field[], keyPrefix: string): Coordinates {
  return {
    latitude: findAngle(fields, `${keyPrefix}GPSLatitude`),
    longitude: findAngle(fields, `${keyPrefix}GPSLongitude`),
  };
}

/** EXIF has `43 28 6.39` and a separate hemisphere tag; XMP has `43,28.1065N`. NaN if absent. */
function findAngle(fields: Field[], angleKey: string): number {
  const text = [angleKey, `${angleKey}Ref`]
    .map((key) => fields.find((field) => field.key === key)?.value)
    .join(" ");
  const [degrees = NaN, minutes = 0, seconds = 0] = text.match(/[\d.]+/g)?.map(Number) ?? [];
  const sign = /^-|[\d\s][SW]/.test(text) ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

function findIso6709Coordinates(fields: Field[]): Coordinates {
  const field = fields.find(({ key }) => ISO_6709_KEY_PATTERN.test(key));
  const match = field?.value.match(ISO_6709_PATTERN);
  return { latitude: Number(match?.[1]), longitude: Number(match?.[2]) };
}

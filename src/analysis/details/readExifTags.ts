import { hasSignature } from "../bytes/byteArrays";
import type { ByteSource } from "../bytes/ByteSource";
import { decodeUtf8 } from "../bytes/text";
import { TiffReader } from "../formats/tiff/TiffReader";
import { findTextTag } from "../metadata/exif/findTextTag";
import {
  EXIF_IFD_TAG,
  findEntry,
  formatTagNumber,
  GPS_IFD_TAG,
  type IfdEntry,
} from "../metadata/exif/TiffDecoder";
import { isText } from "../metadata/fields";
import exifTagNames from "./exifTagNames.json";

type ExifBlock = keyof typeof exifTagNames;

export interface ExifTag {
  block: ExifBlock;
  key: string;
  value: string;
}

interface NumberType {
  size: number;
  readNumber(view: DataView, offset: number, isLittleEndian: boolean): number;
}

/** Keyed by TIFF field type. */
const NUMBER_TYPES: Record<number, NumberType> = {
  1: { size: 1, readNumber: (view, offset) => view.getUint8(offset) },
  3: { size: 2, readNumber: (view, ...position) => view.getUint16(...position) },
  4: { size: 4, readNumber: (view, ...position) => view.getUint32(...position) },
  5: {
    size: 8,
    readNumber: (view, offset, isLittleEndian) =>
      view.getUint32(offset, isLittleEndian) / view.getUint32(offset + 4, isLittleEndian),
  },
  6: { size: 1, readNumber: (view, offset) => view.getInt8(offset) },
  8: { size: 2, readNumber: (view, ...position) => view.getInt16(...position) },
  9: { size: 4, readNumber: (view, ...position) => view.getInt32(...position) },
  10: {
    size: 8,
    readNumber: (view, offset, isLittleEndian) =>
      view.getInt32(offset, isLittleEndian) / view.getInt32(offset + 4, isLittleEndian),
  },
  11: { size: 4, readNumber: (view, ...position) => view.getFloat32(...position) },
  12: { size: 8, readNumber: (view, ...position) => view.getFloat64(...position) },
};
const STRING_TYPES = [2, 129];

const TAG_NAMES: Record<ExifBlock, Record<string, string>> = exifTagNames;
/** Pointers, padding, and the XMP, IPTC and C2PA blocks, which have parsers of their own. */
const STRUCTURAL_TAGS = [0x014a, 0x02bc, 0x83bb, EXIF_IFD_TAG, GPS_IFD_TAG, 0xa005, 0xcd41, 0xea1c];
const UNITS: Record<string, string> = {
  FocalLength: "mm",
  FocalLengthIn35mmFilm: "mm",
  GPSAltitude: "m",
  GPSHPositioningError: "m",
  SubjectDistance: "m",
};

/** A camera writes fewer than 100 entries to a directory. */
const MAX_IFD_ENTRY_COUNT = 1000;
const MAX_VALUE_BYTES = 256;
const SIGNIFICANT_DIGIT_COUNT = 8;

/**
 * Decodes the entries of IFD0, the EXIF IFD and the GPS IFD that the container parsers leave out.
 * `source` holds a TIFF structure.
 */
export async function readExifTags(source: ByteSource): Promise<ExifTag[]> {
  const reader = await TiffReader.open(source);
  const isLittleEndian = hasSignature(await source.readRange(0, 2), "II");
  const firstIfd = await reader.readIfd(reader.firstIfdOffset);
  // IFD0 follows the EXIF IFD, because only the layout of the image is left in it.
  const directories: [block: ExifBlock, offset: number | undefined][] = [
    ["EXIF", findEntry(firstIfd, EXIF_IFD_TAG)?.integerValue],
    ["EXIF", reader.firstIfdOffset],
    ["GPS", findEntry(firstIfd, GPS_IFD_TAG)?.integerValue],
  ];

  const tags: ExifTag[] = [];
  const visitedOffsets = new Set<number>();
  for (const [block, offset] of directories) {
    if (!offset || visitedOffsets.has(offset)) continue;
    visitedOffsets.add(offset);
    const ifd = await reader.readIfd(offset);
    for (const entry of ifd.entries.slice(0, MAX_IFD_ENTRY_COUNT)) {
      if (block === "EXIF" && (STRUCTURAL_TAGS.includes(entry.tag) || findTextTag(entry))) continue;
      const tagNumber = formatTagNumber(entry.tag);
      const key = TAG_NAMES[block][tagNumber] ?? tagNumber;
      const bytes = await source.readRange(entry.offset, Math.min(entry.length, MAX_VALUE_BYTES));
      const value = formatValue(key, entry, bytes, isLittleEndian);
      if (value) tags.push({ block, key, value });
    }
  }
  return tags;
}

function formatValue(
  key: string,
  entry: IfdEntry,
  bytes: Uint8Array,
  isLittleEndian: boolean,
): string {
  const numberType = NUMBER_TYPES[entry.type];
  if (entry.length > MAX_VALUE_BYTES) return `[${entry.length} B]`;
  if (numberType) {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    const numbers = Array.from({ length: bytes.length / numberType.size }, (_, index) =>
      numberType.readNumber(view, index * numberType.size, isLittleEndian),
    );
    return formatNumbers(key, numbers);
  }
  if (STRING_TYPES.includes(entry.type) || isText(bytes)) {
    return decodeUtf8(bytes)
      .replace(/\0[^]*/, "")
      .trim();
  }
  return bytes.length <= 4 ? bytes.join(" ") : `[${entry.length} B]`;
}

/** Returns an empty string for 0/0, by which a camera marks an unknown value. */
function formatNumbers(key: string, numbers: number[]): string {
  const [firstNumber = NaN] = numbers;
  if (!Number.isFinite(firstNumber)) return "";
  if (key === "ExposureTime" && firstNumber > 0 && firstNumber <= 0.25) {
    return `1/${Math.round(1 / firstNumber)}`;
  }
  const text = numbers.map(formatNumber).join(" ");
  return UNITS[key] ? `${text} ${UNITS[key]}` : text;
}

function formatNumber(number: number): string {
  if (!Number.isFinite(number)) return "0";
  return String(
    Number.isInteger(number) ? number : Number(number.toPrecision(SIGNIFICANT_DIGIT_COUNT)),
  );
}

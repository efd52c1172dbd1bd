import { ByteReader } from "../../bytes/ByteReader";
import { FormatError } from "../../errors";
import { assertEntryCount } from "../../limits";
import type { PixelSize } from "../../MediaMetadata";
import {
  type Box,
  findBox,
  parseBoxes,
  readVersionAndFlags,
  requireBox,
  VERSION_AND_FLAGS_SIZE,
} from "../isobmff/boxes";

const WIDE_INDEX_FLAG = 0x1;

/** Returns the displayed size of the primary item. Tiles and thumbnails have sizes of their own. */
export function parsePrimaryItemSize(metaBoxes: Box[]): PixelSize {
  const reader = new ByteReader(requireBox(metaBoxes, "pitm").data);
  const { version } = readVersionAndFlags(reader);
  const itemId = version === 0 ? reader.readUint16BE() : reader.readUint32BE();

  const propertyBoxes = parseBoxes(requireBox(metaBoxes, "iprp").data);
  const allProperties = parseBoxes(requireBox(propertyBoxes, "ipco").data);
  const properties = parsePropertyIndexes(requireBox(propertyBoxes, "ipma"), itemId).flatMap(
    (propertyIndex) => allProperties[propertyIndex - 1] ?? [],
  );

  const cleanAperture = findBox(properties, "clap");
  const { width, height } = cleanAperture
    ? parseCleanAperture(cleanAperture)
    : parseSpatialExtents(requireBox(properties, "ispe"));
  const quarterTurnCount = findBox(properties, "irot")?.data[0] ?? 0;
  return quarterTurnCount % 2 === 1 ? { width: height, height: width } : { width, height };
}

/** Returns one-based indexes into `ipco`. The top bit of each marks the property as essential. */
function parsePropertyIndexes(associationBox: Box, itemId: number): number[] {
  const reader = new ByteReader(associationBox.data);
  const { version, flags } = readVersionAndFlags(reader);
  const indexSize = flags & WIDE_INDEX_FLAG ? 2 : 1;
  const entryCount = reader.readUint32BE();
  assertEntryCount(entryCount, "Property association");
  for (let entryIndex = 0; entryIndex < entryCount; entryIndex++) {
    const entryItemId = version === 0 ? reader.readUint16BE() : reader.readUint32BE();
    const length = reader.readUint8();
    if (entryItemId === itemId) {
      return Array.from({ length }, () =>
        indexSize === 2 ? reader.readUint16BE() & 0x7fff : reader.readUint8() & 0x7f,
      );
    }
    reader.skipBytes(length * indexSize);
  }
  throw new FormatError(`Primary item ${itemId} has no properties`);
}

function parseSpatialExtents(box: Box): PixelSize {
  const reader = new ByteReader(box.data, VERSION_AND_FLAGS_SIZE);
  return { width: reader.readUint32BE(), height: reader.readUint32BE() };
}

/** Encoders pad an image to their block size and crop it again with two fractions. */
function parseCleanAperture(box: Box): PixelSize {
  const reader = new ByteReader(box.data);
  return { width: readFraction(reader), height: readFraction(reader) };
}

function readFraction(reader: ByteReader): number {
  return Math.round(reader.readUint32BE() / (reader.readUint32BE() || 1));
}

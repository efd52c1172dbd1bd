import { ByteReader } from "../../bytes/ByteReader";
import type { ByteRange } from "../../bytes/ByteSource";
import { decodeLatin1 } from "../../bytes/text";
import { FormatError } from "../../errors";
import { assertEntryCount } from "../../limits";
import { type Box, parseBoxes, readVersionAndFlags } from "../isobmff/boxes";

const XMP_CONTENT_TYPE = "application/rdf+xml";

const ITEM_DATA_CONSTRUCTION = 1;

interface MetadataItem {
  itemId: number;
  blockName: "EXIF" | "XMP";
  isCompressed: boolean;
}

interface ItemLocation {
  /** The extents address the data of the `idat` box instead of the file. */
  isInItemData: boolean;
  extents: ByteRange[];
}

/** Lists the EXIF and XMP items of an `iinf` box. */
export function listMetadataItems(itemInfoBox: Box): MetadataItem[] {
  const reader = new ByteReader(itemInfoBox.data);
  const { version } = readVersionAndFlags(reader);
  reader.skipBytes(version === 0 ? 2 : 4); // entry count
  return parseBoxes(reader.readRemainingBytes()).flatMap((entry) => parseEntry(entry) ?? []);
}

function parseEntry(entry: Box): MetadataItem | null {
  const reader = new ByteReader(entry.data);
  const { version } = readVersionAndFlags(reader);
  const itemId = version < 3 ? reader.readUint16BE() : reader.readUint32BE();
  reader.skipBytes(2); // protection index
  const itemType = version < 2 ? "mime" : reader.readAscii(4);
  if (itemType === "Exif") return { itemId, blockName: "EXIF", isCompressed: false };
  if (itemType !== "mime") return null;

  reader.readNullTerminatedBytes(); // item name
  if (decodeLatin1(reader.readNullTerminatedBytes()) !== XMP_CONTENT_TYPE) return null;
  const contentEncoding = reader.readNullTerminatedBytes();
  return { itemId, blockName: "XMP", isCompressed: contentEncoding.length > 0 };
}

/** Parses an `iloc` box into a map by item id. */
export function parseItemLocations(locationBox: Box): Map<number, ItemLocation> {
  const reader = new ByteReader(locationBox.data);
  const { version } = readVersionAndFlags(reader);
  const fieldSizes = reader.readUint16BE();
  const offsetSize = fieldSizes >> 12;
  const lengthSize = (fieldSizes >> 8) & 0xf;
  const baseOffsetSize = (fieldSizes >> 4) & 0xf;
  const indexSize = version > 0 ? fieldSizes & 0xf : 0;
  const itemCount = version < 2 ? reader.readUint16BE() : reader.readUint32BE();

  const locations = new Map<number, ItemLocation>();
  let entryCount = itemCount;
  for (let itemIndex = 0; itemIndex < itemCount; itemIndex++) {
    const itemId = version < 2 ? reader.readUint16BE() : reader.readUint32BE();
    const constructionMethod = version > 0 ? reader.readUint16BE() & 0xf : 0;
    reader.skipBytes(2); // data reference index
    const baseOffset = readSizedInteger(reader, baseOffsetSize);
    const extentCount = reader.readUint16BE();
    entryCount += extentCount;
    assertEntryCount(entryCount, "Item location");

    const extents: ByteRange[] = [];
    while (extents.length < extentCount) {
      reader.skipBytes(indexSize);
      const offset = baseOffset + readSizedInteger(reader, offsetSize);
      extents.push({ offset, length: readSizedInteger(reader, lengthSize) });
    }
    locations.set(itemId, { isInItemData: constructionMethod === ITEM_DATA_CONSTRUCTION, extents });
  }
  return locations;
}

function readSizedInteger(reader: ByteReader, size: number): number {
  if (size === 0) return 0;
  if (size === 4) return reader.readUint32BE();
  if (size === 8) return reader.readUint64BE();
  throw new FormatError(`iloc field size ${size} is not 0, 4 or 8`);
}

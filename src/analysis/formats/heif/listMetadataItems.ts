import { ByteReader } from "../../bytes/ByteReader";
import { decodeLatin1 } from "../../bytes/text";
import { type Box, parseBoxes, readVersionAndFlags } from "../isobmff/boxes";

const XMP_CONTENT_TYPE = "application/rdf+xml";

export interface MetadataItem {
  itemId: number;
  blockName: "EXIF" | "XMP";
  isCompressed: boolean;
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

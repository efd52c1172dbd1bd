import { ByteReader } from "../../bytes/ByteReader";
import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import { hasSignature } from "../../bytes/hasSignature";
import { readMetadataBlock } from "../../bytes/readMetadataBlock";
import { decodeUtf8 } from "../../bytes/text";
import { FormatError } from "../../errors";
import type { MetadataField } from "../../MediaMetadata";
import { createTextFields } from "../createTextFields";

export const SAMSUNG_BLOCK_NAME = "Samsung trailer";
/** The directory length and `SEFT`. */
const FOOTER_SIZE = 8;
const MAX_TRAILER_ENTRY_COUNT = 256;
/** Larger entries hold images and motion photo clips. */
const MAX_TEXT_ENTRY_BYTES = 64 * 1024;
const BINARY_DATA_PATTERN = /[\x01-\x08\ufffd]/;

/** Reads the text entries of the SEF trailer that ends `source`, if there is one. */
export async function readSamsungFields(source: ByteSource): Promise<MetadataField[]> {
  const footerOffset = Math.max(0, source.size - FOOTER_SIZE);
  const footer = await source.readRange(footerOffset, FOOTER_SIZE);
  if (!hasSignature(footer, "SEFT", 4)) return [];

  const length = new ByteReader(footer).readUint32LE();
  const offset = footerOffset - length;
  const directory = await readMetadataBlock(source, { offset, length });
  const fields: MetadataField[] = [];
  for (const range of parseDirectory(directory, offset)) {
    if (range.length > MAX_TEXT_ENTRY_BYTES) continue;
    fields.push(...parseEntry(await readMetadataBlock(source, range)));
  }
  return fields;
}

function parseDirectory(bytes: Uint8Array, directoryOffset: number): ByteRange[] {
  const reader = new ByteReader(bytes);
  const signature = reader.readAscii(4);
  reader.skipBytes(4); // Version
  const entryCount = reader.readUint32LE();
  if (signature !== "SEFH" || entryCount > MAX_TRAILER_ENTRY_COUNT) {
    throw new FormatError(`Invalid SEF directory: signature ${signature}, ${entryCount} entries`);
  }
  return Array.from({ length: entryCount }, () => {
    reader.skipBytes(4); // Padding and entry type
    return { offset: directoryOffset - reader.readUint32LE(), length: reader.readUint32LE() };
  });
}

function parseEntry(bytes: Uint8Array): MetadataField[] {
  const reader = new ByteReader(bytes);
  reader.skipBytes(4); // Padding and entry type
  const key = reader.readAscii(reader.readUint32LE());
  const data = decodeUtf8(reader.readRemainingBytes());
  // Any binary header before a JSON object is dropped.
  const text = data.slice(Math.max(0, data.indexOf('{"')));
  if (BINARY_DATA_PATTERN.test(text)) return [];
  return createTextFields({ source: "exif", block: SAMSUNG_BLOCK_NAME, key, role: "other" }, text);
}

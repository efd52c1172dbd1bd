import { hasSignature } from "../../bytes/hasSignature";
import { decodeLatin1, decodeUtf16, decodeUtf8 } from "../../bytes/text";
import type { FieldRole, MetadataField } from "../../MediaMetadata";
import { createTextFields } from "../../metadata/createTextFields";
import type { PdfFile } from "./PdfFile";
import { type PdfDictionary, toDictionary } from "./syntax/objects";

export const INFO_BLOCK_NAME = "PDF Info";
const ROLES = new Map<string, FieldRole>([
  ["Creator", "software"],
  ["Producer", "software"],
  ["Author", "creator"],
  ["Title", "title"],
  ["Keywords", "title"],
  ["Subject", "caption"],
]);
/** PDFDocEncoding differs from Latin-1 in the bytes 0x80 to 0xA0. */
const SPECIAL_CHARACTERS = "•†‡…—–ƒ⁄‹›−‰„“”‘’‚™ﬁﬂŁŒŠŸŽıłœšž\ufffd€";
const SPECIAL_BYTE_PATTERN = /[\x80-\xa0]/g;
const FIRST_SPECIAL_BYTE = 0x80;

export async function readInfoFields(
  file: PdfFile,
  trailer: PdfDictionary,
): Promise<MetadataField[]> {
  const fields: MetadataField[] = [];
  for (const [key, entry] of toDictionary(await file.resolve(trailer.get("Info")))) {
    const value = await file.resolve(entry);
    if (!(value instanceof Uint8Array)) continue;
    const role = ROLES.get(key) ?? "other";
    const text = decodeTextString(value);
    fields.push(...createTextFields({ source: "exif", block: INFO_BLOCK_NAME, key, role }, text));
  }
  return fields;
}

/** A byte order mark selects a Unicode encoding. */
function decodeTextString(bytes: Uint8Array): string {
  if (hasSignature(bytes, "\xfe\xff")) return decodeUtf16(bytes, false);
  if (hasSignature(bytes, "\xff\xfe")) return decodeUtf16(bytes, true);
  if (hasSignature(bytes, "\xef\xbb\xbf")) return decodeUtf8(bytes);
  return decodeLatin1(bytes).replace(SPECIAL_BYTE_PATTERN, (character) =>
    SPECIAL_CHARACTERS.charAt(character.charCodeAt(0) - FIRST_SPECIAL_BYTE),
  );
}

import { hasSignature } from "../../bytes/hasSignature";
import { decodeLatin1, decodeUtf16, decodeUtf8 } from "../../bytes/text";
import type { FieldRole } from "../../MediaMetadata";
import { createTextFields } from "../../metadata/createTextFields";
import { isSourceTypeName } from "../../metadata/mediaTags/getTagRole";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import type { PdfFile } from "./PdfFile";
import { type PdfDictionary, toDictionary } from "./syntax/objects";

const BLOCK = "PDF Info";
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

export async function collectInfo(
  file: PdfFile,
  trailer: PdfDictionary,
  collector: MetadataCollector,
): Promise<void> {
  const info = await collector.tryReadBlock(BLOCK, () => file.resolve(trailer.get("Info")));
  for (const [key, entry] of toDictionary(info)) {
    const value = await collector.tryReadBlock(BLOCK, () => file.resolve(entry));
    if (!(value instanceof Uint8Array)) continue;
    const role = ROLES.get(key) ?? (isSourceTypeName(key) ? "sourceType" : "other");
    const field = { source: "exif", block: BLOCK, key, role } as const;
    collector.addFields(BLOCK, createTextFields(field, decodeTextString(value)));
  }
}

/** A byte order mark selects a Unicode encoding. */
export function decodeTextString(bytes: Uint8Array): string {
  if (hasSignature(bytes, "\xfe\xff")) return decodeUtf16(bytes, false);
  if (hasSignature(bytes, "\xff\xfe")) return decodeUtf16(bytes, true);
  if (hasSignature(bytes, "\xef\xbb\xbf")) return decodeUtf8(bytes);
  return decodeLatin1(bytes).replace(SPECIAL_BYTE_PATTERN, (character) =>
    SPECIAL_CHARACTERS.charAt(character.charCodeAt(0) - FIRST_SPECIAL_BYTE),
  );
}

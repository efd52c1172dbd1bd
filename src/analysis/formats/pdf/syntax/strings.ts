import { hasSignature } from "../../../bytes/byteArrays";
import { decodeLatin1, decodeUtf16, decodeUtf8 } from "../../../bytes/text";

const NAME_ESCAPE_PATTERN = /#([0-9A-Fa-f]{2})/g;
const STRING_ESCAPE_PATTERN = /\\(?:([0-7]{1,3})|(\r\n|[^]))/g;
/** An escaped line break continues the string on the next line. */
const ESCAPED_CHARACTERS: Record<string, string> = {
  b: "\b",
  f: "\f",
  n: "\n",
  r: "\r",
  t: "\t",
  "\n": "",
  "\r": "",
  "\r\n": "",
};

/** PDFDocEncoding differs from Latin-1 in the bytes 0x80 to 0xA0. */
const SPECIAL_CHARACTERS = "•†‡…—–ƒ⁄‹›−‰„“”‘’‚™ﬁﬂŁŒŠŸŽıłœšž\ufffd€";
const SPECIAL_BYTE_PATTERN = /[\x80-\xa0]/g;
const FIRST_SPECIAL_BYTE = 0x80;

export function unescapeName(text: string): string {
  if (!text.includes("#")) return text;
  return text.replace(NAME_ESCAPE_PATTERN, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}

export function unescapeString(text: string): string {
  return text.replace(STRING_ESCAPE_PATTERN, (_, octal: string | undefined, character: string) =>
    octal
      ? String.fromCharCode(parseInt(octal, 8) % 256)
      : (ESCAPED_CHARACTERS[character] ?? character),
  );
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

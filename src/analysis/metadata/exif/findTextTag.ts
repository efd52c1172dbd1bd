import { decodeLatin1, decodeUtf16, decodeUtf8 } from "../../bytes/text";
import type { FieldRole } from "../../MediaMetadata";
import { formatTagNumber, type IfdEntry } from "./TiffDecoder";

const ASCII_TYPE = 2;
const UTF8_TYPE = 129;
/** Shorter values are dates, serial numbers and lens names. */
const MIN_UNNAMED_TEXT_LENGTH = 64;

const TEXT_TAGS = new Map<number, TextTag>([
  [0x000b, { key: "ProcessingSoftware", role: "software", decodeValue: decodeString }],
  [0x010d, { key: "DocumentName", role: "title", decodeValue: decodeString }],
  [0x010e, { key: "ImageDescription", role: "caption", decodeValue: decodeString }],
  [0x010f, { key: "Make", role: "cameraMake", decodeValue: decodeString }],
  [0x0110, { key: "Model", role: "cameraModel", decodeValue: decodeString }],
  [0x0131, { key: "Software", role: "software", decodeValue: decodeString }],
  [0x013b, { key: "Artist", role: "creator", decodeValue: decodeString }],
  [0x013c, { key: "HostComputer", role: "other", decodeValue: decodeString }],
  [0x8298, { key: "Copyright", role: "credit", decodeValue: decodeUtf8 }],
  [0x9003, { key: "DateTimeOriginal", role: "other", decodeValue: decodeString }],
  [0x9011, { key: "OffsetTimeOriginal", role: "other", decodeValue: decodeString }],
  [0x9286, { key: "UserComment", role: "comment", decodeValue: decodeUserComment }],
  [0x9c9b, { key: "XPTitle", role: "title", decodeValue: decodeWindowsString }],
  [0x9c9c, { key: "XPComment", role: "comment", decodeValue: decodeWindowsString }],
  [0x9c9d, { key: "XPAuthor", role: "creator", decodeValue: decodeWindowsString }],
  [0x9c9e, { key: "XPKeywords", role: "title", decodeValue: decodeWindowsString }],
  [0x9c9f, { key: "XPSubject", role: "caption", decodeValue: decodeWindowsString }],
  [0xa43b, { key: "ImageEditingSoftware", role: "software", decodeValue: decodeString }],
]);

const CHARACTER_CODE_SIZE = 8;
const UNICODE_CODE_PATTERN = /^UNICODE[\0 ]$/i;
const SINGLE_BYTE_CODE_PATTERN = /^(ASCII|JIS)?[\0 ]+$/;
const BYTE_ORDER_SAMPLE_SIZE = 4096;
/** Five ASCII characters, from the low byte of the first. The second and third differ. */
const ASCII_RUN_PATTERN = /[ -~]\0([ -~])\0(?!\1)[ -~]\0[ -~]\0[ -~]/;

interface TextTag {
  key: string;
  role: FieldRole;
  decodeValue: (bytes: Uint8Array) => string;
}

/** Returns undefined for a tag that holds no text. An unnamed text tag is keyed by its number. */
export function findTextTag({ tag, type, length }: IfdEntry): TextTag | undefined {
  const textTag = TEXT_TAGS.get(tag);
  if (textTag) return textTag;
  if ((type !== ASCII_TYPE && type !== UTF8_TYPE) || length < MIN_UNNAMED_TEXT_LENGTH) {
    return undefined;
  }
  return { key: formatTagNumber(tag), role: "other", decodeValue: decodeString };
}

/** Cameras leave uninitialised bytes after the terminator. */
function decodeString(bytes: Uint8Array): string {
  const terminatorIndex = bytes.indexOf(0);
  return decodeUtf8(terminatorIndex === -1 ? bytes : bytes.subarray(0, terminatorIndex));
}

/** The XP tags are UTF-16LE in either TIFF byte order. */
function decodeWindowsString(bytes: Uint8Array): string {
  return decodeUtf16(bytes, true);
}

function decodeUserComment(bytes: Uint8Array): string {
  const characterCode = decodeLatin1(bytes.subarray(0, CHARACTER_CODE_SIZE));
  const textBytes = bytes.subarray(CHARACTER_CODE_SIZE);
  if (UNICODE_CODE_PATTERN.test(characterCode)) {
    return decodeUtf16(textBytes, isUtf16LittleEndian(textBytes));
  }
  // An "ASCII" comment often holds UTF-8, and some writers omit the character code.
  return decodeUtf8(SINGLE_BYTE_CODE_PATTERN.test(characterCode) ? textBytes : bytes);
}

/**
 * Writers ignore the TIFF byte order. Only the right order gives runs of ASCII; single zero bytes
 * also occur in characters such as U+4E00. In other text, a script's high bytes take few values.
 */
function isUtf16LittleEndian(bytes: Uint8Array): boolean {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return true;
  if (bytes[0] === 0xfe && bytes[1] === 0xff) return false;

  const asciiRun = ASCII_RUN_PATTERN.exec(decodeLatin1(bytes));
  if (asciiRun) return asciiRun.index % 2 === 0;
  return countDistinctBytes(bytes, 1) < countDistinctBytes(bytes, 0);
}

/** Counts the values other than 0 among every second byte from `startIndex`. */
function countDistinctBytes(bytes: Uint8Array, startIndex: number): number {
  const sample = bytes.subarray(0, BYTE_ORDER_SAMPLE_SIZE);
  return new Set(sample.filter((byte, index) => byte !== 0 && index % 2 === startIndex)).size;
}

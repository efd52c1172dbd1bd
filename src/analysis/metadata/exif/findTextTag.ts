import { decodeUtf16, decodeUtf8 } from "../../bytes/text";
import type { FieldRole } from "../../MediaMetadata";
import { decodeUserComment } from "./decodeUserComment";
import type { IfdEntry } from "./TiffDecoder";

const ASCII_TYPE = 2;
const UTF8_TYPE = 129;
/** Shorter values are dates, serial numbers and lens names. */
const MIN_UNNAMED_TEXT_LENGTH = 64;

export interface TextTag {
  key: string;
  role: FieldRole;
  decodeValue: (bytes: Uint8Array) => string;
}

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

/** Returns undefined for a tag that holds no text. An unnamed text tag is keyed by its number. */
export function findTextTag({ tag, type, length }: IfdEntry): TextTag | undefined {
  const textTag = TEXT_TAGS.get(tag);
  if (textTag) return textTag;
  if ((type !== ASCII_TYPE && type !== UTF8_TYPE) || length < MIN_UNNAMED_TEXT_LENGTH) {
    return undefined;
  }
  const key = `0x${tag.toString(16).padStart(4, "0")}`;
  return { key, role: "other", decodeValue: decodeString };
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

import { hasSignature } from "../bytes/hasSignature";
import { decodeLatin1 } from "../bytes/text";
import { PNG_SIGNATURE } from "./png/chunks";

/** PDF readers accept up to this many bytes before the header. */
export const DETECTION_HEADER_SIZE = 1024;
export const PDF_HEADER_PATTERN = /%PDF-\d/;

const TIFF_SIGNATURES = ["II*\0", "MM\0*", "II+\0", "MM\0+"];
const WAV_SIGNATURES = ["RIFF", "RF64", "BW64"];
const RIFF_FORM_OFFSET = 8;
const FIRST_BOX_TYPES = ["ftyp", "styp", "moov", "mdat", "wide", "free", "skip", "pnot"];
const BOX_TYPE_OFFSET = 4;

/** A family of formats that share a parser, which tells them apart by content. */
export type ContainerFormat =
  | "avi"
  | "bmp"
  | "flac"
  | "gif"
  | "isobmff"
  | "jpeg"
  | "matroska"
  | "mp3"
  | "ogg"
  | "pdf"
  | "png"
  | "tiff"
  | "wav"
  | "webp";

/**
 * An untagged MP3 has no magic bytes and may start in the middle of a frame, so an unrecognised
 * file goes to the MP3 parser, which requires consecutive frames.
 */
export function detectFormat(header: Uint8Array): ContainerFormat {
  if (hasSignature(header, "\xff\xd8\xff")) return "jpeg";
  if (hasSignature(header, PNG_SIGNATURE)) return "png";
  if (hasAnySignature(header, ["GIF87a", "GIF89a"])) return "gif";
  if (hasAnySignature(header, TIFF_SIGNATURES)) return "tiff";
  if (isRiffForm(header, ["RIFF"], "WEBP")) return "webp";
  if (isRiffForm(header, WAV_SIGNATURES, "WAVE")) return "wav";
  if (isRiffForm(header, ["RIFF"], "AVI ")) return "avi";
  if (hasAnySignature(header, FIRST_BOX_TYPES, BOX_TYPE_OFFSET)) return "isobmff";
  if (hasSignature(header, "\x1a\x45\xdf\xa3")) return "matroska";
  if (hasSignature(header, "OggS")) return "ogg";
  if (hasSignature(header, "fLaC")) return "flac";
  if (hasSignature(header, "ID3")) return "mp3";
  if (hasSignature(header, "BM")) return "bmp";
  return PDF_HEADER_PATTERN.test(decodeLatin1(header)) ? "pdf" : "mp3";
}

function hasAnySignature(header: Uint8Array, signatures: string[], offset = 0): boolean {
  return signatures.some((signature) => hasSignature(header, signature, offset));
}

function isRiffForm(header: Uint8Array, signatures: string[], formType: string): boolean {
  return hasSignature(header, formType, RIFF_FORM_OFFSET) && hasAnySignature(header, signatures);
}

import { decodeLatin1 } from "../bytes/text";

/** PDF readers accept up to this many bytes before the header. */
export const DETECTION_HEADER_SIZE = 1024;
export const PDF_HEADER_PATTERN = /%PDF-\d/;

const MAGIC_SIZE = 12;
/** Matched in order against the start of the file as Latin-1 text. */
const MAGIC_PATTERNS = [
  ["jpeg", /^\xff\xd8\xff/],
  ["png", /^\x89PNG\r\n\x1a\n/],
  ["gif", /^GIF8[79]a/],
  ["tiff", /^(II[*+]\0|MM\0[*+])/],
  ["webp", /^RIFF.{4}WEBP/s],
  ["wav", /^(RIFF|RF64|BW64).{4}WAVE/s],
  ["avi", /^RIFF.{4}AVI /s],
  ["isobmff", /^.{4}(ftyp|styp|moov|mdat|wide|free|skip|pnot)/s],
  ["matroska", /^\x1a\x45\xdf\xa3/],
  ["ogg", /^OggS/],
  ["flac", /^fLaC/],
  ["mp3", /^ID3/],
  ["bmp", /^BM/],
] as const;

/** A family of formats that share a parser, which tells them apart by content. */
export type ContainerFormat = (typeof MAGIC_PATTERNS)[number][0] | "pdf";

/**
 * An untagged MP3 has no magic bytes and may start in the middle of a frame, so an unrecognised
 * file goes to the MP3 parser, which requires consecutive frames.
 */
export function detectFormat(header: Uint8Array): ContainerFormat {
  const magic = decodeLatin1(header.subarray(0, MAGIC_SIZE));
  for (const [format, pattern] of MAGIC_PATTERNS) {
    if (pattern.test(magic)) return format;
  }
  return PDF_HEADER_PATTERN.test(decodeLatin1(header)) ? "pdf" : "mp3";
}

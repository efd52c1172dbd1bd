import { hasSignature } from "../bytes/byteArrays";
import type { ByteSource } from "../bytes/ByteSource";
import { FormatError } from "../errors";
import { TIFF_SIGNATURES } from "../metadata/exif/TiffDecoder";
import { parseAdtsFrame } from "./aac/readAacMetadata";
import { AMR_SIGNATURES } from "./amr/readAmrMetadata";
import { isBmpHeader } from "./bmp/readBmpMetadata";
import { findFrameStream } from "./frameStreams";
import { JXL_SIGNATURES } from "./jxl/readJxlMetadata";
import { parseFrame as parseMpegFrame } from "./mp3/mpegFrames";
import { isPdfAfterLeadingBytes } from "./pdf/fileBounds";
import { PNG_SIGNATURE } from "./png/chunks";
import { hasVendorSignature } from "./tiff/describeTiffImage";
import { findUnsupportedFormatName, rejectUnsupportedFormat } from "./unsupportedFormats";

export const DETECTION_HEADER_SIZE = 1024;

const WAV_SIGNATURES = ["RIFF", "RF64", "BW64"];
const FORM_TYPE_OFFSET = 8;
const FIRST_BOX_TYPES = ["ftyp", "styp", "moov", "mdat", "wide", "free", "skip", "pnot"];
const BOX_TYPE_OFFSET = 4;
/** Canon stores a raw photo in video tracks, and low-overhead HEIF has neither tracks nor items. */
const UNSUPPORTED_FILE_TYPES = ["ftypcrx ", "ftypmif3"];

/** A family of formats that share a parser, which tells them apart by content. */
export type ContainerFormat =
  | "aac"
  | "aiff"
  | "amr"
  | "avi"
  | "bmp"
  | "caf"
  | "flac"
  | "gif"
  | "isobmff"
  | "jpeg"
  | "jxl"
  | "matroska"
  | "mp3"
  | "ogg"
  | "pdf"
  | "png"
  | "tiff"
  | "wav"
  | "webp";

/** Returns null unless `header` starts with the magic bytes of a supported format. */
export function detectFormat(header: Uint8Array): ContainerFormat | null {
  if (hasSignature(header, "\xff\xd8\xff")) return "jpeg";
  if (hasSignature(header, PNG_SIGNATURE)) return "png";
  if (hasAnySignature(header, ["GIF87a", "GIF89a"])) return "gif";
  if (hasAnySignature(header, TIFF_SIGNATURES) || hasVendorSignature(header)) return "tiff";
  if (isForm(header, ["RIFF"], ["WEBP"])) return "webp";
  if (isForm(header, WAV_SIGNATURES, ["WAVE"])) return "wav";
  if (isForm(header, ["RIFF"], ["AVI "])) return "avi";
  if (isForm(header, ["FORM"], ["AIFF", "AIFC"])) return "aiff";
  if (hasAnySignature(header, UNSUPPORTED_FILE_TYPES, BOX_TYPE_OFFSET)) return null;
  if (hasAnySignature(header, FIRST_BOX_TYPES, BOX_TYPE_OFFSET)) return "isobmff";
  if (hasSignature(header, "\x1a\x45\xdf\xa3")) return "matroska";
  if (hasSignature(header, "OggS")) return "ogg";
  if (hasSignature(header, "fLaC")) return "flac";
  if (hasSignature(header, "caff\0\x01")) return "caf";
  if (hasSignature(header, "%PDF-")) return "pdf";
  if (hasAnySignature(header, AMR_SIGNATURES)) return "amr";
  if (hasAnySignature(header, JXL_SIGNATURES)) return "jxl";
  return isBmpHeader(header) ? "bmp" : null;
}

/**
 * Identifies a file for which `detectFormat` gives null: MP3 and AAC have no magic bytes, and other
 * data can precede those of a PDF. `isTagged` means that an ID3v2 tag preceded `source`. Throws
 * FileRejectedError for an unsupported format and FormatError for an unknown one.
 */
export async function detectFormatByContent(
  source: ByteSource,
  header: Uint8Array,
  isTagged: boolean,
): Promise<ContainerFormat> {
  const startsWithSyncWord = header[0] === 0xff && (header[1] ?? 0xff) >= 0xe0;
  if (!startsWithSyncWord) {
    const formatName = await findUnsupportedFormatName(source, header);
    // A download script can emit a page of its own before the document.
    const mayBePdf = !isTagged && (formatName === undefined || formatName === "HTML");
    if (mayBePdf && (await isPdfAfterLeadingBytes(source))) return "pdf";
    if (formatName) rejectUnsupportedFormat(formatName);
  }

  const stream = await findFrameStream(source, [parseMpegFrame, parseAdtsFrame], isTagged);
  if (stream) return stream.parseFrame === parseAdtsFrame ? "aac" : "mp3";
  // After a tag: fewer than three frames, or frames without a stated bit rate.
  if (isTagged && (startsWithSyncWord || header.every((byte) => byte === 0))) {
    return parseAdtsFrame(header, 0) ? "aac" : "mp3";
  }
  throw new FormatError(`File of ${source.size} bytes has no known signature and no audio frames`);
}

function hasAnySignature(header: Uint8Array, signatures: string[], offset = 0): boolean {
  return signatures.some((signature) => hasSignature(header, signature, offset));
}

function isForm(header: Uint8Array, signatures: string[], formTypes: string[]): boolean {
  return (
    hasAnySignature(header, formTypes, FORM_TYPE_OFFSET) && hasAnySignature(header, signatures)
  );
}

import type { ByteSource } from "../bytes/ByteSource";
import { decodeLatin1 } from "../bytes/text";
import { FileRejectedError } from "../errors";

/** Patterns for the first kilobyte as Latin-1, by the name that users see. The first match counts. */
const HEADER_PATTERNS = {
  "MPEG-1/2": /^\0{2,}\x01[\xb3\xba]|^RIFF.{4}CDXA/s,
  "MPEG-TS": /^(G.{187}){3}G|^(.{4}G.{187}){4}/s,
  "H.264/H.265": /^\0\0\0?\x01[\x09\x27\x40\x46\x67]/,
  "WMA/WMV": /^\x30\x26\xb2\x75\x8e\x66\xcf\x11/,
  FLV: /^FLV\x01/,
  SWF: /^[CFZ]WS[\x01-\x1f]/,
  RealMedia: /^\.(RMF|ra\xfd)/,
  MXF: /^\x06\x0e\x2b\x34/,
  NUT: /^nut\/multimedia/,
  Y4M: /^YUV4MPEG2/,
  IVF: /^DKIF/,

  "AC-3": /^\x0b\x77/,
  DTS: /^\x7f\xfe\x80\x01/,
  "AAC ADIF": /^ADIF/,
  "AAC LATM": /^\x56[\xe0-\xe7]/,
  SILK: /^\x02?#!SILK/,
  QCP: /^RIFF.{4}QLCM/s,
  AU: /^\.snd/,
  Wave64: /^riff\x2e\x91/,
  RIFX: /^RIFX/,
  WavPack: /^wvpk/,
  "Monkey's Audio": /^MAC .\x0f/s,
  Musepack: /^(MPCK|MP\+)/,
  TTA: /^TTA1/,
  DSD: /^(DSD \x1c|FRM8)/,
  VOC: /^Creative Voice File/,
  MIDI: /^MThd/,

  PSD: /^8BPS/,
  XCF: /^gimp xcf/,
  "JPEG 2000": /^\0\0\0\x0cjP {2}|^\xff\x4f\xff\x51/,
  "JPEG XR": /^II\xbc/,
  "HEIF mif3": /^.{4}ftypmif3/s,
  "Canon CR3": /^.{4}ftypcrx /s,
  "Canon CRW": /^II\x1a\0\0\0HEAPCCDR/,
  "Fujifilm RAF": /^FUJIFILMCCD-RAW/,
  "Sigma X3F": /^FOVb/,
  ICO: /^\0\0\x01\0[\x01-\x20]\0/,
  ICNS: /^icns/,
  OpenEXR: /^v\/1\x01/,
  DDS: /^DDS \x7c/,
  QOI: /^qoif/,
  Netpbm: /^P[1-7]\s+(#|\d+\s+\d|WIDTH)/,
  HTML: /^(\xef\xbb\xbf)?\s*(<\?xml[^>]*>\s*)?<(!doctype html|html)/i,
  SVG: /^(\xef\xbb\xbf)?\s*(?=<).*?<(!doctype )?svg[\s>]/is,

  ZIP: /^PK\x03\x04/,
  RAR: /^Rar!\x1a\x07/,
  "7z": /^7z\xbc\xaf\x27\x1c/,
  gzip: /^\x1f\x8b\x08/,
  tar: /^.{257}ustar/s,
  "DOC/XLS/PPT": /^\xd0\xcf\x11\xe0/,
  RTF: /^\{\\rtf/,
  PostScript: /^%!PS|^\xc5\xd0\xd3\xc6/,
  DjVu: /^AT&TFORM/,
};

/** Patterns for the names of an archive's members, or for the content of its `mimetype` member. */
const ZIP_PATTERNS = {
  DOCX: /word\/(document|settings|styles)\.xml/,
  XLSX: /xl\/(workbook\.xml|worksheets\/)/,
  PPTX: /ppt\/(presentation\.xml|slides\/)/,
  OpenDocument: /mimetypeapplication\/vnd\.oasis\.opendocument/,
  EPUB: /mimetypeapplication\/epub/,
  iWork: /Index\/Document\.iwa/,
};
/** The list of members ends the archive. */
const ZIP_DIRECTORY_LENGTH = 64 * 1024;

export async function findUnsupportedFormatName(
  source: ByteSource,
  header: Uint8Array,
): Promise<string | undefined> {
  const headerText = decodeLatin1(header);
  const formatName = findMatchingName(HEADER_PATTERNS, headerText);
  if (formatName !== "ZIP") return formatName;
  const directoryOffset = Math.max(0, source.size - ZIP_DIRECTORY_LENGTH);
  const directory = await source.readRange(directoryOffset, ZIP_DIRECTORY_LENGTH);
  return findMatchingName(ZIP_PATTERNS, headerText + decodeLatin1(directory)) ?? formatName;
}

export function rejectUnsupportedFormat(formatName: string): never {
  const message = `Format ${formatName} is not supported`;
  throw new FileRejectedError("unsupported_format", message, formatName);
}

function findMatchingName(patterns: Record<string, RegExp>, text: string): string | undefined {
  return Object.entries(patterns).find(([, pattern]) => pattern.test(text))?.[0];
}

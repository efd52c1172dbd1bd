import { crc32, deflateSync } from "node:zlib";

import { buildExif, type ExifTags } from "./buildExif";
import { buildXmp, type XmpProperties } from "./buildXmp";
import { type BytesLike, encodeUint32BE, encodeUtf8, joinBytes } from "./joinBytes";

const OPAQUE_GREY = Uint8Array.of(128, 128, 128, 255);

type TextByKeyword = Record<string, string>;

interface PngOptions {
  width?: number;
  height?: number;
  /** Row-major RGBA. The default is opaque grey. */
  rgba?: Uint8Array;
  /** tEXt chunks, or iTXt where the text is outside Latin-1. */
  text?: TextByKeyword;
  /** zTXt chunks. */
  compressedText?: TextByKeyword;
  textAfterImage?: TextByKeyword;
  exif?: ExifTags;
  xmp?: XmpProperties;
  manifestStore?: Uint8Array;
  /** Written before the image data. */
  chunks?: BytesLike[];
}

/** Builds a decodable 8-bit RGBA PNG. */
export function buildPng(options: PngOptions = {}): Uint8Array {
  const { width = 64, height = 48, exif, xmp, manifestStore } = options;
  const rgba = options.rgba ?? Buffer.alloc(width * height * 4, OPAQUE_GREY);
  return joinBytes(
    "\x89PNG\r\n\x1a\n",
    buildPngChunk("IHDR", encodeUint32BE(width), encodeUint32BE(height), [8, 6, 0, 0, 0]),
    manifestStore ? buildPngChunk("caBX", manifestStore) : [],
    exif ? buildPngChunk("eXIf", buildExif(exif)) : [],
    xmp ? buildPngChunk("iTXt", "XML:com.adobe.xmp\0\0\0\0\0", buildXmp(xmp)) : [],
    ...Object.entries(options.text ?? {}).map(buildTextChunk),
    ...Object.entries(options.compressedText ?? {}).map(buildCompressedTextChunk),
    ...(options.chunks ?? []),
    buildPngChunk("IDAT", deflateSync(buildScanlines(rgba, width, height))),
    ...Object.entries(options.textAfterImage ?? {}).map(buildTextChunk),
    buildPngChunk("IEND"),
  );
}

export function buildPngChunk(type: string, ...parts: BytesLike[]): Uint8Array {
  const typeAndData = joinBytes(type, ...parts);
  return joinBytes(
    encodeUint32BE(typeAndData.length - 4),
    typeAndData,
    encodeUint32BE(crc32(typeAndData)),
  );
}

function buildTextChunk([keyword, text]: [string, string]): Uint8Array {
  return /[^\0-\xff]/.test(text)
    ? buildPngChunk("iTXt", keyword, [0, 0, 0, 0, 0], encodeUtf8(text))
    : buildPngChunk("tEXt", keyword, [0], text);
}

function buildCompressedTextChunk([keyword, text]: [string, string]): Uint8Array {
  return buildPngChunk("zTXt", keyword, [0, 0], deflateSync(joinBytes(text)));
}

/** Prefixes each row with filter type 0. */
function buildScanlines(rgba: Uint8Array, width: number, height: number): Uint8Array {
  const rowLength = width * 4;
  const scanlines = new Uint8Array((rowLength + 1) * height);
  for (let y = 0; y < height; y++) {
    scanlines.set(rgba.subarray(y * rowLength, (y + 1) * rowLength), y * (rowLength + 1) + 1);
  }
  return scanlines;
}

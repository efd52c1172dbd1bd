import { buildExif, type ExifTags } from "./buildExif";
import { buildRiffChunk } from "./buildRiffChunk";
import { buildXmp, type XmpProperties } from "./buildXmp";
import { type BytesLike, encodeUint32LE } from "./joinBytes";

export interface WebpOptions {
  width?: number;
  height?: number;
  exif?: ExifTags;
  xmp?: XmpProperties;
  manifestStore?: Uint8Array;
  chunks?: BytesLike[];
}

/** An extended WebP file without image data. */
export function buildWebp({
  width = 640,
  height = 480,
  exif,
  xmp,
  manifestStore,
  chunks = [],
}: WebpOptions = {}): Uint8Array {
  const canvasSize = [width, height].flatMap((length) => encodeUint32LE(length - 1).slice(0, 3));
  return buildRiffChunk(
    "RIFF",
    "WEBP",
    buildRiffChunk("VP8X", encodeUint32LE(0), canvasSize),
    ...chunks,
    exif ? buildRiffChunk("EXIF", buildExif(exif)) : [],
    xmp ? buildRiffChunk("XMP ", buildXmp(xmp)) : [],
    manifestStore ? buildRiffChunk("C2PA", manifestStore) : [],
  );
}

import { brotliCompressSync } from "node:zlib";

import { buildBox } from "./buildBox";
import { buildExif, type ExifTags } from "./buildExif";
import { buildXmp, type XmpProperties } from "./buildXmp";
import { type BytesLike, joinBytes, uint32BE } from "./joinBytes";

const CODESTREAM_LENGTH = 64;
const FIRST_PART_LENGTH = 4;
const LAST_PART_FLAG = 0x80000000;

interface CodestreamOptions {
  width?: number;
  height?: number;
  orientation?: number;
}

interface JxlOptions extends CodestreamOptions {
  exif?: ExifTags;
  xmp?: XmpProperties;
  /** Stores EXIF and XMP in `brob` boxes. */
  isCompressed?: boolean;
  manifestStore?: Uint8Array;
  /** Written after the other metadata boxes. */
  boxes?: BytesLike[];
}

/** A container whose metadata lies between two parts of the codestream, as libjxl writes it. */
export function buildJxl(options: JxlOptions = {}): Uint8Array {
  const { exif, xmp, isCompressed, manifestStore = [], boxes = [] } = options;
  const buildMetadataBox = (type: string, data: Uint8Array) =>
    isCompressed ? buildBox("brob", type, brotliCompressSync(data)) : buildBox(type, data);
  const codestream = buildJxlCodestream(options);
  return joinBytes(
    buildBox("JXL ", "\r\n\x87\n"),
    buildBox("ftyp", "jxl ", uint32BE(0), "jxl "),
    buildBox("jxlp", uint32BE(0), codestream.subarray(0, FIRST_PART_LENGTH)),
    exif ? buildMetadataBox("Exif", joinBytes(uint32BE(0), buildExif(exif))) : [],
    xmp ? buildMetadataBox("xml ", buildXmp(xmp)) : [],
    manifestStore,
    ...boxes,
    buildBox("jxlp", uint32BE(LAST_PART_FLAG + 1), codestream.subarray(FIRST_PART_LENGTH)),
  );
}

/** The size and the orientation, followed by zeros in place of the image. */
export function buildJxlCodestream({
  width = 640,
  height = 481,
  orientation = 1,
}: CodestreamOptions = {}): Uint8Array {
  // Each field is a value and its bit count. The selector 1 means a dimension of 13 bits.
  const heightFields = [
    [0, 1],
    [1, 2],
    [height - 1, 13],
  ];
  const widthFields = [
    [0, 3],
    [1, 2],
    [width - 1, 13],
  ];
  const orientationFields = [
    [0, 1],
    [1, 1],
    [orientation - 1, 3],
  ];
  const bytes = Buffer.alloc(CODESTREAM_LENGTH);
  const packedFields = [...heightFields, ...widthFields, ...orientationFields].reduceRight(
    (laterBits, [value = 0, bitCount = 0]) => laterBits * 2 ** bitCount + value,
    0,
  );
  bytes.writeUIntLE(packedFields, 0, 6);
  return joinBytes("\xff\x0a", bytes);
}

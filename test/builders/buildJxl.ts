import { brotliCompressSync } from "node:zlib";

import { buildBox } from "./buildBox";
import { buildExif, type ExifTags } from "./buildExif";
import { buildXmp, type XmpProperties } from "./buildXmp";
import { type BytesLike, encodeUint32BE, joinBytes } from "./joinBytes";

const SECTION_LENGTH = 64;
const FIRST_PART_LENGTH = 4;
const LAST_PART_FLAG = 0x80000000;

interface CodestreamOptions {
  /** Each side is at most 256, so that the frame has one section. */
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
    buildBox("ftyp", "jxl ", encodeUint32BE(0), "jxl "),
    buildBox("jxlp", encodeUint32BE(0), codestream.subarray(0, FIRST_PART_LENGTH)),
    exif ? buildMetadataBox("Exif", joinBytes(encodeUint32BE(0), buildExif(exif))) : [],
    xmp ? buildMetadataBox("xml ", buildXmp(xmp)) : [],
    manifestStore,
    ...boxes,
    buildBox("jxlp", encodeUint32BE(LAST_PART_FLAG + 1), codestream.subarray(FIRST_PART_LENGTH)),
  );
}

/** The headers of an 8-bit sRGB image, with zeros in place of its only section. */
export function buildJxlCodestream({
  width = 200,
  height = 151,
  orientation = 1,
}: CodestreamOptions = {}): Uint8Array {
  const size = `0 00 ${toBits(height - 1, 9)} 000 00 ${toBits(width - 1, 9)}`;
  const imageMetadata = `0 1 ${toBits(orientation - 1, 3)} 000 000 1 00 1 1 1 00 1`;
  const [frameHeader, sectionTable] = ["1 0", `00 ${toBits(SECTION_LENGTH, 10)}`];
  const headers = [size + imageMetadata, frameHeader, sectionTable].map(packBits);
  return joinBytes("\xff\x0a", ...headers, new Uint8Array(SECTION_LENGTH));
}

/** Least significant bit first. */
function toBits(value: number, bitCount: number): string {
  return Array.from({ length: bitCount }, (_, index) => (value >> index) & 1).join("");
}

/** Spaces in `bits` separate fields. The result is padded to whole bytes. */
function packBits(bits: string): number[] {
  const groups = bits.replaceAll(" ", "").match(/.{1,8}/g) ?? [];
  return groups.map((group) => parseInt([...group].reverse().join(""), 2));
}

import { buildExif, type ExifTags } from "./buildExif";
import { buildIptcResource, type IptcDatasets } from "./buildIptc";
import { buildXmp, type XmpProperties } from "./buildXmp";
import { type BytesLike, encodeUint16BE, encodeUint32BE, encodeUtf8, joinBytes } from "./joinBytes";

const MARKERS = {
  SOF0: 0xc0,
  DHT: 0xc4,
  SOS: 0xda,
  DQT: 0xdb,
  APP1: 0xe1,
  APP9: 0xe9,
  APP11: 0xeb,
  APP13: 0xed,
  COM: 0xfe,
};
const BOX_HEADER_SIZE = 8;
const JUMBF_PART_SIZE = 64_000;

interface JpegOptions {
  width?: number;
  height?: number;
  exif?: ExifTags;
  xmp?: XmpProperties;
  iptc?: IptcDatasets;
  comment?: string;
  manifestStore?: Uint8Array;
  /** Written after the other metadata segments. */
  segments?: BytesLike[];
  /** Replaces the entropy-coded data. */
  scanData?: BytesLike;
  /** Written after EOI. */
  trailer?: BytesLike;
}

/** Builds a decodable, uniformly grey baseline JPEG. */
export function buildJpeg(options: JpegOptions = {}): Uint8Array {
  const { width = 64, height = 48, exif, xmp, iptc, comment, manifestStore } = options;
  const singleCodeTable = [1, ...new Array(15).fill(0), 0];
  // Each 8 × 8 block takes two zero bits: no DC difference, then end of block.
  const blockCount = Math.ceil(width / 8) * Math.ceil(height / 8);
  return joinBytes(
    [0xff, 0xd8],
    exif ? buildJpegSegment("APP1", "Exif\0\0", buildExif(exif)) : [],
    xmp ? buildJpegSegment("APP1", "http://ns.adobe.com/xap/1.0/\0", buildXmp(xmp)) : [],
    manifestStore ? buildJumbfSegments(manifestStore) : [],
    iptc ? buildJpegSegment("APP13", "Photoshop 3.0\0", buildIptcResource(iptc)) : [],
    comment ? buildJpegSegment("COM", encodeUtf8(comment)) : [],
    ...(options.segments ?? []),
    buildJpegSegment("DQT", [0], new Uint8Array(64).fill(1)),
    buildJpegSegment("SOF0", [8], encodeUint16BE(height), encodeUint16BE(width), [1, 1, 0x11, 0]),
    buildJpegSegment("DHT", [0x00], singleCodeTable, [0x10], singleCodeTable),
    buildJpegSegment("SOS", [1, 1, 0, 0, 63, 0]),
    options.scanData ?? new Uint8Array(Math.ceil(blockCount / 4)),
    [0xff, 0xd9],
    options.trailer ?? [],
  );
}

export function buildJpegSegment(name: keyof typeof MARKERS, ...parts: BytesLike[]): Uint8Array {
  const payload = joinBytes(...parts);
  return joinBytes([0xff, MARKERS[name]], encodeUint16BE(payload.length + 2), payload);
}

/** Splits a JUMBF box into APP11 segments, each of which repeats the box header. */
export function buildJumbfSegments(box: Uint8Array, instanceNumber = 1): Uint8Array {
  const boxHeader = box.subarray(0, BOX_HEADER_SIZE);
  const segments: Uint8Array[] = [];
  for (let offset = BOX_HEADER_SIZE; offset < box.length; offset += JUMBF_PART_SIZE) {
    const header = joinBytes(
      "JP",
      encodeUint16BE(instanceNumber),
      encodeUint32BE(segments.length + 1),
    );
    const part = box.subarray(offset, offset + JUMBF_PART_SIZE);
    segments.push(buildJpegSegment("APP11", header, boxHeader, part));
  }
  return joinBytes(...segments);
}

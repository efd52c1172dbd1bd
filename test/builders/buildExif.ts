import {
  encodeUint16BE,
  encodeUint16LE,
  encodeUint32BE,
  encodeUint32LE,
  encodeUtf8,
  joinBytes,
} from "./joinBytes";

const TAG_NUMBERS = {
  ImageWidth: 0x0100,
  ImageLength: 0x0101,
  PhotometricInterpretation: 0x0106,
  DocumentName: 0x010d,
  ImageDescription: 0x010e,
  Make: 0x010f,
  Model: 0x0110,
  StripOffsets: 0x0111,
  Orientation: 0x0112,
  StripByteCounts: 0x0117,
  Software: 0x0131,
  DateTime: 0x0132,
  Artist: 0x013b,
  SubIFDs: 0x014a,
  XMP: 0x02bc,
  Copyright: 0x8298,
  IPTC: 0x83bb,
  ExifIFD: 0x8769,
  UserComment: 0x9286,
  XPTitle: 0x9c9b,
  XPComment: 0x9c9c,
  PixelXDimension: 0xa002,
  PixelYDimension: 0xa003,
  DNGVersion: 0xc612,
  C2PA: 0xcd41,
};
const ASCII_TYPE = 2;
const LONG_TYPE = 4;
const UNDEFINED_TYPE = 7;
const HEADER_SIZE = 8;
const ENTRY_SIZE = 12;

/** A string is ASCII, a number LONG and bytes UNDEFINED. A nested record is a directory. */
export type ExifTags = {
  [Name in keyof typeof TAG_NUMBERS]?: string | number | Uint8Array | ExifTags;
} & {
  /** The next directory of the chain, or a raw offset. */
  nextIfd?: ExifTags | number;
};

export const CAMERA_EXIF = {
  Make: "Canon",
  Model: "Canon EOS R6",
  DateTime: "2026:05:17 10:24:00",
};

/** Builds an EXIF block without JPEG's header. UserComment goes into the EXIF IFD. */
export function buildExif({ UserComment, ...tags }: ExifTags): Uint8Array {
  if (UserComment === undefined) return buildTiff(tags);
  const comment =
    typeof UserComment === "string"
      ? joinBytes("ASCII\0\0\0", encodeUtf8(UserComment))
      : UserComment;
  return buildTiff({ ...tags, ExifIFD: { UserComment: comment } });
}

/** Builds a TIFF structure whose first directory holds exactly `tags`. */
export function buildTiff(
  tags: ExifTags,
  byteOrder: "II" | "MM" = "MM",
  vendorHeader = "",
): Uint8Array {
  const encodeUint16 = byteOrder === "II" ? encodeUint16LE : encodeUint16BE;
  const encodeUint32 = byteOrder === "II" ? encodeUint32LE : encodeUint32BE;

  function buildIfd({ nextIfd = 0, ...ifdTags }: ExifTags, ifdOffset: number): Uint8Array {
    const entryCount = Object.keys(ifdTags).length;
    const dataOffset = ifdOffset + 2 + entryCount * ENTRY_SIZE + 4;
    let data = joinBytes();

    function appendData(value: Uint8Array | ExifTags) {
      const offset = dataOffset + data.length;
      data = joinBytes(data, value instanceof Uint8Array ? value : buildIfd(value, offset));
      return encodeUint32(offset);
    }

    function encodeLong(value: number | ExifTags) {
      return typeof value === "number" ? encodeUint32(value) : appendData(value);
    }

    function encodeBytes(type: number, bytes: Uint8Array) {
      const value =
        bytes.length > 4 ? appendData(bytes) : joinBytes(bytes, encodeUint32(0)).slice(0, 4);
      return joinBytes(encodeUint16(type), encodeUint32(bytes.length), value);
    }

    function encodeValue(value: string | number | Uint8Array | ExifTags) {
      if (typeof value === "string") return encodeBytes(ASCII_TYPE, encodeUtf8(`${value}\0`));
      if (value instanceof Uint8Array) return encodeBytes(UNDEFINED_TYPE, value);
      return joinBytes(encodeUint16(LONG_TYPE), encodeUint32(1), encodeLong(value));
    }

    const entries = Object.entries(ifdTags).map(([name, value]) =>
      joinBytes(encodeUint16(TAG_NUMBERS[name as keyof typeof TAG_NUMBERS]), encodeValue(value)),
    );
    const nextIfdPointer = encodeLong(nextIfd);
    return joinBytes(encodeUint16(entryCount), ...entries, nextIfdPointer, data);
  }

  const ifdOffset = HEADER_SIZE + vendorHeader.length;
  return joinBytes(
    byteOrder,
    encodeUint16(42),
    encodeUint32(ifdOffset),
    vendorHeader,
    buildIfd(tags, ifdOffset),
  );
}

import { decodeHex } from "../../bytes/decodeHex";
import { hasSignature } from "../../bytes/hasSignature";
import { decodeLatin1 } from "../../bytes/text";
import type { MetadataField } from "../../MediaMetadata";
import { readExifFields } from "../../metadata/exif/readExifFields";
import { readPhotoshopFields } from "../../metadata/iptc/readPhotoshopFields";
import { readXmpFields, XMP_SIGNATURE } from "../../metadata/xmp/readXmpFields";

/** A line with the profile's name, which may be empty, and a line with its length. */
const PROFILE_HEADER_PATTERN = /^\n?[^\n]*\n *\d+\n/;

/** Reads a block that ImageMagick or Exiv2 stored as hexadecimal text. */
export function readRawProfileFields(profileType: string, textBytes: Uint8Array): MetadataField[] {
  switch (profileType.toLowerCase()) {
    case "exif":
    case "app1": {
      const bytes = decodeProfile(textBytes);
      return hasSignature(bytes, XMP_SIGNATURE) ? readXmpFields(bytes) : readExifFields(bytes);
    }
    case "xmp":
      return readXmpFields(decodeProfile(textBytes));
    case "iptc":
    case "8bim":
      return readPhotoshopFields(decodeProfile(textBytes));
    default:
      return [];
  }
}

function decodeProfile(textBytes: Uint8Array): Uint8Array {
  return decodeHex(decodeLatin1(textBytes).replace(PROFILE_HEADER_PATTERN, ""));
}

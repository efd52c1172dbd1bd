import { decodeHex, hasSignature } from "../../bytes/byteArrays";
import { ByteReader } from "../../bytes/ByteReader";
import { inflateZlib } from "../../bytes/inflate";
import { decodeLatin1, decodeUtf8 } from "../../bytes/text";
import type { Budget } from "../../limits";
import type { FieldRole } from "../../MediaMetadata";
import { collectExif } from "../../metadata/exif/collectExif";
import { createTextFields } from "../../metadata/fields";
import { collectIptc } from "../../metadata/iptc/collectIptc";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { isSourceTypeName } from "../../metadata/tagRoles";
import { collectXmp, XMP_SIGNATURE } from "../../metadata/xmp/collectXmp";

/** `comf` is a private chunk of animated files that has the layout of `tEXt`. */
export const TEXT_CHUNK_TYPES = ["tEXt", "zTXt", "iTXt", "comf"];
const XMP_KEYWORD = "XML:com.adobe.xmp";
const RAW_PROFILE_PREFIX = "Raw profile type ";
/** A line with the profile's name, which may be empty, and a line with its length. */
const PROFILE_HEADER_PATTERN = /^\n?[^\n]*\n *\d+\n/;
const PROFILE_COLLECTORS = new Map([
  ["exif", collectExif],
  ["app1", collectExif],
  ["xmp", collectXmp],
  ["iptc", collectIptc],
  ["8bim", collectIptc],
]);

/** Keyed by lower-case keyword. ImageMagick copies EXIF tags to keywords that start `exif:`. */
const ROLES = new Map<string, FieldRole>([
  ["software", "software"],
  ["exif:software", "software"],
  ["make", "cameraMake"],
  ["exif:make", "cameraMake"],
  ["exif:model", "cameraModel"],
  ["artist", "creator"],
  ["author", "creator"],
  ["copyright", "credit"],
  ["source", "credit"],
  ["title", "title"],
  ["description", "caption"],
  ["comment", "comment"],
]);

export function collectTextChunk(
  type: string,
  data: Uint8Array,
  collector: MetadataCollector,
): void {
  const reader = new ByteReader(data);
  const key = decodeLatin1(reader.readNullTerminatedBytes());
  const textBytes = readTextBytes(type, reader, collector.decompressionBudget);

  if (key === XMP_KEYWORD) {
    collectXmp(textBytes, collector);
  } else if (key.startsWith(RAW_PROFILE_PREFIX)) {
    collectRawProfile(key.slice(RAW_PROFILE_PREFIX.length), textBytes, collector);
  } else {
    const block = `PNG ${type}`;
    const role = ROLES.get(key.toLowerCase()) ?? (isSourceTypeName(key) ? "sourceType" : "other");
    const text = type === "iTXt" ? decodeUtf8(textBytes) : decodeLatin1(textBytes);
    collector.addFields(block, createTextFields({ source: "exif", block, key, role }, text));
  }
}

/** Collects a block that ImageMagick or Exiv2 stored as hexadecimal text. */
function collectRawProfile(
  profileType: string,
  textBytes: Uint8Array,
  collector: MetadataCollector,
): void {
  const collectProfile = PROFILE_COLLECTORS.get(profileType.toLowerCase());
  if (!collectProfile) return;
  const bytes = decodeHex(decodeLatin1(textBytes).replace(PROFILE_HEADER_PATTERN, ""));
  if (hasSignature(bytes, XMP_SIGNATURE)) collectXmp(bytes, collector);
  else collectProfile(bytes, collector);
}

function readTextBytes(type: string, reader: ByteReader, budget: Budget): Uint8Array {
  if (type === "zTXt") {
    reader.skipBytes(1); // Compression method
    return inflateZlib(reader.readRemainingBytes(), budget.createBlockBudget());
  }
  if (type === "iTXt") {
    const isCompressed = reader.readUint8() === 1;
    reader.skipBytes(1); // Compression method
    reader.readNullTerminatedBytes(); // Language tag
    reader.readNullTerminatedBytes(); // Translated keyword
    if (isCompressed) return inflateZlib(reader.readRemainingBytes(), budget.createBlockBudget());
  }
  return reader.readRemainingBytes();
}

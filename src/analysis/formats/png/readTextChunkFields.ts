import type { ByteBudget } from "../../bytes/ByteBudget";
import { ByteReader } from "../../bytes/ByteReader";
import { inflateZlib } from "../../bytes/inflate";
import { decodeLatin1, decodeUtf8 } from "../../bytes/text";
import type { FieldRole, MetadataField } from "../../MediaMetadata";
import { createTextFields } from "../../metadata/createTextFields";
import { readXmpFields } from "../../metadata/xmp/readXmpFields";
import { readRawProfileFields } from "./readRawProfileFields";

/** `comf` is a private chunk of animated files that has the layout of `tEXt`. */
export const TEXT_CHUNK_TYPES = ["tEXt", "zTXt", "iTXt", "comf"];
const XMP_KEYWORD = "XML:com.adobe.xmp";
const RAW_PROFILE_PREFIX = "Raw profile type ";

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

export function readTextChunkFields(
  type: string,
  data: Uint8Array,
  inflateBudget: ByteBudget,
): MetadataField[] {
  const reader = new ByteReader(data);
  const key = decodeLatin1(reader.readNullTerminatedBytes());
  const textBytes = readTextBytes(type, reader, inflateBudget);

  if (key === XMP_KEYWORD) return readXmpFields(textBytes);
  if (key.startsWith(RAW_PROFILE_PREFIX)) {
    return readRawProfileFields(key.slice(RAW_PROFILE_PREFIX.length), textBytes);
  }
  const role = ROLES.get(key.toLowerCase()) ?? "other";
  const text = type === "iTXt" ? decodeUtf8(textBytes) : decodeLatin1(textBytes);
  return createTextFields({ source: "exif", block: `PNG ${type}`, key, role }, text);
}

function readTextBytes(type: string, reader: ByteReader, inflateBudget: ByteBudget): Uint8Array {
  if (type === "zTXt") {
    reader.skipBytes(1); // Compression method
    return inflateZlib(reader.readRemainingBytes(), inflateBudget);
  }
  if (type === "iTXt") {
    const isCompressed = reader.readUint8() === 1;
    reader.skipBytes(1); // Compression method
    reader.readNullTerminatedBytes(); // Language tag
    reader.readNullTerminatedBytes(); // Translated keyword
    if (isCompressed) return inflateZlib(reader.readRemainingBytes(), inflateBudget);
  }
  return reader.readRemainingBytes();
}

import { ByteReader } from "../bytes/ByteReader";
import type { ByteRange } from "../bytes/ByteSource";
import { decodeLatin1 } from "../bytes/text";
import type { FieldRole, MetadataField } from "../MediaMetadata";
import { getTagRole } from "./tagRoles";

const PADDING_PATTERN = /\0+/g;

/** A text with more values stays one field. */
const MAX_VALUE_COUNT = 1000;
const SEPARATOR_PATTERN = /\0+/g;

/** Returns one field whose value is `text` without padding, or none if `text` is blank. */
export function createTextFields(
  { source, block, key, role }: Omit<MetadataField, "value">,
  text: string,
): MetadataField[] {
  const value = (text.includes("\0") ? text.replace(PADDING_PATTERN, " ") : text).trim();
  return value ? [{ source, block, key, role, value }] : [];
}

/** Returns one field for each non-blank value. In every tag format, NUL separates or pads values. */
export function createTagFields(
  block: string,
  key: string,
  text: string,
  role: FieldRole = getTagRole(key),
): MetadataField[] {
  const fields: MetadataField[] = [];
  for (const paddedValue of splitValues(text)) {
    const value = paddedValue.trim();
    if (value) fields.push({ source: "media_tag", block, key, role, value });
  }
  return fields;
}

function splitValues(text: string): string[] {
  const values = text.split("\0", MAX_VALUE_COUNT + 1);
  return values.length > MAX_VALUE_COUNT ? [text.replace(SEPARATOR_PATTERN, "\n")] : values;
}

/** Reads the text at each range of `layout`, up to its first NUL. */
export function readFixedWidthFields(
  bytes: Uint8Array,
  block: string,
  layout: Record<string, ByteRange>,
): MetadataField[] {
  return Object.entries(layout).flatMap(([key, { offset, length }]) => {
    const reader = new ByteReader(bytes.subarray(offset, offset + length));
    return createTagFields(block, key, decodeLatin1(reader.readNullTerminatedBytes()));
  });
}

import type { FieldRole, MetadataField } from "../../MediaMetadata";
import { getTagRole } from "./getTagRole";

/** A text with more values stays one field. */
const MAX_VALUE_COUNT = 1000;
const SEPARATOR_PATTERN = /\0+/g;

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

import type { FieldRole, MetadataField } from "../../MediaMetadata";
import { getTagRole } from "./getTagRole";

const MAX_VALUE_COUNT = 1000;

/** Returns one field for each non-blank value. In every tag format, NUL separates or pads values. */
export function createTagFields(
  block: string,
  key: string,
  text: string,
  role: FieldRole = getTagRole(key),
): MetadataField[] {
  const fields: MetadataField[] = [];
  for (const paddedValue of text.split("\0", MAX_VALUE_COUNT)) {
    const value = paddedValue.trim();
    if (value) fields.push({ source: "media_tag", block, key, role, value });
  }
  return fields;
}

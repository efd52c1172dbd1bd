import type { MetadataField } from "../MediaMetadata";

const PADDING_PATTERN = /\0+/g;

/** Returns one field whose value is `text` without padding, or none if `text` is blank. */
export function createTextFields(
  { source, block, key, role }: Omit<MetadataField, "value">,
  text: string,
): MetadataField[] {
  const value = (text.includes("\0") ? text.replace(PADDING_PATTERN, " ") : text).trim();
  return value ? [{ source, block, key, role, value }] : [];
}

import type { MetadataField } from "../MediaMetadata";

/** Returns one field whose value is `text` without padding, or none if `text` is blank. */
export function createTextFields(
  { source, block, key, role }: Omit<MetadataField, "value">,
  text: string,
): MetadataField[] {
  const value = text.replaceAll("\0", " ").trim();
  return value ? [{ source, block, key, role, value }] : [];
}

import type { MetadataField } from "../MediaMetadata";

const CONTENT_PATTERN = /[^\0\s]/;

/** Returns one field whose value is `text` without padding, or none if `text` is blank. */
export function createTextFields(
  { source, block, key, role }: Omit<MetadataField, "value">,
  text: string,
): MetadataField[] {
  // Cameras fill an unused UserComment with hundreds of NULs, which are slow to replace.
  if (!CONTENT_PATTERN.test(text)) return [];
  return [{ source, block, key, role, value: text.replaceAll("\0", " ").trim() }];
}

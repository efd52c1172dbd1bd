import type { MetadataField } from "../../MediaMetadata";

export function createField(properties: Partial<MetadataField>): MetadataField {
  return { source: "exif", block: "EXIF", key: "Text", role: "other", value: "", ...properties };
}

import type { Evidence } from "../../Evidence";

export function buildEvidence(properties: Partial<Evidence>): Evidence {
  return {
    source: "exif",
    kind: "indication",
    strength: "strong",
    field: "EXIF › Software",
    value: "Example",
    detectorName: null,
    finding: "generator_tag",
    ...properties,
  };
}

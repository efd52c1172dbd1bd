import type { Evidence } from "../../Evidence";

export function createPayloadEvidence(
  details: Pick<Evidence, "field" | "value" | "detectorName">,
): Evidence {
  return {
    source: "invisible_watermark",
    kind: "indication",
    strength: "strong",
    finding: "watermark_payload",
    ...details,
  };
}

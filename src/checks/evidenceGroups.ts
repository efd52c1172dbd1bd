import type { Evidence, EvidenceSource } from "../analysis/Evidence";
import type { Check } from "./Check";

export const EVIDENCE_GROUPS = [
  "credentials",
  "metadata",
  "dimensions",
  "mediaTags",
  "pixels",
] as const;

export type EvidenceGroup = (typeof EVIDENCE_GROUPS)[number];

const GROUP_BY_SOURCE: Record<EvidenceSource, EvidenceGroup> = {
  c2pa: "credentials",
  aigc_label: "metadata",
  exif: "metadata",
  xmp: "metadata",
  missing_camera: "metadata",
  dimensions: "dimensions",
  media_tag: "mediaTags",
  frequency: "pixels",
  invisible_watermark: "pixels",
  visible_watermark: "pixels",
};

export function listGroupEvidence(check: Check, group: EvidenceGroup): Evidence[] {
  return check.evidence.filter((evidence) => GROUP_BY_SOURCE[evidence.source] === group);
}

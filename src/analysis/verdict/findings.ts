import type { ReasonKey } from "../Analysis";
import type { Evidence, Finding } from "../Evidence";

/** In the order of the report. */
export const EVIDENCE_GROUPS = [
  "credentials",
  "metadata",
  "dimensions",
  "mediaTags",
  "pixels",
] as const;

export type EvidenceGroup = (typeof EVIDENCE_GROUPS)[number];

interface FindingDefinition {
  /** Orders items of equal kind and strength. 0 is first. */
  rank: number;
  /** `getEvidenceGroup` overrides it for a field of a manifest or a media tag. */
  group: EvidenceGroup;
  /** The reason for an indication. That for a proof depends on its source and its involvement. */
  reasonKey: ReasonKey;
  /** True if the value is our own measurement, false if it is text from the file. */
  isMeasured: boolean;
}

export const FINDINGS: Record<Finding, FindingDefinition> = {
  credentials_invalid: {
    rank: 0,
    group: "credentials",
    reasonKey: "credentials_invalid",
    isMeasured: true,
  },
  credentials_changed: {
    rank: 1,
    group: "credentials",
    reasonKey: "credentials_changed",
    isMeasured: true,
  },
  ai_declaration: {
    rank: 2,
    group: "metadata",
    reasonKey: "metadata_suggests",
    isMeasured: false,
  },
  aigc_label: {
    rank: 3,
    group: "metadata",
    reasonKey: "label_suggests",
    isMeasured: false,
  },
  generator_tag: {
    rank: 4,
    group: "metadata",
    reasonKey: "metadata_suggests",
    isMeasured: false,
  },
  generation_parameters: {
    rank: 5,
    group: "metadata",
    reasonKey: "metadata_suggests",
    isMeasured: false,
  },
  watermark_payload: {
    rank: 6,
    group: "pixels",
    reasonKey: "invisible_watermark",
    isMeasured: false,
  },
  visible_mark: {
    rank: 7,
    group: "pixels",
    reasonKey: "visible_watermark",
    isMeasured: true,
  },
  watermark_pattern: {
    rank: 8,
    group: "pixels",
    reasonKey: "invisible_watermark",
    isMeasured: true,
  },
  decoder_fingerprint: {
    rank: 9,
    group: "pixels",
    reasonKey: "pixel_statistics",
    isMeasured: true,
  },
  generator_credit: {
    rank: 10,
    group: "metadata",
    reasonKey: "metadata_suggests",
    isMeasured: false,
  },
  spectrum_peaks: {
    rank: 11,
    group: "pixels",
    reasonKey: "pixel_statistics",
    isMeasured: true,
  },
  texture_statistics: {
    rank: 12,
    group: "pixels",
    reasonKey: "pixel_statistics",
    isMeasured: true,
  },
  learned_appearance: {
    rank: 13,
    group: "pixels",
    reasonKey: "pixel_statistics",
    isMeasured: true,
  },
  generator_size: {
    rank: 14,
    group: "dimensions",
    reasonKey: "generator_size",
    isMeasured: true,
  },
  generator_length: {
    rank: 15,
    group: "dimensions",
    reasonKey: "generator_length",
    isMeasured: true,
  },
  missing_camera: {
    rank: 16,
    group: "metadata",
    reasonKey: "missing_camera",
    isMeasured: true,
  },
};

export function getEvidenceGroup({ source, finding }: Evidence): EvidenceGroup {
  if (source === "c2pa") return "credentials";
  return source === "media_tag" ? "mediaTags" : FINDINGS[finding].group;
}

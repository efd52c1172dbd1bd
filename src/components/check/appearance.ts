import type { Verdict } from "../../analysis/Analysis";
import type { Evidence, EvidenceSource, Finding } from "../../analysis/Evidence";
import type { MediaType } from "../../analysis/MediaMetadata";
import type { ColorName } from "../../styles/tokens";
import type { IconName } from "../common/Icon";

export const VERDICTS: Verdict[] = ["ai_generated", "likely_ai", "suspicious", "no_traces"];

export const VERDICT_APPEARANCE: Record<Verdict, { icon: IconName; color: ColorName }> = {
  ai_generated: { icon: "sparkles", color: "verdictAiGenerated" },
  likely_ai: { icon: "alert-circle", color: "verdictLikelyAi" },
  suspicious: { icon: "help-circle", color: "verdictSuspicious" },
  // Never green and never a tick: both read as "authentic".
  no_traces: { icon: "search", color: "verdictNoTraces" },
};

export const MEDIA_ICONS: Record<MediaType, { filled: IconName; outline: IconName }> = {
  image: { filled: "image", outline: "image-outline" },
  video: { filled: "videocam", outline: "videocam-outline" },
  audio: { filled: "musical-notes", outline: "volume-medium-outline" },
  pdf: { filled: "document-text", outline: "document-outline" },
};

const SOURCE_ICONS: Record<EvidenceSource, IconName> = {
  c2pa: "ribbon-outline",
  aigc_label: "pricetag-outline",
  exif: "code-slash-outline",
  xmp: "code-slash-outline",
  media_tag: "pricetags-outline",
  dimensions: "resize-outline",
  missing_camera: "camera-outline",
  frequency: "grid-outline",
  invisible_watermark: "finger-print-outline",
  visible_watermark: "eye-outline",
};

/** These findings differ from the others of their source. */
const FINDING_ICONS: Partial<Record<Finding, IconName>> = {
  generator_length: "timer-outline",
  decoder_fingerprint: "finger-print-outline",
  learned_appearance: "color-palette-outline",
  credentials_changed: "warning-outline",
  credentials_invalid: "warning-outline",
};

export function getEvidenceIcon({ source, finding }: Evidence): IconName {
  return FINDING_ICONS[finding] ?? SOURCE_ICONS[source];
}

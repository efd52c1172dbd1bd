import type { Evidence, EvidenceSource, Finding } from "../../analysis/Evidence";
import type { IconName } from "../common/Icon";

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
  credentials_changed: "warning-outline",
  credentials_invalid: "warning-outline",
};

export function getEvidenceIcon({ source, finding }: Evidence): IconName {
  return FINDING_ICONS[finding] ?? SOURCE_ICONS[source];
}

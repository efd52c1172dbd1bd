import type { Evidence, EvidenceSource } from "../../analysis/Evidence";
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

export function getEvidenceIcon({ source, finding }: Evidence): IconName {
  return finding === "generator_length" ? "timer-outline" : SOURCE_ICONS[source];
}

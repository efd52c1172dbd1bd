import type { Analysis, ReasonKey } from "../Analysis";
import type { Evidence } from "../Evidence";
import type { MediaType } from "../MediaMetadata";

/** Derives the one-line reason from the top-ranked evidence item. */
export function selectReason(
  topItem: Evidence | undefined,
  mediaType: MediaType,
): Pick<Analysis, "reasonKey" | "reasonParams"> {
  if (!topItem) return { reasonKey: "no_traces", reasonParams: { mediaType } };
  const { pageNumber, attachmentName } = topItem;
  return {
    reasonKey: selectReasonKey(topItem),
    reasonParams: {
      mediaType,
      ...(pageNumber !== undefined && { pageNumber }),
      ...(attachmentName !== undefined && { attachmentName }),
    },
  };
}

function selectReasonKey(item: Evidence): ReasonKey {
  const { source, kind, finding, involvement = "made" } = item;
  if (finding === "credentials_changed" || finding === "credentials_invalid") return finding;
  if (item.pageNumber !== undefined || item.attachmentName !== undefined) {
    return kind === "proof" ? "document_contains" : "document_suggests";
  }
  switch (source) {
    case "c2pa":
      return kind === "proof" ? `credentials_${involvement}` : "metadata_suggests";
    case "aigc_label":
      return kind === "proof" ? "label_declares" : "label_suggests";
    case "exif":
    case "xmp":
    case "media_tag":
      if (kind === "indication") return "metadata_suggests";
      return finding === "generation_parameters" ? finding : `metadata_${involvement}`;
    case "frequency":
      return "pixel_statistics";
    case "dimensions":
      return finding === "generator_length" ? finding : "generator_size";
    case "invisible_watermark":
    case "visible_watermark":
    case "missing_camera":
      return source;
  }
}

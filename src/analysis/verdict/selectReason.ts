import type { Analysis, ReasonKey, ReasonParams } from "../Analysis";
import type { CredentialsReport } from "../c2pa/types";
import type { Evidence } from "../Evidence";
import type { MediaType } from "../MediaMetadata";

/** Derives the one-line reason from the top-ranked evidence item. */
export function selectReason(
  topItem: Evidence | undefined,
  mediaType: MediaType,
  credentials: CredentialsReport | null,
): Pick<Analysis, "reasonKey" | "reasonParams"> {
  const reasonParams: ReasonParams = { mediaType };
  if (!topItem) return { reasonKey: "no_traces", reasonParams };

  const { pageNumber, kind } = topItem;
  if (pageNumber !== undefined) {
    return {
      reasonKey: kind === "proof" ? "document_contains" : "document_suggests",
      reasonParams: { mediaType, pageNumber },
    };
  }

  const reasonKey = selectReasonKey(topItem);
  const hasFailedValidation =
    credentials?.signatureStatus === "invalid" || credentials?.bindingStatus === "mismatch";
  if (reasonKey.startsWith("credentials_") && hasFailedValidation) {
    reasonParams.isUnconfirmed = true;
  }
  return { reasonKey, reasonParams };
}

function selectReasonKey({ source, kind, finding, involvement = "made" }: Evidence): ReasonKey {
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
      return "generator_size";
    case "invisible_watermark":
    case "visible_watermark":
    case "missing_camera":
      return source;
  }
}

import type { Analysis, ReasonKey, ReasonParams } from "../Analysis";
import { getCredentialsState } from "../c2pa/credentialsState";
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

  const { source, kind, pageNumber, attachmentName } = topItem;
  if (pageNumber !== undefined) {
    reasonParams.pageNumber = pageNumber;
  } else if (attachmentName !== undefined) {
    reasonParams.attachmentName = attachmentName;
  } else if (source === "c2pa" && kind === "proof" && hasFailedValidation(credentials)) {
    reasonParams.isUnconfirmed = true;
  }
  return { reasonKey: selectReasonKey(topItem), reasonParams };
}

function hasFailedValidation(credentials: CredentialsReport | null): boolean {
  const state = credentials && getCredentialsState(credentials);
  return state === "changed" || state === "invalid";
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

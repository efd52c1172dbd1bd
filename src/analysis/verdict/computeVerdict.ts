import type { Analysis, ReasonKey, Verdict } from "../Analysis";
import { type Evidence, isPixelEvidence } from "../Evidence";
import type { MediaType } from "../MediaMetadata";
import { FINDINGS } from "./findings";

export function computeVerdict(evidence: Evidence[]): Verdict {
  if (evidence.some(isStrongProof)) return "ai_generated";
  const hasStrongItem = evidence.some(({ strength }) => strength === "strong");
  const moderateCount = evidence.filter(({ strength }) => strength === "moderate").length;
  if (hasStrongItem || moderateCount >= 2) return "likely_ai";
  return evidence.length > 0 ? "suspicious" : "no_traces";
}

/** Pixel evidence is never proof, whatever kind a detector gives it. */
function isStrongProof(item: Evidence): boolean {
  return item.kind === "proof" && item.strength === "strong" && !isPixelEvidence(item);
}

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
  const { group, reasonKey } = FINDINGS[finding];
  if (group === "credentials") return reasonKey;
  if (item.pageNumber !== undefined || item.attachmentName !== undefined) {
    return kind === "proof" ? "document_contains" : "document_suggests";
  }
  if (kind === "indication") return reasonKey;
  if (source === "c2pa") return `credentials_${involvement}`;
  if (source === "aigc_label") return "label_declares";
  return finding === "generation_parameters" ? finding : `metadata_${involvement}`;
}

import type { Verdict } from "../Analysis";
import type { Evidence, EvidenceSource } from "../Evidence";

const PIXEL_SOURCES: EvidenceSource[] = ["frequency", "invisible_watermark", "visible_watermark"];

export function computeVerdict(evidence: Evidence[]): Verdict {
  if (evidence.some(isStrongProof)) return "ai_generated";
  const hasStrongItem = evidence.some(({ strength }) => strength === "strong");
  const moderateCount = evidence.filter(({ strength }) => strength === "moderate").length;
  if (hasStrongItem || moderateCount >= 2) return "likely_ai";
  return evidence.length > 0 ? "suspicious" : "no_traces";
}

/** Pixel evidence is never proof, whatever kind a detector gives it. */
function isStrongProof({ kind, strength, source }: Evidence): boolean {
  return kind === "proof" && strength === "strong" && !PIXEL_SOURCES.includes(source);
}

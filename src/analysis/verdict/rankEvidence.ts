import type { AiInvolvement, Evidence, EvidenceKind, EvidenceStrength, Finding } from "../Evidence";
import { FINDINGS } from "./findings";

const KIND_RANKS: Record<EvidenceKind, number> = { proof: 0, indication: 1 };
const STRENGTH_RANKS: Record<EvidenceStrength, number> = { strong: 0, moderate: 1, weak: 2 };
const INVOLVEMENT_RANKS: Record<AiInvolvement, number> = { made: 0, edited: 1, contains: 2 };

/** These all state that a generator had a part in the file. */
const ORIGIN_FINDINGS: Finding[] = ["ai_declaration", "generator_tag", "generator_credit"];

/** Sorts `evidence` by significance and removes the duplicates of more significant items. */
export function rankEvidence(evidence: Evidence[]): Evidence[] {
  const distinctItems: Evidence[] = [];
  for (const item of [...evidence].sort(compareSignificance)) {
    if (!distinctItems.some((earlierItem) => isDuplicate(item, earlierItem)))
      distinctItems.push(item);
  }
  return distinctItems;
}

function compareSignificance(first: Evidence, second: Evidence): number {
  return (
    KIND_RANKS[first.kind] - KIND_RANKS[second.kind] ||
    STRENGTH_RANKS[first.strength] - STRENGTH_RANKS[second.strength] ||
    (first.pageNumber ?? 0) - (second.pageNumber ?? 0) ||
    Number(second.source === "c2pa") - Number(first.source === "c2pa") ||
    FINDINGS[first.finding].rank - FINDINGS[second.finding].rank ||
    INVOLVEMENT_RANKS[first.involvement ?? "made"] - INVOLVEMENT_RANKS[second.involvement ?? "made"]
  );
}

function isDuplicate(item: Evidence, earlierItem: Evidence): boolean {
  const { finding, strength, detectorName } = item;
  const isSameFinding =
    finding === earlierItem.finding ||
    (ORIGIN_FINDINGS.includes(finding) && ORIGIN_FINDINGS.includes(earlierItem.finding));
  // One run of a generator writes its parameters in the formats of several programs, and
  // moderate items of one finding must not add up to Likely AI.
  const namesOtherGenerator =
    strength === "strong" &&
    finding !== "generation_parameters" &&
    detectorName !== null &&
    detectorName !== earlierItem.detectorName;
  return isSameFinding && !namesOtherGenerator;
}

import type { Evidence } from "../analysis/Evidence";
import { type EvidenceGroup, getEvidenceGroup } from "../analysis/verdict/findings";
import type { Check } from "./Check";

export function listGroupEvidence(check: Check, group: EvidenceGroup): Evidence[] {
  return check.evidence.filter((evidence) => getEvidenceGroup(evidence) === group);
}

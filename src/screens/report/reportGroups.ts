import type { TFunction } from "i18next";

import type { CredentialsReport } from "../../analysis/c2pa/types";
import type { Evidence } from "../../analysis/Evidence";
import { EVIDENCE_GROUPS, type EvidenceGroup } from "../../analysis/verdict/findings";
import { type Check, listGroupEvidence } from "../../checks/Check";

export interface ReportGroup {
  name: EvidenceGroup;
  evidence: Evidence[];
  /** Set in the credentials group, which is listed even without evidence. */
  credentials: CredentialsReport | null;
}

/** The groups that have content, in the order of each one's highest-ranked item. */
export function listReportGroups(check: Check): ReportGroup[] {
  function getRank({ evidence: [topEvidence] }: ReportGroup): number {
    return topEvidence ? check.evidence.indexOf(topEvidence) : check.evidence.length;
  }

  return EVIDENCE_GROUPS.map((name) => ({
    name,
    evidence: listGroupEvidence(check, name),
    credentials: name === "credentials" ? check.credentials : null,
  }))
    .filter(({ evidence, credentials }) => evidence.length > 0 || credentials)
    .sort((first, second) => getRank(first) - getRank(second));
}

/** A visible mark is in no field of the file, so its measurement is labelled in the user's words. */
export function formatEvidenceField(t: TFunction, { finding, field }: Evidence): string {
  return finding === "visible_mark" ? t("report.markField") : field;
}

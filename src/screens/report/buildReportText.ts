import type { TFunction } from "i18next";

import type { CredentialsReport } from "../../analysis/c2pa/types";
import type { Evidence } from "../../analysis/Evidence";
import type { Check } from "../../checks/Check";
import { EVIDENCE_GROUPS, listGroupEvidence } from "../../checks/evidenceGroups";
import { listCoverageFacts } from "../../i18n/descriptions/describeCoverage";
import { describeAction, listCredentialsFacts } from "../../i18n/descriptions/describeCredentials";
import { getEvidenceLocation, getEvidenceTitle } from "../../i18n/descriptions/describeEvidence";
import { describeReason } from "../../i18n/descriptions/describeReason";
import type { Fact } from "../../i18n/descriptions/Fact";
import { listCaveats } from "../../i18n/descriptions/listCaveats";
import { formatSingleLine } from "../../i18n/formatting/fileText";
import { listFileFacts } from "./listFileFacts";

/** The whole report as plain text. Text from the file cannot start a line of its own. */
export function buildReportText(t: TFunction, check: Check): string {
  const sections = [
    {
      title: t("report.heading"),
      lines: [t(`verdict.${check.verdict}`), describeReason(t, check), ...listCaveats(t, check)],
    },
    {
      title: t("report.file"),
      lines: [...listFileFacts(t, check).map(formatFact), `SHA-256: ${check.sha256}`],
    },
    ...EVIDENCE_GROUPS.map((group) => ({
      title: t(`report.group.${group}`),
      lines: [
        ...listGroupEvidence(check, group).flatMap((evidence) => listEvidenceLines(t, evidence)),
        ...(group === "credentials" ? listCredentialsLines(t, check.credentials) : []),
      ],
    })),
    { title: t("coverage.title"), lines: listCoverageFacts(t, check).map(formatFact) },
  ];

  return sections
    .filter(({ lines }) => lines.length > 0)
    .map(({ title, lines }) => [title.toUpperCase(), ...lines].join("\n"))
    .join("\n\n");
}

function formatFact({ label, value }: Fact): string {
  return `${label}: ${value}`;
}

function listEvidenceLines(t: TFunction, evidence: Evidence): string[] {
  const attributes = [
    t(`strength.${evidence.strength}`),
    t(`kind.${evidence.kind}`),
    getEvidenceLocation(t, evidence),
  ];
  return [
    `• ${getEvidenceTitle(t, evidence)} (${attributes.filter(Boolean).join(", ")})`,
    `  ${formatSingleLine(`${evidence.field}: ${evidence.value}`)}`,
  ];
}

function listCredentialsLines(t: TFunction, credentials: CredentialsReport | null): string[] {
  if (!credentials) return [];
  const actionLines = credentials.actions.map((action, index) => {
    const { title, detail } = describeAction(t, action);
    return `${index + 1}. ${[title, detail].filter(Boolean).join(" · ")}`;
  });
  return [...actionLines, ...listCredentialsFacts(t, credentials).map(formatFact)];
}

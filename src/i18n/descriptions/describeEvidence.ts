import type { TFunction } from "i18next";

import type { CredentialsReport } from "../../analysis/c2pa/types";
import type { Evidence } from "../../analysis/Evidence";
import type { Check } from "../../checks/Check";
import { formatSingleLine } from "../formatting/fileText";
import { formatDimensions, formatFrameTimes } from "../formatting/quantities";

export function getEvidenceTitle(t: TFunction, evidence: Evidence): string {
  const { detectorName, finding, involvement = "made", kind, source } = evidence;
  if (!detectorName) return t(`evidence.title.${finding}`);

  const tool = formatSingleLine(detectorName);
  if (kind === "proof") return t(`evidence.tool.${involvement}`, { tool });
  if (source === "visible_watermark") return t("evidence.tool.mark", { tool });
  if (source === "invisible_watermark") return t("evidence.tool.pattern", { tool });
  // Many programs share a size or a texture, so naming one generator would overstate it.
  if (source === "dimensions" || source === "frequency") return t(`evidence.title.${finding}`);
  return t("evidence.tool.suggested", { tool });
}

export function getEvidenceSummary(t: TFunction, evidence: Evidence, check: Check): string {
  if (evidence.finding === "generator_size") return formatDimensions(check) ?? "";
  // Each image of a PDF has a manifest of its own, which `check.credentials` may not describe.
  if (evidence.source === "c2pa" && check.credentials && !evidence.pageNumber) {
    return summarizeCredentials(t, check.credentials);
  }
  return t(`evidence.summary.${evidence.finding}`);
}

/** The PDF page or the video frames of the item, if it has any. */
export function getEvidenceLocation(t: TFunction, evidence: Evidence): string | null {
  const { pageNumber, frameTimesSec } = evidence;
  if (pageNumber) return t("evidence.page", { pageNumber });
  if (frameTimesSec) return t("evidence.frames", { times: formatFrameTimes(t, frameTimesSec) });
  return null;
}

function summarizeCredentials(t: TFunction, credentials: CredentialsReport): string {
  const { signatureStatus, bindingStatus, signerStatus, signerName } = credentials;
  if (signatureStatus !== "valid" || bindingStatus === "mismatch") {
    return t("evidence.signed.unconfirmed");
  }
  if (signerStatus !== "trusted" || !signerName) return t("evidence.signed.unverified");
  const signer = formatSingleLine(signerName);
  return t(`evidence.signed.${bindingStatus === "match" ? "unchanged" : "trusted"}`, { signer });
}

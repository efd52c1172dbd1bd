import type { TFunction } from "i18next";

import { getCredentialsState } from "../../analysis/c2pa/credentialsState";
import type { Evidence, Finding } from "../../analysis/Evidence";
import type { Check } from "../../checks/Check";
import {
  findChatAppName,
  getCopyKind,
  isScreenshot,
  isVoiceNote,
  type CopyKind,
} from "../../checks/copyKinds";
import { listUnreadParts } from "./describeCoverage";
import { describeDocumentPart } from "./describeCredentials";
import {
  findDeclaringCredentials,
  getStatement,
  getToolName,
  isInDocumentPart,
} from "./describeEvidence";

const CREDENTIALS_FAILURES: Finding[] = ["credentials_changed", "credentials_invalid"];

interface ResultDescription {
  headline: string;
  /** The limits that must accompany the headline wherever it is shown. */
  caveat: string;
}

export function describeResult(t: TFunction, check: Check): ResultDescription {
  const evidence = findLeadingEvidence(check);
  if (!evidence) return describeNoTraces(t, check);
  if (evidence.finding === "missing_camera" && getCopyKind(check))
    return describeStrippedCopy(t, check);

  const { headline, caveat } = describeFinding(t, evidence, check);
  const isAudio = check.mediaType === "audio";
  return { headline, caveat: isAudio ? joinSentences(t, caveat, t("caveat.audio")) : caveat };
}

/** Under Suspicious, failed credentials matter more than any other item, whatever its strength. */
function findLeadingEvidence({ verdict, evidence }: Check): Evidence | undefined {
  const failure = evidence.find(({ finding }) => CREDENTIALS_FAILURES.includes(finding));
  return verdict === "suspicious" && failure ? failure : evidence[0];
}

function describeFinding(t: TFunction, evidence: Evidence, check: Check): ResultDescription {
  const subject = isInDocumentPart(evidence)
    ? describeDocumentPart(t, evidence)
    : describeFile(t, check);
  const tool = getToolName(evidence) ?? t("headline.unknownTool");

  const credentials = findDeclaringCredentials(evidence, check);
  const state = credentials && getCredentialsState(credentials);
  if (state === "changed" || state === "invalid") {
    return {
      headline: t("headline.declared", { subject, tool }),
      caveat: t(`caveat.unconfirmed.${state}`),
    };
  }

  return {
    headline: t(`headline.${getStatement(evidence)}`, { subject, tool }),
    caveat:
      evidence.kind === "proof"
        ? getProofCaveat(t, evidence)
        : getIndicationCaveat(t, evidence, check, tool),
  };
}

function getProofCaveat(t: TFunction, evidence: Evidence): string {
  if (evidence.involvement === "edited") return t("caveat.edited");
  if (evidence.involvement === "contains" || isInDocumentPart(evidence)) return t("caveat.partial");
  return t(evidence.source === "c2pa" ? "caveat.credentialsSay" : "caveat.tagsSay");
}

function getIndicationCaveat(t: TFunction, evidence: Evidence, check: Check, tool: string): string {
  const statement = getStatement(evidence);
  if (statement === "changed" || statement === "invalid") return t(`caveat.${statement}`);

  const hintKey = statement === "appearance" ? "caveat.impression" : "caveat.hint";
  const weakerKey = check.verdict === "likely_ai" ? "caveat.severalSigns" : hintKey;
  const strength = t(evidence.strength === "strong" ? "caveat.strongSign" : weakerKey);
  if (statement === "pattern" || statement === "fingerprint") {
    return joinSentences(t, strength, t("caveat.ownComparison"));
  }

  const isWatermark = statement === "mark" || statement === "payload";
  return isWatermark && check.mediaType !== "video"
    ? joinSentences(t, strength, t("caveat.alsoEdited", { tool }))
    : joinSentences(t, strength, t("caveat.alsoReal"));
}

function describeNoTraces(t: TFunction, check: Check): ResultDescription {
  const copyKind = getCopyKind(check);
  const headline = getNoTracesHeadline(t, check, copyKind);
  if (check.mediaType === "audio") {
    return { headline, caveat: joinSentences(t, t("caveat.audio"), t("caveat.nothingFound")) };
  }
  if (copyKind === "screenshot" || copyKind === "paste" || copyKind === "video") {
    const caveat = joinSentences(t, t(`caveat.${copyKind}`), t("caveat.nothingFound"));
    return { headline, caveat };
  }
  return { headline, caveat: t("caveat.noTraces") };
}

function getNoTracesHeadline(t: TFunction, check: Check, copyKind: CopyKind | null): string {
  if (copyKind === "screenshot") return t("headline.screenshot");
  const hasLostLocation =
    check.credentials && getCredentialsState(check.credentials) === "location_removed";
  if (copyKind === "paste" || copyKind === "video" || hasLostLocation) return t("headline.copy");
  if (listUnreadParts(t, check).length > 0) return t("headline.noTracesInPart");
  if (copyKind === "untagged_audio")
    return t("headline.untagged", { subject: describeFile(t, check) });
  if (isVoiceNote(check)) return t("headline.copy");
  return t(check.mediaType === "audio" ? "headline.noTracesInTags" : "headline.noTraces");
}

/** Missing camera data makes a copy Suspicious, although copies of real photos lack it too. */
function describeStrippedCopy(t: TFunction, check: Check): ResultDescription {
  if (isScreenshot(check)) {
    const caveat = joinSentences(t, t("caveat.screenshot"), t("caveat.realScreenshots"));
    return { headline: t("headline.screenshot"), caveat };
  }
  const appName = findChatAppName(check);
  const caveat = appName ? t("caveat.chat", { appName }) : t("caveat.stripped");
  return { headline: t("headline.copy"), caveat };
}

function describeFile(t: TFunction, check: Check): string {
  return t(isVoiceNote(check) ? "subject.voiceNote" : `subject.${check.mediaType}`);
}

function joinSentences(t: TFunction, first: string, second: string): string {
  return t("format.sentences", { first, second });
}

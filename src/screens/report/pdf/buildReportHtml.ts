import type { TFunction } from "i18next";
import Mustache from "mustache";

import packageJson from "../../../../package.json";
import { redactCoordinates } from "../../../analysis/details/redactCoordinates";
import type { Evidence, RelativeRect } from "../../../analysis/Evidence";
import type { Check } from "../../../checks/Check";
import {
  getExportedValue,
  isUncroppedScreenshot,
  redactFileText,
} from "../../../checks/exportRules";
import { getMarkRegion, getPictureRegion } from "../../../checks/pictureRegions";
import { buildWaveformPath } from "../../../components/audio/buildWaveformPath";
import { VERDICT_APPEARANCE } from "../../../components/check/appearance";
import { hasCredentialsBanner } from "../../../components/check/CredentialsBanner";
import { listUnexaminedParts } from "../../../i18n/descriptions/describeCoverage";
import {
  describeCredentials,
  describeCredentialsHistory,
  listCredentialsFacts,
} from "../../../i18n/descriptions/describeCredentials";
import { describeEvidence } from "../../../i18n/descriptions/describeEvidence";
import { describeResult } from "../../../i18n/descriptions/describeResult";
import {
  formatCheckName,
  formatSingleLine,
  revealControlCharacters,
} from "../../../i18n/formatting/fileText";
import { formatFrameTimes } from "../../../i18n/formatting/quantities";
import { palettes } from "../../../styles/tokens";
import {
  formatZonedTime,
  getDetailsCaveat,
  listExaminedFacts,
  listFileFacts,
  listOriginFacts,
} from "../reportFacts";
import { formatEvidenceField, listReportGroups, type ReportGroup } from "../reportGroups";
import {
  REPORT_TEMPLATE,
  WAVEFORM_SIZE,
  type EvidenceView,
  type MediaView,
  type ReportView,
  type SectionView,
} from "./reportTemplate";

/** JPEG data: URIs. */
export interface ReportImages {
  /** For a screenshot, only the picture inside it. */
  pictureUri: string;
  closeUpUri: string | null;
}

interface ReportRequest {
  t: TFunction;
  language: string;
  check: Check;
  images: ReportImages | null;
  exportTime: Date;
}

/** Returns a self-contained HTML document. Mustache escapes every value. */
export function buildReportHtml({ t, language, check, images, exportTime }: ReportRequest): string {
  const { credentials, note, verdict } = check;
  const view: ReportView = {
    language,
    documentTitle: t("pdf.title"),
    fileName: formatCheckName(t, check),
    checkTime: t("report.checkedAt", { time: formatZonedTime(t, new Date(check.createdAt)) }),
    verdict: t(`verdict.${verdict}`),
    verdictColor: palettes.light[VERDICT_APPEARANCE[verdict].color],
    ...describeResult(t, check),
    notices: [
      credentials && hasCredentialsBanner(check) ? describeCredentials(t, credentials) : null,
      note ? { title: t("pdf.note"), body: revealControlCharacters(note) } : null,
    ].filter((notice) => notice !== null),
    media: buildMediaView(t, check, images),
    sections: [
      ...listReportGroups(check).map((group) => buildGroupSection(t, check, group)),
      ...listFactSections(t, check, exportTime),
      buildMethodSection(t, check),
    ],
    footer: t("pdf.footer", { time: formatZonedTime(t, exportTime), version: packageJson.version }),
  };
  return Mustache.render(REPORT_TEMPLATE, view);
}

function buildMediaView(t: TFunction, check: Check, images: ReportImages | null): MediaView {
  if (check.waveform) {
    return {
      waveformPath: buildWaveformPath(check.waveform, WAVEFORM_SIZE.width, WAVEFORM_SIZE.height),
    };
  }
  if (!images) return isUncroppedScreenshot(check) ? { omission: t("share.pictureHidden") } : {};

  const { pictureUri, closeUpUri } = images;
  const markRegion = getMarkRegion(check);
  const isCropped = getPictureRegion(check) !== null;
  // The frames of a screen recording show the whole screen.
  const frames = isCropped ? undefined : check.previewDetails?.frames;
  return {
    picture: { uri: pictureUri, caption: isCropped ? t("pdf.croppedPicture") : "" },
    markStyle: markRegion ? formatRegionStyle(markRegion) : undefined,
    closeUp: closeUpUri ? { uri: closeUpUri, caption: t("report.closeUp") } : undefined,
    frames: frames?.map(({ uri, timeSec }) => ({ uri, caption: formatFrameTimes(t, [timeSec]) })),
  };
}

function formatRegionStyle({ x, y, width, height }: RelativeRect): string {
  return Object.entries({ left: x, top: y, width, height })
    .map(([property, fraction]) => `${property}: ${100 * fraction}%`)
    .join("; ");
}

function buildGroupSection(t: TFunction, check: Check, group: ReportGroup): SectionView {
  const { name, evidence, credentials } = group;
  const history = credentials && describeCredentialsHistory(t, credentials);
  return {
    heading: t(`report.group.${name}`),
    evidence: evidence.map((item) => buildEvidenceView(t, check, item)),
    history: history?.steps.length
      ? {
          historyCaveat: history.caveat,
          steps: history.steps.map(({ title, detail }) => ({
            title: redactCoordinates(title),
            detail,
          })),
        }
      : undefined,
    facts: credentials ? listCredentialsFacts(t, credentials) : [],
    paragraphs: name === "pixels" ? [t("report.pixelCaveat")] : [],
  };
}

function buildEvidenceView(t: TFunction, check: Check, evidence: Evidence): EvidenceView {
  const value = getExportedValue(evidence);
  const field = formatSingleLine(redactCoordinates(formatEvidenceField(t, evidence)));
  const isExcerpt = value !== null && (value !== evidence.value || evidence.isTruncated);
  return {
    ...describeEvidence(t, evidence, check),
    badges: [t(`strength.${evidence.strength}`), t(`kind.${evidence.kind}`)],
    field: isExcerpt ? `${field} · ${t("pdf.valueExcerpt")}` : field,
    value:
      value === null ? t("pdf.valueOmitted") : formatSingleLine(value) || t("report.missingValue"),
  };
}

function listFactSections(t: TFunction, check: Check, exportTime: Date): SectionView[] {
  const originFacts = listOriginFacts(t, check, exportTime);
  const sections: SectionView[] = [
    {
      heading: t("details.title"),
      facts: originFacts.map(({ label, value }) => ({
        label,
        value: redactFileText(value, check.evidence),
      })),
      paragraphs: [getDetailsCaveat(t, check)],
    },
    { heading: t("report.file"), facts: listFileFacts(t, check), sha256: check.sha256 },
    { heading: t("coverage.title"), facts: listExaminedFacts(t, check, originFacts) },
    { heading: t("coverage.notExamined"), facts: listUnexaminedParts(t, check) },
  ];
  return sections.filter(({ facts }) => facts?.length);
}

function buildMethodSection(t: TFunction, { verdict }: Check): SectionView {
  return {
    heading: t("pdf.methodTitle"),
    paragraphs: [
      `${t(`verdict.${verdict}`)}: ${t(`about.verdict.${verdict}`)}`,
      t("about.section.kinds.body"),
      t("pdf.method"),
      t("terms.section.results.body"),
    ],
  };
}

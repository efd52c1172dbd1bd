import type { TFunction } from "i18next";

import { getCredentialsState } from "../../analysis/c2pa/credentialsState";
import type { CredentialsReport } from "../../analysis/c2pa/types";
import type { SkipCause } from "../../analysis/errors";
import type { EvidenceSource } from "../../analysis/Evidence";
import { MAX_PDF_PAGE_COUNT } from "../../analysis/limits";
import type { PixelCoverage } from "../../analysis/pixels/types";
import { type Check, listGroupEvidence } from "../../checks/Check";
import { getCopyKind } from "../../checks/copyKinds";
import { formatSingleLine, formatSoftwareName, joinDetails } from "../formatting/fileText";
import { formatFrameTimes } from "../formatting/quantities";
import { describeDocumentPart } from "./describeCredentials";
import { buildFacts, type Fact } from "./Fact";

const TAG_SOURCES: EvidenceSource[] = ["aigc_label", "exif", "xmp", "media_tag"];
const MAX_SUMMARY_PART_COUNT = 3;

/** What was examined, and what each part held. */
export function listCoverageFacts(t: TFunction, check: Check): Fact[] {
  const hasSound = check.mediaType === "audio" || check.mediaType === "video";
  return [
    ...listMetadataFacts(t, check),
    ...listPageFacts(t, check),
    ...(check.mediaType === "audio" ? [] : listPixelFacts(t, check)),
    ...buildFacts([[t("coverage.sound"), hasSound && t("coverage.notExamined")]]),
  ];
}

/** Each part that a complete check would have examined, with the cause. Usually there is none. */
export function listUnexaminedParts(t: TFunction, check: Check): Fact[] {
  const lostTags = hasLostMetadata(check) && t("coverage.lostInCopying");
  return [
    ...buildFacts([[t("coverage.originalTags"), lostTags]]),
    ...listUnreadParts(t, check),
    ...listSkippedPixelParts(t, check.coverage.pixels),
  ];
}

/** `listUnexaminedParts` in one short line, without the causes. */
export function summarizeUnexaminedParts(t: TFunction, check: Check): string | null {
  const labels = [...new Set(listUnexaminedParts(t, check).map(({ label }) => label))];
  if (labels.length === 0) return null;
  const ellipsis = labels.length > MAX_SUMMARY_PART_COUNT && "…";
  const parts = joinDetails([...labels.slice(0, MAX_SUMMARY_PART_COUNT), ellipsis]);
  return t("coverage.summary", { parts });
}

/** The metadata blocks and the pages that the parsers skipped. */
export function listUnreadParts(t: TFunction, { coverage }: Check): Fact[] {
  const parts = buildFacts(
    coverage.skipped.map(({ part, cause }) => [part, describeSkipCause(t, cause)]),
  );
  const { checkedCount = 0, totalCount = 0 } = coverage.pages ?? {};
  if (checkedCount >= totalCount) return parts;

  const firstPage = checkedCount + 1;
  const label =
    firstPage === totalCount
      ? t("evidence.page", { pageNumber: firstPage })
      : t("coverage.pageRange", { firstPage, lastPage: totalCount });
  const cause = checkedCount < MAX_PDF_PAGE_COUNT ? "malformed" : "too_many";
  return [...parts, { label, value: describeSkipCause(t, cause) }];
}

/** Deep Detection completed, but without some images or some detectors. */
export function isPartlyExamined(pixels: PixelCoverage): boolean {
  const { status, skippedImageCount, skippedDetectors = [] } = pixels;
  return status === "completed" && skippedImageCount + skippedDetectors.length > 0;
}

/** A forgery copies the camera's tags together with its credentials. */
export function describeCamera(
  t: TFunction,
  cameraName: string,
  credentials: CredentialsReport | null,
): string {
  const text = formatSingleLine(cameraName);
  const isUnconfirmed = credentials && getCredentialsState(credentials) !== "verified";
  return isUnconfirmed ? t("credentials.unconfirmed", { text }) : text;
}

function describeSkipCause(t: TFunction, cause: SkipCause): string {
  // i18next reserves the suffix `_many` for plural forms.
  return t(`coverage.cause.${cause === "too_many" ? "over_limit" : cause}`);
}

function hasLostMetadata(check: Check): boolean {
  const copyKind = getCopyKind(check);
  return !hasTagEvidence(check) && (copyKind === "paste" || copyKind === "screenshot");
}

function hasTagEvidence({ evidence }: Check): boolean {
  return evidence.some(({ source }) => TAG_SOURCES.includes(source));
}

function listMetadataFacts(t: TFunction, check: Check): Fact[] {
  const { coverage, credentials, mediaType } = check;
  const { cameraName, softwareName } = coverage;
  const absent = t("coverage.none");
  const camera = cameraName && describeCamera(t, cameraName, credentials);
  return buildFacts([
    [t("coverage.camera"), camera ?? (mediaType === "image" && absent)],
    [t("coverage.labels"), hasTagEvidence(check) ? t("coverage.found") : absent],
    [t("coverage.credentials"), describeCredentialsPresence(t, check)],
    [t("coverage.software"), softwareName && formatSoftwareName(t, softwareName)],
  ]);
}

function describeCredentialsPresence(t: TFunction, { credentials, coverage }: Check): string {
  if (credentials?.isEmbedded) return describeDocumentPart(t, credentials);
  if (credentials) return t(`credentials.state.${getCredentialsState(credentials)}.status`);
  if (coverage.skipped.some(({ part }) => part === "C2PA")) return t("coverage.pixelStatus.failed");
  return t(coverage.hasRemoteCredentials ? "coverage.storedOnline" : "coverage.none");
}

function listPageFacts(t: TFunction, { coverage: { pages } }: Check): Fact[] {
  if (!pages) return [];
  // A truncated document can lose its page tree.
  if (pages.checkedCount === 0) {
    return buildFacts([[t("coverage.pages"), t("coverage.pixelStatus.failed")]]);
  }
  return buildFacts([
    [t("coverage.pages"), t("coverage.pagesChecked", pages)],
    [t("coverage.documentImages"), String(pages.imageCount)],
    [t("coverage.pageText"), t("coverage.notExamined")],
  ]);
}

function listPixelFacts(t: TFunction, check: Check): Fact[] {
  const { pixels } = check.coverage;
  const { status, analyzedImageCount, frameTimesSec } = pixels;
  const hasFindings = listGroupEvidence(check, "pixels").length > 0;
  const hasDocumentImages = check.mediaType === "pdf" && analyzedImageCount > 0;
  const outcome = t(
    isPartlyExamined(pixels) ? "coverage.partlyExamined" : `coverage.pixelStatus.${status}`,
  );
  return buildFacts([
    [t("coverage.pixels"), hasFindings ? t("coverage.pixelFindings") : outcome],
    [t("coverage.frames"), formatFrameTimes(t, frameTimesSec)],
    [t("coverage.picturesExamined"), hasDocumentImages && String(analyzedImageCount)],
  ]);
}

function listSkippedPixelParts(t: TFunction, pixels: PixelCoverage): Fact[] {
  const { skippedImageCount: count, unsupportedEncodings = [], skippedDetectors = [] } = pixels;
  const encodings = joinDetails(unsupportedEncodings);
  const cause = encodings
    ? t("coverage.unsupportedEncodings", { encodings })
    : t("coverage.skipped");
  return [
    ...buildFacts([[t("coverage.pictureCount", { count }), count > 0 && cause]]),
    ...skippedDetectors.map((skipped) => ({
      label: t(`coverage.detector.${skipped.detector}`),
      value: t(`coverage.pixelStatus.${skipped.cause}`),
    })),
  ];
}

import type { TFunction } from "i18next";

import type { EvidenceSource } from "../../analysis/Evidence";
import type { Check } from "../../checks/Check";
import { listGroupEvidence } from "../../checks/evidenceGroups";
import { formatFrameTimes } from "../formatting/quantities";
import { buildFacts, type Fact } from "./Fact";

const TAG_SOURCES: EvidenceSource[] = ["aigc_label", "exif", "xmp", "media_tag"];

/** What was examined and found, and what was not examined. */
export function listCoverageFacts(t: TFunction, check: Check): Fact[] {
  const hasSound = check.mediaType === "audio" || check.mediaType === "video";
  return [
    ...listMetadataFacts(t, check),
    ...listPageFacts(t, check),
    ...(check.mediaType === "audio" ? [] : listPixelFacts(t, check)),
    ...buildFacts([[t("coverage.sound"), hasSound && t("coverage.notExamined")]]),
  ];
}

function listMetadataFacts(t: TFunction, check: Check): Fact[] {
  const { coverage, credentials, evidence, mediaType } = check;
  const absent = t(coverage.isReencoded ? "coverage.lostInCopying" : "coverage.none");
  const absentCredentials = coverage.hasRemoteCredentials ? t("coverage.storedOnline") : absent;
  const hasTags = evidence.some(({ source }) => TAG_SOURCES.includes(source));
  return buildFacts([
    [t("coverage.credentials"), credentials ? t("coverage.found") : absentCredentials],
    [t("coverage.labels"), hasTags ? t("coverage.found") : absent],
    [t("coverage.camera"), coverage.cameraName ?? (mediaType === "image" && absent)],
    [t("coverage.software"), coverage.softwareName],
    [t("coverage.damagedParts"), coverage.malformedBlocks.join(", ")],
  ]);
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
  const { status, analyzedImageCount, skippedImageCount, frameTimesSec } = check.coverage.pixels;
  const hasFindings = listGroupEvidence(check, "pixels").length > 0;
  const hasDocumentImages = check.mediaType === "pdf" && analyzedImageCount > 0;
  return buildFacts([
    [
      t("coverage.pixels"),
      t(hasFindings ? "coverage.pixelFindings" : `coverage.pixelStatus.${status}`),
    ],
    [t("coverage.frames"), formatFrameTimes(t, frameTimesSec)],
    [t("coverage.picturesExamined"), hasDocumentImages && String(analyzedImageCount)],
    [t("coverage.picturesSkipped"), skippedImageCount > 0 && String(skippedImageCount)],
  ]);
}

import type { TFunction } from "i18next";

import { isSignedByCamera } from "../../analysis/c2pa/credentialsState";
import type { Evidence, Finding } from "../../analysis/Evidence";
import type { Check, CheckSummary } from "../../checks/Check";
import { getRegionInPicture } from "../../checks/pictureRegions";
import { formatSingleLine, joinDetails } from "../formatting/fileText";
import { formatDimensions, formatFrameTimes } from "../formatting/quantities";
import { describeCamera } from "./describeCoverage";
import { summarizeSignature } from "./describeCredentials";

/** The sentence that states each finding. The sentence of a `tag` also depends on its kind. */
const STATEMENTS = {
  ai_declaration: "tag",
  aigc_label: "tag",
  generator_tag: "tag",
  generation_parameters: "tag",
  generator_credit: "tag",
  credentials_changed: "changed",
  credentials_invalid: "invalid",
  generator_size: "size",
  generator_length: "length",
  missing_camera: "noCamera",
  visible_mark: "mark",
  watermark_pattern: "pattern",
  watermark_payload: "payload",
  spectrum_peaks: "texture",
  texture_statistics: "texture",
  decoder_fingerprint: "fingerprint",
  learned_appearance: "appearance",
} as const satisfies Record<Finding, string>;

const TOOL_STATEMENTS = [
  "made",
  "edited",
  "contains",
  "suggested",
  "mark",
  "pattern",
  "fingerprint",
  "payload",
] as const;

type Statement = Exclude<(typeof STATEMENTS)[Finding], "tag"> | (typeof TOOL_STATEMENTS)[number];

/** A mark whose centre is within this fraction of two edges is in a corner. */
const CORNER_EXTENT = 0.3;

interface EvidenceDescription {
  /** Unique among the items of the check. */
  title: string;
  summary: string;
  /** The PDF page, the attachment or the video frames, and whether the image is mirrored. */
  location: string | null;
}

export function describeEvidence(
  t: TFunction,
  evidence: Evidence,
  check: Check,
): EvidenceDescription {
  return {
    title: getUniqueTitle(t, evidence, check),
    summary: getSummary(t, evidence, check),
    location:
      joinDetails([
        getLocation(t, evidence, check),
        evidence.isMirrored && t("evidence.mirrored"),
      ]) || null,
  };
}

/** The title of a check's row in a list. */
export function describeTopFinding(t: TFunction, summary: CheckSummary): string {
  const { topEvidence, credentials, cameraName, mediaType } = summary;
  if (topEvidence) {
    // The row stands for the whole document, of which the tool made only a part.
    const involvement = isInDocumentPart(topEvidence) ? "contains" : topEvidence.involvement;
    return getToolTitle(t, { ...topEvidence, involvement }) ?? getFindingTitle(t, topEvidence);
  }
  if (credentials && isSignedByCamera(credentials)) return t("evidence.none.signedByCamera");
  if (cameraName) return describeCamera(t, cameraName, credentials);
  return t(mediaType === "audio" ? "evidence.none.noTags" : "evidence.none.nothingFound");
}

export function getStatement({ finding, kind, involvement = "made" }: Evidence): Statement {
  const statement = STATEMENTS[finding];
  if (statement !== "tag") return statement;
  return kind === "proof" ? involvement : "suggested";
}

export function isInDocumentPart({ pageNumber, attachmentName }: Evidence): boolean {
  return pageNumber !== undefined || attachmentName !== undefined;
}

export function getToolName({ detectorName, finding }: Evidence): string | null {
  if (!detectorName) return null;
  const name = formatSingleLine(detectorName);
  // A pattern belongs to a company, so "Google AI" reads "Google".
  return finding === "watermark_pattern" ? name.replace(/ AI$/, "") : name;
}

/** The credentials and the tags often state the same. Later items get a more technical title. */
function getUniqueTitle(t: TFunction, evidence: Evidence, check: Check): string {
  const earlierItems = check.evidence.slice(0, Math.max(check.evidence.indexOf(evidence), 0));
  const usedTitles: string[] = [];
  for (const item of earlierItems) usedTitles.push(selectUnusedTitle(t, item, usedTitles));
  return selectUnusedTitle(t, evidence, usedTitles);
}

function selectUnusedTitle(t: TFunction, evidence: Evidence, usedTitles: string[]): string {
  const findingTitle = getFindingTitle(t, evidence);
  const [blockName] = formatSingleLine(evidence.field).split(" › ");
  const candidates = [getToolTitle(t, evidence), findingTitle, `${findingTitle} (${blockName})`];
  const unusedTitle = candidates.find((title) => title && !usedTitles.includes(title));
  return unusedTitle ?? `${findingTitle} (${usedTitles.length + 1})`;
}

/** Many programs share a size or a texture, so those statements name no tool. */
function getToolTitle(t: TFunction, evidence: Evidence): string | null {
  const tool = getToolName(evidence);
  const statement = TOOL_STATEMENTS.find((candidate) => candidate === getStatement(evidence));
  return tool && statement ? t(`evidence.tool.${statement}`, { tool }) : null;
}

function getFindingTitle(t: TFunction, evidence: Evidence): string {
  return t(isHint(evidence) ? "evidence.hint.title" : `evidence.title.${evidence.finding}`);
}

/** The usual wording of a tag states a fact, which an indication does not establish. */
function isHint(evidence: Evidence): boolean {
  return getStatement(evidence) === "suggested" && evidence.finding !== "generation_parameters";
}

function getSummary(t: TFunction, evidence: Evidence, check: Check): string {
  const { finding, videoTiming } = evidence;
  if (isHint(evidence)) return t("evidence.hint.summary");
  if (finding === "generator_size") return formatDimensions(check) ?? "";
  if (videoTiming) {
    const { frameCount, frameRate } = videoTiming;
    const duration = t("format.seconds", { value: frameCount / frameRate });
    return t("evidence.clipLength", { duration, value: frameRate });
  }
  const credentials = findDeclaringCredentials(evidence, check);
  if (credentials) return summarizeSignature(t, credentials);
  return getCornerName(t, evidence) ?? t(`evidence.summary.${finding}`);
}

/** Each image of a PDF has a manifest of its own, and `check.credentials` describes only one. */
export function findDeclaringCredentials(
  evidence: Evidence,
  { credentials }: Check,
): Check["credentials"] {
  const { source, kind, pageNumber, attachmentName } = evidence;
  const isSameAsset =
    pageNumber === credentials?.pageNumber && attachmentName === credentials?.attachmentName;
  return source === "c2pa" && kind === "proof" && isSameAsset ? credentials : null;
}

function getCornerName(t: TFunction, evidence: Evidence): string | null {
  const region = getRegionInPicture(evidence);
  if (!region) return null;
  const x = region.x + region.width / 2;
  const y = region.y + region.height / 2;
  if (Math.min(x, 1 - x) > CORNER_EXTENT || Math.min(y, 1 - y) > CORNER_EXTENT) return null;
  return t(`evidence.corner.${y < 0.5 ? "top" : "bottom"}${x < 0.5 ? "Left" : "Right"}`);
}

function getLocation(t: TFunction, evidence: Evidence, check: Check): string | null {
  const { pageNumber, attachmentName, frameTimesSec = [] } = evidence;
  if (pageNumber) return t("evidence.pagePicture", { pageNumber });
  if (attachmentName) return t("evidence.attachment", { name: formatSingleLine(attachmentName) });
  if (frameTimesSec.length === 0) return null;
  if (frameTimesSec.length === 1) {
    return t("evidence.frames", { times: formatFrameTimes(t, frameTimesSec) });
  }
  const totalCount = check.coverage.pixels.frameTimesSec.length;
  return t("evidence.frameCount", { matchCount: frameTimesSec.length, totalCount });
}

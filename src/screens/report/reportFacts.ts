import type { TFunction } from "i18next";

import { getCredentialsState } from "../../analysis/c2pa/credentialsState";
import type { FileLocation } from "../../analysis/details/location";
import type { Check } from "../../checks/Check";
import { describeCamera, listCoverageFacts } from "../../i18n/descriptions/describeCoverage";
import { buildFacts, type Fact } from "../../i18n/descriptions/Fact";
import { formatCheckName, formatSoftwareName, joinDetails } from "../../i18n/formatting/fileText";
import {
  formatDimensions,
  formatDuration,
  formatFileSize,
  getFormatName,
} from "../../i18n/formatting/quantities";

const NO_BREAK_SPACE = "\u00a0";
const DAY_MS = 24 * 60 * 60 * 1000;
const ISO_DATE_LENGTH = "YYYY-MM-DD".length;

export function listFileFacts(t: TFunction, check: Check): Fact[] {
  const { format, mediaType, sizeBytes, durationSec } = check;
  return buildFacts([
    [t("report.name"), formatCheckName(t, check)],
    [t("report.type"), t(`file.type.${mediaType}`, { formatName: getFormatName(format) })],
    [t("report.size"), formatFileSize(t, sizeBytes)],
    [t("report.dimensions"), formatDimensions(check)],
    [t("report.duration"), durationSec !== undefined && formatDuration(durationSec)],
  ]);
}

/** When, with what and by whom the file says that it was made. An export may hold these. */
export function listOriginFacts(t: TFunction, { coverage, credentials }: Check, now: Date): Fact[] {
  const { cameraName, softwareName, details: { takenAt, createdAt, credit } = {} } = coverage;
  return buildFacts([
    [t("details.takenAt"), takenAt && formatTagDate(t, takenAt, now)],
    [t("details.createdAt"), createdAt && formatTagDate(t, createdAt, now)],
    [t("coverage.camera"), cameraName && describeCamera(t, cameraName, credentials)],
    [t("coverage.software"), softwareName && formatSoftwareName(t, softwareName)],
    [t("details.credit"), credit],
  ]);
}

/** The facts that can reveal a location. They are for the screen only. */
export function listPrivateFacts(t: TFunction, check: Check, location?: FileLocation): Fact[] {
  return buildFacts([
    [t("details.caption"), check.coverage.details?.caption],
    [t("details.location"), location && formatLocation(t, location)],
  ]);
}

/** A forgery copies a genuine file's tags together with its credentials. */
export function getDetailsCaveat(t: TFunction, { credentials }: Check): string {
  const state = credentials && !credentials.isEmbedded && getCredentialsState(credentials);
  return t(
    state === "changed" || state === "invalid" ? "details.mismatchCaveat" : "details.caveat",
  );
}

/** The coverage, without the rows that `originFacts` already has. */
export function listExaminedFacts(t: TFunction, check: Check, originFacts: Fact[]): Fact[] {
  const originLabels = originFacts.map(({ label }) => label);
  return listCoverageFacts(t, check).filter(({ label }) => !originLabels.includes(label));
}

/** Such as "9 Jan 2027, 9:05 CET". */
export function formatZonedTime(t: TFunction, time: Date): string {
  return t("report.zonedTime", { value: time });
}

/** Such as "22 Oct 2008 · 18 years ago". The date is the file's own, in whatever zone it used. */
function formatTagDate(t: TFunction, isoTime: string, now: Date): string {
  const date = new Date(isoTime.slice(0, ISO_DATE_LENGTH));
  const today = new Date(Date.UTC(now.getFullYear(), now.getMonth(), now.getDate()));
  return `${t("details.date", { value: date })} · ${formatAge(t, date, today)}`;
}

/** `date` and `today` are UTC midnights. */
function formatAge(t: TFunction, date: Date, today: Date): string {
  const dayCount = (today.getTime() - date.getTime()) / DAY_MS;
  // A date one day ahead is today in a time zone further east.
  if (dayCount < -1) return t("details.future");
  if (dayCount < 1) return t("details.today");

  const monthCount =
    12 * (today.getUTCFullYear() - date.getUTCFullYear()) +
    (today.getUTCMonth() - date.getUTCMonth()) -
    (today.getUTCDate() < date.getUTCDate() ? 1 : 0);
  if (monthCount < 1) return t("details.daysAgo", { count: dayCount });
  if (monthCount < 24) return t("details.monthsAgo", { count: monthCount });
  return t("details.yearsAgo", { count: Math.floor(monthCount / 12) });
}

function formatLocation(t: TFunction, { coordinates, placeNames }: FileLocation): string {
  const parts = [placeNames.join(", ")];
  if (coordinates) {
    const { latitude, longitude } = coordinates;
    const angles = [
      t(latitude < 0 ? "details.south" : "details.north", { value: Math.abs(latitude) }),
      t(longitude < 0 ? "details.west" : "details.east", { value: Math.abs(longitude) }),
    ];
    parts.push(angles.join(", ").replaceAll(" ", NO_BREAK_SPACE));
  }
  return joinDetails(parts);
}

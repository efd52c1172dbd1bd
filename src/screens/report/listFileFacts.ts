import type { TFunction } from "i18next";

import type { Check } from "../../checks/Check";
import { buildFacts, type Fact } from "../../i18n/descriptions/Fact";
import { formatDate, formatTime } from "../../i18n/formatting/dates";
import { formatFileName } from "../../i18n/formatting/fileText";
import { formatDimensions, formatDuration, formatFileSize } from "../../i18n/formatting/quantities";

export function listFileFacts(t: TFunction, check: Check): Fact[] {
  const { fileName, format, mediaType, sizeBytes, durationSec, createdAt } = check;
  const checkTime = { day: formatDate(t, createdAt), time: formatTime(t, createdAt) };
  return buildFacts([
    [t("report.name"), formatFileName(t, fileName)],
    [t("report.type"), t(`file.type.${mediaType}`, { formatName: format.toUpperCase() })],
    [t("report.size"), formatFileSize(t, sizeBytes)],
    [t("report.dimensions"), formatDimensions(check)],
    [t("report.duration"), durationSec !== undefined && formatDuration(durationSec)],
    [t("report.checkedOn"), t("time.dayAndTime", checkTime)],
  ]);
}

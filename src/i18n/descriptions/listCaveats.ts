import type { TFunction } from "i18next";

import type { Check } from "../../checks/Check";

/** The limits that must accompany a verdict when it leaves the app. */
export function listCaveats(t: TFunction, { verdict, mediaType }: Check): string[] {
  return [
    verdict === "no_traces" && t("result.notice.caveat.body"),
    (verdict === "suspicious" || verdict === "likely_ai") && t("share.indicationCaveat"),
    mediaType === "audio" && t("share.audioCaveat"),
  ].filter((caveat) => caveat !== false);
}

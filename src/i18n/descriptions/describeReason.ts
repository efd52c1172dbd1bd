import type { TFunction } from "i18next";

import type { Check } from "../../checks/Check";

export function describeReason(t: TFunction, { reasonKey, reasonParams }: Check): string {
  const { mediaType, pageNumber, isUnconfirmed } = reasonParams;
  const reason =
    reasonKey === "no_traces" || reasonKey === "credentials_made"
      ? t(`reason.${reasonKey}.${mediaType}`)
      : t(`reason.${reasonKey}`, { pageNumber });
  return isUnconfirmed ? t("reason.unconfirmed", { reason }) : reason;
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Check } from "../../checks/Check";
import { Card } from "../../components/common/Card";
import type { IconName } from "../../components/common/Icon";
import { Notice } from "../../components/common/Notice";
import type { catalogue as english } from "../../i18n/locales/en";
import type { ColorName } from "../../styles/tokens";

interface NoticeRule {
  key: keyof typeof english.result.notice;
  icon: IconName;
  color?: ColorName;
  appliesTo: (check: Check) => boolean;
}

const NOTICE_RULES: NoticeRule[] = [
  {
    key: "caveat",
    icon: "information-circle",
    color: "verdictNoTraces",
    appliesTo: ({ verdict }) => verdict === "no_traces",
  },
  {
    key: "notProof",
    icon: "information-circle",
    color: "verdictLikelyAi",
    appliesTo: ({ verdict }) => verdict === "likely_ai",
  },
  {
    key: "edited",
    icon: "color-wand-outline",
    appliesTo: ({ reasonKey }) => ["credentials_edited", "metadata_edited"].includes(reasonKey),
  },
  {
    key: "unconfirmed",
    icon: "ribbon-outline",
    appliesTo: ({ reasonParams }) => reasonParams.isUnconfirmed === true,
  },
  { key: "audio", icon: "ear-outline", appliesTo: ({ mediaType }) => mediaType === "audio" },
  {
    key: "reencoded",
    icon: "clipboard-outline",
    appliesTo: ({ coverage }) => coverage.isReencoded,
  },
  { key: "screenshot", icon: "crop-outline", appliesTo: ({ coverage }) => coverage.isScreenshot },
  { key: "original", icon: "bulb-outline", appliesTo: ({ verdict }) => verdict === "no_traces" },
];

export function ResultNotices({ check }: { check: Check }): ReactNode {
  const { t } = useTranslation();
  const notices = NOTICE_RULES.filter((rule) => rule.appliesTo(check));
  if (notices.length === 0) return null;

  return (
    <Card>
      {notices.map(({ key, icon, color }) => (
        <Notice
          key={key}
          icon={icon}
          color={color}
          title={t(`result.notice.${key}.title`)}
          body={t(`result.notice.${key}.body`)}
        />
      ))}
    </Card>
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Check } from "../../checks/Check";
import { VerdictChip } from "../../components/check/VerdictChip";
import { AppText } from "../../components/common/AppText";
import { Card } from "../../components/common/Card";
import { PictureThumbnail } from "../../components/media/PictureFrame";
import { useIsCompact } from "../../hooks/useIsCompact";
import { describeResult } from "../../i18n/descriptions/describeResult";
import { formatZonedTime } from "./reportFacts";

export function ReportSummary({ check }: { check: Check }): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { headline, caveat } = describeResult(t, check);
  const headlineText = (
    <AppText role="heading" variant="button">
      {headline}
    </AppText>
  );

  return (
    <Card>
      <View accessible className="gap-3 py-4">
        <View className="flex-row gap-3.5">
          <PictureThumbnail check={check} size={isCompact ? 68 : 84} />
          <View className="flex-1 items-start gap-1.5">
            <VerdictChip verdict={check.verdict} />
            {!isCompact && headlineText}
            <AppText variant="caption" color="foregroundMuted">
              {t("report.checkedAt", { time: formatZonedTime(t, new Date(check.createdAt)) })}
            </AppText>
          </View>
        </View>
        {isCompact && headlineText}
      </View>
      {!!caveat && (
        <AppText variant="fact" color="foregroundSecondary" className="py-3.5">
          {caveat}
        </AppText>
      )}
    </Card>
  );
}

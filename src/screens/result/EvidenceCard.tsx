import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import type { Check } from "../../checks/Check";
import { EvidenceRow } from "../../components/check/EvidenceRow";
import { AppText } from "../../components/common/AppText";
import { Card } from "../../components/common/Card";
import { Icon } from "../../components/common/Icon";
import { Touchable } from "../../components/common/Touchable";
import { useIsPremium } from "../../store/AppContext";

const FREE_EVIDENCE_COUNT = 3;
const ROW_FADE_DELAY_MS = 70;

export function EvidenceCard({ check }: { check: Check }): ReactNode {
  const { t } = useTranslation();
  const shownEvidence = check.evidence.slice(0, useIsPremium() ? undefined : FREE_EVIDENCE_COUNT);
  if (shownEvidence.length === 0) return null;

  return (
    <Card title={t("result.evidence")}>
      {shownEvidence.map((evidence, index) => (
        <Animated.View key={index} entering={FadeIn.delay(index * ROW_FADE_DELAY_MS)}>
          <EvidenceRow evidence={evidence} check={check} />
        </Animated.View>
      ))}
      <FullReportLink check={check} />
    </Card>
  );
}

export function FullReportLink({ check }: { check: Check }): ReactNode {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const hiddenCount = isPremium ? 0 : check.evidence.length - FREE_EVIDENCE_COUNT;

  return (
    <Touchable
      label={t("result.seeFullReport")}
      accessibilityHint={isPremium ? undefined : t("common.needsPremium")}
      onPress={() => router.navigate(isPremium ? `/report/${check.id}` : "/paywall")}
      className="flex-row items-center gap-2 py-[13px]"
    >
      <View className="flex-1">
        <AppText variant="label" color="link">
          {t("result.seeFullReport")}
        </AppText>
        {hiddenCount > 0 && (
          <AppText variant="caption" color="foregroundMuted">
            {t("result.moreFindings", { count: hiddenCount })}
          </AppText>
        )}
      </View>
      <Icon
        name={isPremium ? "chevron-forward" : "lock-closed"}
        size={16}
        color="foregroundMuted"
      />
    </Touchable>
  );
}

import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/common/AppText";
import { Icon } from "../../components/common/Icon";
import { Touchable } from "../../components/common/Touchable";
import { useIsPremium } from "../../store/AppContext";

interface FullReportLinkProps {
  checkId: string;
  hiddenEvidenceCount: number;
}

export function FullReportLink({ checkId, hiddenEvidenceCount }: FullReportLinkProps): ReactNode {
  const { t } = useTranslation();
  const isPremium = useIsPremium();

  return (
    <Touchable
      label={t("result.seeFullReport")}
      accessibilityHint={isPremium ? undefined : t("common.needsPremium")}
      onPress={() => router.navigate(isPremium ? `/report/${checkId}` : "/paywall")}
      className="flex-row items-center gap-2 py-3"
    >
      <View className="flex-1">
        <AppText variant="label" color="link">
          {t("result.seeFullReport")}
        </AppText>
        {hiddenEvidenceCount > 0 && (
          <AppText variant="caption" color="foregroundMuted">
            {t("result.moreFindings", { count: hiddenEvidenceCount })}
          </AppText>
        )}
      </View>
      {!isPremium && <Icon name="lock-closed" size={15} color="foregroundMuted" />}
      <Icon name="chevron-forward" size={18} color="foregroundMuted" />
    </Touchable>
  );
}

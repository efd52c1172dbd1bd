import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { readHistoryIndex } from "../../checks/historyIndex";
import { CheckLink } from "../../components/check/CheckLink";
import { CheckRowSkeleton } from "../../components/check/CheckRow";
import { AppText } from "../../components/common/AppText";
import { Card } from "../../components/common/Card";
import { Notice } from "../../components/common/Notice";
import { TextButton } from "../../components/common/TextButton";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { formatRecentTime } from "../../i18n/formatting/dates";
import { useApp } from "../../store/AppContext";

export function RecentChecks(): ReactNode {
  const { t } = useTranslation();
  const { recentChecks, setFilter } = useStore(useApp().history);
  const now = useCurrentTime();

  function showAllChecks(): void {
    setFilter({});
    router.navigate("/history");
  }

  return (
    <View className="-mt-2">
      <View className="min-h-touchTarget flex-row items-center justify-between">
        <AppText role="heading" variant="heading">
          {t("home.recent")}
        </AppText>
        {!!recentChecks?.length && <TextButton label={t("home.seeAll")} onPress={showAllChecks} />}
      </View>
      {!recentChecks && readHistoryIndex().map((id) => <CheckRowSkeleton key={id} />)}
      {recentChecks?.map((check) => (
        <CheckLink
          key={check.id}
          check={check}
          detail={formatRecentTime(t, check.createdAt, now)}
        />
      ))}
      {recentChecks?.length === 0 && (
        <Card>
          <Notice icon="bulb-outline" title={t("home.tipTitle")} body={t("home.tipBody")} />
        </Card>
      )}
    </View>
  );
}

import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { HISTORY_INDEX_LENGTH } from "../../checks/historyIndex";
import { Card } from "../../components/common/Card";
import { Notice } from "../../components/common/Notice";
import { Screen, ScreenContent } from "../../components/layout/Screen";
import { useApp, useIsPremium } from "../../store/AppContext";
import { DeepDetectionSwitch } from "./DeepDetectionSwitch";
import { ExampleChecks } from "./ExampleChecks";
import { HomeHeader } from "./HomeHeader";
import { InputPanel } from "./InputPanel";
import { LockedFilesCard } from "./LockedFilesCard";
import { RecentChecks } from "./RecentChecks";

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const { history, input, usage } = useApp();
  const { remainingFreeChecks } = useStore(usage);
  const hasLockedFiles = useStore(input, (state) => state.lockedFiles.length > 0);
  const recentCount = useStore(history, (state) => state.recentChecks?.length);

  return (
    <Screen>
      <HomeHeader />
      <ScreenContent>
        <View className="gap-2.5">
          <InputPanel />
          {hasLockedFiles && <LockedFilesCard />}
          {!isPremium && !hasLockedFiles && remainingFreeChecks === 0 && (
            <Card>
              <Notice
                icon="diamond"
                title={t("home.noChecksTitle")}
                body={t("home.noChecksBody")}
                action={{ label: t("home.seePremium"), onPress: () => router.navigate("/paywall") }}
              />
            </Card>
          )}
          <DeepDetectionSwitch />
        </View>
        {recentCount === 0 && <ExampleChecks />}
        <RecentChecks />
        {!!recentCount && recentCount < HISTORY_INDEX_LENGTH && <ExampleChecks />}
      </ScreenContent>
    </Screen>
  );
}

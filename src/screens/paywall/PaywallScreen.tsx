import { router, useIsFocused } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/common/AppText";
import { IconTile } from "../../components/common/IconTile";
import { Logo } from "../../components/common/Logo";
import { TextBlock } from "../../components/common/TextBlock";
import { TextButton } from "../../components/common/TextButton";
import { goBack } from "../../components/layout/goBack";
import { Screen } from "../../components/layout/Screen";
import { ScreenContent } from "../../components/layout/ScreenContent";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { useRestorePurchases } from "../../hooks/useRestorePurchases";
import { useIsPremium } from "../../store/AppContext";
import { PlanOffer } from "./PlanOffer";

const BENEFITS = [
  { key: "unlimited", icon: "infinite-outline" },
  { key: "deep", icon: "aperture-outline" },
  { key: "report", icon: "reader-outline" },
  { key: "cards", icon: "share-outline" },
] as const;

export function PaywallScreen(): ReactNode {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const isFocused = useIsFocused();
  const [isRestoring, restorePurchases] = useRestorePurchases();

  // A purchase, a restore and a late approval all end here.
  useEffect(() => {
    if (isPremium && isFocused) goBack();
  }, [isPremium, isFocused]);

  return (
    <Screen>
      <ScreenHeader exit="close" />
      <ScreenContent>
        <View className="items-center gap-3">
          <Logo size={64} />
          <AppText role="heading" variant="title" className="text-center">
            {t("common.premiumName")}
          </AppText>
        </View>
        <View className="gap-2.5">
          {BENEFITS.map(({ key, icon }) => (
            <View key={key} accessible className="flex-row items-center gap-3">
              <IconTile icon={icon} color="link" />
              <TextBlock
                title={t(`paywall.benefit.${key}.title`)}
                body={t(`paywall.benefit.${key}.body`)}
              />
            </View>
          ))}
        </View>
        <View>
          <PlanOffer />
          <AppText variant="caption" color="foregroundMuted" className="text-center">
            {t("paywall.deepLimit")}
          </AppText>
          <View className="flex-row flex-wrap justify-center gap-x-6">
            <TextButton
              label={t("paywall.restore")}
              isBusy={isRestoring}
              onPress={restorePurchases}
            />
            {(["terms", "privacy"] as const).map((page) => (
              <TextButton
                key={page}
                color="foregroundMuted"
                label={t(`${page}.title`)}
                onPress={() => router.navigate(`/${page}`)}
              />
            ))}
          </View>
        </View>
      </ScreenContent>
    </Screen>
  );
}

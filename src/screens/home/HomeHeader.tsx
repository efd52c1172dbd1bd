import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { FREE_CHECK_LIMIT } from "../../checks/freeCheckCounter";
import { AppText } from "../../components/common/AppText";
import { Icon } from "../../components/common/Icon";
import { Logo } from "../../components/common/Logo";
import { Touchable } from "../../components/common/Touchable";
import { Column } from "../../components/layout/Column";
import { useApp, useEntitlement } from "../../store/AppContext";

export function HomeHeader(): ReactNode {
  return (
    <Column className="flex-row flex-wrap items-center justify-between gap-x-2 py-2.5">
      <View className="min-h-touchTarget flex-row items-center gap-2">
        <Logo size={30} />
        <AppText role="heading" variant="brand">
          Traceglass
        </AppText>
      </View>
      <PlanBadge />
    </Column>
  );
}

function PlanBadge(): ReactNode {
  const { t } = useTranslation();
  const { isPremium, isRenewalUnconfirmed } = useEntitlement();
  const { remainingFreeChecks } = useStore(useApp().usage);
  if (remainingFreeChecks === null) return null;

  const premiumLabel = t(isRenewalUnconfirmed ? "settings.unconfirmedBadge" : "common.premium");
  const label = isPremium
    ? premiumLabel
    : t("home.freeChecksLeft", { count: remainingFreeChecks, limit: FREE_CHECK_LIMIT });

  return (
    <Touchable
      label={label}
      onPress={() => router.navigate(isPremium ? "/settings" : "/paywall")}
      className="shrink justify-center"
    >
      <View className="flex-row items-center gap-1.5 rounded-full border border-divider bg-surface px-2.5 py-[9px]">
        {isPremium ? (
          <Icon name={isRenewalUnconfirmed ? "cloud-offline" : "diamond"} size={14} color="link" />
        ) : (
          <View className="flex-row gap-[3px]">
            {Array.from({ length: FREE_CHECK_LIMIT }, (_, index) => (
              <View
                key={index}
                className={`h-2 w-2 rounded-full ${index < remainingFreeChecks ? "bg-link" : "border border-foregroundMuted"}`}
              />
            ))}
          </View>
        )}
        <AppText variant="badge" className="shrink">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

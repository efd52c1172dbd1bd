import { router } from "expo-router";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { useStore } from "zustand";

import { FREE_CHECK_LIMIT } from "../../checks/freeCheckCounter";
import { Icon } from "../../components/common/Icon";
import { Logo } from "../../components/common/Logo";
import { TextBlock } from "../../components/common/TextBlock";
import { Touchable } from "../../components/common/Touchable";
import { formatDate } from "../../i18n/formatting/dates";
import type { Entitlement } from "../../purchases/PurchaseService";
import { useApp, useIsPremium } from "../../store/AppContext";

const CARD_CLASS_NAME = "flex-row items-center gap-3 rounded-card bg-surface p-4";

export function PremiumCard(): ReactNode {
  const { t } = useTranslation();
  const { premium, usage } = useApp();
  const { entitlement } = useStore(premium);
  const count = useStore(usage, (state) => state.remainingFreeChecks ?? FREE_CHECK_LIMIT);

  if (useIsPremium()) {
    return (
      <View accessible className={CARD_CLASS_NAME}>
        <Logo size={44} />
        <TextBlock title={t("common.premiumName")} body={describeEntitlement(t, entitlement)} />
      </View>
    );
  }

  return (
    <Touchable
      label={t("settings.freeTitle")}
      onPress={() => router.navigate("/paywall")}
      className={CARD_CLASS_NAME}
    >
      <Logo size={44} />
      <TextBlock
        title={t("settings.freeTitle")}
        body={t("home.freeChecksLeft", { count, limit: FREE_CHECK_LIMIT })}
      />
      <Icon name="chevron-forward" size={18} color="foregroundMuted" />
    </Touchable>
  );
}

function describeEntitlement(t: TFunction, { plan, expiresAt }: Entitlement): string {
  if (plan === "none" || expiresAt === null) return t("settings.lifetimeActive");
  const values = { plan: t(`paywall.plan.${plan}`), date: formatDate(t, expiresAt) };
  // Google Play reports no expiry date, so `expiresAt` is only an upper bound on Android.
  return t(Platform.OS === "android" ? "settings.active" : "settings.activeUntil", values);
}

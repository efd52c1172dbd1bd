import { router } from "expo-router";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { useStore } from "zustand";

import { FREE_CHECK_LIMIT } from "../../checks/freeCheckCounter";
import { AppText } from "../../components/common/AppText";
import { Card } from "../../components/common/Card";
import { Icon } from "../../components/common/Icon";
import { Logo } from "../../components/common/Logo";
import { TextBlock } from "../../components/common/TextBlock";
import { Touchable } from "../../components/common/Touchable";
import { formatDate } from "../../i18n/formatting/dates";
import { getGracePeriodEnd } from "../../purchases/entitlementRules";
import { useApp, useEntitlement } from "../../store/AppContext";
import type { CurrentEntitlement } from "../../store/purchases/entitlementSlice";

function openPaywall(): void {
  router.navigate("/paywall");
}

export function PremiumCard(): ReactNode {
  const { t } = useTranslation();
  const entitlement = useEntitlement();
  const count = useStore(useApp().usage, (state) => state.remainingFreeChecks ?? FREE_CHECK_LIMIT);
  const chevron = <Icon name="chevron-forward" size={18} color="foregroundMuted" />;

  if (!entitlement.isPremium) {
    return (
      <Touchable
        label={t("settings.freeTitle")}
        onPress={openPaywall}
        className="flex-row items-center gap-3 rounded-card bg-surface p-4"
      >
        <Logo size={44} />
        <TextBlock
          title={t("settings.freeTitle")}
          body={t("home.freeChecksLeft", { count, limit: FREE_CHECK_LIMIT })}
        />
        {chevron}
      </Touchable>
    );
  }

  return (
    <Card>
      <View accessible className="flex-row items-center gap-3 py-4">
        <Logo size={44} />
        <TextBlock title={t("common.premiumName")} body={describeEntitlement(t, entitlement)} />
      </View>
      {entitlement.plan !== "lifetime" && (
        <Touchable
          label={t("settings.upgrade")}
          onPress={openPaywall}
          className="flex-row items-center gap-2 py-3"
        >
          <AppText variant="label" color="link" className="flex-1">
            {t("settings.upgrade")}
          </AppText>
          {chevron}
        </Touchable>
      )}
    </Card>
  );
}

function describeEntitlement(t: TFunction, entitlement: CurrentEntitlement): string {
  const { expiresAt, isRenewalUnconfirmed } = entitlement;
  if (entitlement.plan === "none" || expiresAt === null) return t("settings.lifetimeActive");

  const plan = t(`paywall.plan.${entitlement.plan}`);
  if (isRenewalUnconfirmed) {
    const date = formatDate(t, getGracePeriodEnd(expiresAt).toISOString());
    return t("settings.gracePeriod", { plan, date });
  }
  // Google Play reports no expiry date, so `expiresAt` is an estimate on Android.
  if (Platform.OS === "android") return t("settings.active", { plan });
  return t("settings.activeUntil", { plan, date: formatDate(t, expiresAt) });
}

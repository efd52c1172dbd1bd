import { router, useIsFocused } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "../../components/common/AppText";
import { Logo } from "../../components/common/Logo";
import { TextButton } from "../../components/common/TextButton";
import { Screen, ScreenContent } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { useCloseScreen } from "../../components/layout/useCloseScreen";
import { useApp, useEntitlement } from "../../store/AppContext";
import { AccountNotice } from "./AccountNotice";
import { BenefitList } from "./BenefitList";
import { PlanList } from "./PlanList";
import { findSelectedPlan } from "./planSelection";
import { PurchaseBar } from "./PurchaseBar";

export function PaywallScreen(): ReactNode {
  const { t } = useTranslation();
  const { isOnline, planLookup, selectedPlanId, dismissFailure, loadPlans } = useStore(
    useApp().premium,
  );
  const entitlement = useEntitlement();
  const plans = planLookup.status === "loaded" ? planLookup.plans : [];
  const selectedPlan = findSelectedPlan(plans, selectedPlanId, entitlement);
  const isOffline = isOnline === false;

  useCloseAfterPurchase();
  useEffect(() => void loadPlans(), [isOffline, loadPlans]);
  useEffect(() => {
    return () => dismissFailure();
  }, [dismissFailure]);

  return (
    <Screen>
      <ScreenHeader exit="close">
        <Logo size={48} />
      </ScreenHeader>
      <ScreenContent>
        <AppText role="heading" variant="title" className="pt-1 text-center">
          {t("common.premiumName")}
        </AppText>
        <AccountNotice />
        <BenefitList />
        <View>
          <PlanList selectedPlanId={selectedPlan?.id} />
          <FooterLinks />
        </View>
      </ScreenContent>
      {selectedPlan && <PurchaseBar plan={selectedPlan} />}
    </Screen>
  );
}

/** A purchase, a restore and a late approval all end here. A subscriber stays to buy Lifetime. */
function useCloseAfterPurchase(): void {
  const { isPremium, plan } = useEntitlement();
  const [initialPlan] = useState(plan);
  const isFocused = useIsFocused();
  const closeScreen = useCloseScreen();
  const isComplete = plan === "lifetime" || (isPremium && plan !== initialPlan);

  useEffect(() => {
    if (isComplete && isFocused) closeScreen();
  }, [closeScreen, isComplete, isFocused]);
}

function FooterLinks(): ReactNode {
  const { t } = useTranslation();
  const { restoreStatus, restorePurchases } = useStore(useApp().premium);

  return (
    <View className="flex-row flex-wrap justify-center gap-x-6">
      <TextButton
        label={t(restoreStatus === "failed" ? "paywall.retryRestore" : "paywall.restore")}
        isBusy={restoreStatus === "running"}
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
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "../../components/common/AppText";
import { Card } from "../../components/common/Card";
import { Notice } from "../../components/common/Notice";
import { Spinner } from "../../components/common/Spinner";
import type { PlanId } from "../../purchases/PurchaseService";
import { useApp, useEntitlement } from "../../store/AppContext";
import { PlanOption } from "./PlanOption";
import { computeYearlySavingPercent, isPlanSelectable } from "./planSelection";

export function PlanList({ selectedPlanId }: { selectedPlanId?: PlanId }): ReactNode {
  const { t } = useTranslation();
  const { premium } = useApp();
  const { planLookup, purchaseStatus, loadPlans } = useStore(premium);
  const entitlement = useEntitlement();

  if (planLookup.status === "loading") {
    return (
      <View className="h-[214px] items-center justify-center gap-3 rounded-card bg-surface">
        <Spinner />
        <AppText color="foregroundMuted">{t("paywall.loadingPrices")}</AppText>
      </View>
    );
  }

  if (planLookup.status !== "loaded") {
    return (
      <Card>
        <Notice
          icon="cloud-offline-outline"
          title={t(`paywall.error.${planLookup.status}.title`)}
          body={t(`paywall.error.${planLookup.status}.body`)}
          action={{ label: t("common.tryAgain"), onPress: loadPlans }}
        />
      </Card>
    );
  }

  return (
    <View role="radiogroup" className="gap-2">
      {planLookup.plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          savingPercent={plan.id === "yearly" ? computeYearlySavingPercent(planLookup.plans) : 0}
          isCurrent={plan.id === entitlement.plan}
          isSelected={plan.id === selectedPlanId}
          isDisabled={purchaseStatus === "running" || !isPlanSelectable(entitlement, plan.id)}
          onPress={() => premium.setState({ selectedPlanId: plan.id })}
        />
      ))}
    </View>
  );
}

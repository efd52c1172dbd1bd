import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/common/AppText";
import { Button } from "../../components/common/Button";
import { Card } from "../../components/common/Card";
import { Notice } from "../../components/common/Notice";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useBusyAction } from "../../hooks/useBusyAction";
import { getPurchaseErrorCode, type Plan, type PlanId } from "../../purchases/PurchaseService";
import { useApp } from "../../store/AppContext";
import { showToast } from "../../store/showToast";
import { PlanOption } from "./PlanOption";

type IncompletePurchase = "pending" | "failed";

export function PurchaseForm({ plans }: { plans: Plan[] }): ReactNode {
  const { t } = useTranslation();
  const { premium } = useApp();
  const [selectedId, setSelectedId] = useState<PlanId>("yearly");
  const [incompletePurchase, setIncompletePurchase] = useState<IncompletePurchase | null>(null);
  const selectedPlan = plans.find(({ id }) => id === selectedId) ?? plans[0];

  const [isBuying, buyPlan] = useBusyAction(async (planId: PlanId) => {
    setIncompletePurchase(null);
    const status = await premium.getState().buyPlan(planId).catch(getPurchaseErrorCode);
    if (status === "purchased") {
      void notificationAsync(NotificationFeedbackType.Success);
      showToast("success", t("paywall.activated"));
    } else if (status === "offline") {
      showToast("error", t("paywall.error.offline.title"));
    } else if (status !== "cancelled") {
      setIncompletePurchase(status);
    }
  });

  if (!selectedPlan) return null;
  const planName = t(`paywall.plan.${selectedPlan.id}`);

  return (
    <View className="gap-3">
      <View role="radiogroup" className="gap-2">
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            isSelected={plan === selectedPlan}
            isDisabled={isBuying}
            onPress={() => setSelectedId(plan.id)}
          />
        ))}
      </View>
      {incompletePurchase && <PurchaseNotice status={incompletePurchase} />}
      <Button
        label={t("paywall.buy", { plan: planName, price: selectedPlan.displayPrice })}
        isBusy={isBuying}
        onPress={() => buyPlan(selectedPlan.id)}
      />
      <AppText variant="caption" color="foregroundMuted" className="text-center">
        {t(`paywall.renewal.${selectedPlan.id}`)}
      </AppText>
    </View>
  );
}

function PurchaseNotice({ status }: { status: IncompletePurchase }): ReactNode {
  const { t } = useTranslation();
  const title = t(`paywall.purchase.${status}.title`);
  useAnnouncement(title);

  return (
    <Card>
      <Notice
        icon={status === "pending" ? "hourglass-outline" : "warning"}
        color={status === "pending" ? "link" : "verdictAiGenerated"}
        title={title}
        body={t(`paywall.purchase.${status}.body`)}
      />
    </Card>
  );
}

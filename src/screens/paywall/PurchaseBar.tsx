import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "../../components/common/AppText";
import { Button } from "../../components/common/Button";
import { Icon } from "../../components/common/Icon";
import { TextBlock } from "../../components/common/TextBlock";
import { BottomBar } from "../../components/layout/Screen";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import type { Plan } from "../../purchases/PurchaseService";
import { useApp, useEntitlement } from "../../store/AppContext";

/** The action for the selected plan, with its billing terms. */
export function PurchaseBar({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const { purchaseStatus, buyPlan, openManagement } = useStore(useApp().premium);
  const { pendingPlan, renewingPlan, suspendedPlan } = useEntitlement();

  if (plan.id === suspendedPlan) {
    return (
      <BottomBar>
        <Button icon="open-outline" label={t("settings.manage")} onPress={openManagement} />
      </BottomBar>
    );
  }

  const isPending = plan.id === pendingPlan;
  const isUpgrade = plan.id === "lifetime" && (renewingPlan || (pendingPlan && !isPending));
  const labelValues = { plan: t(`paywall.plan.${plan.id}`), price: plan.displayPrice };

  return (
    <BottomBar>
      <View className="gap-2">
        {purchaseStatus === "failed" && <FailureNotice />}
        <Button
          label={isPending ? t("paywall.awaitingApproval") : t("paywall.buy", labelValues)}
          variant={isPending ? "secondary" : "primary"}
          isBusy={purchaseStatus === "running"}
          isDisabled={isPending}
          onPress={() => buyPlan(plan.id)}
        />
        <AppText
          variant="caption"
          color={isUpgrade ? "foreground" : "foregroundMuted"}
          className="text-center"
        >
          {t(`paywall.renewal.${isUpgrade ? "upgrade" : plan.id}`)}
        </AppText>
      </View>
    </BottomBar>
  );
}

function FailureNotice(): ReactNode {
  const { t } = useTranslation();
  const title = t("paywall.purchase.failed.title");
  useAnnouncement(title);

  return (
    <View className="flex-row gap-3 pb-1">
      <Icon name="warning" color="verdictAiGenerated" />
      <TextBlock title={title} body={t("paywall.purchase.failed.body")} />
    </View>
  );
}

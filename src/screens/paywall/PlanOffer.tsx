import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/common/AppText";
import { Card } from "../../components/common/Card";
import { Notice } from "../../components/common/Notice";
import { Spinner } from "../../components/common/Spinner";
import { PurchaseForm } from "./PurchaseForm";
import { usePlans } from "./usePlans";

export function PlanOffer(): ReactNode {
  const { t } = useTranslation();
  const [lookup, reloadPlans] = usePlans();

  if (lookup.status === "loaded") return <PurchaseForm plans={lookup.plans} />;

  if (lookup.status === "loading") {
    return (
      <View className="mb-3 h-[298px] items-center justify-center gap-3 rounded-card bg-surface">
        <Spinner />
        <AppText color="foregroundMuted">{t("paywall.loadingPrices")}</AppText>
      </View>
    );
  }

  return (
    <View className="mb-3">
      <Card>
        <Notice
          icon="cloud-offline-outline"
          title={t(`paywall.error.${lookup.status}.title`)}
          body={t(`paywall.error.${lookup.status}.body`)}
          action={{ label: t("common.tryAgain"), onPress: reloadPlans }}
        />
      </Card>
    </View>
  );
}

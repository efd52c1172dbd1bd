import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/common/AppText";
import { Icon } from "../../components/common/Icon";
import { Touchable } from "../../components/common/Touchable";
import type { Plan } from "../../purchases/PurchaseService";

const WEEKS_PER_YEAR = 52;

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlanOption({ plan, isSelected, isDisabled, onPress }: PlanOptionProps): ReactNode {
  const { t } = useTranslation();
  const name = t(`paywall.plan.${plan.id}`);
  const detail = t(`paywall.planDetail.${plan.id}`, {
    weeklyPrice: plan.price / WEEKS_PER_YEAR,
    currency: plan.currencyCode,
  });

  return (
    <Touchable
      role="radio"
      label={`${name}, ${plan.displayPrice}, ${detail}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-2xl border-2 bg-surface px-3.5 py-2.5 ${isSelected ? "border-primary" : "border-surface"}`}
    >
      <Icon
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        size={24}
        color={isSelected ? "link" : "foregroundMuted"}
      />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="label">{name}</AppText>
          {plan.id === "yearly" && (
            <View className="rounded-badge bg-primary px-2 py-0.5">
              <AppText variant="badge" color="onPrimary">
                {t("paywall.bestValue")}
              </AppText>
            </View>
          )}
        </View>
        <AppText variant="caption" color="foregroundMuted">
          {detail}
        </AppText>
      </View>
      <AppText variant="button">{plan.displayPrice}</AppText>
    </Touchable>
  );
}

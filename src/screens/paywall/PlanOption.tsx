import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/common/AppText";
import { Icon } from "../../components/common/Icon";
import { Touchable } from "../../components/common/Touchable";
import type { Plan } from "../../purchases/PurchaseService";

interface PlanOptionProps {
  plan: Plan;
  /** Relative to Weekly. */
  savingPercent: number;
  isCurrent: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function describePlan(t: TFunction, { plan, savingPercent, isCurrent }: PlanOptionProps): string {
  if (isCurrent) return t("paywall.planDetail.current");
  if (savingPercent > 0) return t("paywall.planDetail.saving", { percent: savingPercent });
  return t(`paywall.planDetail.${plan.id}`);
}

export function PlanOption(props: PlanOptionProps): ReactNode {
  const { plan, savingPercent, isSelected, isDisabled, onPress } = props;
  const { t } = useTranslation();
  const name = t(`paywall.plan.${plan.id}`);
  const detail = describePlan(t, props);
  const isMuted = isDisabled && !isSelected;
  const textColor = isMuted ? "foregroundMuted" : "foreground";
  const unselectedClassName = isMuted ? "border-divider" : "border-surface bg-surface";

  return (
    <Touchable
      role="radio"
      label={`${name}, ${plan.displayPrice}, ${detail}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-2xl border-2 px-3.5 py-2.5 ${isSelected ? "border-primary bg-surface" : unselectedClassName}`}
    >
      <Icon
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        size={24}
        color={isSelected ? "link" : "foregroundMuted"}
      />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="label" color={textColor}>
            {name}
          </AppText>
          {savingPercent > 0 && !isMuted && (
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
      <AppText variant="button" color={textColor}>
        {plan.displayPrice}
      </AppText>
    </Touchable>
  );
}

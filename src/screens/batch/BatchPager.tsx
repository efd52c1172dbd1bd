import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { listBatchCheckIds } from "../../checks/batchGroups";
import { AppText } from "../../components/common/AppText";
import { Icon, type IconName } from "../../components/common/Icon";
import { Touchable } from "../../components/common/Touchable";
import { useApp } from "../../store/AppContext";

/** Steps through the results of a batch in the grid's order. Renders nothing outside a batch. */
export function BatchPager({ checkId }: { checkId: string }): ReactNode {
  const { t } = useTranslation();
  const checkIds = listBatchCheckIds(useStore(useApp().queue.store).batchJobs);
  const index = checkIds.indexOf(checkId);
  if (index === -1) return null;

  return (
    <View className="flex-row items-center gap-2 pb-2.5">
      <StepButton icon="arrow-back" label={t("batch.previous")} checkId={checkIds[index - 1]} />
      <AppText variant="label" color="foregroundSecondary" className="flex-1 text-center">
        {t("batch.position", { position: index + 1, total: checkIds.length })}
      </AppText>
      <StepButton icon="arrow-forward" label={t("batch.next")} checkId={checkIds[index + 1]} />
    </View>
  );
}

interface StepButtonProps {
  icon: IconName;
  label: string;
  /** Absent at either end of the batch. */
  checkId?: string;
}

function StepButton({ icon, label, checkId }: StepButtonProps): ReactNode {
  return (
    <Touchable
      label={label}
      disabled={!checkId}
      onPress={() => router.setParams({ id: checkId })}
      className={`w-16 items-center justify-center rounded-full bg-surface ${checkId ? "" : "opacity-40"}`}
    >
      <Icon name={icon} />
    </Touchable>
  );
}

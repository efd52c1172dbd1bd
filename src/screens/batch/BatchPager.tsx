import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { listBatchCheckIds } from "../../checks/batchGroups";
import { AppText } from "../../components/common/AppText";
import { Icon, type IconName } from "../../components/common/Icon";
import { Touchable } from "../../components/common/Touchable";
import { formatFileName } from "../../i18n/formatting/fileText";
import { useApp } from "../../store/AppContext";

/** Steps through the results of a batch in the grid's order. Renders nothing outside a batch. */
export function BatchPager({ checkId }: { checkId: string }): ReactNode {
  const { t } = useTranslation();
  const { batchJobs } = useStore(useApp().queue.store);
  const job = batchJobs.find(({ summary }) => summary?.id === checkId);
  if (!job) return null;

  const checkIds = listBatchCheckIds(batchJobs);
  const index = checkIds.indexOf(checkId);
  return (
    <View className="flex-row items-center gap-2 pb-2.5">
      <StepButton icon="arrow-back" label={t("batch.previous")} checkId={checkIds[index - 1]} />
      <View accessible className="flex-1">
        <AppText variant="label" className="text-center">
          {t("batch.position", { position: index + 1, total: checkIds.length })}
        </AppText>
        <AppText
          variant="caption"
          color="foregroundMuted"
          numberOfLines={1}
          ellipsizeMode="middle"
          className="text-center"
        >
          {formatFileName(t, job.fileName)}
        </AppText>
      </View>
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

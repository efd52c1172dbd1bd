import { useKeepAwake } from "expo-keep-awake";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getGroupName } from "../../checks/batchGroups";
import { isJobPending, type JobState } from "../../checks/JobState";
import { VERDICT_APPEARANCE, VERDICTS } from "../../components/check/appearance";
import { AppText } from "../../components/common/AppText";
import { Icon, type IconName } from "../../components/common/Icon";
import { Touchable } from "../../components/common/Touchable";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useApp } from "../../store/AppContext";
import type { ColorName } from "../../styles/tokens";
import { useTheme } from "../../styles/useTheme";

export function BatchProgress({ jobs }: { jobs: JobState[] }): ReactNode {
  const { t } = useTranslation();
  const isRunning = jobs.some(isJobPending);
  const status = describeStatus(t, jobs);
  const uncheckedCount = jobs.filter((job) => getGroupName(job) === "unchecked").length;
  const duplicateCount = jobs.filter((job) => job.status === "duplicate").length;
  // An announcement for each file would interrupt the reading of the grid.
  useAnnouncement(isRunning ? t("analysing.title") : status);

  return (
    <View className="rounded-card bg-surface px-4 pb-4 pt-1">
      <View className="min-h-touchTarget flex-row items-center gap-3">
        <AppText variant="label" className="flex-1">
          {status}
        </AppText>
        {isRunning && <StopButton />}
      </View>
      <ProgressBar jobs={jobs} uncheckedCount={uncheckedCount} />
      {uncheckedCount + duplicateCount > 0 && (
        <View className="flex-row flex-wrap gap-x-4 gap-y-1 pt-3">
          {uncheckedCount > 0 && (
            <IconLabel
              icon="remove-circle-outline"
              text={`${t("batch.group.unchecked")} · ${uncheckedCount}`}
            />
          )}
          {duplicateCount > 0 && (
            <IconLabel
              icon="time-outline"
              text={`${t("batch.checkedBefore")} · ${duplicateCount}`}
            />
          )}
        </View>
      )}
      {isRunning && <KeepAwake />}
    </View>
  );
}

function describeStatus(t: TFunction, jobs: JobState[]): string {
  const total = jobs.length;
  const pendingCount = jobs.filter(isJobPending).length;
  if (jobs[0]?.status === "importing") return t("batch.status.importing");
  if (pendingCount > 0)
    return t("batch.status.checking", { position: total - pendingCount + 1, total });

  const checkedCount = jobs.filter((job) => job.summary).length;
  const isStopped = jobs.some((job) => job.status === "cancelled");
  return t(isStopped ? "batch.status.stopped" : "batch.status.finished", { checkedCount, total });
}

/** The system suspends the app when the screen locks. */
function KeepAwake(): ReactNode {
  useKeepAwake("batch", { suppressDeactivateWarnings: true });
  return null;
}

function StopButton(): ReactNode {
  const { t } = useTranslation();
  const { queue } = useApp();
  return (
    <Touchable
      label={t("batch.stop")}
      onPress={() => queue.stopBatch()}
      className="items-end justify-center"
    >
      <AppText variant="label" color="link">
        {t("batch.stop")}
      </AppText>
    </Touchable>
  );
}

function ProgressBar({
  jobs,
  uncheckedCount,
}: {
  jobs: JobState[];
  uncheckedCount: number;
}): ReactNode {
  const { colors } = useTheme();
  const segments: { color: ColorName; count: number }[] = [
    ...VERDICTS.map((verdict) => ({
      color: VERDICT_APPEARANCE[verdict].color,
      count: jobs.filter((job) => job.summary?.verdict === verdict).length,
    })),
    { color: "foregroundMuted", count: uncheckedCount },
    { color: "surfaceElevated", count: jobs.filter(isJobPending).length },
  ];

  return (
    <View aria-hidden className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full">
      {segments
        .filter(({ count }) => count > 0)
        .map(({ color, count }) => (
          <View key={color} style={{ flex: count, backgroundColor: colors[color] }} />
        ))}
    </View>
  );
}

function IconLabel({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="shrink flex-row items-center gap-1">
      <Icon name={icon} size={14} color="foregroundMuted" />
      <AppText variant="caption" color="foregroundMuted" className="shrink">
        {text}
      </AppText>
    </View>
  );
}

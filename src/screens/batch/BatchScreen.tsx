import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { groupBatchJobs, listBatchCheckIds, type BatchGroup } from "../../checks/batchGroups";
import { AppText, SectionTitle } from "../../components/common/AppText";
import { Column } from "../../components/layout/Column";
import { Screen, ScreenContent } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { useCsvExport } from "../../hooks/useCsvExport";
import { useIsCompact } from "../../hooks/useIsCompact";
import { useApp } from "../../store/AppContext";
import { NotFoundScreen } from "../root/NotFoundScreen";
import { BatchCell } from "./BatchCell";
import { BatchProgress } from "./BatchProgress";
import { describeUncheckedJob, UncheckedFiles } from "./UncheckedFiles";

export function BatchScreen(): ReactNode {
  const { t } = useTranslation();
  const { batchJobs: jobs, isBatchRestored } = useStore(useApp().queue.store);
  const { exportChecks, isExporting } = useCsvExport();
  if (jobs.length === 0) return <NotFoundScreen />;

  function exportBatch(): void {
    const uncheckedFiles = jobs
      .filter((job) => !job.summary)
      .map((job) => ({ fileName: job.fileName, reason: describeUncheckedJob(t, job) }));
    exportChecks(listBatchCheckIds(jobs), uncheckedFiles);
  }

  return (
    <Screen>
      <ScreenHeader
        title={t("batch.fileCount", { count: jobs.length })}
        exit="close"
        action={{
          icon: "share-outline",
          label: t("batch.export"),
          isBusy: isExporting,
          onPress: exportBatch,
        }}
      />
      <Column className="pb-3">
        <BatchProgress jobs={jobs} />
      </Column>
      <ScreenContent>
        {isBatchRestored && <AppText color="foregroundSecondary">{t("batch.restored")}</AppText>}
        {groupBatchJobs(jobs).map((group) => (
          <BatchSection key={group.name} {...group} />
        ))}
      </ScreenContent>
    </Screen>
  );
}

function BatchSection({ name, jobs }: BatchGroup): ReactNode {
  const { t } = useTranslation();
  const widthClassName = useIsCompact() ? "w-1/3" : "w-1/4";
  const isWholeVerdict = name === "ai_generated" || name === "likely_ai" || name === "no_traces";
  const title = isWholeVerdict ? t(`verdict.${name}`) : t(`batch.group.${name}`);

  return (
    <View role="group" aria-label={title} className="pt-1">
      <SectionTitle title={`${title} · ${jobs.length}`} />
      {name === "unchecked" ? (
        <UncheckedFiles jobs={jobs} />
      ) : (
        <View className="-m-[3px] flex-row flex-wrap">
          {jobs.map((job) => (
            <View key={job.id} className={`p-[3px] ${widthClassName}`}>
              <BatchCell job={job} />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { isJobPending, type JobState } from "../../checks/JobState";
import { AppText } from "../../components/common/AppText";
import { Card } from "../../components/common/Card";
import { IconTile } from "../../components/common/IconTile";
import { formatFileName } from "../../i18n/formatting/fileText";
import { ERROR_ICONS } from "../prompts/ErrorSheet";

/** Says why a job has no check. */
export function describeUncheckedJob(t: TFunction, job: JobState): string {
  if (!job.error) return t(isJobPending(job) ? "batch.group.pending" : "batch.reason.cancelled");
  const reason = t(`batch.reason.${job.error.code}`);
  return job.error.formatName ? `${reason} (${job.error.formatName})` : reason;
}

export function UncheckedFiles({ jobs }: { jobs: JobState[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      {jobs.map((job) => {
        const fileName = formatFileName(t, job.fileName);
        const reason = describeUncheckedJob(t, job);
        return (
          <View
            key={job.id}
            accessible
            role="listitem"
            aria-label={`${fileName}, ${reason}`}
            className="flex-row items-center gap-3 py-2.5"
          >
            <IconTile
              icon={job.error ? ERROR_ICONS[job.error.code] : "stop-circle-outline"}
              color="foregroundMuted"
            />
            <View className="flex-1">
              <AppText variant="label" numberOfLines={1} ellipsizeMode="middle">
                {fileName}
              </AppText>
              <AppText variant="caption" color="foregroundMuted">
                {reason}
              </AppText>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

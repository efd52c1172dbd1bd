import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CheckSummary } from "../../checks/Check";
import { isJobActive, type JobState } from "../../checks/JobState";
import { MEDIA_ICONS, VERDICT_APPEARANCE } from "../../components/check/appearance";
import { Icon, type IconName } from "../../components/common/Icon";
import { Picture } from "../../components/common/Picture";
import { Spinner } from "../../components/common/Spinner";
import { formatFileName } from "../../i18n/formatting/fileText";
import { usePictureUri } from "../../store/useCheck";
import { useTheme } from "../../styles/useTheme";
import { FileTile } from "./FileTile";

/** Memoised, because the screen renders on each progress report of the running job. */
export const BatchCell = memo(function BatchCell({ job }: { job: JobState }): ReactNode {
  return job.summary ? <ResultCell job={job} check={job.summary} /> : <PendingCell job={job} />;
});

function ResultCell({ job, check }: { job: JobState; check: CheckSummary }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, color } = VERDICT_APPEARANCE[check.verdict];
  const fileName = formatFileName(t, job.fileName);
  const isDuplicate = job.status === "duplicate";
  const labels = [fileName, t(`verdict.${check.verdict}`), isDuplicate && t("batch.checkedBefore")];

  return (
    <FileTile
      label={labels.filter(Boolean).join(", ")}
      fileName={fileName}
      pictureUri={usePictureUri(check)}
      icon={MEDIA_ICONS[check.mediaType].filled}
      onPress={() => router.navigate(`/result/${check.id}`)}
    >
      <View className="absolute bottom-1.5 left-1.5 flex-row gap-0.5">
        <View
          className="h-6 w-6 items-center justify-center rounded-full"
          style={{ backgroundColor: colors[color] }}
        >
          <Icon name={icon} size={15} color="onVerdict" />
        </View>
        {isDuplicate && <OverlayBadge icon="time-outline" />}
      </View>
      {check.mediaType === "video" && (
        <View className="absolute right-1.5 top-1.5">
          <OverlayBadge icon="videocam" />
        </View>
      )}
    </FileTile>
  );
}

function OverlayBadge({ icon }: { icon: IconName }): ReactNode {
  return (
    <View className="h-6 w-6 items-center justify-center rounded-full bg-overlay">
      <Icon name={icon} size={14} color="onOverlay" />
    </View>
  );
}

function PendingCell({ job }: { job: JobState }): ReactNode {
  return (
    <View aria-hidden className="aspect-square overflow-hidden rounded-thumbnail bg-surface">
      <Picture uri={job.progress.preview.imageUri} />
      {isJobActive(job) && (
        <View className="flex-1 justify-center rounded-thumbnail border-2 border-primary bg-overlay">
          <Spinner color="primary" />
        </View>
      )}
    </View>
  );
}

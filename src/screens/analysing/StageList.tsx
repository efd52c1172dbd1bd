import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CheckProgress } from "../../checks/runCheck";
import { AppText } from "../../components/common/AppText";
import { Icon } from "../../components/common/Icon";
import { Spinner } from "../../components/common/Spinner";
import { useAnnouncement } from "../../hooks/useAnnouncement";

type StageState = "done" | "active" | "waiting";

const STATE_ICONS: Record<StageState, ReactNode> = {
  done: <Icon name="checkmark-circle" size={26} color="link" />,
  active: <Spinner />,
  waiting: <Icon name="ellipse-outline" size={26} color="foregroundMuted" />,
};

interface StageListProps {
  progress: CheckProgress;
  isDeep: boolean;
  isComplete: boolean;
}

export function StageList({ progress, isDeep, isComplete }: StageListProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t(`analysing.stage.${progress.stage}`));

  // Hashing is only noticeable for a large file, so it shares the first row.
  const stages: CheckProgress["stage"][] = [
    progress.stage === "hashing" ? "hashing" : "metadata",
    "credentials",
  ];
  if (isDeep && progress.description?.mediaType !== "audio") stages.push("pixels");
  const isPastLastStage = isComplete || !stages.includes(progress.stage);
  const activeIndex = isPastLastStage ? stages.length : stages.indexOf(progress.stage);

  return (
    <View>
      {stages.map((stage, index) => {
        const state = getStageState(index, activeIndex);
        const name = t(`analysing.stage.${stage}`);
        return (
          <View
            key={stage}
            accessible
            aria-label={`${name}, ${t(`analysing.stageState.${state}`)}`}
            className="min-h-touchTarget flex-row items-center gap-2.5"
          >
            <View className="w-[26px] items-center">{STATE_ICONS[state]}</View>
            <AppText
              variant="button"
              color={state === "waiting" ? "foregroundMuted" : "foreground"}
              className="flex-1"
            >
              {name}
            </AppText>
            {stage === "hashing" && (
              <AppText variant="button" color="link">
                {t("format.percent", { value: progress.hashedFraction })}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

function getStageState(index: number, activeIndex: number): StageState {
  if (index === activeIndex) return "active";
  return index < activeIndex ? "done" : "waiting";
}

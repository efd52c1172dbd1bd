import { Redirect } from "expo-router";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "../../components/common/AppText";
import { Button } from "../../components/common/Button";
import { BottomBar, Screen, ScreenContent } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { useBackHandler } from "../../hooks/useBackHandler";
import { formatFileName } from "../../i18n/formatting/fileText";
import { formatFileSize, formatFileSummary } from "../../i18n/formatting/quantities";
import { useApp } from "../../store/AppContext";
import { ScanFrame } from "./ScanFrame";
import { StageList } from "./StageList";

export function AnalysingScreen(): ReactNode {
  const { t } = useTranslation();
  const { queue } = useApp();
  const job = useStore(queue.store, (state) => state.singleJob);
  // A stable handler stays beneath that of a sheet which opens later.
  const cancelCheck = useCallback(() => queue.singleJob?.cancel(), [queue]);
  useBackHandler(cancelCheck);
  if (!job) return <Redirect href="/" />;

  const { status, file, fileName, isDeep, progress } = job;
  const fileDetails = [
    progress.description && formatFileSummary(progress.description),
    file && formatFileSize(t, file.sizeBytes),
  ];

  return (
    <Screen>
      <ScreenHeader title={t("analysing.title")} exit="none" />
      <ScreenContent>
        <ScanFrame fileUri={file?.uri} progress={progress} />
        <View>
          <AppText variant="heading" numberOfLines={1} ellipsizeMode="middle">
            {formatFileName(t, fileName)}
          </AppText>
          <AppText variant="caption" color="foregroundMuted">
            {fileDetails.filter(Boolean).join(" · ")}
          </AppText>
        </View>
        <StageList progress={progress} isDeep={isDeep} isComplete={status === "saving"} />
      </ScreenContent>
      <BottomBar>
        <Button
          variant="secondary"
          label={t("common.cancel")}
          isDisabled={status === "saving"}
          onPress={cancelCheck}
        />
      </BottomBar>
    </Screen>
  );
}

import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { Button, ButtonRow } from "../../components/common/Button";
import { Notice } from "../../components/common/Notice";
import { useApp } from "../../store/AppContext";

/** Says that shared files are waiting for Premium or for a free check. */
export function LockedFilesCard(): ReactNode {
  const { t } = useTranslation();
  const { input, usage } = useApp();
  const { lockedFiles, discardDeferredFiles } = useStore(input);
  const hasFreeCheck = useStore(usage, (state) => state.remainingFreeChecks !== 0);
  const count = lockedFiles.length;

  return (
    <View className="rounded-card bg-surface px-4 pb-4">
      <Notice
        icon="download-outline"
        title={t("home.lockedTitle", { count })}
        body={t(hasFreeCheck ? "home.lockedChoiceBody" : "home.lockedBody")}
      />
      <ButtonRow>
        <Button
          variant="accent"
          label={t(hasFreeCheck ? "home.chooseFile" : "home.seePremium")}
          onPress={() => router.navigate(hasFreeCheck ? "/choose-file" : "/paywall")}
        />
        <Button
          variant="secondary"
          label={t("home.discard")}
          onPress={() => discardDeferredFiles("lockedFiles")}
        />
      </ButtonRow>
    </View>
  );
}

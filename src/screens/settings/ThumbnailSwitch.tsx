import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { SwitchIndicator } from "../../components/common/SwitchIndicator";
import { useApp } from "../../store/AppContext";
import { SettingsRow } from "./SettingsRow";

export function ThumbnailSwitch(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useApp();
  const { keepThumbnails } = useStore(settings);

  function toggleThumbnails(): void {
    void selectionAsync();
    settings.setState({ keepThumbnails: !keepThumbnails });
  }

  return (
    <SettingsRow
      role="switch"
      label={t("settings.keepThumbnails")}
      hint={t("settings.keepThumbnailsHint")}
      aria-checked={keepThumbnails}
      onPress={toggleThumbnails}
    >
      <SwitchIndicator isOn={keepThumbnails} />
    </SettingsRow>
  );
}

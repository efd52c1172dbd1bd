import { selectionAsync } from "expo-haptics";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Icon } from "../../components/common/Icon";
import { IconTile } from "../../components/common/IconTile";
import { SwitchIndicator } from "../../components/common/SwitchIndicator";
import { TextBlock } from "../../components/common/TextBlock";
import { Touchable } from "../../components/common/Touchable";
import { useApp, useIsPremium } from "../../store/AppContext";

export function DeepDetectionSwitch(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useApp();
  const isPremium = useIsPremium();
  const isOn = useStore(settings, (state) => state.isDeepDetectionEnabled) && isPremium;

  function toggleDeepDetection(): void {
    if (!isPremium) return router.navigate("/paywall");
    void selectionAsync();
    settings.setState({ isDeepDetectionEnabled: !isOn });
  }

  return (
    <Touchable
      role="switch"
      label={t("deep.name")}
      aria-checked={isOn}
      accessibilityHint={t(isPremium ? "deep.tagline" : "common.needsPremium")}
      onPress={toggleDeepDetection}
      className="flex-row items-center gap-3 rounded-card bg-surface px-4 py-3"
    >
      <IconTile icon="aperture-outline" color="link" />
      <TextBlock title={t("deep.name")} body={t("deep.tagline")} />
      {!isPremium && <Icon name="lock-closed" size={16} color="foregroundMuted" />}
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

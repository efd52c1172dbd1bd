import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "../../components/common/AppText";
import { Touchable } from "../../components/common/Touchable";
import { useApp } from "../../store/AppContext";
import { THEME_SETTINGS } from "../../store/settingsStore";

export function ThemePicker(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useApp();
  const selectedTheme = useStore(settings, (state) => state.theme);

  return (
    <View className="gap-2 pb-[18px]">
      <AppText variant="label">{t("settings.theme")}</AppText>
      <View
        role="radiogroup"
        aria-label={t("settings.theme")}
        className="flex-row flex-wrap rounded-button bg-surfaceElevated"
      >
        {THEME_SETTINGS.map((theme) => {
          const label = t(`settings.themeOption.${theme}`);
          const isSelected = theme === selectedTheme;
          return (
            <View key={theme} className="min-w-[33%] grow">
              <Touchable
                role="radio"
                label={label}
                aria-checked={isSelected}
                onPress={() => settings.setState({ theme })}
                className="p-1"
              >
                <View
                  className={`items-center rounded-[10px] px-2 py-[9px] ${isSelected ? "bg-primary" : "bg-surfaceElevated"}`}
                >
                  <AppText
                    variant="factStrong"
                    color={isSelected ? "onPrimary" : "foregroundSecondary"}
                  >
                    {label}
                  </AppText>
                </View>
              </Touchable>
            </View>
          );
        })}
      </View>
    </View>
  );
}

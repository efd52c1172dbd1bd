import { getLocales } from "expo-localization";
import { colorScheme } from "nativewind";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";

import { applyLanguage } from "../i18n/i18n";
import type { LanguageCode } from "../i18n/languages";
import { keyValueStorage } from "./keyValueStorage";

export const THEME_SETTINGS = ["system", "light", "dark"] as const;

export interface SettingsState {
  theme: (typeof THEME_SETTINGS)[number];
  /** Null follows the device. */
  locale: LanguageCode | null;
  keepThumbnails: boolean;
  /** Has effect only with Premium. */
  isDeepDetectionEnabled: boolean;
}

const DEFAULT_SETTINGS: SettingsState = {
  theme: "system",
  locale: null,
  keepThumbnails: true,
  isDeepDetectionEnabled: true,
};

export function createSettingsStore(): StoreApi<SettingsState> {
  return createStore<SettingsState>()(
    persist(() => DEFAULT_SETTINGS, {
      name: "settings",
      version: 1,
      storage: createJSONStorage(() => keyValueStorage),
    }),
  );
}

export function applySettings({ theme, locale }: SettingsState): void {
  const deviceTags = getLocales().map(({ languageTag }) => languageTag);
  colorScheme.set(theme);
  applyLanguage(locale, deviceTags);
}

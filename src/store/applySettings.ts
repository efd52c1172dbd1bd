import { getLocales } from "expo-localization";
import { colorScheme } from "nativewind";

import { applyLanguage } from "../i18n/i18n";
import type { SettingsState } from "./settingsStore";

export function applySettings({ theme, locale }: SettingsState): void {
  const deviceTags = getLocales().map(({ languageTag }) => languageTag);
  colorScheme.set(theme);
  applyLanguage(locale, deviceTags);
}

// Hermes has no Intl.PluralRules.
import "intl-pluralrules";

import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { findLanguage, LANGUAGES, type LanguageCode } from "./languages";

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {},
  initAsync: false,
  fallbackLng: false,
  interpolation: {
    // Values are rendered as text, never as markup.
    escapeValue: false,
    // Without this, i18next caches a separate Intl formatter for each formatted value.
    defaultVariables: { formatParams: { value: {} } },
  },
});

/**
 * Switches to `selectedLanguage`, or if that is null to the first supported language of the device.
 * The device's tag is kept where it matches, so that dates and numbers follow the user's region.
 */
export function applyLanguage(selectedLanguage: LanguageCode | null, deviceTags: string[]): void {
  const language = selectedLanguage ?? deviceTags.map(findLanguage).find(Boolean) ?? "en";
  const languageTag = deviceTags.find((tag) => findLanguage(tag) === language) ?? language;
  if (i18n.language === languageTag) return;

  i18n.addResourceBundle(languageTag, "translation", LANGUAGES[language].loadCatalogue());
  void i18n.changeLanguage(languageTag);
}

import type { ResourceLanguage } from "i18next";

interface Language {
  /** In the language itself. */
  name: string;
  /** Metro evaluates a catalogue on its first `require`, so start-up loads only the one in use. */
  loadCatalogue: () => ResourceLanguage;
  /** Pretendard lacks the language's ideographs. */
  usesSystemFont?: boolean;
}

const languages = {
  en: { name: "English", loadCatalogue: () => require("./locales/en.json") },
  de: { name: "Deutsch", loadCatalogue: () => require("./locales/de.json") },
  ja: { name: "日本語", loadCatalogue: () => require("./locales/ja.json"), usesSystemFont: true },
} satisfies Record<string, Language>;

export type LanguageCode = keyof typeof languages;

export const LANGUAGES: Record<LanguageCode, Language> = languages;
export const LANGUAGE_CODES = Object.keys(LANGUAGES) as LanguageCode[];

/** Returns the supported language of a BCP 47 tag, whatever its region or script. */
export function findLanguage(languageTag: string): LanguageCode | undefined {
  const [primarySubtag] = languageTag.split("-");
  return LANGUAGE_CODES.find((code) => code.split("-")[0] === primarySubtag);
}

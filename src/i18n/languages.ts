import type { ResourceLanguage } from "i18next";

const TRADITIONAL_CHINESE_TAG = /^zh-(Hant|TW|HK|MO)\b/;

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
  es: { name: "Español", loadCatalogue: () => require("./locales/es.json") },
  "pt-BR": { name: "Português (Brasil)", loadCatalogue: () => require("./locales/pt-BR.json") },
  fr: { name: "Français", loadCatalogue: () => require("./locales/fr.json") },
  de: { name: "Deutsch", loadCatalogue: () => require("./locales/de.json") },
  it: { name: "Italiano", loadCatalogue: () => require("./locales/it.json") },
  ja: { name: "日本語", loadCatalogue: () => require("./locales/ja.json"), usesSystemFont: true },
  ko: { name: "한국어", loadCatalogue: () => require("./locales/ko.json") },
  "zh-Hans": {
    name: "简体中文",
    loadCatalogue: () => require("./locales/zh-Hans.json"),
    usesSystemFont: true,
  },
} satisfies Record<string, Language>;

export type LanguageCode = keyof typeof languages;

export const LANGUAGES: Record<LanguageCode, Language> = languages;
export const LANGUAGE_CODES = Object.keys(LANGUAGES) as LanguageCode[];

/** Returns the supported language of a BCP 47 tag, whatever its region. */
export function findLanguage(languageTag: string): LanguageCode | undefined {
  if (TRADITIONAL_CHINESE_TAG.test(languageTag)) return undefined;
  const [primarySubtag] = languageTag.split("-");
  return LANGUAGE_CODES.find((code) => code.split("-")[0] === primarySubtag);
}

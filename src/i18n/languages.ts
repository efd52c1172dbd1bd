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
  en: { name: "English", loadCatalogue: () => require("./locales/en").catalogue },
  es: { name: "Español", loadCatalogue: () => require("./locales/es").catalogue },
  "pt-BR": {
    name: "Português (Brasil)",
    loadCatalogue: () => require("./locales/pt-BR").catalogue,
  },
  fr: { name: "Français", loadCatalogue: () => require("./locales/fr").catalogue },
  de: { name: "Deutsch", loadCatalogue: () => require("./locales/de").catalogue },
  it: { name: "Italiano", loadCatalogue: () => require("./locales/it").catalogue },
  ja: {
    name: "日本語",
    loadCatalogue: () => require("./locales/ja").catalogue,
    usesSystemFont: true,
  },
  ko: { name: "한국어", loadCatalogue: () => require("./locales/ko").catalogue },
  "zh-Hans": {
    name: "简体中文",
    loadCatalogue: () => require("./locales/zh-Hans").catalogue,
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

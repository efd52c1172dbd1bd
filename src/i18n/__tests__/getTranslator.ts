import { applyLanguage, i18n } from "../i18n";

/** Returns the `t` function of a device whose only language is `languageTag`. */
export function getTranslator(languageTag) {
  applyLanguage(null, [languageTag]);
  return i18n.getFixedT(languageTag);
}

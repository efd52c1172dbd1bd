import type { TFunction } from "i18next";

const LINE_BREAKS_AND_TABS = /[\t\n\r\u2028\u2029]+/g;
/** Control characters other than tab and line breaks, and the bidirectional formatting characters. */
const INVISIBLE_CONTROLS =
  /[\0-\x08\v\f\x0e-\x1f\x7f-\x9f\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Makes characters visible that would otherwise hide or reorder the text around them. */
export function revealControlCharacters(text: string): string {
  return text.replace(INVISIBLE_CONTROLS, "\ufffd");
}

/** For text from a file that is shown inside one of the app's own lines. */
export function formatSingleLine(text: string): string {
  return revealControlCharacters(text).replace(LINE_BREAKS_AND_TABS, " ").trim();
}

export function formatFileName(t: TFunction, fileName: string): string {
  return formatSingleLine(fileName) || t("file.unnamed");
}

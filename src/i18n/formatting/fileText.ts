import type { TFunction } from "i18next";

import type { Check } from "../../checks/Check";

const LINE_BREAKS_AND_TABS = /[\t\n\r\u2028\u2029]+/g;
/** Control characters other than tab and line breaks, and the bidirectional formatting characters. */
const INVISIBLE_CONTROLS =
  /[\0-\x08\v\f\x0e-\x1f\x7f-\x9f\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

const PLACEHOLDER_NAME = /^\W*(?:unspecified|unknown|untitled|anonymous|none|null|n\/a)\W*$/i;
/** Libraries that write an identifier, such as `Lavf59.27.100`, instead of a name. */
const CONVERTER_PATTERNS = {
  FFmpeg: /^(?:Lav[fc]|ffmpeg)(?:\d|\s|$)/,
  LAME: /^LAME\s?\d/,
  x264: /^x264\b/,
  x265: /^x265\b/,
  Opus: /^libopus/,
  Vorbis: /^Xiph\.Org libVorbis/,
  FLAC: /^reference libFLAC/,
};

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

/** A paste has no file name, so its time tells it from the others. */
export function formatCheckName(
  t: TFunction,
  check: Pick<Check, "fileName" | "source" | "createdAt">,
): string {
  const name = formatSingleLine(check.fileName);
  if (name) return name;
  const time = t("format.dateAndTime", { value: new Date(check.createdAt) });
  return t(check.source === "clipboard" ? "file.pasted" : "file.received", { time });
}

/** Returns null for a placeholder that a program writes in place of a name. */
export function formatSoftwareName(t: TFunction, softwareName: string): string | null {
  if (PLACEHOLDER_NAME.test(softwareName)) return null;
  const [name] =
    Object.entries(CONVERTER_PATTERNS).find(([, pattern]) => pattern.test(softwareName)) ?? [];
  return name ? t("file.converter", { name }) : formatSingleLine(softwareName);
}

/** Joins the parts of a secondary line, and leaves out the absent ones. */
export function joinDetails(details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(" · ");
}

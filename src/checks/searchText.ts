import type { Check } from "./Check";

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = -0x60;
const SEPARATORS = /[\s\0]+/;
/** Characters that have a plain spelling but no Unicode decomposition. */
const PLAIN_SPELLINGS: Record<string, string> = {
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  ß: "ss",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
};
const RESPELLED_CHARACTERS = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join("")}]`, "g");

/** Splits `text` into words, without distinctions of case, accent, width or kana script. */
export function listSearchTerms(text: string): string[] {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_ACCENTS, "")
    .normalize("NFC")
    .replace(RESPELLED_CHARACTERS, (character) => PLAIN_SPELLINGS[character] ?? character)
    .replace(KATAKANA, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .split(SEPARATORS)
    .filter((term) => term !== "");
}

/** Returns the text in which a search looks for each of its terms as a substring. */
export function buildSearchText(texts: (string | null | undefined)[]): string {
  return [...new Set(listSearchTerms(texts.join(" ")))].join(" ");
}

/** The file's name, and the tools, camera and signer that its result names. */
export function listSearchableNames(check: Check): (string | null | undefined)[] {
  const { fileName, evidence, coverage, credentials } = check;
  return [
    fileName,
    // Many programs share a size, so no screen names the generator of one.
    ...evidence.filter(({ source }) => source !== "dimensions").map((item) => item.detectorName),
    coverage.cameraName,
    coverage.softwareName,
    credentials?.signerName,
  ];
}

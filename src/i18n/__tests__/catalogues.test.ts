import { LANGUAGE_CODES, LANGUAGES } from "../languages";
import permissionTexts from "../permissionTexts.json";

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /\{\{.*?\}\}/g;
const PRODUCT_NAME = /Traceglass|Premium|Content Credentials/g;

function flattenCatalogue(catalogue, keyPrefix = "") {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[keyPrefix + key, value]]
      : flattenCatalogue(value, `${keyPrefix}${key}.`),
  );
}

function loadMessages(languageCode) {
  return Object.fromEntries(flattenCatalogue(LANGUAGES[languageCode].loadCatalogue()));
}

function listPluralKeys(messages) {
  return Object.keys(messages).filter((key) => PLURAL_SUFFIX.test(key));
}

function listNonPluralKeys(messages) {
  return Object.keys(messages).filter((key) => !PLURAL_SUFFIX.test(key));
}

/** Returns `[key, sorted matches of pattern]` for each message. */
function listMatchesByKey(messages, pattern) {
  return Object.entries(messages).map(([key, text]) => [key, (text.match(pattern) ?? []).sort()]);
}

const englishMessages = loadMessages("en");

/** Maps each key of `messages` to its English text. Every plural form maps to `_other`. */
function getSourceMessages(messages) {
  return Object.fromEntries(
    Object.keys(messages).map((key) => [
      key,
      englishMessages[key.replace(PLURAL_SUFFIX, "_other")] ?? "",
    ]),
  );
}

describe.each(LANGUAGE_CODES)("the %s catalogue", (languageCode) => {
  const messages = loadMessages(languageCode);

  test("has exactly the plural forms that Intl.PluralRules reports", () => {
    const { pluralCategories } = new Intl.PluralRules(languageCode).resolvedOptions();
    const expectedKeys = listPluralKeys(englishMessages).flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect(new Set(listPluralKeys(messages))).toEqual(new Set(expectedKeys));
  });

  test("has the placeholders and formats of the source messages", () => {
    const expectedPlaceholders = listMatchesByKey(getSourceMessages(messages), PLACEHOLDER);

    expect(listMatchesByKey(messages, PLACEHOLDER)).toEqual(expectedPlaceholders);
  });

  test("has no empty message", () => {
    const emptyKeys = Object.keys(messages).filter((key) => messages[key].trim() === "");

    expect(emptyKeys).toEqual([]);
  });
});

describe.each(LANGUAGE_CODES.filter((code) => code !== "en"))("the %s translation", (code) => {
  const messages = loadMessages(code);

  test("has exactly the keys of the English catalogue", () => {
    expect(listNonPluralKeys(messages).sort()).toEqual(listNonPluralKeys(englishMessages).sort());
  });

  test("keeps product names untranslated", () => {
    const expectedNames = listMatchesByKey(getSourceMessages(messages), PRODUCT_NAME);

    expect(listMatchesByKey(messages, PRODUCT_NAME)).toEqual(expectedNames);
  });

  test("has every permission text", () => {
    expect(Object.keys(permissionTexts[code])).toEqual(Object.keys(permissionTexts.en));
  });
});

test("the permission texts cover exactly the supported languages", () => {
  expect(Object.keys(permissionTexts)).toEqual(LANGUAGE_CODES);
});

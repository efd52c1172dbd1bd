import { LANGUAGES } from "../languages";

const FORMAT = /\{\{\w+, (\w+)(?:\((.*?)\))?\}\}/g;
const UNSUPPORTED_OPTION = /notation|signDisplay|style: unit|dayPeriod|fractionalSecondDigits/;

// i18next prints the raw value if a format throws, and Node has every Intl API. The translations
// have the formats of the English catalogue, which catalogues.test.ts asserts.
const formats = [...JSON.stringify(LANGUAGES.en.loadCatalogue()).matchAll(FORMAT)];

test("the catalogue uses only formats whose Intl constructor Hermes provides", () => {
  expect(new Set(formats.map(([, name]) => name))).toEqual(new Set(["datetime", "number"]));
});

test("the catalogue uses only options that Hermes supports on both platforms", () => {
  expect(formats.map(([, , options]) => options).join()).not.toMatch(UNSUPPORTED_OPTION);
});

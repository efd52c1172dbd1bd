import { getTranslator } from "../../__tests__/getTranslator";
import {
  formatCheckName,
  formatFileName,
  formatSingleLine,
  formatSoftwareName,
  revealControlCharacters,
} from "../fileText";

const t = getTranslator("en");

describe("revealControlCharacters", () => {
  test.each([
    ["a right-to-left override", "\u202e"],
    ["a directional isolate", "\u2067"],
    ["a right-to-left mark", "\u200f"],
    ["a null character", "\0"],
    ["an escape character", "\x1b"],
  ])("replaces %s with U+FFFD", (_, character) => {
    expect(revealControlCharacters(`photo${character}gpj.pdf`)).toBe("photo\ufffdgpj.pdf");
  });

  test.each([
    ["line breaks and tabs", "first\r\n\tsecond"],
    ["the zero-width joiner of an emoji", "👩\u200d🚀"],
    ["right-to-left letters", "صورة"],
  ])("keeps %s", (_, text) => {
    expect(revealControlCharacters(text)).toBe(text);
  });
});

test("formatSingleLine replaces each run of line breaks and tabs with one space", () => {
  expect(formatSingleLine("first\r\n\tsecond\u2028third\n")).toBe("first second third");
});

test("formatFileName substitutes a label for a blank name", () => {
  expect(formatFileName(t, " \n")).toBe("File without a name");
});

test("formatCheckName names a paste after its time", () => {
  const paste = { fileName: "", source: "clipboard", createdAt: "2027-01-09T14:02:00" };

  expect(formatCheckName(getTranslator("en-GB"), paste)).toBe("Pasted 9 Jan, 14:02");
});

test.each([
  ["Lavf59.27.100", "FFmpeg, a converter"],
  ["(unspecified)", null],
  ["Lavender Studio 2", "Lavender Studio 2"],
])("formatSoftwareName turns %j into %j", (softwareName, expectedName) => {
  expect(formatSoftwareName(t, softwareName)).toBe(expectedName);
});

test.each([
  ["quotes", `"Anna's" photo.jpg`],
  ["markup", "<b>R&D</b>.jpg"],
  ["emoji", "👩\u200d🚀🇯🇵.jpg"],
  ["an unknown placeholder", "{{x}}.jpg"],
  ["the message's own placeholder", "{{fileName}}.jpg"],
  ["a nested unknown key", "$t(x).jpg"],
  ["a nested catalogue key", "$t(verdict.no_traces).jpg"],
  ["replacement patterns", "$& $1 $$.jpg"],
])("a file name with %s is interpolated verbatim", (_, fileName) => {
  const message = t("prompt.waiting.body", { fileName: formatFileName(t, fileName) });

  expect(message).toBe(`“${fileName}” arrived during your last check.`);
});

import { joinBytes } from "../../../../../test/builders/joinBytes";
import { FormatError } from "../../../errors";
import { MAX_NESTING_DEPTH } from "../../../limits";
import { PdfReference } from "../syntax/objects";
import { PdfParser } from "../syntax/PdfParser";

function parseObject(text: string) {
  return new PdfParser(text).readObject();
}

test.each([
  ["numbers", "[1 -2 .5 +3.]", [1, -2, 0.5, 3]],
  ["keywords", "[true false null]", [true, false, undefined]],
  ["a reference between numbers", "[7 12 0 R 8]", [7, new PdfReference(12, 0), 8]],
  ["an escaped name", "/application#2Fc2pa", "application/c2pa"],
  ["nested parentheses", "(a (b) \\) c)", joinBytes("a (b) ) c")],
  ["string escapes", "(\\n\\351\\\\\\\r\nx)", joinBytes("\né\\x")],
  ["a hexadecimal string of odd length", "<41 42 5>", joinBytes("ABP")],
  ["a comment", "[1 % ] 9\n2]", [1, 2]],
  ["dictionaries without white space", "<</A<</B/C>>>>", new Map([["A", new Map([["B", "C"]])]])],
])("parses %s", (_, text, expected) => {
  expect(parseObject(text)).toEqual(expected);
});

test.each(["[1 2", "(text", "<41", "<< /A 1 endobj >>"])("rejects the unterminated %s", (text) => {
  expect(() => parseObject(text)).toThrow(FormatError);
});

test("rejects arrays nested past the limit", () => {
  expect(() => parseObject("[".repeat(MAX_NESTING_DEPTH + 1))).toThrow(/depth/);
});

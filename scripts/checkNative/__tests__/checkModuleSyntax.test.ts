import { findSyntaxErrorLines } from "../checkModuleSyntax";

describe.each([
  ["swift", "func"],
  ["kotlin", "fun"],
])("%s", (language, keyword) => {
  test("accepts a valid function", () => {
    expect(findSyntaxErrorLines(language, `${keyword} main() {\n  print(1)\n}\n`)).toEqual([]);
  });

  test("reports the line of a missing parenthesis", () => {
    expect(findSyntaxErrorLines(language, `${keyword} main() {\n  print(1\n}\n`)).toEqual([2]);
  });
});

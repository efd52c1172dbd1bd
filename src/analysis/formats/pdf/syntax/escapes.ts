const NAME_ESCAPE_PATTERN = /#([0-9A-Fa-f]{2})/g;
const STRING_ESCAPE_PATTERN = /\\(?:([0-7]{1,3})|(\r\n|[^]))/g;
/** An escaped line break continues the string on the next line. */
const ESCAPED_CHARACTERS: Record<string, string> = {
  b: "\b",
  f: "\f",
  n: "\n",
  r: "\r",
  t: "\t",
  "\n": "",
  "\r": "",
  "\r\n": "",
};

export function unescapeName(text: string): string {
  if (!text.includes("#")) return text;
  return text.replace(NAME_ESCAPE_PATTERN, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}

export function unescapeString(text: string): string {
  return text.replace(STRING_ESCAPE_PATTERN, (_, octal: string | undefined, character: string) =>
    octal
      ? String.fromCharCode(parseInt(octal, 8) % 256)
      : (ESCAPED_CHARACTERS[character] ?? character),
  );
}

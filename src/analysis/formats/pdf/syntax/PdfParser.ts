import { latin1fromString } from "@exodus/bytes/single-byte.js";

import { decodeHex } from "../../../bytes/byteArrays";
import { FormatError } from "../../../errors";
import { assertEntryCount, MAX_NESTING_DEPTH } from "../../../limits";
import { type PdfDictionary, type PdfObject, PdfReference } from "./objects";
import { unescapeName, unescapeString } from "./strings";

/** A character of a name, a number or a keyword. */
export const REGULAR_CHARACTER = "[^\\0\\t\\n\\f\\r ()<>[\\]{}/%]";
/** The alternatives are a reference, a name, a number or keyword, a comment and a delimiter. */
const TOKEN_PATTERN = new RegExp(
  `[\\0\\s]*((\\d{1,10})\\s+(\\d{1,5})\\s+R|/${REGULAR_CHARACTER}*|${REGULAR_CHARACTER}+|%.*|<<|>>|[^]|$)`,
  "y",
);
const STRING_DELIMITER_PATTERN = /\\[^]|[()]/g;

/** Parses objects from Latin-1 text, in which an index equals a byte offset. */
export class PdfParser {
  offset: number;
  private readonly text: string;

  constructor(text: string, offset = 0) {
    this.text = text;
    this.offset = offset;
  }

  /** Consumes the match of the sticky or global `pattern`, if there is one. */
  readPattern(pattern: RegExp): RegExpExecArray | null {
    pattern.lastIndex = this.offset;
    const match = pattern.exec(this.text);
    if (match) this.offset = pattern.lastIndex;
    return match;
  }

  readObject(): PdfObject {
    return this.parseObject(this.readToken(), 0);
  }

  private readToken(): string | PdfReference {
    let match = this.readPattern(TOKEN_PATTERN);
    while (match?.[1]?.[0] === "%") match = this.readPattern(TOKEN_PATTERN);
    if (!match?.[1]) throw new FormatError(`PDF object is truncated at index ${this.offset}`);
    return match[2] ? new PdfReference(Number(match[2]), Number(match[3])) : match[1];
  }

  private parseObject(token: string | PdfReference, depth: number): PdfObject {
    if (typeof token !== "string") return token;
    if (token[0] === "/") return unescapeName(token.slice(1));
    switch (token) {
      case "<<":
        return this.readDictionary(depth + 1);
      case "[":
        return this.readItems("]", depth + 1);
      case "(":
        return this.readLiteralString();
      case "<":
        return this.readHexString();
      case "true":
      case "false":
        return token === "true";
      case "endobj":
      case "stream":
        throw new FormatError(`Unexpected keyword ${token} before index ${this.offset}`);
      default: {
        // Like `null`, an unknown keyword stands for no object.
        const number = Number(token);
        return Number.isNaN(number) ? undefined : number;
      }
    }
  }

  private readItems(closingToken: string, depth: number): PdfObject[] {
    if (depth > MAX_NESTING_DEPTH) {
      throw new FormatError(`PDF object depth ${depth} exceeds limit ${MAX_NESTING_DEPTH}`);
    }
    const items: PdfObject[] = [];
    for (let token = this.readToken(); token !== closingToken; token = this.readToken()) {
      items.push(this.parseObject(token, depth));
      assertEntryCount(items.length, "PDF array item");
    }
    return items;
  }

  private readDictionary(depth: number): PdfDictionary {
    const dictionary: PdfDictionary = new Map();
    let key: string | undefined;
    for (const item of this.readItems(">>", depth)) {
      if (key !== undefined) {
        dictionary.set(key, item);
        key = undefined;
      } else if (typeof item === "string") {
        key = item;
      }
    }
    return dictionary;
  }

  /** Balanced parentheses need no escape. */
  private readLiteralString(): Uint8Array {
    const startOffset = this.offset;
    for (let openCount = 1; openCount > 0;) {
      const delimiter = this.readPattern(STRING_DELIMITER_PATTERN)?.[0];
      if (delimiter === undefined) this.throwUnterminatedString(startOffset);
      if (delimiter === "(") openCount++;
      if (delimiter === ")") openCount--;
    }
    return latin1fromString(unescapeString(this.text.slice(startOffset, this.offset - 1)));
  }

  private readHexString(): Uint8Array {
    const startOffset = this.offset;
    const endOffset = this.text.indexOf(">", startOffset);
    if (endOffset === -1) this.throwUnterminatedString(startOffset);
    this.offset = endOffset + 1;
    return decodeHex(this.text.slice(startOffset, endOffset));
  }

  /** Moves `offset` to the end, so that `parseAtOffset` retries with a larger window. */
  private throwUnterminatedString(startOffset: number): never {
    this.offset = this.text.length;
    throw new FormatError(`PDF string at index ${startOffset} is unterminated`);
  }
}

import { type Token, Tokenizer, Type } from "cborg";

import { decodeUtf8 } from "../../bytes/text";
import { FormatError } from "../../errors";
import { type Budget, MAX_NESTING_DEPTH } from "../../limits";
import type { UnknownRecord } from "./values";

/** A decoded value. With `error`, it holds only what preceded the error. */
interface DecodedPrefix {
  value: unknown;
  error?: FormatError;
}

/** Throws FormatError unless the whole value is decoded. */
export function decodeCbor(bytes: Uint8Array, budget: Budget): unknown {
  const { value, error } = decodeCborPrefix(bytes, budget);
  if (error) throw error;
  return value;
}

/**
 * Decodes the first CBOR value of `bytes`. Tags are dropped and integer map keys become strings.
 * It builds on cborg's tokenizer because cborg's `decode` has no limits and rejects unknown tags.
 */
export function decodeCborPrefix(bytes: Uint8Array, budget: Budget): DecodedPrefix {
  const tokenizer = new Tokenizer(bytes, { allowBigInt: true });
  let firstError: FormatError | undefined;

  function readToken(): Token {
    budget.consume(1);
    try {
      return tokenizer.next();
    } catch (cause) {
      throw new FormatError(`Malformed CBOR token at offset ${tokenizer.pos()}`, { cause });
    }
  }

  /** `itemCount` is Infinity for an indefinite length, which a break token ends. */
  function readItems(itemCount: number, depth: number): unknown[] {
    const items: unknown[] = [];
    try {
      while (!firstError && items.length < itemCount) {
        const token = readToken();
        if (token.type === Type.break && itemCount === Infinity) break;
        items.push(readValue(token, depth));
      }
    } catch (error) {
      if (!(error instanceof FormatError)) throw error;
      firstError = error;
    }
    return items;
  }

  function readValue(token: Token, depth: number): unknown {
    if (depth > MAX_NESTING_DEPTH) {
      throw new FormatError(`CBOR depth ${depth} exceeds limit ${MAX_NESTING_DEPTH}`);
    }
    if (token.type === Type.array) return readItems(token.value, depth + 1);
    if (token.type === Type.map) return buildRecord(readItems(2 * token.value, depth + 1));
    if (token.type === Type.tag) return readValue(readToken(), depth + 1);
    if (token.type === Type.break) {
      throw new FormatError(`Unexpected CBOR break at offset ${tokenizer.pos()}`);
    }
    return token.value;
  }

  const [value] = readItems(1, 0);
  return { value, error: firstError };
}

function buildRecord(keysAndValues: unknown[]): UnknownRecord {
  // Without a prototype, `__proto__` is an ordinary key.
  const record: UnknownRecord = Object.create(null);
  for (let index = 0; index < keysAndValues.length; index += 2) {
    const key = keysAndValues[index];
    if (typeof key === "string" || typeof key === "number") record[key] = keysAndValues[index + 1];
  }
  return record;
}

/** `JSON.parse` yields all of a value or nothing. */
export function decodeJson(bytes: Uint8Array, budget: Budget): DecodedPrefix {
  const text = decodeUtf8(bytes);
  try {
    // `JSON.parse` does not count values, but each one follows one of these characters.
    const separatorPattern = /[,[{]/g;
    while (separatorPattern.test(text)) budget.consume(1);
    return { value: JSON.parse(text) };
  } catch (cause) {
    const error =
      cause instanceof FormatError
        ? cause
        : new FormatError(`Malformed JSON of ${bytes.length} bytes`, { cause });
    return { value: undefined, error };
  }
}

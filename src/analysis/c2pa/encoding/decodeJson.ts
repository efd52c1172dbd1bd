import { decodeUtf8 } from "../../bytes/text";
import { FormatError } from "../../errors";
import type { EntryCounter } from "./EntryCounter";
import type { DecodedPrefix } from "./values";

/** `JSON.parse` yields all of a value or nothing. */
export function decodeJson(bytes: Uint8Array, counter: EntryCounter): DecodedPrefix {
  const text = decodeUtf8(bytes);
  try {
    // `JSON.parse` does not count values, but each one follows one of these characters.
    const separatorPattern = /[,[{]/g;
    while (separatorPattern.test(text)) counter.addEntries(1);
    return { value: JSON.parse(text) };
  } catch (cause) {
    const error =
      cause instanceof FormatError
        ? cause
        : new FormatError(`Malformed JSON of ${bytes.length} bytes`, { cause });
    return { value: undefined, error };
  }
}

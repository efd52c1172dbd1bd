import { decodeUtf8 } from "../../bytes/text";
import { FormatError } from "../../errors";
import type { EntryCounter } from "./EntryCounter";

const MAX_JSON_LENGTH = 1024 * 1024;
/** `JSON.parse` does not count values, so their number is estimated from the length. */
const BYTES_PER_ENTRY = 16;

export function decodeJson(bytes: Uint8Array, counter: EntryCounter): unknown {
  if (bytes.length > MAX_JSON_LENGTH) {
    throw new FormatError(`JSON length ${bytes.length} exceeds ${MAX_JSON_LENGTH}`);
  }
  counter.addEntries(Math.ceil(bytes.length / BYTES_PER_ENTRY));
  const text = decodeUtf8(bytes);
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new FormatError(`Malformed JSON of ${bytes.length} bytes`, { cause });
  }
}

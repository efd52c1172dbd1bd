import { FormatError } from "../../../errors";
import type { PdfDictionary } from "../syntax/objects";

/** Returns the first `length` bytes of a string entry. Writers pad these strings with zeros. */
export function getKeyMaterial(encryption: PdfDictionary, key: string, length: number): Uint8Array {
  const bytes = encryption.get(key);
  if (!(bytes instanceof Uint8Array) || bytes.length < length) {
    throw new FormatError(`Encryption entry ${key} is not a string of ${length} bytes`);
  }
  return bytes.subarray(0, length);
}

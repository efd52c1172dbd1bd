import type { Decryptor } from "../PdfFile";
import type { PdfObject } from "../syntax/objects";
import type { IndirectObject } from "../syntax/readIndirectObject";

/** Decrypts a string object or the string values of a dictionary. Deeper strings are never read. */
export function decryptStrings(
  { reference, value }: IndirectObject,
  decryptor: Decryptor,
): PdfObject {
  function decryptValue(object: PdfObject): PdfObject {
    return object instanceof Uint8Array ? decryptor.decryptString(object, reference) : object;
  }

  if (!(value instanceof Map)) return decryptValue(value);
  return new Map(Array.from(value, ([key, item]) => [key, decryptValue(item)]));
}

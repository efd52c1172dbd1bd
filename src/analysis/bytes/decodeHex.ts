import { fromHex } from "@exodus/bytes/hex.js";

/** Ignores characters other than hexadecimal digits, and completes an odd last digit with 0. */
export function decodeHex(text: string): Uint8Array {
  const digits = text.replace(/[^0-9A-Fa-f]+/g, "");
  return fromHex(digits.length % 2 === 0 ? digits : `${digits}0`);
}

import { latin1toString } from "@exodus/bytes/single-byte.js";
import { utf16toStringLoose } from "@exodus/bytes/utf16.js";
import { utf8toStringLoose } from "@exodus/bytes/utf8.js";

// Expo's TextDecoder supports UTF-8 only. Invalid sequences decode to U+FFFD.

export function decodeLatin1(bytes: Uint8Array): string {
  return latin1toString(bytes);
}

export function decodeUtf8(bytes: Uint8Array): string {
  return utf8toStringLoose(bytes);
}

export function decodeUtf16(bytes: Uint8Array, isLittleEndian: boolean): string {
  const wholeCodeUnits = bytes.subarray(0, bytes.length - (bytes.length % 2));
  return utf16toStringLoose(wholeCodeUnits, isLittleEndian ? "uint8-le" : "uint8-be");
}

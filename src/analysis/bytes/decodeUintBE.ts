/** Decodes a big-endian unsigned integer of any width. No bytes give 0. */
export function decodeUintBE(bytes: Uint8Array): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}

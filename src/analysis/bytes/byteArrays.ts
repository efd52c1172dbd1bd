import { fromHex } from "@exodus/bytes/hex.js";

/** Tests whether the bytes at `offset` equal the Latin-1 characters of `signature`. */
export function hasSignature(bytes: Uint8Array, signature: string, offset = 0): boolean {
  for (let index = 0; index < signature.length; index++) {
    if (bytes[offset + index] !== signature.charCodeAt(index)) return false;
  }
  return true;
}

/** A single part is returned without a copy. */
export function concatBytes(parts: readonly Uint8Array[]): Uint8Array {
  const [firstPart] = parts;
  if (firstPart && parts.length === 1) return firstPart;

  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Decodes a big-endian unsigned integer of any width. No bytes give 0. */
export function decodeUintBE(bytes: Uint8Array): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}

/** Ignores characters other than hexadecimal digits, and completes an odd last digit with 0. */
export function decodeHex(text: string): Uint8Array {
  const digits = text.replace(/[^0-9A-Fa-f]+/g, "");
  return fromHex(digits.length % 2 === 0 ? digits : `${digits}0`);
}

/**
 * Removes the last byte of each `escapeSequence`. ID3v2 and H.264 insert such a byte so that their
 * data never imitates a sync word.
 */
export function removeEscapeBytes(bytes: Uint8Array, escapeSequence: string): Uint8Array {
  const firstByte = escapeSequence.charCodeAt(0);
  const output = new Uint8Array(bytes.length);
  let outputLength = 0;
  let runOffset = 0;
  for (
    let index = bytes.indexOf(firstByte);
    index !== -1;
    index = bytes.indexOf(firstByte, index + 1)
  ) {
    if (!hasSignature(bytes, escapeSequence, index)) continue;
    const run = bytes.subarray(runOffset, index + escapeSequence.length - 1);
    output.set(run, outputLength);
    outputLength += run.length;
    runOffset = index + escapeSequence.length;
  }
  output.set(bytes.subarray(runOffset), outputLength);
  return output.subarray(0, outputLength + bytes.length - runOffset);
}

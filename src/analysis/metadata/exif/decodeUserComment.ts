import { decodeLatin1, decodeUtf16, decodeUtf8 } from "../../bytes/text";

const CHARACTER_CODE_SIZE = 8;
const UNICODE_CODE_PATTERN = /^UNICODE[\0 ]$/i;
const SINGLE_BYTE_CODE_PATTERN = /^(ASCII|JIS)?[\0 ]+$/;
const BYTE_ORDER_SAMPLE_SIZE = 4096;
/** Five ASCII characters, from the low byte of the first. The second and third differ. */
const ASCII_RUN_PATTERN = /[ -~]\0([ -~])\0(?!\1)[ -~]\0[ -~]\0[ -~]/;

export function decodeUserComment(bytes: Uint8Array): string {
  const characterCode = decodeLatin1(bytes.subarray(0, CHARACTER_CODE_SIZE));
  const textBytes = bytes.subarray(CHARACTER_CODE_SIZE);
  if (UNICODE_CODE_PATTERN.test(characterCode)) {
    return decodeUtf16(textBytes, isUtf16LittleEndian(textBytes));
  }
  // An "ASCII" comment often holds UTF-8, and some writers omit the character code.
  return decodeUtf8(SINGLE_BYTE_CODE_PATTERN.test(characterCode) ? textBytes : bytes);
}

/**
 * Writers ignore the TIFF byte order. Only the right order gives runs of ASCII; single zero bytes
 * also occur in characters such as U+4E00. In other text, a script's high bytes take few values.
 */
function isUtf16LittleEndian(bytes: Uint8Array): boolean {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return true;
  if (bytes[0] === 0xfe && bytes[1] === 0xff) return false;

  const asciiRun = ASCII_RUN_PATTERN.exec(decodeLatin1(bytes));
  if (asciiRun) return asciiRun.index % 2 === 0;
  return countDistinctBytes(bytes, 1) < countDistinctBytes(bytes, 0);
}

/** Counts the values other than 0 among every second byte from `startIndex`. */
function countDistinctBytes(bytes: Uint8Array, startIndex: number): number {
  const sample = bytes.subarray(0, BYTE_ORDER_SAMPLE_SIZE);
  return new Set(sample.filter((byte, index) => byte !== 0 && index % 2 === startIndex)).size;
}

import { decodeLatin1, decodeUtf16, decodeUtf8 } from "../../bytes/text";

const CHARACTER_CODE_SIZE = 8;
const UNICODE_CODE_PATTERN = /^UNICODE[\0 ]$/i;
const SINGLE_BYTE_CODE_PATTERN = /^(ASCII|JIS)?[\0 ]+$/;
const BYTE_ORDER_SAMPLE_SIZE = 4096;
/** An excess of this many zero bytes at even or at odd indexes settles the byte order. */
const DECISIVE_ZERO_COUNT = 16;

export function decodeUserComment(bytes: Uint8Array): string {
  const characterCode = decodeLatin1(bytes.subarray(0, CHARACTER_CODE_SIZE));
  const textBytes = bytes.subarray(CHARACTER_CODE_SIZE);
  if (UNICODE_CODE_PATTERN.test(characterCode)) {
    return decodeUtf16(textBytes, isUtf16LittleEndian(textBytes));
  }
  // An "ASCII" comment often holds UTF-8, and some writers omit the character code.
  return decodeUtf8(SINGLE_BYTE_CODE_PATTERN.test(characterCode) ? textBytes : bytes);
}

/** Writers ignore the TIFF byte order, so infer it from the zero high bytes of Latin characters. */
function isUtf16LittleEndian(bytes: Uint8Array): boolean {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return true;
  if (bytes[0] === 0xfe && bytes[1] === 0xff) return false;

  let evenZeroCount = 0;
  let oddZeroCount = 0;
  const sampleLength = Math.min(bytes.length, BYTE_ORDER_SAMPLE_SIZE);
  for (let index = 0; index < sampleLength; index += 2) {
    if (bytes[index] === 0) evenZeroCount++;
    if (bytes[index + 1] === 0) oddZeroCount++;
    if (Math.abs(oddZeroCount - evenZeroCount) >= DECISIVE_ZERO_COUNT) break;
  }
  return oddZeroCount > evenZeroCount;
}

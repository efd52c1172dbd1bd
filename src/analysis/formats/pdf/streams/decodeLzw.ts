import { BitReader } from "../../../bytes/BitReader";
import type { ByteBudget } from "../../../bytes/ByteBudget";
import type { CheckCancellation } from "../../../cancellation";
import { FormatError } from "../../../errors";

const CLEAR_CODE = 256;
const END_CODE = 257;
const FIRST_TABLE_CODE = 258;
const MAX_CODE_WIDTH = 12;
const TABLE_SIZE = 2 ** MAX_CODE_WIDTH;
/** The budget and Cancel are checked after this much output. */
const STEP_LENGTH = 64 * 1024;

/** `earlyChange` is 1 if a code widens one entry before the table needs it, and else 0. */
export async function decodeLzw(
  bytes: Uint8Array,
  earlyChange: number,
  budget: ByteBudget,
  checkCancellation: CheckCancellation,
): Promise<Uint8Array> {
  const reader = new BitReader(bytes, 0);
  let remainingBitCount = bytes.length * 8;
  // An entry is the output of one code and the byte after it, so it is a range of the output.
  const entryOffsets = new Uint32Array(TABLE_SIZE);
  const entryLengths = new Uint16Array(TABLE_SIZE);
  let nextCode = FIRST_TABLE_CODE;
  let output: Uint8Array = new Uint8Array(0);
  let outputLength = 0;
  let stepEndOffset = 0;

  for (;;) {
    const codeWidth = Math.min(32 - Math.clz32(nextCode - 1 + earlyChange), MAX_CODE_WIDTH);
    remainingBitCount -= codeWidth;
    const code = reader.readBits(codeWidth);
    if (code === END_CODE || remainingBitCount < 0) return output.subarray(0, outputLength);
    if (code === CLEAR_CODE) {
      nextCode = FIRST_TABLE_CODE;
      continue;
    }
    if (code >= nextCode) throw new FormatError(`LZW code ${code} exceeds table size ${nextCode}`);
    if (outputLength >= stepEndOffset) {
      await checkCancellation();
      budget.consume(STEP_LENGTH);
      stepEndOffset += STEP_LENGTH;
      output = ensureCapacity(output, stepEndOffset + TABLE_SIZE);
    }

    const startOffset = outputLength;
    if (code < CLEAR_CODE) {
      output[outputLength++] = code;
    } else {
      // The newest entry ends with the first byte of this copy, so the copy goes byte by byte.
      const entryOffset = entryOffsets[code] ?? 0;
      const entryEndOffset = entryOffset + (entryLengths[code] ?? 0);
      for (let offset = entryOffset; offset < entryEndOffset; offset++) {
        output[outputLength++] = output[offset] ?? 0;
      }
    }
    if (nextCode < TABLE_SIZE) {
      entryOffsets[nextCode] = startOffset;
      entryLengths[nextCode++] = outputLength - startOffset + 1;
    }
  }
}

function ensureCapacity(bytes: Uint8Array, minLength: number): Uint8Array {
  if (bytes.length >= minLength) return bytes;
  const largerBytes = new Uint8Array(2 * minLength);
  largerBytes.set(bytes);
  return largerBytes;
}

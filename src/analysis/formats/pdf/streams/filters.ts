import { BitReader } from "../../../bytes/BitReader";
import { concatBytes } from "../../../bytes/byteArrays";
import type { CheckCancellation } from "../../../cancellation";
import { FormatError } from "../../../errors";
import { type Budget, MAX_METADATA_BLOCK_BYTES } from "../../../limits";

const ASCII85_FIRST_DIGIT = "!".charCodeAt(0);
const ASCII85_ZERO_GROUP = "z".charCodeAt(0);
const ASCII85_END_MARKER = "~".charCodeAt(0);
const ASCII85_RADIX = 85;
const ASCII85_GROUP_DIGIT_COUNT = 5;
const ASCII85_GROUP_SIZE = 4;

const LZW_CLEAR_CODE = 256;
const LZW_END_CODE = 257;
const LZW_FIRST_TABLE_CODE = 258;
const LZW_MAX_CODE_WIDTH = 12;
const LZW_TABLE_SIZE = 2 ** LZW_MAX_CODE_WIDTH;
/** `budget` and cancellation are checked after this much output. */
const STEP_LENGTH = 64 * 1024;

/** A smaller length byte precedes literal bytes; a larger one precedes a byte to repeat. */
const RUN_LENGTH_END_MARKER = 128;
const MAX_RUN_LENGTH = 128;

/** Skips white space and any other byte outside the alphabet. */
export function decodeAscii85(bytes: Uint8Array): Uint8Array {
  const groups: number[] = [];
  let group = 0;
  let digitCount = 0;
  for (let index = 0; index < bytes.length && bytes[index] !== ASCII85_END_MARKER; index++) {
    const digit = (bytes[index] ?? 0) - ASCII85_FIRST_DIGIT;
    if (digit >= 0 && digit < ASCII85_RADIX) {
      group = group * ASCII85_RADIX + digit;
      digitCount++;
    }
    if (digitCount === ASCII85_GROUP_DIGIT_COUNT || bytes[index] === ASCII85_ZERO_GROUP) {
      if (groups.length * ASCII85_GROUP_SIZE >= MAX_METADATA_BLOCK_BYTES) {
        throw new FormatError(`ASCII85 output exceeds ${MAX_METADATA_BLOCK_BYTES} bytes`, {
          skipCause: "too_large",
        });
      }
      groups.push(group);
      group = 0;
      digitCount = 0;
    }
  }

  // A last group of n digits is padded with the highest digit and gives n - 1 bytes.
  const outputLength = groups.length * ASCII85_GROUP_SIZE + Math.max(0, digitCount - 1);
  groups.push((group + 1) * ASCII85_RADIX ** (ASCII85_GROUP_DIGIT_COUNT - digitCount) - 1);
  const output = new DataView(new ArrayBuffer(groups.length * ASCII85_GROUP_SIZE));
  groups.forEach((value, index) => output.setUint32(index * ASCII85_GROUP_SIZE, value));
  return new Uint8Array(output.buffer, 0, outputLength);
}

/** `earlyChange` is 1 if a code widens one entry before the table needs it, and else 0. */
export async function decodeLzw(
  bytes: Uint8Array,
  earlyChange: number,
  budget: Budget,
  checkCancellation: CheckCancellation,
): Promise<Uint8Array> {
  const reader = new BitReader(bytes, 0);
  let remainingBitCount = bytes.length * 8;
  // An entry is the output of one code and the byte after it, so it is a range of the output.
  const entryOffsets = new Uint32Array(LZW_TABLE_SIZE);
  const entryLengths = new Uint16Array(LZW_TABLE_SIZE);
  let nextCode = LZW_FIRST_TABLE_CODE;
  let output: Uint8Array = new Uint8Array(0);
  let outputLength = 0;
  let stepEndOffset = 0;

  for (;;) {
    const codeWidth = Math.min(32 - Math.clz32(nextCode - 1 + earlyChange), LZW_MAX_CODE_WIDTH);
    remainingBitCount -= codeWidth;
    const code = reader.readBits(codeWidth);
    if (code === LZW_END_CODE || remainingBitCount < 0) return output.subarray(0, outputLength);
    if (code === LZW_CLEAR_CODE) {
      nextCode = LZW_FIRST_TABLE_CODE;
      continue;
    }
    if (code >= nextCode) throw new FormatError(`LZW code ${code} exceeds table size ${nextCode}`);
    if (outputLength >= stepEndOffset) {
      await checkCancellation();
      budget.consume(STEP_LENGTH);
      stepEndOffset += STEP_LENGTH;
      output = ensureCapacity(output, stepEndOffset + LZW_TABLE_SIZE);
    }

    const startOffset = outputLength;
    if (code < LZW_CLEAR_CODE) {
      output[outputLength++] = code;
    } else {
      // The newest entry ends with the first byte of this copy, so the copy goes byte by byte.
      const entryOffset = entryOffsets[code] ?? 0;
      const entryEndOffset = entryOffset + (entryLengths[code] ?? 0);
      for (let offset = entryOffset; offset < entryEndOffset; offset++) {
        output[outputLength++] = output[offset] ?? 0;
      }
    }
    if (nextCode < LZW_TABLE_SIZE) {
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

export async function decodeRunLength(
  bytes: Uint8Array,
  budget: Budget,
  checkCancellation: CheckCancellation,
): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  let offset = 0;
  const getLengthByte = (): number => bytes[offset] ?? RUN_LENGTH_END_MARKER;

  while (getLengthByte() !== RUN_LENGTH_END_MARKER) {
    await checkCancellation();
    const part = new Uint8Array(STEP_LENGTH + MAX_RUN_LENGTH);
    let partLength = 0;
    while (partLength < STEP_LENGTH && getLengthByte() !== RUN_LENGTH_END_MARKER) {
      const isLiteral = getLengthByte() < RUN_LENGTH_END_MARKER;
      const runLength = isLiteral ? getLengthByte() + 1 : 257 - getLengthByte();
      offset++;
      if (isLiteral) part.set(bytes.subarray(offset, offset + runLength), partLength);
      else part.fill(bytes[offset] ?? 0, partLength, partLength + runLength);
      offset += isLiteral ? runLength : 1;
      partLength += runLength;
    }
    budget.consume(partLength);
    parts.push(part.subarray(0, partLength));
  }
  return concatBytes(parts);
}

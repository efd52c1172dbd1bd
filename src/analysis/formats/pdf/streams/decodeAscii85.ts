import { FormatError } from "../../../errors";
import { MAX_METADATA_BLOCK_BYTES } from "../../../limits";

const FIRST_DIGIT = "!".charCodeAt(0);
const ZERO_GROUP = "z".charCodeAt(0);
const END_MARKER = "~".charCodeAt(0);
const RADIX = 85;
const GROUP_DIGIT_COUNT = 5;
const GROUP_SIZE = 4;

/** Skips white space and any other byte outside the alphabet. */
export function decodeAscii85(bytes: Uint8Array): Uint8Array {
  const groups: number[] = [];
  let group = 0;
  let digitCount = 0;
  for (let index = 0; index < bytes.length && bytes[index] !== END_MARKER; index++) {
    const digit = (bytes[index] ?? 0) - FIRST_DIGIT;
    if (digit >= 0 && digit < RADIX) {
      group = group * RADIX + digit;
      digitCount++;
    }
    if (digitCount === GROUP_DIGIT_COUNT || bytes[index] === ZERO_GROUP) {
      if (groups.length * GROUP_SIZE >= MAX_METADATA_BLOCK_BYTES) {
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
  const outputLength = groups.length * GROUP_SIZE + Math.max(0, digitCount - 1);
  groups.push((group + 1) * RADIX ** (GROUP_DIGIT_COUNT - digitCount) - 1);
  const output = new DataView(new ArrayBuffer(groups.length * GROUP_SIZE));
  groups.forEach((value, index) => output.setUint32(index * GROUP_SIZE, value));
  return new Uint8Array(output.buffer, 0, outputLength);
}

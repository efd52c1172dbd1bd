import { FormatError } from "../../errors";
import type { PixelSize } from "../../MediaMetadata";

/** For each value of a two-bit selector, the value's base and the number of bits that add to it. */
export interface IntegerCoding {
  bases: number[];
  bitCounts: number[];
}

const DIMENSION = { bases: [1, 1, 1, 1], bitCounts: [9, 13, 18, 30] };
/** By code, from 1. Code 0 means that the width follows. */
const ASPECT_RATIOS = [
  [1, 1],
  [12, 10],
  [4, 3],
  [3, 2],
  [16, 9],
  [5, 4],
  [2, 1],
] as const;

/** A cursor over header fields, least significant bit first. Bits past the end read as 0. */
export class CodestreamReader {
  private readonly bytes: Uint8Array;
  private bitOffset: number;

  constructor(bytes: Uint8Array, byteOffset = 0) {
    this.bytes = bytes;
    this.bitOffset = byteOffset * 8;
  }

  /** `bitCount` is at most 31. */
  readBits(bitCount: number): number {
    let value = 0;
    for (let index = 0; index < bitCount; index++, this.bitOffset++) {
      value |= (((this.bytes[this.bitOffset >> 3] ?? 0) >> (this.bitOffset & 7)) & 1) << index;
    }
    return value;
  }

  readFlag(): boolean {
    return this.readBits(1) === 1;
  }

  readInteger({ bases, bitCounts }: IntegerCoding): number {
    const selector = this.readBits(2);
    return (bases[selector] ?? 0) + this.readBits(bitCounts[selector] ?? 0);
  }

  readSize(): PixelSize {
    const isMultipleOf8 = this.readFlag();
    const readDimension = (): number =>
      isMultipleOf8 ? (this.readBits(5) + 1) * 8 : this.readInteger(DIMENSION);
    const height = readDimension();
    const ratio = ASPECT_RATIOS[this.readBits(3) - 1];
    return { width: ratio ? Math.floor((height * ratio[0]) / ratio[1]) : readDimension(), height };
  }

  /** Throws FormatError unless the next `bitCount` bits hold `expected`. */
  assertField(fieldName: string, bitCount: number, expected: number): void {
    const value = this.readBits(bitCount);
    if (value !== expected) throw new FormatError(`${fieldName} is ${value}, expected ${expected}`);
  }

  /** Skips to the next whole byte and returns its offset. */
  skipPadding(): number {
    this.assertField("padding", -this.bitOffset & 7, 0);
    return this.bitOffset / 8;
  }
}

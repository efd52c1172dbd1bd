/** A cursor over bits, most significant first. Bits past the end read as 0. */
export class BitReader {
  private readonly bytes: Uint8Array;
  private bitOffset: number;

  constructor(bytes: Uint8Array, byteOffset: number) {
    this.bytes = bytes;
    this.bitOffset = byteOffset * 8;
  }

  skipBits(bitCount: number): void {
    this.bitOffset += bitCount;
  }

  /** `bitCount` is at most 17. */
  readBits(bitCount: number): number {
    const { bytes, bitOffset } = this;
    const index = bitOffset >> 3;
    const word =
      ((bytes[index] ?? 0) << 16) | ((bytes[index + 1] ?? 0) << 8) | (bytes[index + 2] ?? 0);
    this.bitOffset += bitCount;
    return (word >> (24 - (bitOffset & 7) - bitCount)) & ((1 << bitCount) - 1);
  }
}

import type { ByteSource } from "../../../bytes/ByteSource";
import { FormatError } from "../../../errors";
import { type HuffmanTable, MAX_CODE_LENGTH } from "./readScanHeaders";

const WINDOW_LENGTH = 32 * 1024;
/** Exceeds the longest minimum coded unit, with a stuffed byte after each of its bytes. */
const MIN_LOADED_LENGTH = 6 * 1024;
const MARKER_PREFIX = 0xff;

/** For each value of the next 16 bits, the code's length in the high byte and its symbol in the low. */
export type CodeLookup = Uint16Array;

export function buildCodeLookup(table: HuffmanTable | undefined, scanOffset: number): CodeLookup {
  // A Motion JPEG frame leaves its tables to the decoder.
  if (!table) {
    throw new FormatError(`Scan at offset ${scanOffset} lacks EOI and a DHT segment`, {
      skipCause: "incomplete",
    });
  }
  const lookup = new Uint16Array(2 ** MAX_CODE_LENGTH).fill(MAX_CODE_LENGTH << 8);
  let lookupIndex = 0;
  let symbolIndex = 0;
  table.codeCounts.forEach((codeCount, lengthIndex) => {
    const codeLength = lengthIndex + 1;
    const entryCount = 2 ** (MAX_CODE_LENGTH - codeLength);
    for (const symbol of table.symbols.subarray(symbolIndex, symbolIndex + codeCount)) {
      lookup.fill((codeLength << 8) | symbol, lookupIndex, lookupIndex + entryCount);
      lookupIndex += entryCount;
    }
    symbolIndex += codeCount;
  });
  return lookup;
}

/** A cursor over the bits of entropy-coded data. Bits after its end read as 0. */
export class ScanReader {
  private readonly source: ByteSource;
  private windowOffset: number;
  private window: Uint8Array = new Uint8Array(0);
  private index = 0;
  private bitBuffer = 0;
  private bitCount = 0;
  private paddingBitCount = 0;

  constructor(source: ByteSource, dataOffset: number) {
    this.source = source;
    this.windowOffset = dataOffset;
  }

  /** A read has used bits after the end of the data. */
  get isOverrun(): boolean {
    return this.bitCount < this.paddingBitCount;
  }

  /** `loadWindow` must precede the next minimum coded unit. */
  get needsWindow(): boolean {
    const { length } = this.window;
    return length - this.index < MIN_LOADED_LENGTH && this.windowOffset + length < this.source.size;
  }

  async loadWindow(): Promise<void> {
    this.windowOffset += this.index;
    this.index = 0;
    this.window = await this.source.readRange(this.windowOffset, WINDOW_LENGTH);
  }

  /** `bitCount` is at most 16. */
  readBits(bitCount: number): number {
    if (this.bitCount < bitCount) this.fillBitBuffer();
    this.bitCount -= bitCount;
    return (this.bitBuffer >>> this.bitCount) & ((1 << bitCount) - 1);
  }

  readSymbol(lookup: CodeLookup): number {
    if (this.bitCount < MAX_CODE_LENGTH) this.fillBitBuffer();
    const entry = lookup[(this.bitBuffer >>> (this.bitCount - MAX_CODE_LENGTH)) & 0xffff] ?? 0;
    this.bitCount -= entry >> 8;
    return entry & 0xff;
  }

  skipRestartMarker(): void {
    while (this.window[this.index] === MARKER_PREFIX) this.index++;
    this.index++;
    this.bitCount = 0;
    this.paddingBitCount = 0;
  }

  private fillBitBuffer(): void {
    for (; this.bitCount < MAX_CODE_LENGTH; this.bitCount += 8) {
      const byte = this.window[this.index];
      this.bitBuffer <<= 8;
      if (byte === undefined || (byte === MARKER_PREFIX && this.window[this.index + 1] !== 0)) {
        this.paddingBitCount += 8;
      } else {
        this.bitBuffer |= byte;
        this.index += byte === MARKER_PREFIX ? 2 : 1;
      }
    }
  }
}

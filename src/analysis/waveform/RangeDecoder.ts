const MIN_RANGE = 2 ** 23;
const VALUE_MODULUS = 2 ** 31;
const LAPLACE_TOTAL = 32768;
/** Each of the 16 smallest magnitudes keeps a frequency of at least 1, for either sign. */
const LAPLACE_RESERVED_FREQUENCY = 32;
const LAPLACE_DECAY_SCALE = 16384;

/** The entropy decoder of Opus (RFC 6716, section 4.1). Bytes past the end read as 0. */
export class RangeDecoder {
  private readonly bytes: Uint8Array;
  private offset = 0;
  private range = 128;
  private value: number;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
    this.value = 127 - ((bytes[0] ?? 0) >> 1);
    this.normalize();
  }

  /** Returns an index into `frequencies`. */
  readSymbol(frequencies: number[]): number {
    const total = frequencies.reduce((sum, frequency) => sum + frequency);
    const position = this.getPosition(total);
    let symbol = 0;
    let low = 0;
    while (low + (frequencies[symbol] ?? total) <= position) low += frequencies[symbol++] ?? 0;
    this.consumeInterval(low, low + (frequencies[symbol] ?? 0), total);
    return symbol;
  }

  readUniform(symbolCount: number): number {
    const symbol = this.getPosition(symbolCount);
    this.consumeInterval(symbol, symbol + 1, symbolCount);
    return symbol;
  }

  /** The flag is set with a probability of 1 in `total`. */
  readFlag(total: number): boolean {
    return this.readSymbol([total - 1, 1]) === 1;
  }

  /** Reads a signed integer whose frequency falls geometrically with its magnitude. */
  readLaplace(zeroFrequency: number, decay: number): number {
    const position = this.getPosition(LAPLACE_TOTAL);
    if (position < zeroFrequency) {
      this.consumeInterval(0, zeroFrequency, LAPLACE_TOTAL);
      return 0;
    }
    const otherFrequency = LAPLACE_TOTAL - LAPLACE_RESERVED_FREQUENCY - zeroFrequency;
    let frequency = ((otherFrequency * (LAPLACE_DECAY_SCALE - decay)) >> 15) + 1;
    let low = zeroFrequency;
    let magnitude = 1;
    for (; position >= low + 2 * frequency; magnitude++) {
      low += 2 * frequency;
      frequency = (((2 * frequency - 2) * decay) >> 15) + 1;
    }
    const isNegative = position < low + frequency;
    if (!isNegative) low += frequency;
    this.consumeInterval(low, Math.min(low + frequency, LAPLACE_TOTAL), LAPLACE_TOTAL);
    return isNegative ? -magnitude : magnitude;
  }

  private getPosition(total: number): number {
    return total - Math.min(Math.floor(this.value / Math.floor(this.range / total)) + 1, total);
  }

  private consumeInterval(low: number, high: number, total: number): void {
    const step = Math.floor(this.range / total);
    this.value -= step * (total - high);
    this.range = low > 0 ? step * (high - low) : this.range - step * (total - high);
    this.normalize();
  }

  private normalize(): void {
    while (this.range <= MIN_RANGE) {
      // The first byte gave only seven bits, so each step takes eight bits across two bytes.
      const word = ((this.bytes[this.offset] ?? 0) << 8) | (this.bytes[++this.offset] ?? 0);
      this.value = (this.value * 256 + 255 - ((word >> 1) & 0xff)) % VALUE_MODULUS;
      this.range *= 256;
    }
  }
}

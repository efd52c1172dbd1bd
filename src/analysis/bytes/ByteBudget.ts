import { FormatError } from "../errors";
import { MAX_METADATA_BLOCK_BYTES } from "../limits";

/** Bounds the total size of many blocks that are each within the block size limit. */
export class ByteBudget {
  private readonly maxLength: number;
  private totalLength = 0;

  constructor(maxLength = MAX_METADATA_BLOCK_BYTES) {
    this.maxLength = maxLength;
  }

  /** Throws FormatError once the total exceeds the limit. */
  consume(length: number): void {
    this.totalLength += length;
    this.assertNotExceeded();
  }

  assertNotExceeded(): void {
    if (this.totalLength > this.maxLength) {
      throw new FormatError(`Total length ${this.totalLength} exceeds limit ${this.maxLength}`);
    }
  }
}

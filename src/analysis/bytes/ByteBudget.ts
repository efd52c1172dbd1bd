import { FormatError } from "../errors";
import { MAX_METADATA_BLOCK_BYTES } from "../limits";

/** Bounds the total length of data that arrives in parts. */
export class ByteBudget {
  private readonly maxLength: number;
  private readonly parent: ByteBudget | undefined;
  private totalLength = 0;

  constructor(maxLength = MAX_METADATA_BLOCK_BYTES, parent?: ByteBudget) {
    this.maxLength = maxLength;
    this.parent = parent;
  }

  /** Returns the budget of one block, which ends that block before it can exhaust this budget. */
  createBlockBudget(): ByteBudget {
    this.assertNotExceeded();
    return new ByteBudget(MAX_METADATA_BLOCK_BYTES, this);
  }

  /** Throws FormatError once the total exceeds the limit. */
  consume(length: number): void {
    this.totalLength += length;
    this.assertNotExceeded();
    this.parent?.consume(length);
  }

  /** Consumes `length` only if it fits, which leaves the remainder to shorter parts. */
  tryConsume(length: number): boolean {
    const hasCapacity = this.totalLength + length <= this.maxLength;
    if (hasCapacity) this.consume(length);
    return hasCapacity;
  }

  private assertNotExceeded(): void {
    if (this.totalLength > this.maxLength) {
      throw new FormatError(`Total length ${this.totalLength} exceeds limit ${this.maxLength}`, {
        skipCause: "too_large",
      });
    }
  }
}

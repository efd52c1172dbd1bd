import { FormatError } from "./errors";

const MEBIBYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 500 * MEBIBYTE;
/** One metadata block or manifest store, before and after decompression. */
export const MAX_METADATA_BLOCK_BYTES = 32 * MEBIBYTE;
/** All decompressed metadata of one file. */
export const MAX_METADATA_TOTAL_BYTES = 3 * MAX_METADATA_BLOCK_BYTES;
/** The field text and the embedded manifest stores that are kept from one file. */
export const MAX_RETAINED_METADATA_LENGTH = 2 * MAX_METADATA_BLOCK_BYTES;
/** Box paths, Matroska tags, CBOR values and PDF objects. */
export const MAX_NESTING_DEPTH = 64;
/** Entries of one table, list or directory. */
export const MAX_ENTRY_COUNT = 100_000;
export const MAX_PIXEL_COUNT = 210_000_000;
/** Characters of `Evidence.value`. */
export const MAX_STORED_VALUE_LENGTH = 4000;
export const MAX_PDF_PAGE_COUNT = 20;
export const MAX_VIDEO_FRAME_COUNT = 8;

type BudgetUnit = "bytes" | "entries";

export function assertEntryCount(
  entryCount: number,
  entryName: string,
  maxCount = MAX_ENTRY_COUNT,
): void {
  if (entryCount > maxCount) {
    throw new FormatError(`${entryName} count ${entryCount} exceeds limit ${maxCount}`, {
      skipCause: "too_many",
    });
  }
}

/** Bounds the total of the bytes or the entries that many parts add up to. */
export class Budget {
  private readonly limit: number;
  private readonly unit: BudgetUnit;
  private readonly parent: Budget | undefined;
  private total = 0;

  /** What this budget consumes, `parent` consumes too. */
  constructor(limit = MAX_METADATA_BLOCK_BYTES, unit: BudgetUnit = "bytes", parent?: Budget) {
    this.limit = limit;
    this.unit = unit;
    this.parent = parent;
  }

  /** Returns the budget of one block, which ends that block before it can exhaust this budget. */
  createBlockBudget(): Budget {
    this.assertNotExceeded();
    return new Budget(MAX_METADATA_BLOCK_BYTES, "bytes", this);
  }

  /** Throws FormatError once the total exceeds the limit. */
  consume(amount: number): void {
    this.total += amount;
    this.assertNotExceeded();
    this.parent?.consume(amount);
  }

  /** Consumes `amount` only if it fits, which leaves the remainder to smaller parts. */
  tryConsume(amount: number): boolean {
    const hasCapacity = this.total + amount <= this.limit;
    if (hasCapacity) this.consume(amount);
    return hasCapacity;
  }

  private assertNotExceeded(): void {
    if (this.total > this.limit) {
      throw new FormatError(`Total of ${this.total} ${this.unit} exceeds limit ${this.limit}`, {
        skipCause: this.unit === "bytes" ? "too_large" : "too_many",
      });
    }
  }
}

import { FormatError } from "../../errors";

/** Bounds the total of boxes and values across many structures that are each small. */
export class EntryCounter {
  private readonly maxCount: number;
  private count = 0;

  constructor(maxCount: number) {
    this.maxCount = maxCount;
  }

  /** Throws FormatError once the total exceeds `maxCount`. */
  addEntries(entryCount: number): void {
    this.count += entryCount;
    if (this.count > this.maxCount) {
      throw new FormatError(`Entry count ${this.count} exceeds maxCount ${this.maxCount}`, {
        skipCause: "too_many",
      });
    }
  }
}

import { createHash } from "node:crypto";

/** A repeatable sequence of choices, so that a file always gets the same layout. */
export class Random {
  private state: Buffer;

  constructor(seed: string | Uint8Array) {
    this.state = createHash("sha256").update(seed).digest();
  }

  pickNumber(min: number, max: number): number {
    this.state = createHash("sha256").update(this.state).digest();
    return min + ((max - min) * this.state.readUInt32BE()) / 2 ** 32;
  }

  /** Includes both `min` and `max`. */
  pickInteger(min: number, max: number): number {
    return Math.floor(this.pickNumber(min, max + 1));
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.pickInteger(0, items.length - 1)]!;
  }
}

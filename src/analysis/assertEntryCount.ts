import { FormatError } from "./errors";
import { MAX_ENTRY_COUNT } from "./limits";

export function assertEntryCount(entryCount: number, entryName: string): void {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new FormatError(`${entryName} count ${entryCount} exceeds limit ${MAX_ENTRY_COUNT}`, {
      skipCause: "too_many",
    });
  }
}

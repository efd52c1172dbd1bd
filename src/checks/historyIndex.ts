import { createMMKV } from "react-native-mmkv";

import { logFailure } from "../services/logFailure";
import type { CheckSummary } from "./Check";

export const HISTORY_INDEX_LENGTH = 3;

const INDEX_KEY = "recentChecks";
/** Longer than any three summaries, so that a write covers all bytes of the previous value. */
const PADDED_VALUE_LENGTH = 3500;

// MMKV appends values and `clearAll` only rewinds, so the index has a file of its own.
const storage = createMMKV({ id: "history-index" });

/** The newest checks, available to Home before SQLite has opened. */
export function readHistoryIndex(): CheckSummary[] {
  return JSON.parse(storage.getString(INDEX_KEY) ?? "[]");
}

/** Never throws: the index is a copy, and a full disk must not block a deletion. */
export function writeHistoryIndex(checks: CheckSummary[]): void {
  try {
    storage.clearAll();
    storage.set(INDEX_KEY, JSON.stringify(checks).padEnd(PADDED_VALUE_LENGTH));
  } catch (error) {
    logFailure("Writing the history index")(error);
  }
}

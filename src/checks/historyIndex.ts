import { createMMKV } from "react-native-mmkv";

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

export function writeHistoryIndex(checks: CheckSummary[]): void {
  storage.clearAll();
  storage.set(INDEX_KEY, JSON.stringify(checks).padEnd(PADDED_VALUE_LENGTH));
}

import { createMMKV, deleteMMKV } from "react-native-mmkv";

import { logFailure } from "../services/logFailure";

export const HISTORY_INDEX_LENGTH = 3;

const INDEX_KEY = "recentCheckIds";
const VERSION_1_STORAGE_ID = "history-index";

// MMKV does not erase a value that it replaces, so the index holds only random ids.
const storage = createMMKV({ id: "history-index-2" });

/** The ids of the newest checks, so that Home can reserve their rows before the first query resolves. */
export function readHistoryIndex(): string[] {
  return JSON.parse(storage.getString(INDEX_KEY) ?? "[]");
}

/** Never throws: the index is a copy, and a full disk must not block a deletion. */
export function writeHistoryIndex(checkIds: string[]): void {
  try {
    storage.set(INDEX_KEY, JSON.stringify(checkIds));
  } catch (error) {
    logFailure("Writing the history index")(error);
  }
}

/** The index of storage format 1 held file names, which must not outlive their checks. */
export function deleteVersion1Index(): void {
  deleteMMKV(VERSION_1_STORAGE_ID);
}

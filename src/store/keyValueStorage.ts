import { createMMKV } from "react-native-mmkv";
import type { StateStorage } from "zustand/middleware";

import { logFailure } from "../services/logFailure";

const storage = createMMKV({ id: "state" });

/** Synchronous, so a persisted store has its saved state before the first render. */
export const keyValueStorage: StateStorage = {
  getItem: (key) => storage.getString(key) ?? null,
  setItem(key, value) {
    try {
      storage.set(key, value);
    } catch (error) {
      // The state has already changed in memory, so the action that changed it must continue.
      logFailure(`Storing ${key}`)(error);
    }
  },
  removeItem: (key) => storage.remove(key),
};

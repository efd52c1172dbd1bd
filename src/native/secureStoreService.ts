import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  getItemAsync,
  type SecureStoreOptions,
  setItemAsync,
} from "expo-secure-store";
import type { SecureStoreService } from "../services/Services";

/** A check can complete after the screen locks, and no item may move to another device. */
const OPTIONS: SecureStoreOptions = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createNativeSecureStoreService(): SecureStoreService {
  return {
    getItem: (key) => getItemAsync(key, OPTIONS),
    setItem: (key, value) => setItemAsync(key, value, OPTIONS),
  };
}

import type { SecureStoreService } from "../../src/services/Services";

const KEY_PREFIX = "secure-store:";

export function createBrowserSecureStoreService(): SecureStoreService {
  return {
    getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  };
}

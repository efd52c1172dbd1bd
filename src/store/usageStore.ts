import { createStore, type StoreApi } from "zustand/vanilla";

import type { CheckRepository } from "../checks/CheckRepository";
import { FREE_CHECK_LIMIT, reconcileFreeCheckCount } from "../checks/freeCheckCounter";
import type { SecureStoreService } from "../services/Services";

export interface UsageState {
  /** Null until the first reconciliation. */
  remainingFreeChecks: number | null;
  reconcileUsage(): Promise<void>;
}

export function createUsageStore(
  repository: CheckRepository,
  secureStore: SecureStoreService,
): StoreApi<UsageState> {
  return createStore<UsageState>((set) => ({
    remainingFreeChecks: null,

    async reconcileUsage() {
      const usedCount = await reconcileFreeCheckCount(repository, secureStore);
      set({ remainingFreeChecks: FREE_CHECK_LIMIT - usedCount });
    },
  }));
}

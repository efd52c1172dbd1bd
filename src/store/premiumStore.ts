import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";

import { isEntitlementActive } from "../purchases/entitlementRules";
import { NO_ENTITLEMENT } from "../purchases/PurchaseService";
import type {
  Entitlement,
  PlanId,
  PurchaseOutcome,
  PurchaseService,
} from "../purchases/PurchaseService";
import { logFailure } from "../services/logFailure";
import { keyValueStorage } from "./keyValueStorage";

export interface PremiumState {
  /** The store's last answer. */
  entitlement: Entitlement;
  lastVerifiedAt: string | null;
  /** Null until the first connectivity report. */
  isOnline: boolean | null;
  setEntitlement(entitlement: Entitlement): void;
  /** Asks the store, if online. A store error leaves the cached entitlement in place. */
  verifyEntitlement(): Promise<void>;
  buyPlan(plan: PlanId): Promise<PurchaseOutcome["status"]>;
  /** Resolves to whether the account has Premium. */
  restorePurchases(): Promise<boolean>;
}

export function selectIsPremium(state: PremiumState): boolean {
  return isEntitlementActive(state.entitlement, new Date());
}

export function createPremiumStore(purchases: PurchaseService): StoreApi<PremiumState> {
  return createStore<PremiumState>()(
    persist(
      (set, get) => ({
        entitlement: NO_ENTITLEMENT,
        lastVerifiedAt: null,
        isOnline: null,

        setEntitlement: (entitlement) =>
          set({ entitlement, lastVerifiedAt: new Date().toISOString() }),

        async verifyEntitlement() {
          // Notifies subscribers, because selectIsPremium also depends on the current time.
          set({});
          if (!get().isOnline) return;
          const cachedEntitlement = get().entitlement;
          const entitlement = await purchases
            .getEntitlement()
            .catch(logFailure("Verifying the entitlement"));
          // A purchase that completed during the request is newer than this answer.
          if (entitlement && get().entitlement === cachedEntitlement) {
            get().setEntitlement(entitlement);
          }
        },

        async buyPlan(plan) {
          const outcome = await purchases.buy(plan);
          if (outcome.status === "purchased") get().setEntitlement(outcome.entitlement);
          return outcome.status;
        },

        async restorePurchases() {
          get().setEntitlement(await purchases.restore());
          return selectIsPremium(get());
        },
      }),
      {
        name: "entitlement",
        version: 1,
        storage: createJSONStorage(() => keyValueStorage),
        partialize: ({ entitlement, lastVerifiedAt }) => ({ entitlement, lastVerifiedAt }),
      },
    ),
  );
}

import { AppState } from "react-native";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { PurchaseService } from "../purchases/PurchaseService";
import type { Services } from "../services/Services";
import { keyValueStorage } from "./keyValueStorage";
import { type CheckoutSlice, createCheckoutSlice } from "./purchases/checkoutSlice";
import { createEntitlementSlice, selectEntitlement } from "./purchases/entitlementSlice";
import type { EntitlementSlice, StoredEntitlement } from "./purchases/entitlementSlice";

const REFRESH_INTERVAL_MS = 60_000;

export type PremiumState = EntitlementSlice & CheckoutSlice;

type StoredEntitlementV1 = Pick<StoredEntitlement, "entitlement" | "lastVerifiedAt">;

function migrateFromVersion1(state: StoredEntitlementV1): StoredEntitlement {
  const latestTimeMs = state.lastVerifiedAt ? Date.parse(state.lastVerifiedAt) : 0;
  return { ...state, approvalRequest: null, latestTimeMs };
}

export function selectIsPremium(state: PremiumState): boolean {
  return selectEntitlement(state).isPremium;
}

export function createPremiumStore(purchases: PurchaseService): StoreApi<PremiumState> {
  return createStore<PremiumState>()(
    persist(
      (_setState, _getState, store) => ({
        ...createEntitlementSlice(store, purchases),
        ...createCheckoutSlice(store, purchases),
      }),
      {
        name: "entitlement",
        version: 2,
        storage: createJSONStorage(() => keyValueStorage),
        migrate: (state) => migrateFromVersion1(state as StoredEntitlementV1),
        partialize: ({ entitlement, lastVerifiedAt, approvalRequest, latestTimeMs }) => ({
          entitlement,
          lastVerifiedAt,
          approvalRequest,
          latestTimeMs,
        }),
      },
    ),
  );
}

/** Keeps the entitlement in step with the store and the clock. Returns the stop function. */
export function startPremiumSync(
  premium: StoreApi<PremiumState>,
  services: Pick<Services, "network" | "purchases">,
): () => void {
  const { recordCurrentTime, setEntitlement, verifyEntitlement } = premium.getState();

  const unsubscribeFromEntitlement = services.purchases.subscribeToEntitlement(setEntitlement);
  const unsubscribeFromConnectivity = services.network.subscribeToConnectivity((isOnline) => {
    premium.setState({ isOnline });
    void verifyEntitlement();
  });
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState === "active") void verifyEntitlement();
    else recordCurrentTime();
  });
  const intervalId = setInterval(() => {
    // Google Play sends no event for a renewal or for a declined payment.
    const { isRenewalUnconfirmed, pendingPlan } = selectEntitlement(premium.getState());
    if (isRenewalUnconfirmed || pendingPlan) void verifyEntitlement();
    else recordCurrentTime();
  }, REFRESH_INTERVAL_MS);

  return () => {
    unsubscribeFromEntitlement();
    unsubscribeFromConnectivity();
    appStateSubscription.remove();
    clearInterval(intervalId);
  };
}

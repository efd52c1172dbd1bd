import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";

import { canBuyPlan } from "../src/purchases/entitlementRules";
import { NO_ENTITLEMENT, PurchaseError } from "../src/purchases/PurchaseService";
import type { Entitlement, Plan, PlanId, PurchaseService } from "../src/purchases/PurchaseService";
import { keyValueStorage } from "../src/store/keyValueStorage";

const DAY_MS = 24 * 60 * 60 * 1000;
const REPLY_DELAY_MS = 3000;
const PERIOD_DAYS = { weekly: 7, yearly: 365 };

const PLANS: Plan[] = [
  { id: "weekly", displayPrice: "$2.99", price: 2.99 },
  { id: "yearly", displayPrice: "$19.99", price: 19.99 },
  { id: "lifetime", displayPrice: "$39.99", price: 39.99 },
];

export const FAKE_STORE_MODES = ["success", "cancel", "pending", "failure", "offline"] as const;

interface FakeStoreState {
  mode: (typeof FAKE_STORE_MODES)[number];
  isDelayed: boolean;
  entitlement: Entitlement;
}

export interface FakePurchaseService extends PurchaseService {
  /** The switches and the account's purchase. Both persist across a reload, as a store account does. */
  state: StoreApi<FakeStoreState>;
  /** Completes a purchase outside the app, as an approval or a promo code does. */
  grantPlan(plan: PlanId): void;
  /** Ends every purchase, as an expiry, a refund or a declined payment does. */
  revokeEntitlement(): void;
  /** Puts a subscription on hold, as a failed renewal on Google Play does. */
  suspendPlan(plan: PlanId): void;
}

export function createFakePurchaseService(): FakePurchaseService {
  const state = createStore<FakeStoreState>()(
    persist(
      (): FakeStoreState => ({ mode: "success", isDelayed: false, entitlement: NO_ENTITLEMENT }),
      { name: "fakeStore", storage: createJSONStorage(() => keyValueStorage) },
    ),
  );
  const listeners = new Set<(entitlement: Entitlement) => void>();

  async function requestState(): Promise<FakeStoreState> {
    if (state.getState().isDelayed) {
      await new Promise((resolve) => setTimeout(resolve, REPLY_DELAY_MS));
    }
    if (state.getState().mode === "offline")
      throw new PurchaseError("offline", 'The fake store has mode "offline"');
    const { expiresAt } = state.getState().entitlement;
    if (expiresAt && Date.parse(expiresAt) <= Date.now())
      state.setState({ entitlement: NO_ENTITLEMENT });
    return state.getState();
  }

  async function getEntitlement(): Promise<Entitlement> {
    return (await requestState()).entitlement;
  }

  function publishEntitlement(entitlement: Entitlement): void {
    state.setState({ entitlement });
    listeners.forEach((listener) => listener(entitlement));
  }

  return {
    state,
    getEntitlement,
    restore: getEntitlement,
    grantPlan: (plan) => publishEntitlement(addPlan(state.getState().entitlement, plan)),
    revokeEntitlement: () => publishEntitlement(NO_ENTITLEMENT),
    suspendPlan: (plan) =>
      publishEntitlement({ ...NO_ENTITLEMENT, suspendedPlan: plan, renewingPlan: plan }),

    async getPlans() {
      await requestState();
      return PLANS;
    },

    async buy(plan) {
      const { mode, entitlement: previous } = await requestState();
      if (!canBuyPlan(previous, plan)) return { status: "redundant", entitlement: previous };
      if (mode === "failure")
        throw new PurchaseError("failed", 'The fake store has mode "failure"');
      if (mode === "cancel") return { status: "cancelled" };
      const isPending = mode === "pending";
      const entitlement = isPending ? { ...previous, pendingPlan: plan } : addPlan(previous, plan);
      state.setState({ entitlement });
      return { status: isPending ? "pending" : "purchased", entitlement };
    },

    async openManagement() {
      await requestState();
    },

    subscribeToEntitlement(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function addPlan(entitlement: Entitlement, plan: PlanId): Entitlement {
  const pendingPlan = entitlement.pendingPlan === plan ? undefined : entitlement.pendingPlan;
  if (plan === "lifetime")
    return { ...entitlement, isPremium: true, plan, expiresAt: null, pendingPlan };
  if (entitlement.plan === "lifetime") return { ...entitlement, pendingPlan, renewingPlan: plan };
  const expiresAt = new Date(Date.now() + PERIOD_DAYS[plan] * DAY_MS).toISOString();
  return { isPremium: true, plan, expiresAt, pendingPlan, renewingPlan: plan };
}

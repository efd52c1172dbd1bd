import type { StoreApi } from "zustand/vanilla";

import { canBuyPlan } from "../../purchases/entitlementRules";
import {
  type Entitlement,
  getPurchaseErrorCode,
  type Plan,
  type PlanId,
  type PurchaseErrorCode,
  type PurchaseOutcome,
  type PurchaseService,
  withTimeout,
} from "../../purchases/PurchaseService";
import { type EntitlementSlice, type PurchaseEvent, selectEntitlement } from "./entitlementSlice";

/** Apple deletes an unanswered Ask to Buy request after this time. */
const APPROVAL_TIMEOUT_MS = 24 * 60 * 60 * 1000;
/** Includes the time that the user takes to sign in. */
const RESTORE_TIMEOUT_MS = 30_000;

/** The Paywall's state. It outlives the screen, because a reply can arrive after it closes. */
export interface CheckoutSlice {
  planLookup:
    { status: "loading" } | { status: PurchaseErrorCode } | { status: "loaded"; plans: Plan[] };
  selectedPlanId: PlanId;
  purchaseStatus: "idle" | "running" | "failed";
  restoreStatus: "idle" | "running" | "failed";
  loadPlans(): Promise<void>;
  buyPlan(planId: PlanId): Promise<void>;
  dismissFailure(): void;
  restorePurchases(): Promise<void>;
  openManagement(): Promise<void>;
}

function describeAccount({ isPremium, pendingPlan, suspendedPlan }: Entitlement): PurchaseEvent {
  if (isPremium) return { type: "restored" };
  if (pendingPlan) return { type: "pending", plan: pendingPlan };
  if (suspendedPlan) return { type: "suspended", plan: suspendedPlan };
  return { type: "nothing_to_restore" };
}

function describeError(error: unknown, type: "purchase_failed" | "request_failed"): PurchaseEvent {
  return { type: getPurchaseErrorCode(error) === "offline" ? "offline" : type };
}

export function createCheckoutSlice(
  { getState, setState }: StoreApi<CheckoutSlice & EntitlementSlice>,
  purchases: PurchaseService,
): CheckoutSlice {
  function reportAccount(entitlement: Entitlement): void {
    getState().setEntitlement(entitlement);
    setState({ lastEvent: describeAccount(selectEntitlement(getState())) });
  }

  function applyOutcome(outcome: PurchaseOutcome, plan: PlanId): void {
    if (outcome.status === "cancelled") return;
    const { entitlement } = outcome;
    // Only a verification can revoke a Lifetime that arrived during this purchase.
    if (getState().entitlement.plan === "lifetime" && entitlement.plan !== "lifetime") return;

    if (outcome.status === "redundant") {
      reportAccount(entitlement);
      if (entitlement.suspendedPlan) void getState().openManagement();
      return;
    }
    getState().setEntitlement(entitlement);
    if (outcome.status === "pending" && !entitlement.pendingPlan) {
      setState({ approvalRequest: { plan, expiresAtMs: Date.now() + APPROVAL_TIMEOUT_MS } });
    }
    setState({ lastEvent: { type: outcome.status, plan } });
  }

  return {
    planLookup: { status: "loading" },
    selectedPlanId: "yearly",
    purchaseStatus: "idle",
    restoreStatus: "idle",

    async loadPlans() {
      if (getState().purchaseStatus === "running") return;
      if (getState().isOnline === false) return setState({ planLookup: { status: "offline" } });

      const pendingLookup = { status: "loading" } as const;
      setState({ planLookup: pendingLookup });
      const planLookup = await withTimeout(purchases.getPlans()).then(
        (plans) => ({ status: "loaded" as const, plans }),
        (error) => ({ status: getPurchaseErrorCode(error) }),
      );
      // A later call has replaced `pendingLookup` otherwise.
      if (getState().planLookup === pendingLookup) setState({ planLookup });
    },

    async buyPlan(planId) {
      if (getState().purchaseStatus === "running") return;
      if (!canBuyPlan(selectEntitlement(getState()), planId)) return;
      setState({ purchaseStatus: "running", selectedPlanId: planId });
      try {
        applyOutcome(await purchases.buy(planId), planId);
        setState({ purchaseStatus: "idle" });
      } catch (error) {
        setState({ purchaseStatus: "failed", lastEvent: describeError(error, "purchase_failed") });
      }
    },

    dismissFailure() {
      if (getState().purchaseStatus === "failed") setState({ purchaseStatus: "idle" });
    },

    async restorePurchases() {
      if (getState().restoreStatus === "running") return;
      setState({ restoreStatus: "running" });
      // A reply that arrives after the timeout still applies.
      const restoration = purchases.restore().then((entitlement) => {
        reportAccount(entitlement);
        setState({ restoreStatus: "idle" });
      });
      await withTimeout(restoration, RESTORE_TIMEOUT_MS).catch((error) =>
        setState({ restoreStatus: "failed", lastEvent: describeError(error, "request_failed") }),
      );
    },

    async openManagement() {
      // StoreKit's sheet closes without a change of the app state, which would start a verification.
      await purchases
        .openManagement()
        .then(getState().verifyEntitlement, (error) =>
          setState({ lastEvent: describeError(error, "request_failed") }),
        );
    },
  };
}

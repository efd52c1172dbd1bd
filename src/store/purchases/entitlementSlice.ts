import type { StoreApi } from "zustand/vanilla";

import { isEntitlementActive } from "../../purchases/entitlementRules";
import { NO_ENTITLEMENT } from "../../purchases/PurchaseService";
import type { Entitlement, PlanId, PurchaseService } from "../../purchases/PurchaseService";
import { logFailure } from "../../services/logFailure";

/** An outcome to report to the user, on whichever screen is open. */
export type PurchaseEvent =
  | { type: "purchased" | "approved" | "pending" | "suspended"; plan: PlanId }
  | { type: "purchase_failed" | "restored" | "nothing_to_restore" | "offline" | "request_failed" };

export interface StoredEntitlement {
  /** The store's last reply. */
  entitlement: Entitlement;
  lastVerifiedAt: string | null;
  /** A pending purchase on StoreKit, which neither lists it nor reports its refusal. */
  approvalRequest: { plan: PlanId; expiresAtMs: number } | null;
  /** The latest time seen since `lastVerifiedAt`, so that setting the clock back undoes no expiry. */
  latestTimeMs: number;
}

export interface EntitlementSlice extends StoredEntitlement {
  /** Null until the first connectivity report. */
  isOnline: boolean | null;
  lastEvent: PurchaseEvent | null;
  setEntitlement(entitlement: Entitlement): void;
  /** Also notifies subscribers, because `selectEntitlement` depends on the time. */
  recordCurrentTime(): void;
  /** Queries the store, if online. A store error leaves the cached entitlement unchanged. */
  verifyEntitlement(): Promise<void>;
}

export interface CurrentEntitlement extends Entitlement {
  /** The paid period has ended, and the store has not reported since whether it was renewed. */
  isRenewalUnconfirmed: boolean;
}

/** Applies the current time and `approvalRequest` to the store's last reply. */
export function selectEntitlement(state: StoredEntitlement): CurrentEntitlement {
  const { entitlement, approvalRequest, latestTimeMs } = state;
  const nowMs = Math.max(Date.now(), latestTimeMs);
  const isAwaitingApproval = approvalRequest !== null && nowMs < approvalRequest.expiresAtMs;
  const hasExpired = entitlement.isPremium && !isEntitlementActive(entitlement, new Date(nowMs));

  return {
    ...(hasExpired ? NO_ENTITLEMENT : entitlement),
    pendingPlan: isAwaitingApproval ? approvalRequest.plan : entitlement.pendingPlan,
    isRenewalUnconfirmed:
      entitlement.expiresAt !== null && nowMs > Date.parse(entitlement.expiresAt),
  };
}

/** Returns the state changes if `entitlement` approves or declines the pending purchase. */
function settlePendingPurchase(
  state: StoredEntitlement,
  entitlement: Entitlement,
): Partial<EntitlementSlice> {
  const plan = state.approvalRequest?.plan ?? state.entitlement.pendingPlan;
  if (!plan) return {};
  const approval = { approvalRequest: null, lastEvent: { type: "approved", plan } } as const;
  if (entitlement.plan === plan) return approval;
  if (entitlement.pendingPlan) return {};
  // Lifetime was bought in the meantime, and takes precedence as `entitlement.plan`.
  if (entitlement.renewingPlan === plan) return approval;
  if (!state.approvalRequest) return { lastEvent: { type: "purchase_failed" } };
  return Date.now() < state.approvalRequest.expiresAtMs ? {} : { approvalRequest: null };
}

export function createEntitlementSlice(
  { getState, setState }: StoreApi<EntitlementSlice>,
  purchases: PurchaseService,
): EntitlementSlice {
  return {
    entitlement: NO_ENTITLEMENT,
    lastVerifiedAt: null,
    approvalRequest: null,
    latestTimeMs: 0,
    isOnline: null,
    lastEvent: null,

    setEntitlement: (entitlement) =>
      setState({
        ...settlePendingPurchase(getState(), entitlement),
        entitlement,
        lastVerifiedAt: new Date().toISOString(),
        // A clock that was ahead by mistake must not lock out a paying user.
        latestTimeMs: Date.now(),
      }),

    recordCurrentTime: () =>
      setState({ latestTimeMs: Math.max(getState().latestTimeMs, Date.now()) }),

    async verifyEntitlement() {
      const { isOnline, recordCurrentTime, setEntitlement } = getState();
      recordCurrentTime();
      if (!isOnline) return;
      await purchases
        .getEntitlement()
        .then(setEntitlement, logFailure("Verifying the entitlement"));
    },
  };
}

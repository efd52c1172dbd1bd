import { type Entitlement, NO_ENTITLEMENT, type PlanId } from "./PurchaseService";
import type { StoreTransaction } from "./storeBilling";
import { findPlanId } from "./storeProducts";

const DAY_MS = 24 * 60 * 60 * 1000;
const PERIODS_MS: Record<PlanId, number> = {
  weekly: 7 * DAY_MS,
  yearly: 365 * DAY_MS,
  lifetime: Infinity,
};

function getAccessEndMs(transaction: StoreTransaction, planId: PlanId, nowMs: number): number {
  const { expirationTimeMs, gracePeriodExpirationTimeMs = 0 } = transaction;
  // Google Play lists a subscription only while it is active, and reports no expiry date.
  if (expirationTimeMs === undefined) return nowMs + PERIODS_MS[planId];
  return Math.max(expirationTimeMs, gracePeriodExpirationTimeMs);
}

/** Returns the entitlement of the paid transaction whose access ends last. */
export function computeEntitlement(transactions: StoreTransaction[], nowMs: number): Entitlement {
  let entitlement = NO_ENTITLEMENT;
  let latestEndMs = nowMs;

  for (const transaction of transactions) {
    const plan = findPlanId(transaction.productId);
    if (!plan || transaction.isPending) continue;
    const endMs = getAccessEndMs(transaction, plan, nowMs);
    if (endMs <= latestEndMs) continue;

    latestEndMs = endMs;
    const expiresAt = plan === "lifetime" ? null : new Date(endMs).toISOString();
    entitlement = { isPremium: true, plan, expiresAt };
  }
  return entitlement;
}

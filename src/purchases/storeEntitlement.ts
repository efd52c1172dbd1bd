import { type Entitlement, NO_ENTITLEMENT, type PlanId } from "./PurchaseService";
import type { StoreTransaction } from "./storeBilling";
import { findPlanId } from "./storeProducts";

type PlanTransaction = StoreTransaction & { plan: PlanId };

function computeNextRenewalMs({ plan, purchaseTimeMs }: PlanTransaction, nowMs: number): number {
  const renewal = new Date(purchaseTimeMs);
  do {
    if (plan === "weekly") renewal.setUTCDate(renewal.getUTCDate() + 7);
    else renewal.setUTCFullYear(renewal.getUTCFullYear() + 1);
  } while (renewal.getTime() <= nowMs);
  return renewal.getTime();
}

function getAccessEndMs(transaction: PlanTransaction, nowMs: number): number {
  const { plan, expirationTimeMs, gracePeriodExpirationTimeMs = 0 } = transaction;
  if (plan === "lifetime") return Infinity;
  // Google Play reports no expiry date, and stops listing a subscription when it ends.
  if (expirationTimeMs === undefined) return computeNextRenewalMs(transaction, nowMs);
  return Math.max(expirationTimeMs, gracePeriodExpirationTimeMs);
}

/** Returns the entitlement of the paid transaction whose access ends last. */
function findLongestEntitlement(transactions: PlanTransaction[], nowMs: number): Entitlement {
  let entitlement = NO_ENTITLEMENT;
  let latestEndMs = nowMs;

  for (const transaction of transactions) {
    const endMs = getAccessEndMs(transaction, nowMs);
    if (transaction.isPending || transaction.isSuspended || endMs <= latestEndMs) continue;

    latestEndMs = endMs;
    const expiresAt = transaction.plan === "lifetime" ? null : new Date(endMs).toISOString();
    entitlement = { isPremium: true, plan: transaction.plan, expiresAt };
  }
  return entitlement;
}

export function computeEntitlement(transactions: StoreTransaction[], nowMs: number): Entitlement {
  const planTransactions = transactions.flatMap((transaction) => {
    const plan = findPlanId(transaction.productId);
    return plan ? [{ ...transaction, plan }] : [];
  });
  const pendingPlans = planTransactions
    .filter(({ isPending }) => isPending)
    .map(({ plan }) => plan);

  return {
    ...findLongestEntitlement(planTransactions, nowMs),
    pendingPlan: pendingPlans.includes("lifetime") ? "lifetime" : pendingPlans[0],
    suspendedPlan: planTransactions.find(({ isSuspended }) => isSuspended)?.plan,
    renewingPlan: planTransactions.find(({ isAutoRenewing }) => isAutoRenewing)?.plan,
  };
}

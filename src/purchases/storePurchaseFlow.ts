import { type PlanId, PurchaseError, type PurchaseOutcome } from "./PurchaseService";
import type { StoreBilling } from "./storeBilling";
import { computeEntitlement } from "./storeEntitlement";
import { classifyStoreError } from "./storeErrors";
import { STORE_PRODUCTS } from "./storeProducts";
import { finishTransactions, readOwnedTransactions } from "./storeTransactions";

/** Returns the outcome of an earlier purchase that makes buying `planId` redundant. */
async function findEarlierOutcome(
  billing: StoreBilling,
  planId: PlanId,
): Promise<PurchaseOutcome | null> {
  const transactions = await readOwnedTransactions(billing);
  const entitlement = computeEntitlement(transactions, Date.now());
  const isUpgrade = planId === "lifetime" && entitlement.plan !== "lifetime";
  if (entitlement.isPremium && !isUpgrade) return { status: "purchased", entitlement };

  const hasPendingPayment = transactions.some(
    ({ productId, isPending }) => isPending && productId === STORE_PRODUCTS[planId].productId,
  );
  return hasPendingPayment ? { status: "pending" } : null;
}

async function requestPayment(billing: StoreBilling, planId: PlanId): Promise<PurchaseOutcome> {
  const { productId, productType } = STORE_PRODUCTS[planId];
  const transactions = await billing.purchaseProduct(productId, productType);
  const isPaid = transactions.some((transaction) => !transaction.isPending);
  if (!isPaid) return { status: "pending" };

  await finishTransactions(billing, transactions);
  // The store's list of owned transactions can lag behind a purchase.
  const entitlement = computeEntitlement(transactions, Date.now());
  if (!entitlement.isPremium) {
    throw new PurchaseError("failed", `The transaction for ${productId} grants no entitlement`);
  }
  return { status: "purchased", entitlement };
}

export async function runPurchaseFlow(
  billing: StoreBilling,
  planId: PlanId,
): Promise<PurchaseOutcome> {
  try {
    // Google Play would bill a second subscription alongside the first.
    return (await findEarlierOutcome(billing, planId)) ?? (await requestPayment(billing, planId));
  } catch (error) {
    const errorKind = classifyStoreError(error);
    if (errorKind === "cancelled") return { status: "cancelled" };
    if (errorKind === "already_owned") {
      // Google Play refreshes its cache of purchases when it reports this error.
      const outcome = await findEarlierOutcome(billing, planId);
      if (outcome) return outcome;
    }
    throw error;
  }
}

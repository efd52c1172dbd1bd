import { logFailure } from "../services/logFailure";
import { canBuyPlan } from "./entitlementRules";
import {
  type Entitlement,
  type Plan,
  type PlanId,
  PurchaseError,
  type PurchaseOutcome,
  type PurchaseService,
  withTimeout,
} from "./PurchaseService";
import type { StoreBilling } from "./storeBilling";
import { classifyStoreError, throwPurchaseError } from "./storeErrors";
import { fetchPlans, STORE_PRODUCTS } from "./storeProducts";
import { TransactionCache } from "./TransactionCache";

export function createStorePurchaseService(
  billing: StoreBilling,
  checkIsOnline: () => Promise<boolean>,
): PurchaseService {
  const cache = new TransactionCache(billing);

  async function assertOnline(): Promise<void> {
    if (!(await checkIsOnline()))
      throw new PurchaseError("offline", "checkIsOnline returned false");
  }

  async function requestPlans(): Promise<Plan[]> {
    await assertOnline();
    return withTimeout(fetchPlans(billing));
  }

  async function getPlans(): Promise<Plan[]> {
    const plans = await requestPlans();
    if (plans.length > 0) return plans;
    const productIds = Object.values(STORE_PRODUCTS).map(({ productId }) => productId);
    throw new PurchaseError("failed", `The store returned none of ${productIds.join(", ")}`);
  }

  async function requestPayment(planId: PlanId): Promise<PurchaseOutcome> {
    const { productId, productType } = STORE_PRODUCTS[planId];
    const transactions = await billing.purchaseProduct(productId, productType);
    const entitlement = cache.addPurchase(transactions);
    // An approval can arrive before the reply that reports the purchase as pending.
    if (entitlement.plan === planId) return { status: "purchased", entitlement };
    if (transactions.every(({ isPending }) => isPending)) return { status: "pending", entitlement };
    if (entitlement.isPremium) return { status: "purchased", entitlement };
    throw new PurchaseError("failed", `The transaction for ${productId} grants no entitlement`);
  }

  async function detectRedundantPurchase(planId: PlanId): Promise<PurchaseOutcome | null> {
    const entitlement = await cache.fetchEntitlement();
    return canBuyPlan(entitlement, planId) ? null : { status: "redundant", entitlement };
  }

  async function buyPlan(planId: PlanId): Promise<PurchaseOutcome> {
    await assertOnline();
    try {
      return (await detectRedundantPurchase(planId)) ?? (await requestPayment(planId));
    } catch (error) {
      const errorKind = classifyStoreError(error);
      if (errorKind === "cancelled") return { status: "cancelled" };
      if (errorKind === "already_owned") {
        // Google Play refreshes its cache of purchases when it reports this error.
        const outcome = await detectRedundantPurchase(planId);
        if (outcome) return outcome;
      }
      throw error;
    }
  }

  async function getEntitlement(): Promise<Entitlement> {
    const entitlement = await cache.fetchEntitlement();
    if (entitlement.plan === "lifetime") return entitlement;
    // An unreachable store replies from a cache that can lack a renewal or an expiry, so the reply
    // counts only if a product request succeeds. A subscription may outlast the sale of its product.
    await (entitlement.isPremium ? requestPlans() : getPlans());
    // A purchase can complete during that request.
    return cache.fetchEntitlement();
  }

  async function restorePurchases(): Promise<Entitlement> {
    await assertOnline();
    try {
      await billing.syncTransactions?.();
    } catch (error) {
      // After a dismissed sign-in sheet, the transactions on the device still apply.
      if (classifyStoreError(error) !== "cancelled") throw error;
    }
    return getEntitlement();
  }

  return {
    getPlans: () => getPlans().catch(throwPurchaseError),
    buy: (planId) => buyPlan(planId).catch(throwPurchaseError),
    restore: () => restorePurchases().catch(throwPurchaseError),
    getEntitlement: () => getEntitlement().catch(throwPurchaseError),
    openManagement: () => billing.openSubscriptionManagement().catch(throwPurchaseError),
    subscribeToEntitlement(listener) {
      const subscription = billing.addListener("onTransactionsChanged", () =>
        // After a store error, the next verification reports the change.
        getEntitlement().then(listener, logFailure("Reading a changed entitlement")),
      );
      return () => subscription.remove();
    },
  };
}

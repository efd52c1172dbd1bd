import {
  type Entitlement,
  type Plan,
  type PlanId,
  PurchaseError,
  type PurchaseOutcome,
  type PurchaseService,
} from "./PurchaseService";
import type { StoreBilling } from "./storeBilling";
import { computeEntitlement } from "./storeEntitlement";
import { classifyStoreError, throwPurchaseError } from "./storeErrors";
import { fetchPlans } from "./storeProducts";
import { runPurchaseFlow } from "./storePurchaseFlow";
import { readOwnedTransactions } from "./storeTransactions";

export function createStorePurchaseService(
  billing: StoreBilling,
  checkIsOnline: () => Promise<boolean>,
): PurchaseService {
  async function assertOnline(): Promise<void> {
    if (!(await checkIsOnline())) throw new PurchaseError("offline", "The device has no network");
  }

  async function getPlans(): Promise<Plan[]> {
    await assertOnline();
    return fetchPlans(billing);
  }

  async function buyPlan(planId: PlanId): Promise<PurchaseOutcome> {
    await assertOnline();
    return runPurchaseFlow(billing, planId);
  }

  async function readEntitlement(): Promise<Entitlement> {
    return computeEntitlement(await readOwnedTransactions(billing), Date.now());
  }

  async function getEntitlement(): Promise<Entitlement> {
    const entitlement = await readEntitlement();
    if (entitlement.isPremium) return entitlement;
    // An unreachable store answers from a cache that can lack a renewal. A missing entitlement
    // therefore counts only if a product request reaches the store.
    await getPlans();
    // A purchase can complete during that request.
    return readEntitlement();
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
      const subscription = billing.addListener("onTransactionsChanged", async () => {
        // After a store error, the next verification reports the change.
        const entitlement = await getEntitlement().catch(() => null);
        if (entitlement) listener(entitlement);
      });
      return () => subscription.remove();
    },
  };
}

import type { Plan, PlanId } from "./PurchaseService";
import type { StoreBilling, StoreProductType } from "./storeBilling";

interface ProductDefinition {
  /** The same in App Store Connect and in the Play Console. */
  productId: string;
  productType: StoreProductType;
}

export const STORE_PRODUCTS: Record<PlanId, ProductDefinition> = {
  weekly: { productId: "premium_weekly", productType: "subscription" },
  yearly: { productId: "premium_yearly", productType: "subscription" },
  lifetime: { productId: "premium_lifetime", productType: "one_time" },
};

const PLAN_IDS = Object.keys(STORE_PRODUCTS) as PlanId[];

export function findPlanId(productId: string): PlanId | undefined {
  return PLAN_IDS.find((planId) => STORE_PRODUCTS[planId].productId === productId);
}

/** Omits a plan that the store does not offer. */
export async function fetchPlans(billing: StoreBilling): Promise<Plan[]> {
  const planLists = await Promise.all(
    PLAN_IDS.map(async (id) => {
      const { productId, productType } = STORE_PRODUCTS[id];
      const product = await billing.getProduct(productId, productType);
      return product ? [{ id, ...product }] : [];
    }),
  );
  return planLists.flat();
}

import { canBuyPlan } from "../../purchases/entitlementRules";
import type { Entitlement, Plan, PlanId } from "../../purchases/PurchaseService";

const WEEKS_PER_YEAR = 52;

/** A pending or suspended plan cannot be bought, but selecting it shows its state and action. */
export function isPlanSelectable(entitlement: Entitlement, planId: PlanId): boolean {
  const { isPremium, pendingPlan, suspendedPlan } = entitlement;
  if (isPremium) return planId === "lifetime";
  return canBuyPlan(entitlement, planId) || planId === (pendingPlan ?? suspendedPlan);
}

export function findSelectedPlan(
  plans: Plan[],
  selectedPlanId: PlanId,
  entitlement: Entitlement,
): Plan | undefined {
  const selectablePlans = plans.filter(({ id }) => isPlanSelectable(entitlement, id));
  return selectablePlans.find(({ id }) => id === selectedPlanId) ?? selectablePlans[0];
}

/**
 * Returns how many percent less Yearly costs than a year of Weekly, or 0. A price per week would
 * need the storefront's number format, which Google Play does not expose.
 */
export function computeYearlySavingPercent(plans: Plan[]): number {
  const weekly = plans.find(({ id }) => id === "weekly");
  const yearly = plans.find(({ id }) => id === "yearly");
  if (!weekly || !yearly) return 0;
  return Math.max(0, Math.floor(100 * (1 - yearly.price / (weekly.price * WEEKS_PER_YEAR))));
}

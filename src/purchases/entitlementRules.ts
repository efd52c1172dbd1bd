import type { Entitlement, PlanId } from "./PurchaseService";

const GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

export function getGracePeriodEnd(expiresAt: string): Date {
  return new Date(Date.parse(expiresAt) + GRACE_PERIOD_MS);
}

/** Whether an entitlement that the store confirmed earlier still grants Premium at `now`. */
export function isEntitlementActive(entitlement: Entitlement, now: Date): boolean {
  if (!entitlement.isPremium) return false;
  if (entitlement.plan === "lifetime") return true;
  return entitlement.expiresAt !== null && now <= getGracePeriodEnd(entitlement.expiresAt);
}

/** False if the account would pay twice: Google Play bills a second subscription beside the first. */
export function canBuyPlan(entitlement: Entitlement, planId: PlanId): boolean {
  const { isPremium, plan, pendingPlan, suspendedPlan } = entitlement;
  if (plan === "lifetime" || pendingPlan === "lifetime") return false;
  return planId === "lifetime" || !(isPremium || pendingPlan || suspendedPlan);
}

import type { Entitlement } from "./PurchaseService";

const GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

/** Whether an entitlement that the store confirmed earlier still grants Premium at `now`. */
export function isEntitlementActive(entitlement: Entitlement, now: Date): boolean {
  if (!entitlement.isPremium) return false;
  if (entitlement.plan === "lifetime") return true;
  if (entitlement.expiresAt === null) return false;
  return now.getTime() <= Date.parse(entitlement.expiresAt) + GRACE_PERIOD_MS;
}

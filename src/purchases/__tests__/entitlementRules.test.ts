import { isEntitlementActive } from "../entitlementRules";
import { NO_ENTITLEMENT } from "../PurchaseService";

const WEEKLY = { isPremium: true, plan: "weekly", expiresAt: "2027-01-10T12:00:00.000Z" };
const LIFETIME = { isPremium: true, plan: "lifetime", expiresAt: null };

test.each([
  ["a subscription before its expiry", WEEKLY, "2027-01-09T12:00:00.000Z"],
  ["a subscription at the end of 3 days of grace", WEEKLY, "2027-01-13T12:00:00.000Z"],
  ["Lifetime at any date", LIFETIME, "2127-01-01T00:00:00.000Z"],
])("%s is active", (_, entitlement, time) => {
  expect(isEntitlementActive(entitlement, new Date(time))).toBe(true);
});

test.each([
  ["a subscription after 3 days of grace", WEEKLY],
  ["a subscription without an expiry date", { ...WEEKLY, expiresAt: null }],
  ["a revoked Lifetime", { ...LIFETIME, isPremium: false }],
  ["an account without a plan", NO_ENTITLEMENT],
])("%s is inactive", (_, entitlement) => {
  expect(isEntitlementActive(entitlement, new Date("2027-01-13T12:00:00.001Z"))).toBe(false);
});

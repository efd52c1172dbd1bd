import { NO_ENTITLEMENT } from "../PurchaseService";
import { computeEntitlement } from "../storeEntitlement";

const NOW_MS = Date.parse("2027-03-01");
const LIFETIME = { productId: "premium_lifetime" };

function buildWeekly(expirationDate) {
  return { productId: "premium_weekly", expirationTimeMs: Date.parse(expirationDate) };
}

test("Lifetime has no expiry date", () => {
  const entitlement = computeEntitlement([LIFETIME], NOW_MS);

  expect(entitlement).toEqual({ isPremium: true, plan: "lifetime", expiresAt: null });
});

test("a StoreKit subscription expires on its expiration date", () => {
  const entitlement = computeEntitlement([buildWeekly("2027-03-04")], NOW_MS);

  expect(entitlement).toEqual({
    isPremium: true,
    plan: "weekly",
    expiresAt: "2027-03-04T00:00:00.000Z",
  });
});

test("a billing grace period extends an expired subscription", () => {
  const gracePeriodExpirationTimeMs = Date.parse("2027-03-03");
  const transaction = { ...buildWeekly("2027-02-25"), gracePeriodExpirationTimeMs };

  expect(computeEntitlement([transaction], NOW_MS).expiresAt).toBe("2027-03-03T00:00:00.000Z");
});

test.each([
  ["premium_weekly", "2027-03-01", "2027-03-08"],
  ["premium_weekly", "2027-02-02", "2027-03-02"],
  ["premium_yearly", "2026-03-02", "2027-03-02"],
  ["premium_yearly", "2024-02-10", "2028-02-10"],
  ["premium_yearly", "2027-03-05", "2028-03-05"],
])("%s bought on Google Play on %s expires on %s", (productId, purchaseDate, expectedDate) => {
  const transaction = { productId, purchaseTimeMs: Date.parse(purchaseDate) };

  expect(computeEntitlement([transaction], NOW_MS).expiresAt).toBe(`${expectedDate}T00:00:00.000Z`);
});

test.each([
  ["before", [LIFETIME, buildWeekly("2027-03-04")]],
  ["after", [buildWeekly("2027-03-04"), LIFETIME]],
])("Lifetime takes precedence when it is listed %s a subscription", (_, transactions) => {
  expect(computeEntitlement(transactions, NOW_MS).plan).toBe("lifetime");
});

test.each([
  ["an expired subscription", buildWeekly("2027-02-25")],
  ["a pending payment", { ...LIFETIME, isPending: true }],
  ["a suspended subscription", { ...buildWeekly("2027-03-04"), isSuspended: true }],
  ["an unknown product", { productId: "tip" }],
])("%s grants nothing", (_, transaction) => {
  expect(computeEntitlement([transaction], NOW_MS)).toMatchObject(NO_ENTITLEMENT);
});

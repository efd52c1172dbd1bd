import { NO_ENTITLEMENT } from "../PurchaseService";
import { createStorePurchaseService } from "../storePurchaseService";

const PRODUCT = { displayPrice: "4,99 €", price: 4.99 };
const LIFETIME = { transactionId: "1", productId: "premium_lifetime" };
const WEEKLY = { transactionId: "2", productId: "premium_weekly", purchaseTimeMs: Date.now() };
const OFFLINE_ERROR = { name: "PurchaseError", code: "offline" };

let billing, checkIsOnline, purchases;

function createStoreError(code) {
  return Object.assign(new Error("Store error"), { code });
}

beforeEach(() => {
  // The service logs the failures that it can continue without.
  jest.spyOn(console, "warn").mockImplementation(() => {});
  billing = {
    getProduct: jest.fn(async () => PRODUCT),
    purchaseProduct: jest.fn(async () => [LIFETIME]),
    listOwnedTransactions: jest.fn(async () => []),
    listUnfinishedTransactions: jest.fn(async () => []),
    finishTransaction: jest.fn(async () => {}),
    syncTransactions: jest.fn(async () => {}),
    openSubscriptionManagement: jest.fn(async () => {}),
    addListener: jest.fn(() => ({ remove() {} })),
  };
  checkIsOnline = jest.fn(async () => true);
  purchases = createStorePurchaseService(billing, checkIsOnline);
});

test.each(["getPlans", "buy", "restore", "getEntitlement"])(
  "%s rejects as offline without a network",
  async (methodName) => {
    checkIsOnline.mockResolvedValue(false);

    await expect(purchases[methodName]("weekly")).rejects.toMatchObject(OFFLINE_ERROR);
  },
);

test.each([
  ["STOREKIT_NETWORK_ERROR", "offline"],
  ["STOREKIT_UNKNOWN", "failed"],
  ["PLAY_-1", "offline"],
  ["PLAY_2", "offline"],
  ["PLAY_12", "offline"],
  ["PLAY_3", "failed"],
  ["PLAY_7", "failed"],
])("maps store error %s to %s", async (storeCode, code) => {
  billing.purchaseProduct.mockRejectedValue(createStoreError(storeCode));

  await expect(purchases.buy("weekly")).rejects.toMatchObject({ name: "PurchaseError", code });
});

describe("getPlans", () => {
  test("returns the store's prices for the plans that it offers", async () => {
    billing.getProduct.mockResolvedValueOnce(null);

    expect(await purchases.getPlans()).toEqual([
      { id: "yearly", ...PRODUCT },
      { id: "lifetime", ...PRODUCT },
    ]);
  });

  test("fails if the store offers no plan", async () => {
    billing.getProduct.mockResolvedValue(null);

    await expect(purchases.getPlans()).rejects.toMatchObject({ code: "failed" });
  });
});

describe("buy", () => {
  test("requests the plan's product", async () => {
    await purchases.buy("lifetime");

    expect(billing.purchaseProduct).toHaveBeenCalledWith("premium_lifetime", "one_time");
  });

  test("grants the plan before the store lists it as owned", async () => {
    const outcome = await purchases.buy("lifetime");

    expect(outcome).toMatchObject({ status: "purchased", entitlement: { plan: "lifetime" } });
  });

  test("finishes the transaction", async () => {
    await purchases.buy("lifetime");

    expect(billing.finishTransaction).toHaveBeenCalledWith(LIFETIME.transactionId);
  });

  test("grants the plan even if the acknowledgement fails", async () => {
    billing.finishTransaction.mockRejectedValue(createStoreError("PLAY_12"));

    expect((await purchases.buy("lifetime")).status).toBe("purchased");
  });

  test.each(["STOREKIT_USER_CANCELLED", "PLAY_1"])("reports %s as cancelled", async (code) => {
    billing.purchaseProduct.mockRejectedValue(createStoreError(code));

    expect(await purchases.buy("weekly")).toEqual({ status: "cancelled" });
  });

  test.each([
    ["StoreKit", []],
    ["Google Play", [{ ...WEEKLY, isPending: true }]],
  ])("reports a payment that %s defers as pending", async (_, transactions) => {
    billing.purchaseProduct.mockResolvedValue(transactions);

    expect(await purchases.buy("weekly")).toMatchObject({ status: "pending" });
  });

  test("fails if StoreKit returns an expired transaction", async () => {
    billing.purchaseProduct.mockResolvedValue([{ ...WEEKLY, expirationTimeMs: 1 }]);

    await expect(purchases.buy("weekly")).rejects.toMatchObject({ code: "failed" });
  });

  test("sells no second subscription to a subscriber", async () => {
    billing.listOwnedTransactions.mockResolvedValue([WEEKLY]);

    expect((await purchases.buy("yearly")).entitlement.plan).toBe("weekly");
    expect(billing.purchaseProduct).not.toHaveBeenCalled();
  });

  test("sells Lifetime to a subscriber", async () => {
    billing.listOwnedTransactions.mockResolvedValue([WEEKLY]);

    expect((await purchases.buy("lifetime")).entitlement.plan).toBe("lifetime");
  });

  test("starts no second payment while one is pending", async () => {
    billing.listOwnedTransactions.mockResolvedValue([{ ...LIFETIME, isPending: true }]);

    await purchases.buy("lifetime");

    expect(billing.purchaseProduct).not.toHaveBeenCalled();
  });

  test("restores a product that Google Play reports as already owned", async () => {
    billing.listOwnedTransactions.mockResolvedValueOnce([]).mockResolvedValue([LIFETIME]);
    billing.purchaseProduct.mockRejectedValue(createStoreError("PLAY_7"));

    expect((await purchases.buy("lifetime")).entitlement.plan).toBe("lifetime");
  });
});

describe("getEntitlement", () => {
  test("reports no entitlement if the store is reachable", async () => {
    expect(await purchases.getEntitlement()).toEqual(NO_ENTITLEMENT);
  });

  test("rejects if an unreachable store lists no transaction", async () => {
    billing.getProduct.mockRejectedValue(createStoreError("STOREKIT_NETWORK_ERROR"));

    await expect(purchases.getEntitlement()).rejects.toMatchObject(OFFLINE_ERROR);
  });

  test("keeps a purchase that the store does not list yet", async () => {
    await purchases.buy("lifetime");

    expect((await purchases.getEntitlement()).plan).toBe("lifetime");
  });

  test("keeps a subscription whose product is no longer on sale", async () => {
    billing.listOwnedTransactions.mockResolvedValue([WEEKLY]);
    billing.getProduct.mockResolvedValue(null);

    expect((await purchases.getEntitlement()).plan).toBe("weekly");
  });

  test("trusts a cached Lifetime without a network", async () => {
    checkIsOnline.mockResolvedValue(false);
    billing.listOwnedTransactions.mockResolvedValue([LIFETIME]);

    expect((await purchases.getEntitlement()).plan).toBe("lifetime");
  });

  test("includes a purchase that completes during the verification", async () => {
    billing.listOwnedTransactions.mockResolvedValueOnce([]).mockResolvedValue([LIFETIME]);

    expect((await purchases.getEntitlement()).plan).toBe("lifetime");
  });

  test("finishes only the paid transactions of known products", async () => {
    billing.listUnfinishedTransactions.mockResolvedValueOnce([
      LIFETIME,
      { ...WEEKLY, isPending: true },
      { transactionId: "3", productId: "tip" },
    ]);

    await purchases.getEntitlement();

    expect(billing.finishTransaction.mock.calls).toEqual([[LIFETIME.transactionId]]);
  });
});

describe("restore", () => {
  test("finds the purchase that StoreKit's sync delivers", async () => {
    billing.syncTransactions.mockImplementation(async () => {
      billing.listOwnedTransactions.mockResolvedValue([LIFETIME]);
    });

    expect((await purchases.restore()).plan).toBe("lifetime");
  });

  test("needs no sync on Google Play", async () => {
    delete billing.syncTransactions;
    billing.listOwnedTransactions.mockResolvedValue([WEEKLY]);

    expect((await purchases.restore()).plan).toBe("weekly");
  });

  test("keeps the device's purchases if the user dismisses the sign-in sheet", async () => {
    billing.syncTransactions.mockRejectedValue(createStoreError("STOREKIT_USER_CANCELLED"));
    billing.listOwnedTransactions.mockResolvedValue([LIFETIME]);

    expect((await purchases.restore()).plan).toBe("lifetime");
  });
});

describe("subscribeToEntitlement", () => {
  async function collectUpdates() {
    const entitlements = [];
    purchases.subscribeToEntitlement((entitlement) => entitlements.push(entitlement));
    const [, emitTransactionsChanged] = billing.addListener.mock.calls[0];
    await emitTransactionsChanged();
    return entitlements;
  }

  test("reports a purchase that completes outside the app", async () => {
    billing.listOwnedTransactions.mockResolvedValue([LIFETIME]);

    expect(await collectUpdates()).toMatchObject([{ plan: "lifetime" }]);
  });

  test("reports a refund", async () => {
    expect(await collectUpdates()).toEqual([NO_ENTITLEMENT]);
  });

  test("reports nothing after a store error", async () => {
    billing.listOwnedTransactions.mockRejectedValue(createStoreError("PLAY_2"));

    expect(await collectUpdates()).toEqual([]);
  });
});

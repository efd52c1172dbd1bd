import { enterForeground, flushTasks, launchStores } from "../../../test/app/launchStores";

import { fakeDeviceState } from "../../../test/app/fakeDeviceState";
import { FakeDeviceError } from "../../../test/app/operations";
import { NO_ENTITLEMENT } from "../../purchases/PurchaseService";
import { selectIsPremium } from "../premiumStore";

const DAY_MS = 24 * 60 * 60 * 1000;

function isPremium(app) {
  return selectIsPremium(app.premium.getState());
}

/** An expiry or a refund, which the app learns of only by asking the store. */
function removePurchase(app) {
  app.services.purchases.state.setState({ entitlement: NO_ENTITLEMENT });
}

test.each([
  ["weekly", 9, true],
  ["weekly", 11, false],
  ["lifetime", 5000, true],
])("offline, %s bought %i days ago gives Premium: %s", async (plan, dayCount, isExpected) => {
  await launchStores({ plan });
  fakeDeviceState.isOnline = false;
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);

  expect(isPremium(await launchStores())).toBe(isExpected);
});

test("a launch removes Premium after a confirmed expiry, without grace", async () => {
  removePurchase(await launchStores({ plan: "weekly" }));
  jest.setSystemTime(Date.now() + 8 * DAY_MS);

  expect(isPremium(await launchStores())).toBe(false);
});

test("a return to the foreground removes a refunded Lifetime", async () => {
  const app = await launchStores({ plan: "lifetime" });
  removePurchase(app);

  await enterForeground();

  expect(isPremium(app)).toBe(false);
});

test("an offline launch asks the store only when the connection returns", async () => {
  removePurchase(await launchStores({ plan: "yearly" }));
  fakeDeviceState.isOnline = false;
  const app = await launchStores();
  expect(isPremium(app)).toBe(true);

  fakeDeviceState.events.emit("connectivity", true);
  await flushTasks();

  expect(isPremium(app)).toBe(false);
});

test("a store error never removes Premium", async () => {
  const app = await launchStores({ plan: "yearly" });
  jest.spyOn(app.services.purchases, "getEntitlement").mockRejectedValue(new FakeDeviceError());

  await enterForeground();

  expect(app.services.purchases.getEntitlement).toHaveBeenCalled();
  expect(isPremium(app)).toBe(true);
});

test("a failed restore never removes Premium", async () => {
  const app = await launchStores({ plan: "yearly" });
  app.services.purchases.state.setState({ mode: "offline" });

  await app.premium.getState().restorePurchases();

  expect(isPremium(app)).toBe(true);
});

test("a late purchase reply does not replace Lifetime", async () => {
  const app = await launchStores();
  const { purchases } = app.services;
  const weeklyOutcome = await purchases.buy("weekly");
  purchases.buy = async () => {
    purchases.grantPlan("lifetime");
    return weeklyOutcome;
  };

  await app.premium.getState().buyPlan("weekly");

  expect(app.premium.getState().entitlement.plan).toBe("lifetime");
});

test("a restore that completes after its timeout still applies", async () => {
  const app = await launchStores();
  const { entitlement } = await app.services.purchases.buy("lifetime");
  app.services.purchases.restore = () =>
    new Promise((resolve) => setTimeout(resolve, 45_000, entitlement));

  void app.premium.getState().restorePurchases();
  await jest.advanceTimersByTimeAsync(45_000);

  expect(isPremium(app)).toBe(true);
});

import { screen } from "expo-router/testing-library";

import { getPathname, performAction, pressControl } from "../../../test/app/renderApp";
import { DAY_MS, FAKE_STORES, FakeGooglePlay } from "../../../test/purchases/FakeStore";
import {
  advanceTime,
  buyPlan,
  enterForeground,
  getPlanOption,
  launchAndBuy,
  launchSettings,
  openPaywall,
  setOnline,
  shiftClock,
  waitForToastDismissal,
} from "../../../test/purchases/storeScreens";

const PENDING_TEXT = "Weekly is waiting for approval";
const FAILURE_TEXT = "The purchase didn’t go through";
const TIMEOUT_TEXT = "The store didn’t answer";

describe.each(FAKE_STORES)("on %s", (_, FakeStore) => {
  let store;

  beforeEach(() => {
    store = new FakeStore();
  });

  test("a purchase closes the Paywall with its plan active", async () => {
    await launchAndBuy(store, "Weekly");

    expect(screen.getByText("Weekly · active until 17 Mar 2027")).toBeOnTheScreen();
  });

  describe("a pending subscription", () => {
    beforeEach(async () => {
      store.outcome = "pending";
      await launchAndBuy(store, "Weekly");
      await waitForToastDismissal();
    });

    test("is named on the Paywall after a restart", async () => {
      await launchSettings(store);
      await openPaywall();

      expect(screen.getByText(PENDING_TEXT)).toBeOnTheScreen();
    });

    test("blocks a second subscription after a restart", async () => {
      await launchSettings(store);
      await openPaywall();

      expect(getPlanOption("Yearly")).toBeDisabled();
      expect(screen.queryByRole("button", { name: /^Buy/ })).toBeNull();
    });

    test("is reported by Restore, beside its notice", async () => {
      await pressControl("Restore");

      expect(screen.getAllByText(PENDING_TEXT)).toHaveLength(2);
    });

    test("is announced on another screen when it is approved", async () => {
      await pressControl("Close");

      await performAction(() => store.applyEvent("payment", "weekly"));

      expect(screen.getByText("Weekly was approved. Premium is on.")).toBeOnTheScreen();
    });

    test("is announced at launch if it was approved while the app was closed", async () => {
      store.events.removeAllListeners();
      store.applyEvent("payment", "weekly");

      await launchSettings(store);

      expect(screen.getByText("Weekly was approved. Premium is on.")).toBeOnTheScreen();
    });

    test("is finished once it is approved", async () => {
      await performAction(() => store.applyEvent("payment", "weekly"));

      expect(store.findPurchase("weekly").isFinished).toBe(true);
    });

    test("blocks nothing a day after it was declined", async () => {
      store.applyEvent("decline", "weekly");
      shiftClock(DAY_MS);

      await enterForeground();

      expect(getPlanOption("Yearly")).toBeEnabled();
    });

    test("leaves Lifetime active when it is approved after Lifetime was bought", async () => {
      store.outcome = "paid";
      await buyPlan("Lifetime");

      await performAction(() => store.applyEvent("payment", "weekly"));

      expect(screen.getByText("Lifetime · never expires")).toBeOnTheScreen();
    });
  });

  describe("a delayed purchase reply", () => {
    beforeEach(() => {
      store.delayedMethodPattern = /purchaseProduct/;
    });

    test("keeps the spinner and the selection while the network drops", async () => {
      store.outcome = "failed";
      await launchAndBuy(store, "Weekly");

      await setOnline(false);
      await setOnline(true);

      expect(screen.getByRole("button", { name: "Buy Weekly for $2.99" })).toBeBusy();
    });

    test("keeps the spinner and the selection when the Paywall reopens", async () => {
      await launchAndBuy(store, "Weekly");

      await pressControl("Close");
      await openPaywall();

      expect(screen.getByRole("button", { name: "Buy Weekly for $2.99" })).toBeBusy();
    });

    test.each([
      ["paid", "Premium is on. Thank you!"],
      ["failed", FAILURE_TEXT],
      ["offline", "Purchases unavailable offline"],
    ])("reports the outcome %s after the Paywall has closed", async (outcome, expectedText) => {
      store.outcome = outcome;
      await launchAndBuy(store, "Weekly");
      await pressControl("Close");

      await performAction(() => store.deliverReplies());

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    test("does not replace a Lifetime that arrived first", async () => {
      await launchAndBuy(store, "Weekly");
      await performAction(() => store.redeemLifetimeCode());

      await performAction(() => store.deliverReplies());

      expect(screen.getByText("Lifetime · never expires")).toBeOnTheScreen();
    });

    test("does not report a purchase as pending after its approval", async () => {
      store.outcome = "pending";
      await launchAndBuy(store, "Weekly");
      await performAction(() => store.applyEvent("payment", "weekly"));

      await performAction(() => store.deliverReplies());

      expect(screen.queryByText(PENDING_TEXT)).toBeNull();
    });
  });

  test("a verification that started before a purchase does not undo it", async () => {
    await launchSettings(store);
    await openPaywall();
    store.delayedMethodPattern = /listOwnedTransactions/;
    await enterForeground();
    await performAction(store.delayedReplies.shift());
    store.delayedMethodPattern = null;
    await buyPlan("Lifetime");
    await enterForeground();

    await performAction(store.delayedReplies.shift());

    expect(screen.getByText("Lifetime · never expires")).toBeOnTheScreen();
  });

  describe("a store that never replies", () => {
    beforeEach(async () => {
      await launchSettings(store);
      store.delayedMethodPattern = /./;
    });

    test("lets the user load the prices again after a timeout", async () => {
      await openPaywall();
      await advanceTime(15_000);
      store.delayedMethodPattern = null;

      await pressControl("Try again");

      expect(screen.getAllByRole("radio")).toHaveLength(3);
    });

    test("ends Restore with a timeout and offers to try again", async () => {
      await pressControl("Restore purchases");

      await advanceTime(30_000);

      expect(screen.getByText(TIMEOUT_TEXT)).toBeOnTheScreen();
      expect(screen.getByText("Try again")).toBeOnTheScreen();
    });

    test("does not block a second Restore", async () => {
      store.addPurchase("lifetime");
      await pressControl("Restore purchases");
      await advanceTime(30_000);
      store.delayedMethodPattern = null;

      await pressControl("Restore purchases");

      expect(screen.getByText("Premium restored")).toBeOnTheScreen();
    });
  });

  test("a purchase fails if the check for earlier purchases times out", async () => {
    store.delayedMethodPattern = /listOwnedTransactions/;
    await launchAndBuy(store, "Weekly");

    await advanceTime(15_000);

    expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
    expect(store.purchases).toEqual([]);
  });

  test("Buy restores a subscription from another device instead of selling a second", async () => {
    await launchSettings(store);
    await openPaywall();
    store.addPurchase("weekly");

    await buyPlan("Yearly");

    expect(getPathname()).toBe("/settings");
    expect(store.purchases).toHaveLength(1);
  });
});

test("a payment that Google Play declines is reported", async () => {
  const store = Object.assign(new FakeGooglePlay(), { outcome: "pending" });
  await launchAndBuy(store, "Weekly");
  store.applyEvent("decline", "weekly");

  await advanceTime(120_000);

  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
});

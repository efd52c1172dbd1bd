import { screen } from "expo-router/testing-library";

import { performAction, pressControl } from "../../../test/app/renderApp";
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
} from "../../../test/purchases/storeScreens";

const FREE_TEXT = "Get Traceglass Premium";
const CANCELLATION_TEXT = "Cancel your Weekly subscription";

let store;

describe.each(FAKE_STORES)("a Weekly subscriber on %s", (_, FakeStore) => {
  beforeEach(async () => {
    store = new FakeStore();
    await launchAndBuy(store, "Weekly");
    await enterForeground();
  });

  test("gets another period from a renewal", async () => {
    await performAction(() => store.applyEvent("payment", "weekly"));
    shiftClock(8 * DAY_MS);

    await advanceTime(60_000);

    expect(screen.getByText("Weekly · active until 24 Mar 2027")).toBeOnTheScreen();
  });

  test.each(["refund", "suspension"])("loses Premium after a %s", async (eventName) => {
    await performAction(() => store.applyEvent(eventName, "weekly"));

    await enterForeground();

    expect(screen.getByText(FREE_TEXT)).toBeOnTheScreen();
  });

  test("gets no further period from the cache of an unreachable store", async () => {
    store.isReachable = false;
    shiftClock(11 * DAY_MS);

    await enterForeground();

    expect(screen.getByText(FREE_TEXT)).toBeOnTheScreen();
  });

  describe("who is offline in the grace period", () => {
    beforeEach(async () => {
      await setOnline(false);
      shiftClock(8 * DAY_MS);
      await enterForeground();
    });

    test("reads that the renewal is unconfirmed, and until when Premium works", () => {
      expect(screen.getByText("Your renewal isn’t confirmed")).toBeOnTheScreen();
      expect(screen.getByText("Weekly · works offline until 20 Mar 2027")).toBeOnTheScreen();
    });

    test("sees the unconfirmed renewal on Home's badge", async () => {
      await pressControl("Home", "tab");

      expect(screen.getByText("Renewal unconfirmed")).toBeOnTheScreen();
    });

    test("loses the badge when the period ends while Home is open", async () => {
      await pressControl("Home", "tab");
      shiftClock(3 * DAY_MS);

      await advanceTime(60_000);

      expect(screen.getByText("2 of 2 free checks left")).toBeOnTheScreen();
    });

    describe("and sets the clock back after it has ended", () => {
      beforeEach(async () => {
        shiftClock(3 * DAY_MS);
        await enterForeground();
        shiftClock(-10 * DAY_MS);
        await launchSettings(store);
      });

      test("does not regain Premium", () => {
        expect(screen.getByText(FREE_TEXT)).toBeOnTheScreen();
      });

      test("regains Premium if the store confirms it", async () => {
        await setOnline(true);

        expect(screen.getByText("Weekly · active until 17 Mar 2027")).toBeOnTheScreen();
      });
    });
  });

  describe("who switches to Lifetime", () => {
    beforeEach(() => pressControl("Switch to Lifetime"));

    test("reads before paying that the subscription must be cancelled", () => {
      expect(screen.getByText(/^Lifetime doesn’t end your subscription/)).toBeOnTheScreen();
    });

    test("cannot select a second subscription", () => {
      expect(getPlanOption("Yearly")).toBeDisabled();
    });

    test("is reminded in Settings to cancel", async () => {
      await buyPlan("Lifetime");

      expect(screen.getByText(CANCELLATION_TEXT)).toBeOnTheScreen();
    });

    test("is no longer reminded after cancelling", async () => {
      await buyPlan("Lifetime");
      store.applyEvent("cancellation", "weekly");

      await enterForeground();

      expect(screen.queryByText(CANCELLATION_TEXT)).toBeNull();
    });
  });
});

describe("a subscription that Google Play has suspended", () => {
  beforeEach(async () => {
    store = new FakeGooglePlay();
    await launchSettings(store);
    await openPaywall();
    store.addPurchase("weekly", "suspended");
  });

  test("makes Buy open the management page instead of selling a second", async () => {
    await buyPlan("Yearly");

    expect(store.managementOpenCount).toBe(1);
    expect(store.purchases).toHaveLength(1);
  });

  test("is named on the Paywall, which offers the management page", async () => {
    await enterForeground();

    await pressControl("Manage subscription");

    expect(screen.getByText("Weekly is on hold or paused")).toBeOnTheScreen();
    expect(store.managementOpenCount).toBe(1);
  });

  test("gives Premium again when it resumes", async () => {
    await enterForeground();

    await performAction(() => store.applyEvent("payment", "weekly"));

    expect(screen.getByText(/^Weekly · active/)).toBeOnTheScreen();
  });
});

import * as fc from "fast-check";

import { DAY_MS, FAKE_STORES } from "../../../test/purchases/FakeStore";
import { keyValueStorage } from "../keyValueStorage";
import { createPremiumStore, startPremiumSync } from "../premiumStore";
import { selectEntitlement } from "../purchases/entitlementSlice";

const RUN_OPTIONS = { seed: 2027, numRuns: 150 };
const PLAN_IDS = ["weekly", "yearly", "lifetime"];
const MINUTE_MS = 60_000;
const EVENTS_BY_STATE = {
  pending: ["payment", "decline"],
  paid: ["payment", "suspension", "cancellation", "refund"],
  suspended: ["payment", "refund"],
};

/** The premium store and the production PurchaseService over a fake store, across restarts. */
class Simulation {
  isOnline = true;

  constructor(store) {
    this.store = store;
    keyValueStorage.setItem("entitlement", "null");
    this.restartApp();
  }

  restartApp() {
    this.stopSync?.();
    // Discards the timers of the previous process, and keeps the time.
    jest.useFakeTimers({ now: Date.now() });
    const purchases = this.store.createService(async () => this.isOnline);
    const subscribeToConnectivity = (listener) => {
      this.reportConnectivity = listener;
      listener(this.isOnline);
      return () => {};
    };
    this.premium = createPremiumStore(purchases);
    const services = { purchases, network: { subscribeToConnectivity } };
    this.stopSync = startPremiumSync(this.premium, services);
  }

  setOnline(isOnline) {
    this.isOnline = this.store.isReachable = isOnline;
    this.reportConnectivity(isOnline);
  }

  runAction(actionName) {
    void this.premium.getState()[actionName]();
  }

  buyPlan(plan, outcome) {
    this.store.outcome = outcome;
    void this.premium.getState().buyPlan(plan);
  }

  applyStoreEvent(plan, eventName) {
    const state = this.store.findPurchase(plan)?.state;
    const eventNames =
      plan === "lifetime" && state === "paid" ? ["refund"] : EVENTS_BY_STATE[state];
    if (eventNames?.includes(eventName)) this.store.applyEvent(eventName, plan);
  }

  redeemLifetimeCode() {
    if (!this.store.findPurchase("lifetime")) this.store.redeemLifetimeCode();
  }

  delayReplies(pattern) {
    this.store.delayedMethodPattern = pattern;
  }

  deliverReply(index) {
    const { delayedReplies } = this.store;
    delayedReplies.splice(index % delayedReplies.length, 1)[0]?.();
  }

  advanceTime(durationMs) {
    jest.setSystemTime(Date.now() + durationMs);
    jest.advanceTimersByTime(Math.min(durationMs, MINUTE_MS));
  }

  getActivePlan() {
    return selectEntitlement(this.premium.getState()).plan;
  }
}

/** A step is the name of a Simulation method, followed by one value from each of `valueLists`. */
function defineStep(weight, methodName, ...valueLists) {
  const parameters = valueLists.map((values) => fc.constantFrom(...values));
  return { weight, arbitrary: fc.tuple(fc.constant(methodName), ...parameters) };
}

const STEP = fc.oneof(
  defineStep(8, "buyPlan", ["weekly", "yearly"], ["paid", "pending", "cancelled", "failed"]),
  defineStep(1, "buyPlan", ["lifetime"], ["paid", "pending", "failed"]),
  defineStep(1, "redeemLifetimeCode"),
  defineStep(16, "applyStoreEvent", PLAN_IDS, [...EVENTS_BY_STATE.paid, "decline"]),
  defineStep(3, "delayReplies", [null, /purchaseProduct/, /listOwned|purchaseProduct/, /./]),
  defineStep(16, "deliverReply", [0, 1, 2, 3]),
  // Opening the Paywall, closing it, Restore, and a return to the foreground.
  defineStep(8, "runAction", [
    "loadPlans",
    "dismissFailure",
    "restorePurchases",
    "verifyEntitlement",
  ]),
  defineStep(2, "setOnline", [true, true, false]),
  defineStep(2, "restartApp"),
  defineStep(2, "advanceTime", [1000, MINUTE_MS, 2 * DAY_MS, 8 * DAY_MS]),
);

/** Calls `checkInvariant(simulation, previousPlan)` after each step, and `checkEnd` after the last. */
function runSequences(FakeStore, { checkInvariant, checkEnd }) {
  const steps = fc.array(STEP, { maxLength: 80, size: "max" });
  const property = fc.asyncProperty(steps, async (sequence) => {
    const simulation = new Simulation(new FakeStore());
    await jest.advanceTimersByTimeAsync(0);
    for (const [methodName, ...values] of sequence) {
      const previousPlan = simulation.getActivePlan();
      simulation[methodName](...values);
      await jest.advanceTimersByTimeAsync(0);
      checkInvariant?.(simulation, previousPlan);
    }
    await checkEnd?.(simulation);
  });
  return fc.assert(property, RUN_OPTIONS);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-03-10") });
  // The app logs each verification that fails or times out.
  jest.spyOn(console, "warn").mockImplementation(() => {});
});

describe.each(FAKE_STORES)("a random sequence of events on %s", (_, FakeStore) => {
  test("never leaves the account with two subscriptions", () =>
    runSequences(FakeStore, {
      checkInvariant({ store }) {
        const subscriptions = store
          .listCurrentPurchases()
          .filter(({ plan }) => plan !== "lifetime");
        expect(subscriptions.length).toBeLessThanOrEqual(1);
      },
    }));

  test("never loses a Lifetime that was not refunded", () =>
    runSequences(FakeStore, {
      checkInvariant(simulation, previousPlan) {
        const isRefunded = simulation.store.purchases.some(
          ({ plan, state, hasBeenPaid }) => plan === "lifetime" && state === "ended" && hasBeenPaid,
        );
        if (previousPlan === "lifetime" && !isRefunded) {
          expect(simulation.getActivePlan()).toBe("lifetime");
        }
      },
    }));

  test("never activates a plan that was not paid for", () =>
    runSequences(FakeStore, {
      checkInvariant(simulation) {
        const paidPurchases = simulation.store.purchases.filter(({ hasBeenPaid }) => hasBeenPaid);
        expect(["none", ...paidPurchases.map(({ plan }) => plan)]).toContain(
          simulation.getActivePlan(),
        );
      },
    }));

  test("agrees with the account after the next verification", () =>
    runSequences(FakeStore, {
      async checkEnd(simulation) {
        simulation.store.deliverReplies();
        await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
        simulation.setOnline(true);
        await jest.advanceTimersByTimeAsync(0);

        const paidPlan = PLAN_IDS.findLast(
          (plan) => simulation.store.findPurchase(plan)?.state === "paid",
        );
        expect(simulation.getActivePlan()).toBe(paidPlan ?? "none");
      },
    }));
});

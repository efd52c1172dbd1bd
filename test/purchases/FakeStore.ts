import { EventEmitter } from "node:events";

import { createStorePurchaseService } from "../../src/purchases/storePurchaseService";

// Fakes of modules/store-billing, written from each store's documented behaviour. They show
// how the app handles the replies, not that the native calls are correct.

export const DAY_MS = 24 * 60 * 60 * 1000;

const PERIODS_MS = { weekly: 7 * DAY_MS, yearly: 366 * DAY_MS, lifetime: Infinity };
const PRICES = { weekly: 2.99, yearly: 19.99, lifetime: 39.99 };

function createStoreError(code) {
  return Object.assign(new Error(`Store error ${code}`), { code });
}

function getPlanId(productId) {
  return productId.replace("premium_", "");
}

/** One store account. A purchase's `state` is pending, paid, suspended or ended. */
class FakeStore {
  purchases = [];
  /** The outcome of `purchaseProduct`: paid, pending, or a key of `errorCodes`. */
  outcome = "paid";
  /** If false, requests fail and the list of owned transactions comes from a cache. */
  isReachable = true;
  /** Replies of the methods that match wait in `delayedReplies`, as functions that deliver them. */
  delayedMethodPattern = null;
  delayedReplies = [];
  managementOpenCount = 0;
  cachedTransactions = [];
  events = new EventEmitter();

  /** Returns the production service of a new process. Undelivered replies are lost. */
  createService(checkIsOnline = async () => true) {
    this.delayedReplies = [];
    this.events.removeAllListeners();
    const methods = Object.entries(this.listMethods()).map(([name, method]) => [
      name,
      (...values) => this.sendReply(name, (async () => method(...values))()),
    ]);
    const addListener = (eventName, listener) => {
      this.events.on(eventName, listener);
      return { remove: () => this.events.off(eventName, listener) };
    };
    return createStorePurchaseService(
      { ...Object.fromEntries(methods), addListener },
      checkIsOnline,
    );
  }

  /** A reply describes the account at the time of the request, however late it is delivered. */
  async sendReply(methodName, reply) {
    await Promise.allSettled([reply]);
    if (this.delayedMethodPattern?.test(methodName)) {
      await new Promise((resolve) => this.delayedReplies.push(resolve));
    }
    return reply;
  }

  deliverReplies() {
    this.delayedMethodPattern = null;
    this.delayedReplies.splice(0).forEach((deliverReply) => deliverReply());
  }

  listMethods() {
    return {
      getProduct: (productId) => {
        this.assertReachable();
        const price = PRICES[getPlanId(productId)];
        return { displayPrice: `$${price}`, price };
      },
      purchaseProduct: (productId) => this.purchasePlan(getPlanId(productId)),
      listOwnedTransactions: () => {
        if (this.isReachable) this.cachedTransactions = this.listTransactions();
        return this.cachedTransactions;
      },
      listUnfinishedTransactions: () => this.listTransactions(({ isFinished }) => !isFinished),
      finishTransaction: (transactionId) => {
        this.assertReachable();
        this.purchases[transactionId].isFinished = true;
      },
      openSubscriptionManagement: () => void this.managementOpenCount++,
    };
  }

  assertReachable() {
    if (!this.isReachable) throw createStoreError(this.errorCodes.offline);
  }

  purchasePlan(plan) {
    this.assertReachable();
    if (this.errorCodes[this.outcome]) throw createStoreError(this.errorCodes[this.outcome]);
    const purchase = this.addPurchase(plan, this.outcome);
    return this.listTransactions((candidate) => candidate === purchase);
  }

  addPurchase(plan, state = "paid") {
    const purchase = {
      plan,
      state,
      transactionId: String(this.purchases.length),
      purchaseTimeMs: Date.now(),
      expirationTimeMs: Date.now() + (state === "paid" ? PERIODS_MS[plan] : this.pendingTimeoutMs),
      isAutoRenewing: plan !== "lifetime",
      hasBeenPaid: state === "paid",
    };
    this.purchases.push(purchase);
    return purchase;
  }

  listCurrentPurchases() {
    return this.purchases.filter(
      ({ state, expirationTimeMs }) =>
        state === "suspended" || (state !== "ended" && Date.now() < expirationTimeMs),
    );
  }

  listTransactions(isIncluded = () => true) {
    return this.listCurrentPurchases()
      .filter((purchase) => this.listedStates.includes(purchase.state) && isIncluded(purchase))
      .map((purchase) => ({
        transactionId: purchase.transactionId,
        productId: `premium_${purchase.plan}`,
        purchaseTimeMs: purchase.purchaseTimeMs,
        isAutoRenewing: purchase.isAutoRenewing,
        ...this.getStoreFields(purchase),
      }));
  }

  findPurchase(plan) {
    return this.listCurrentPurchases().find((purchase) => purchase.plan === plan);
  }

  /**
   * Applies an event to the current purchase of `plan`: `payment` approves, renews or resumes it,
   * `suspension` puts it on hold, `decline` and `refund` end it, and `cancellation` stops renewals.
   */
  applyEvent(eventName, plan) {
    const purchase = this.findPurchase(plan);
    const periodStartMs = purchase.state === "paid" ? purchase.expirationTimeMs : Date.now();
    const expirationTimeMs = periodStartMs + PERIODS_MS[plan];
    const changesByEvent = {
      payment: { state: "paid", hasBeenPaid: true, expirationTimeMs },
      suspension: { state: "suspended" },
      decline: { state: "ended" },
      refund: { state: "ended" },
      cancellation: { isAutoRenewing: false },
    };
    Object.assign(purchase, changesByEvent[eventName]);
    if (this.reportedEvents.includes(eventName)) this.events.emit("onTransactionsChanged");
  }

  redeemLifetimeCode() {
    this.addPurchase("lifetime");
    this.events.emit("onTransactionsChanged");
  }
}

/** Lists only paid purchases. An Ask to Buy request lapses after a day, without an event. */
class FakeStoreKit extends FakeStore {
  errorCodes = {
    cancelled: "STOREKIT_USER_CANCELLED",
    failed: "STOREKIT_UNKNOWN",
    offline: "STOREKIT_NETWORK_ERROR",
  };
  listedStates = ["paid"];
  reportedEvents = ["payment", "refund"];
  pendingTimeoutMs = DAY_MS;

  listMethods() {
    return { ...super.listMethods(), syncTransactions: () => this.assertReachable() };
  }

  async sendReply(methodName, reply) {
    const purchase = this.purchases.at(-1);
    const result = await super.sendReply(methodName, reply);
    if (methodName === "purchaseProduct") purchase.isReplyDelivered = true;
    return result;
  }

  /**
   * A subscription replaces any other of its group. Only those that the app cannot know of are
   * replaced here, so that a test still detects a second request that the app could have avoided.
   */
  addPurchase(plan, state) {
    const replacedPurchases = this.listCurrentPurchases()
      .filter((purchase) => plan !== "lifetime" && purchase.plan !== "lifetime")
      .filter(
        ({ state, isReplyDelivered }) =>
          state === "suspended" || (state === "pending" && !isReplyDelivered),
      );
    for (const purchase of replacedPurchases) purchase.state = "ended";
    return super.addPurchase(plan, state);
  }

  getStoreFields({ plan, expirationTimeMs }) {
    return plan === "lifetime" ? {} : { expirationTimeMs };
  }
}

/** Lists pending and suspended purchases too, but no expiry date. A refund causes no event. */
export class FakeGooglePlay extends FakeStore {
  errorCodes = { cancelled: "PLAY_1", failed: "PLAY_6", offline: "PLAY_12" };
  listedStates = ["paid", "pending", "suspended"];
  reportedEvents = ["payment"];
  pendingTimeoutMs = 3 * DAY_MS;

  getStoreFields({ state }) {
    return { isPending: state === "pending", isSuspended: state === "suspended" };
  }
}

export const FAKE_STORES = [
  ["StoreKit", FakeStoreKit],
  ["Google Play", FakeGooglePlay],
];

import { logFailure } from "../services/logFailure";
import { type Entitlement, withTimeout } from "./PurchaseService";
import type { StoreBilling, StoreTransaction } from "./storeBilling";
import { computeEntitlement } from "./storeEntitlement";
import { findPlanId } from "./storeProducts";

/** How long the store's list of owned transactions may lag behind a purchase. */
const MAX_LISTING_DELAY_MS = 60_000;

/** Merges the store's replies, which arrive in any order, so that none undoes a newer one. */
export class TransactionCache {
  private readonly billing: StoreBilling;
  private requestCount = 0;
  private listedRequestNumber = 0;
  private listedTransactions: StoreTransaction[] = [];
  private recentPurchases: { transaction: StoreTransaction; expiresAtMs: number }[] = [];

  constructor(billing: StoreBilling) {
    this.billing = billing;
  }

  /**
   * First finishes what is outstanding. Google Play refunds a purchase that is unacknowledged for
   * 3 days, and StoreKit can return an unfinished transaction in place of a new purchase.
   */
  async fetchEntitlement(): Promise<Entitlement> {
    await this.finishTransactions(await withTimeout(this.billing.listUnfinishedTransactions()));

    const requestNumber = ++this.requestCount;
    const transactions = await withTimeout(this.billing.listOwnedTransactions());
    if (requestNumber > this.listedRequestNumber) {
      this.listedRequestNumber = requestNumber;
      this.listedTransactions = transactions;
    }
    return this.getEntitlement();
  }

  /** Records and finishes the result of `purchaseProduct`. */
  addPurchase(transactions: StoreTransaction[]): Entitlement {
    const expiresAtMs = Date.now() + MAX_LISTING_DELAY_MS;
    this.recentPurchases.push(...transactions.map((transaction) => ({ transaction, expiresAtMs })));
    void this.finishTransactions(transactions);
    return this.getEntitlement();
  }

  private getEntitlement(): Entitlement {
    const listedIds = new Set(this.listedTransactions.map(({ transactionId }) => transactionId));
    this.recentPurchases = this.recentPurchases.filter(
      ({ transaction, expiresAtMs }) =>
        !listedIds.has(transaction.transactionId) && Date.now() < expiresAtMs,
    );
    const unlistedTransactions = this.recentPurchases.map(({ transaction }) => transaction);
    return computeEntitlement([...this.listedTransactions, ...unlistedTransactions], Date.now());
  }

  /** Never rejects, because the user has paid either way. The next fetch retries a failure. */
  private async finishTransactions(transactions: StoreTransaction[]): Promise<void> {
    const requests = transactions
      .filter(({ productId, isPending }) => findPlanId(productId) && !isPending)
      .map(({ transactionId }) => this.billing.finishTransaction(transactionId));
    await withTimeout(Promise.all(requests)).catch(logFailure("Finishing transactions"));
  }
}

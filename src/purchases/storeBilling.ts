import type { Plan } from "./PurchaseService";

export type StoreProductType = "subscription" | "one_time";

type StoreProduct = Omit<Plan, "id">;

/** A verified StoreKit transaction, or a Google Play purchase. */
export interface StoreTransaction {
  /** StoreKit's transaction id, or Google Play's purchase token. */
  transactionId: string;
  productId: string;
  /** On Google Play, a renewal does not change it. */
  purchaseTimeMs: number;
  isAutoRenewing?: boolean;
  /** Google Play only: the payment is outstanding. */
  isPending?: boolean;
  /** Google Play only: the subscription is on hold or paused. */
  isSuspended?: boolean;
  /** StoreKit subscriptions only. */
  expirationTimeMs?: number;
  /** StoreKit only: a renewal failed, and access continues until this time. */
  gracePeriodExpirationTimeMs?: number;
}

/**
 * The native interface of modules/store-billing. A method rejects with the store's own outcome as
 * `code`: `PLAY_<BillingResponseCode>`, or `STOREKIT_<StoreKitError case>`.
 */
export interface StoreBilling {
  /** Resolves null if the store does not offer the product. */
  getProduct(productId: string, productType: StoreProductType): Promise<StoreProduct | null>;
  /** Resolves without a transaction if StoreKit defers the purchase. Rejects if it is cancelled. */
  purchaseProduct(productId: string, productType: StoreProductType): Promise<StoreTransaction[]>;
  /** Excludes refunded purchases. Both stores reply from a local cache while offline. */
  listOwnedTransactions(): Promise<StoreTransaction[]>;
  listUnfinishedTransactions(): Promise<StoreTransaction[]>;
  /** Finishes a StoreKit transaction, or acknowledges a Google Play purchase. */
  finishTransaction(transactionId: string): Promise<void>;
  /** StoreKit only: asks the user to sign in, and refreshes the local cache. */
  syncTransactions?(): Promise<void>;
  openSubscriptionManagement(): Promise<void>;
  /** Fires for a transaction that arrives outside `purchaseProduct`. */
  addListener(eventName: "onTransactionsChanged", listener: () => void): { remove(): void };
}

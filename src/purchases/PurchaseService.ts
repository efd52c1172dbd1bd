export type PlanId = "weekly" | "yearly" | "lifetime";

export interface Plan {
  id: PlanId;
  /** Formatted by the store, in the currency of the user's storefront. */
  displayPrice: string;
  price: number;
  /** ISO 4217. */
  currencyCode: string;
}

export interface Entitlement {
  isPremium: boolean;
  plan: PlanId | "none";
  /** ISO 8601. Null for Lifetime and for no plan. */
  expiresAt: string | null;
}

export const NO_ENTITLEMENT: Entitlement = { isPremium: false, plan: "none", expiresAt: null };

export type PurchaseOutcome =
  | { status: "purchased"; entitlement: Entitlement }
  /** Awaiting approval or a deferred payment. The result arrives through the subscription. */
  | { status: "pending" }
  | { status: "cancelled" };

export type PurchaseErrorCode = "offline" | "failed";

export class PurchaseError extends Error {
  override readonly name = "PurchaseError";
  readonly code: PurchaseErrorCode;

  constructor(code: PurchaseErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function getPurchaseErrorCode(error: unknown): PurchaseErrorCode {
  return error instanceof PurchaseError ? error.code : "failed";
}

/** The store's billing. Each method rejects with PurchaseError if the store gives no answer. */
export interface PurchaseService {
  getPlans(): Promise<Plan[]>;
  buy(plan: PlanId): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  openManagement(): Promise<void>;
  /** Reports transactions that complete outside `buy`. Returns the unsubscribe function. */
  subscribeToEntitlement(listener: (entitlement: Entitlement) => void): () => void;
}

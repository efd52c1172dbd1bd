export type PlanId = "weekly" | "yearly" | "lifetime";

export interface Plan {
  id: PlanId;
  /** Formatted by the store, in the currency of the user's storefront. */
  displayPrice: string;
  price: number;
}

export interface Entitlement {
  isPremium: boolean;
  plan: PlanId | "none";
  /** ISO 8601. Null for Lifetime and for no plan. */
  expiresAt: string | null;
  /** Google Play only: a purchase whose payment is outstanding. */
  pendingPlan?: PlanId;
  /** Google Play only: a subscription that is on hold or paused. It can resume. */
  suspendedPlan?: PlanId;
  /** A subscription that the store will bill again, even if `plan` is Lifetime. */
  renewingPlan?: PlanId;
}

export const NO_ENTITLEMENT: Entitlement = { isPremium: false, plan: "none", expiresAt: null };

export type PurchaseOutcome =
  | { status: "purchased"; entitlement: Entitlement }
  /** Awaiting approval or a deferred payment. The result arrives through `subscribeToEntitlement`. */
  | { status: "pending"; entitlement: Entitlement }
  /** No payment was requested, because the account has an active, pending or suspended purchase. */
  | { status: "redundant"; entitlement: Entitlement }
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

/** Rejects with PurchaseError unless `request` settles within `timeoutMs`. */
export function withTimeout<Value>(request: Promise<Value>, timeoutMs = 15_000): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new PurchaseError("failed", `The store gave no reply in ${timeoutMs} ms`)),
      timeoutMs,
    );
    void request.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}

/**
 * The store's billing. Each method rejects with PurchaseError if the store does not reply. Each
 * reported entitlement is at least as recent as those reported before it.
 */
export interface PurchaseService {
  getPlans(): Promise<Plan[]>;
  buy(plan: PlanId): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  openManagement(): Promise<void>;
  /** Reports transactions that complete outside `buy`. Returns the unsubscribe function. */
  subscribeToEntitlement(listener: (entitlement: Entitlement) => void): () => void;
}

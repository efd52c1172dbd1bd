import type { StoreBilling, StoreTransaction } from "./storeBilling";
import { findPlanId } from "./storeProducts";

/**
 * Finishes each paid transaction of a known product. A failure does not reject, because the user
 * has paid either way; the transaction stays unfinished, and the next verification retries it.
 */
export async function finishTransactions(
  billing: StoreBilling,
  transactions: StoreTransaction[],
): Promise<void> {
  await Promise.allSettled(
    transactions
      .filter(({ productId, isPending }) => findPlanId(productId) && !isPending)
      .map(({ transactionId }) => billing.finishTransaction(transactionId)),
  );
}

/** Also finishes what is outstanding: Google Play refunds a purchase unacknowledged for 3 days. */
export async function readOwnedTransactions(billing: StoreBilling): Promise<StoreTransaction[]> {
  await finishTransactions(billing, await billing.listUnfinishedTransactions());
  return billing.listOwnedTransactions();
}

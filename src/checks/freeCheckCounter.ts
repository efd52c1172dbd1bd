import { logFailure } from "../services/logFailure";
import type { SecureStoreService } from "../services/Services";
import type { CheckRepository } from "./CheckRepository";

export const FREE_CHECK_LIMIT = 2;
export const FREE_CHECK_IDS_KEY = "freeCheckIds";

/**
 * Returns the number of free checks used. SQLite records a free check's id in the transaction that
 * saves it; this copies the ids to the secure store, which can outlive a reinstall. The count is
 * the union of both, so it is idempotent and holds while either one fails.
 */
export async function reconcileFreeCheckCount(
  repository: CheckRepository,
  secureStore: SecureStoreService,
): Promise<number> {
  const [savedIds, securedIds] = await Promise.all([
    repository.listFreeCheckIds().catch(logFailure("Reading free check ids from SQLite")),
    readSecuredIds(secureStore).catch(logFailure("Reading free check ids from the secure store")),
  ]);
  const checkIds = [...new Set([...(savedIds ?? []), ...(securedIds ?? [])])];

  // After a failed read, a write could drop the ids of an earlier installation.
  if (securedIds && checkIds.length > securedIds.length) {
    await secureStore
      .setItem(FREE_CHECK_IDS_KEY, JSON.stringify(checkIds))
      .catch(logFailure("Writing free check ids to the secure store"));
  }
  return Math.min(checkIds.length, FREE_CHECK_LIMIT);
}

async function readSecuredIds(secureStore: SecureStoreService): Promise<string[]> {
  return JSON.parse((await secureStore.getItem(FREE_CHECK_IDS_KEY)) ?? "[]");
}

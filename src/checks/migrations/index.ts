import type { Connection } from "../Connection";
import { createVersion1 } from "./version1";
import { migrateToVersion2 } from "./version2";

/**
 * Entry `n` migrates schema version `n` to `n + 1`, inside a transaction. Never edit a released
 * entry: append one, and add a database of the new version to `../__tests__/fixtures/`.
 */
export const MIGRATIONS: readonly ((connection: Connection) => Promise<void>)[] = [
  createVersion1,
  migrateToVersion2,
];

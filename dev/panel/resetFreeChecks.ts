import { openDatabaseAsync } from "expo-sqlite";

import { DATABASE_NAME } from "../../src/checks/Database";
import { FREE_CHECK_IDS_KEY } from "../../src/checks/freeCheckCounter";
import type { App } from "../../src/store/createApp";

export async function resetFreeChecks(app: App): Promise<void> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  await connection.execAsync("DELETE FROM freeChecks");
  await app.services.secureStore.setItem(FREE_CHECK_IDS_KEY, "[]");
  await app.usage.getState().reconcileUsage();
}

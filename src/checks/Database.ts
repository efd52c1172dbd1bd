import { createTaskQueue } from "../services/createTaskQueue";
import type { Connection } from "./Connection";
import { MIGRATIONS } from "./migrations";

export const DATABASE_NAME = "traceglass.db";

export interface Database {
  /** Runs `task` after all earlier tasks, so that no statement joins another task's transaction. */
  runExclusive<Result>(task: (connection: Connection) => Promise<Result>): Promise<Result>;
}

/** Opens the connection on first use. After a failure the file stays, and the next task retries. */
export function createDatabase(openConnection: () => Promise<Connection>): Database {
  let connection: Connection | undefined;
  const enqueueTask = createTaskQueue();

  return {
    runExclusive: (task) =>
      enqueueTask(async () => {
        connection ??= await prepareConnection(await openConnection());
        return task(connection);
      }),
  };
}

async function prepareConnection(connection: Connection): Promise<Connection> {
  // secure_delete zeroes deleted rows. WAL mode stays off, because its log would keep copies.
  await connection.execAsync("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;");

  const [row] = await connection.getAllAsync<{ user_version: number }>("PRAGMA user_version", []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(`Schema version ${storedVersion} is newer than ${MIGRATIONS.length}`);
  }

  for (const [version, migrateSchema] of MIGRATIONS.entries()) {
    if (version < storedVersion) continue;
    await connection.withTransactionAsync(async () => {
      await migrateSchema(connection);
      await connection.execAsync(`PRAGMA user_version = ${version + 1}`);
    });
  }
  return connection;
}

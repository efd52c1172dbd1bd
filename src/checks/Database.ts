import { createTaskQueue } from "./createTaskQueue";
import { MIGRATIONS } from "./migrations";

export const DATABASE_NAME = "traceglass.db";

export type SqlValue = string | number | null | Uint8Array;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface Connection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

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

  for (const [version, migration] of MIGRATIONS.entries()) {
    if (version < storedVersion) continue;
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${migration} PRAGMA user_version = ${version + 1};`),
    );
  }
  return connection;
}

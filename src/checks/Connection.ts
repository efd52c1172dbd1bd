export type SqlValue = string | number | null | Uint8Array;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface Connection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

export async function insertRow(
  connection: Connection,
  tableName: "checks" | "evidence",
  row: Record<string, SqlValue>,
): Promise<void> {
  const columns = Object.keys(row).map((name) => `"${name}"`);
  const placeholders = columns.map(() => "?");
  await connection.runAsync(
    `INSERT INTO ${tableName} (${columns.join()}) VALUES (${placeholders.join()})`,
    Object.values(row),
  );
}

import type { Database as SqlJsDatabase } from "sql.js";

import type { Connection, SqlValue } from "../../src/checks/Connection";

/** Gives SQLite's WebAssembly build the interface of expo-sqlite. */
export function createSqlJsConnection(database: SqlJsDatabase): Connection {
  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => void database.run(sql, parameters),

    async getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },

    async withTransactionAsync(task) {
      try {
        await this.execAsync("BEGIN");
        await task();
        await this.execAsync("COMMIT");
      } catch (error) {
        await this.execAsync("ROLLBACK");
        throw error;
      }
    },
  };
}

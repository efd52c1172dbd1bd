import type { Verdict } from "../analysis/Analysis";
import type { Check, CheckSummary } from "./Check";
import { decodeCheck, encodeCheck, encodeEvidence } from "./checkRows";
import type { CheckRow, EvidenceRow } from "./checkRows";
import type { Connection, Database, SqlValue } from "./Database";

export interface CheckQuery {
  limit: number;
  verdict?: Verdict;
}

/** The SQL for checks and their evidence. */
export class CheckRepository {
  private readonly database: Database;

  constructor(database: Database) {
    this.database = database;
  }

  /** Inserts or replaces the check and, in the same transaction, records a free check's use. */
  saveCheck(check: Check, { isFreeCheck }: { isFreeCheck: boolean }): Promise<void> {
    return this.database.runExclusive((connection) =>
      connection.withTransactionAsync(async () => {
        await connection.runAsync("DELETE FROM checks WHERE id = ?", [check.id]);
        await insertRow(connection, "checks", encodeCheck(check));
        for (const row of encodeEvidence(check)) await insertRow(connection, "evidence", row);
        if (isFreeCheck) {
          await connection.runAsync("INSERT OR IGNORE INTO freeChecks VALUES (?)", [check.id]);
        }
      }),
    );
  }

  async getCheck(checkId: string): Promise<Check | null> {
    const [[row], evidenceRows] = await Promise.all([
      this.selectRows<CheckRow>("SELECT * FROM checks WHERE id = ?", [checkId]),
      this.selectRows<EvidenceRow>(`SELECT * FROM evidence WHERE checkId = ? ORDER BY "order"`, [
        checkId,
      ]),
    ]);
    return row ? decodeCheck(row, evidenceRows) : null;
  }

  /** Lists the newest checks first. */
  listChecks({ limit, verdict }: CheckQuery): Promise<CheckSummary[]> {
    return verdict
      ? this.selectSummaries("verdict = ?", [verdict], limit)
      : this.selectSummaries("TRUE", [], limit);
  }

  async findLatestCheck(sha256: string): Promise<CheckSummary | null> {
    const [check] = await this.selectSummaries("sha256 = ?", [sha256], 1);
    return check ?? null;
  }

  async listFreeCheckIds(): Promise<string[]> {
    const rows = await this.selectRows<{ checkId: string }>("SELECT checkId FROM freeChecks");
    return rows.map((row) => row.checkId);
  }

  deleteCheck(checkId: string): Promise<void> {
    return this.runStatement("DELETE FROM checks WHERE id = ?", [checkId]);
  }

  deleteAllChecks(): Promise<void> {
    return this.runStatement("DELETE FROM checks");
  }

  /**
   * secure_delete zeroes a deleted row, but not a stale copy that SQLite left when it moved the row
   * between pages. Only VACUUM removes those, in time proportional to the size of the database.
   */
  async vacuumAfterDeletions(): Promise<void> {
    await this.database.runExclusive(async (connection) => {
      const rows = await connection.getAllAsync("SELECT id FROM pendingVacuum", []);
      if (rows.length > 0) await connection.execAsync("VACUUM; DELETE FROM pendingVacuum;");
    });
  }

  clearThumbnailColumns(): Promise<void> {
    return this.runStatement(
      `UPDATE checks SET thumbnailPath = NULL, waveform = NULL, spectrum = NULL
       WHERE coalesce(thumbnailPath, waveform, spectrum) IS NOT NULL`,
    );
  }

  private selectSummaries(
    condition: string,
    parameters: SqlValue[],
    limit: number,
  ): Promise<CheckSummary[]> {
    return this.selectRows(
      `SELECT id, createdAt, fileName, mediaType, verdict, thumbnailPath FROM checks
       WHERE ${condition} ORDER BY createdAt DESC LIMIT ?`,
      [...parameters, limit],
    );
  }

  private selectRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return this.database.runExclusive((connection) => connection.getAllAsync<Row>(sql, parameters));
  }

  private async runStatement(sql: string, parameters: SqlValue[] = []): Promise<void> {
    await this.database.runExclusive((connection) => connection.runAsync(sql, parameters));
  }
}

async function insertRow(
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

import type { Verdict } from "../analysis/Analysis";
import type { Check, CheckSummary } from "./Check";
import { decodeCheck, decodeSummary, encodeCheck, encodeEvidence, encodeNote } from "./checkRows";
import type { CheckRow, EvidenceRow, SummaryRow } from "./checkRows";
import { insertRow, type SqlValue } from "./Connection";
import type { Database } from "./Database";
import { listSearchTerms } from "./searchText";

export interface CheckFilter {
  verdict?: Verdict;
  /** Each of its words must occur in the file name, the note or the name of a tool. */
  searchQuery?: string;
}

export interface PageQuery extends CheckFilter {
  limit: number;
  /** The last check of the previous page. */
  cursor?: Pick<CheckSummary, "createdAt" | "id">;
}

export type VerdictCounts = Record<Verdict, number>;

type Condition = [sql: string, ...parameters: SqlValue[]];

/** The SQL for checks and their evidence. */
export class CheckRepository {
  private readonly database: Database;

  constructor(database: Database) {
    this.database = database;
  }

  /**
   * Inserts or replaces the check and, in the same transaction, records a free check's use. A
   * replaced check keeps its stored note, which the user may have edited since `check` was read.
   */
  saveCheck(check: Check, { isFreeCheck }: { isFreeCheck: boolean }): Promise<void> {
    return this.database.runExclusive((connection) =>
      connection.withTransactionAsync(async () => {
        const [storedNote] = await connection.getAllAsync<Pick<Check, "note">>(
          "SELECT note FROM checks WHERE id = ?",
          [check.id],
        );
        await connection.runAsync("DELETE FROM checks WHERE id = ?", [check.id]);
        await insertRow(connection, "checks", encodeCheck({ ...check, ...storedNote }));
        for (const row of encodeEvidence(check)) await insertRow(connection, "evidence", row);
        if (isFreeCheck) {
          await connection.runAsync("INSERT OR IGNORE INTO freeChecks VALUES (?)", [check.id]);
        }
      }),
    );
  }

  saveNote(checkId: string, note: string | null): Promise<void> {
    const columns = encodeNote(note);
    return this.runStatement("UPDATE checks SET note = ?, noteSearchText = ? WHERE id = ?", [
      columns.note,
      columns.noteSearchText,
      checkId,
    ]);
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
  listChecks({ limit, cursor, ...filter }: PageQuery): Promise<CheckSummary[]> {
    const conditions = listFilterConditions(filter);
    if (cursor) conditions.push(["(createdAt, checks.id) < (?, ?)", cursor.createdAt, cursor.id]);
    return this.selectSummaries(joinConditions(conditions), limit);
  }

  /** Lists the newest checks first. */
  async listCheckIds(filter: CheckFilter): Promise<string[]> {
    const [condition, ...parameters] = joinConditions(listFilterConditions(filter));
    const rows = await this.selectRows<{ id: string }>(
      `SELECT id FROM checks WHERE ${condition} ORDER BY createdAt DESC, id DESC`,
      parameters,
    );
    return rows.map((row) => row.id);
  }

  async countChecksByVerdict(searchQuery?: string): Promise<VerdictCounts> {
    const [condition, ...parameters] = joinConditions(listFilterConditions({ searchQuery }));
    const rows = await this.selectRows<{ verdict: Verdict; checkCount: number }>(
      `SELECT verdict, count(*) AS checkCount FROM checks WHERE ${condition} GROUP BY verdict`,
      parameters,
    );
    const counts = { ai_generated: 0, likely_ai: 0, suspicious: 0, no_traces: 0 };
    for (const { verdict, checkCount } of rows) counts[verdict] = checkCount;
    return counts;
  }

  async findLatestCheck(sha256: string): Promise<CheckSummary | null> {
    const [check] = await this.selectSummaries(["sha256 = ?", sha256], 1);
    return check ?? null;
  }

  async listFreeCheckIds(): Promise<string[]> {
    const rows = await this.selectRows<{ checkId: string }>("SELECT checkId FROM freeChecks");
    return rows.map((row) => row.checkId);
  }

  deleteChecks(checkIds: string[]): Promise<void> {
    return this.runStatement("DELETE FROM checks WHERE id IN (SELECT value FROM json_each(?))", [
      JSON.stringify(checkIds),
    ]);
  }

  deleteAllChecks(): Promise<void> {
    return this.runStatement("DELETE FROM checks");
  }

  /** The checks that were deleted, and not replaced, since `clearDeletedCheckIds`. */
  async listDeletedCheckIds(): Promise<string[]> {
    const rows = await this.selectRows<{ checkId: string }>(
      "SELECT checkId FROM deletedChecks WHERE checkId NOT IN (SELECT id FROM checks)",
    );
    return rows.map((row) => row.checkId);
  }

  clearDeletedCheckIds(): Promise<void> {
    return this.runStatement("DELETE FROM deletedChecks");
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

  /** Requests a VACUUM if it clears any row, because a stale copy of that row holds the columns. */
  async clearThumbnailColumns(): Promise<void> {
    const condition = "coalesce(thumbnailPath, previewDetails, waveform, spectrum) IS NOT NULL";
    await this.database.runExclusive((connection) =>
      connection.execAsync(
        `INSERT OR IGNORE INTO pendingVacuum SELECT 1 FROM checks WHERE ${condition} LIMIT 1;
         UPDATE checks
         SET thumbnailPath = NULL, previewDetails = NULL, waveform = NULL, spectrum = NULL
         WHERE ${condition};`,
      ),
    );
  }

  private async selectSummaries(
    [condition, ...parameters]: Condition,
    limit: number,
  ): Promise<CheckSummary[]> {
    const rows = await this.selectRows<SummaryRow>(
      `SELECT checks.id, createdAt, fileName, mediaType, verdict, thumbnailPath, note, credentials,
         checks.source AS inputSource, coverage ->> 'cameraName' AS cameraName,
         evidence.source, kind, strength, field, value, detectorName, details
       FROM checks LEFT JOIN evidence ON checkId = checks.id AND "order" = 0
       WHERE ${condition} ORDER BY createdAt DESC, checks.id DESC LIMIT ?`,
      [...parameters, limit],
    );
    return rows.map(decodeSummary);
  }

  private selectRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return this.database.runExclusive((connection) => connection.getAllAsync<Row>(sql, parameters));
  }

  private async runStatement(sql: string, parameters: SqlValue[] = []): Promise<void> {
    await this.database.runExclusive((connection) => connection.runAsync(sql, parameters));
  }
}

function listFilterConditions({ verdict, searchQuery = "" }: CheckFilter): Condition[] {
  // Unlike LIKE, instr has no wildcards. A full-text index would not find a part of a CJK word.
  const conditions = listSearchTerms(searchQuery).map((term): Condition => [
    "(instr(nameSearchText, ?) OR instr(noteSearchText, ?))",
    term,
    term,
  ]);
  return verdict ? [["verdict = ?", verdict], ...conditions] : conditions;
}

function joinConditions(conditions: Condition[]): Condition {
  const sql = conditions.map(([condition]) => condition).join(" AND ");
  return [sql || "TRUE", ...conditions.flatMap(([, ...parameters]) => parameters)];
}

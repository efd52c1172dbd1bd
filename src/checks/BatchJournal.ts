import { summarizeCheck } from "./Check";
import type { CheckRepository } from "./CheckRepository";
import type { SqlValue } from "./Connection";
import type { Database } from "./Database";
import { createJobState, type JobErrorCode, type JobState } from "./JobState";

interface BatchFileRow {
  jobId: string;
  fileName: string;
  checkId: string;
  errorCode: JobErrorCode | null;
}

/**
 * Records the files of the open batch, so that the next launch can name those that a killed process
 * left unchecked. A row holds the id of its check in advance, so saving the check completes it.
 */
export class BatchJournal {
  private readonly database: Database;
  private readonly repository: CheckRepository;

  constructor(database: Database, repository: CheckRepository) {
    this.database = database;
    this.repository = repository;
  }

  addJobs(jobs: JobState[]): Promise<unknown> {
    const placeholders = jobs.map(() => "(?, ?, ?)");
    return this.runStatement(
      `INSERT INTO batchFiles (jobId, fileName, checkId) VALUES ${placeholders.join()}`,
      jobs.flatMap(({ id, fileName }) => [id, fileName, id]),
    );
  }

  /** Records a job's error, or the earlier check of a duplicate. */
  updateJob({ id, summary, error }: JobState): Promise<unknown> {
    return this.runStatement("UPDATE batchFiles SET checkId = ?, errorCode = ? WHERE jobId = ?", [
      summary?.id ?? id,
      error?.code ?? null,
      id,
    ]);
  }

  deleteJobs(): Promise<unknown> {
    return this.runStatement("DELETE FROM batchFiles", []);
  }

  /** A job with neither a saved check nor an error is listed as cancelled. */
  async listJobs(): Promise<JobState[]> {
    const rows = await this.database.runExclusive((connection) =>
      connection.getAllAsync<BatchFileRow>("SELECT * FROM batchFiles ORDER BY rowid", []),
    );
    return Promise.all(rows.map((row) => this.decodeRow(row)));
  }

  private async decodeRow({
    jobId,
    fileName,
    checkId,
    errorCode,
  }: BatchFileRow): Promise<JobState> {
    const job = createJobState(jobId, "batch", fileName);
    if (errorCode) return { ...job, status: "failed", error: { code: errorCode } };
    const check = await this.repository.getCheck(checkId);
    if (!check) return { ...job, status: "cancelled" };
    const status = checkId === jobId ? "completed" : "duplicate";
    return { ...job, status, summary: summarizeCheck(check) };
  }

  private runStatement(sql: string, parameters: SqlValue[]): Promise<unknown> {
    return this.database.runExclusive((connection) => connection.runAsync(sql, parameters));
  }
}

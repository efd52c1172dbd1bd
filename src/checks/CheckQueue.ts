import { createStore } from "zustand/vanilla";

import type { SelectedFile } from "../services/InputService";
import { logFailure } from "../services/logFailure";
import type { BatchJournal } from "./BatchJournal";
import type { Check } from "./Check";
import { CheckJob, type JobContext } from "./CheckJob";
import { createJobState, isJobActive, isJobCancellable, isJobPending } from "./JobState";
import type { JobKind, JobState } from "./JobState";

export interface QueueState {
  singleJob: JobState | null;
  /** In the order of selection. Empty if no batch is open. */
  batchJobs: JobState[];
  isBatchRestored: boolean;
}

interface QueueContext extends JobContext {
  journal: BatchJournal;
  createId(): string;
}

/** Runs one job at a time. A single check has priority over the waiting jobs of a batch. */
export class CheckQueue {
  readonly store = createStore<QueueState>(() => ({
    singleJob: null,
    batchJobs: [],
    isBatchRestored: false,
  }));
  singleJob: CheckJob | null = null;
  private batchJobs: CheckJob[] = [];
  /** The batch that was open when an earlier process ended. */
  private restoredJobs: JobState[] = [];
  private readonly context: QueueContext;

  constructor(context: QueueContext) {
    this.context = context;
  }

  /** False if such a job needs Premium. */
  isJobAllowed(kind: JobKind, checkToReplace?: Check): boolean {
    return this.context.getRunOptions({ kind, checkToReplace }) !== null;
  }

  /** Replaces the single job. With `checkToReplace`, runs Deep Detection for that check. */
  addSingleJob(file: SelectedFile, kind: Exclude<JobKind, "batch">, checkToReplace?: Check): void {
    this.singleJob?.dispose();
    this.singleJob = this.createJob(file, kind, checkToReplace);
    this.advanceQueue();
  }

  removeSingleJob(): void {
    this.singleJob?.dispose();
    this.singleJob = null;
    this.advanceQueue();
  }

  /** Extends a batch that is running or was restored. Replaces one that has ended. */
  addBatchJobs(files: SelectedFile[]): void {
    const isRunning = this.batchJobs.some((job) => isJobPending(job.state));
    if (!isRunning && this.batchJobs.length > 0) this.removeBatch();
    const jobs = files.map((file) => this.createJob(file, "batch"));
    this.batchJobs.push(...jobs);
    this.context.journal
      .addJobs(jobs.map((job) => job.state))
      .catch(logFailure("Recording the batch"));
    this.advanceQueue();
  }

  /** Returns the number of jobs that it cancelled. */
  stopBatch(): number {
    const jobs = this.batchJobs.filter((job) => isJobCancellable(job.state));
    // The running job is cancelled last, so that no waiting job starts after it.
    for (const job of jobs.reverse()) job.cancel();
    return jobs.length;
  }

  removeBatch(): void {
    const removedJobs = this.batchJobs;
    this.batchJobs = [];
    this.restoredJobs = [];
    for (const job of removedJobs) job.dispose();
    this.context.journal.deleteJobs().catch(logFailure("Deleting the batch's record"));
    this.advanceQueue();
  }

  /** Reopens the batch of an earlier process, if any of its files has no saved check. */
  async restoreBatch(): Promise<void> {
    const jobs = await this.context.journal.listJobs();
    if (this.batchJobs.length > 0 || jobs.length === 0) return;
    if (jobs.every((job) => job.summary)) return this.removeBatch();
    this.restoredJobs = jobs;
    this.advanceQueue();
  }

  private createJob(file: SelectedFile, kind: JobKind, checkToReplace?: Check): CheckJob {
    const state = { ...createJobState(this.context.createId(), kind, file.name), checkToReplace };
    return new CheckJob(state, file, this.context, (job) => this.handleJobChange(job.state));
  }

  private handleJobChange(job: JobState): void {
    if (job.kind === "batch" && (job.status === "duplicate" || job.status === "failed")) {
      this.context.journal.updateJob(job).catch(logFailure(`Recording job ${job.id}`));
    }
    if (job.checkToReplace && job.status === "completed" && job.result?.isSaved) {
      this.updateBatchSummaries(job);
    }
    this.advanceQueue();
  }

  /** Deep Detection can change the verdict of a check that the grid shows. */
  private updateBatchSummaries({ summary }: JobState): void {
    this.restoredJobs = this.restoredJobs.map((job) =>
      job.summary?.id === summary?.id ? { ...job, summary } : job,
    );
    for (const job of this.batchJobs) {
      if (job.state.summary?.id === summary?.id) job.setState({ summary });
    }
  }

  /** Starts the next job if none is active, and publishes the state of all jobs. */
  private advanceQueue(): void {
    const jobs = this.singleJob ? [this.singleJob, ...this.batchJobs] : this.batchJobs;
    if (!jobs.some((job) => isJobActive(job.state))) {
      void jobs.find((job) => job.state.status === "waiting")?.run();
    }
    this.store.setState({
      singleJob: this.singleJob?.state ?? null,
      batchJobs: [...this.restoredJobs, ...this.batchJobs.map((job) => job.state)],
      isBatchRestored: this.restoredJobs.length > 0,
    });
  }
}

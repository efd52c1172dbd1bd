import { FileRejectedError } from "../analysis/errors";
import { MAX_FILE_BYTES } from "../analysis/limits";
import type { InputFile, SelectedFile } from "../services/InputService";
import { logFailure } from "../services/logFailure";
import type { Services } from "../services/Services";
import { summarizeCheck, type Check } from "./Check";
import type { CheckRepository } from "./CheckRepository";
import { JobFiles } from "./JobFiles";
import { INITIAL_PROGRESS, isJobCancellable, isJobPending } from "./JobState";
import type { JobErrorCode, JobState, OpenResult } from "./JobState";
import { runCheck, type CheckProgress } from "./runCheck";

/** What the user's plan and settings allow at the start of a run. */
export interface RunOptions {
  isDeep: boolean;
  isFreeCheck: boolean;
  keepThumbnails: boolean;
}

export interface JobContext {
  services: Services;
  repository: CheckRepository;
  /** Returns null if the job needs Premium. */
  getRunOptions(job: Pick<JobState, "kind" | "checkToReplace">): RunOptions | null;
  saveResult(result: OpenResult): Promise<void>;
}

/**
 * Imports, checks and saves one file, and owns its temporary files. A single job runs again for
 * "Check again" and for Deep Detection; each run has an abort signal of its own.
 */
export class CheckJob {
  /** Replaced on each change, before `onChange` is called. */
  state: JobState;
  private readonly selectedFile: SelectedFile;
  private readonly context: JobContext;
  private readonly onChange: (job: CheckJob) => void;
  private readonly files: JobFiles;
  private abortController = new AbortController();
  private isRepeat: boolean;
  private pendingSave: Promise<unknown> = Promise.resolve();

  constructor(
    state: JobState,
    selectedFile: SelectedFile,
    context: JobContext,
    onChange: (job: CheckJob) => void,
  ) {
    this.state = state;
    this.selectedFile = selectedFile;
    this.context = context;
    this.onChange = onChange;
    this.isRepeat = state.kind === "example";
    this.files = new JobFiles(context.services.files);
    if (selectedFile.uri) this.files.addFile(selectedFile.uri);
  }

  /** Leaves the `waiting` status synchronously, and never rejects. */
  async run(): Promise<void> {
    const options = this.context.getRunOptions(this.state);
    if (!options) return this.failRun("premium_required");

    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.setState({ status: "importing", isDeep: options.isDeep });
    try {
      const file = this.state.file ?? (await this.selectedFile.importFile());
      this.files.addFile(file.uri);
      if (signal.aborted) return;
      if (file.sizeBytes > MAX_FILE_BYTES) return this.failRun("too_large");
      this.setState({ status: "running", file, fileName: file.name });
      await this.checkFile(file, options, signal);
    } catch (error) {
      if (signal.aborted) return;
      if (error instanceof FileRejectedError) {
        return this.failRun(error.rejectionCause, error.formatName);
      }
      logFailure(`Job ${this.state.id} with status ${this.state.status}`)(error);
      this.failRun(this.state.status === "importing" ? "import_failed" : "check_failed");
    }
  }

  cancel(): void {
    if (!isJobCancellable(this.state)) return;
    this.abortController.abort();
    this.endRun({ status: "cancelled" });
  }

  /** Closes the prompt about a duplicate or a failure. */
  dismissOutcome(): void {
    if (!isJobPending(this.state)) this.endRun({ status: "cancelled", error: null });
  }

  /** Resolves the duplicate prompt with "Check again". */
  repeatCheck(): void {
    if (this.state.status !== "duplicate") return;
    this.isRepeat = true;
    this.setState({ status: "waiting", progress: INITIAL_PROGRESS });
  }

  /** Resolves the duplicate prompt with "Open previous result", and keeps the file for it. */
  async openPreviousResult(): Promise<void> {
    const { summary, file } = this.state;
    if (!summary || !file) return;
    const check = await this.context.repository
      .getCheck(summary.id)
      .catch(logFailure(`Loading check ${summary.id}`));
    if (this.state.status !== "duplicate") return;
    if (!check) return this.failRun("check_failed");
    const result = { check, file, previewUri: null, isFreeCheck: false, isSaved: true };
    this.setState({ status: "completed", result });
  }

  runDeepDetection(): void {
    const checkToReplace = this.state.result?.check;
    if (!checkToReplace || isJobPending(this.state)) return;
    this.setState({ status: "waiting", checkToReplace, progress: INITIAL_PROGRESS, error: null });
  }

  async retrySave(): Promise<void> {
    const { result } = this.state;
    if (!result) return;
    const isSaved = await this.saveResult(result);
    // Deep Detection may have replaced the result in the meantime.
    if (this.state.result === result) this.setState({ result: { ...result, isSaved } });
  }

  setState(change: Partial<JobState>): void {
    this.state = { ...this.state, ...change };
    this.onChange(this);
  }

  dispose(): void {
    this.cancel();
    // A save copies the preview to make the thumbnail.
    void this.pendingSave.then(() => this.files.dispose());
  }

  private async checkFile(
    file: InputFile,
    options: RunOptions,
    signal: AbortSignal,
  ): Promise<void> {
    const { id: checkId, checkToReplace } = this.state;
    const onProgress = (change: Partial<CheckProgress>): void => {
      if (change.preview?.imageUri) this.files.addFile(change.preview.imageUri);
      if (!signal.aborted) this.setState({ progress: { ...this.state.progress, ...change } });
    };
    const request = {
      checkId,
      file,
      isDeep: options.isDeep,
      isRepeat: this.isRepeat,
      checkToReplace,
    };
    const outcome = await runCheck(request, { ...this.context, signal, onProgress });
    if (signal.aborted) return;

    switch (outcome.status) {
      case "duplicate":
        return this.endRun({ status: "duplicate", summary: outcome.previousCheck });
      case "different_file":
        return this.endRun({ status: "different_file" });
      case "completed":
        return this.completeRun(outcome.check, file, options);
    }
  }

  private async completeRun(check: Check, file: InputFile, options: RunOptions): Promise<void> {
    const { kind, progress } = this.state;
    const previewUri = progress.preview.imageUri;
    const result = { check, file, previewUri, isFreeCheck: options.isFreeCheck, isSaved: false };
    const summary = summarizeCheck(check);

    this.setState({ status: "saving" });
    const isSaved = kind !== "example" && (await this.saveResult(result));
    if (kind !== "batch") {
      this.endRun({ status: "completed", summary, result: { ...result, isSaved } });
    } else if (!isSaved) {
      this.failRun("check_failed");
    } else if (options.keepThumbnails) {
      this.endRun({ status: "completed", summary, progress: INITIAL_PROGRESS });
    } else {
      // Without a thumbnail, the grid shows the preview until the batch is closed.
      this.files.deleteFilesExcept(previewUri);
      this.setState({ status: "completed", summary });
    }
  }

  /** Resolves to whether the check was saved. */
  private async saveResult(result: OpenResult): Promise<boolean> {
    this.pendingSave = this.context
      .saveResult(result)
      .catch(logFailure(`Saving check ${result.check.id}`));
    return (await this.pendingSave) !== null;
  }

  private failRun(code: JobErrorCode, formatName?: string): void {
    this.endRun({ status: "failed", error: { code, formatName } });
  }

  private endRun(change: Partial<JobState>): void {
    const { kind, status, result } = { ...this.state, ...change };
    const isFileNeeded = result !== null || (status === "duplicate" && kind === "single");
    if (!isFileNeeded) this.files.dispose();
    this.setState(change);
  }
}

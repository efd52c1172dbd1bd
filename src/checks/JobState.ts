import type { RejectionCause } from "../analysis/errors";
import type { InputFile } from "../services/InputService";
import type { Check, CheckSummary } from "./Check";
import { NO_PREVIEW } from "./createPreview";
import type { CheckProgress } from "./runCheck";

/** An example is a single check that is neither saved nor counted. */
export type JobKind = "single" | "batch" | "example";

type JobStatus =
  | "waiting"
  | "importing"
  | "running"
  /** Cancellation has no effect: the check is complete and will be counted. */
  | "saving"
  | "completed"
  /** History has a check of the same bytes. */
  | "duplicate"
  /** The bytes are not those of `checkToReplace`. */
  | "different_file"
  | "failed"
  | "cancelled";

export type JobErrorCode = RejectionCause | "import_failed" | "check_failed" | "premium_required";

/** A finished check whose file the app keeps until the user leaves its Result screen. */
export interface OpenResult {
  check: Check;
  file: InputFile;
  previewUri: string | null;
  isFreeCheck: boolean;
  isSaved: boolean;
}

export interface JobState {
  /** Also the id of the check that the job creates. */
  id: string;
  kind: JobKind;
  status: JobStatus;
  fileName: string;
  /** Null until the import ends. */
  file: InputFile | null;
  /** The check that Deep Detection updates. */
  checkToReplace?: Check;
  isDeep: boolean;
  progress: CheckProgress;
  /** The completed check, or the earlier check of a duplicate. */
  summary: CheckSummary | null;
  /** Always null in a batch. It outlasts a later run that fails or is cancelled. */
  result: OpenResult | null;
  error: { code: JobErrorCode; formatName?: string } | null;
}

export const INITIAL_PROGRESS: CheckProgress = {
  stage: "hashing",
  hashedFraction: 0,
  description: null,
  preview: NO_PREVIEW,
};

export function createJobState(id: string, kind: JobKind, fileName: string): JobState {
  return {
    id,
    kind,
    status: "waiting",
    fileName,
    file: null,
    isDeep: false,
    progress: INITIAL_PROGRESS,
    summary: null,
    result: null,
    error: null,
  };
}

export function isJobActive({ status }: JobState): boolean {
  return status === "importing" || status === "running" || status === "saving";
}

export function isJobPending(job: JobState | null): boolean {
  return job !== null && (job.status === "waiting" || isJobActive(job));
}

export function isJobCancellable(job: JobState): boolean {
  return isJobPending(job) && job.status !== "saving";
}

import type { QueueState } from "../checks/CheckQueue";

/** The route of the single job's result. */
export function getResultPath({ singleJob }: QueueState): string | null {
  return singleJob?.result ? `/result/${singleJob.result.check.id}` : null;
}

/** The route of the open batch, which has the id of its first job. */
export function getBatchPath({ batchJobs: [firstJob] }: QueueState): string | null {
  return firstJob ? `/batch/${firstJob.id}` : null;
}

import { isJobPending, type JobState } from "./JobState";

/** The sections of the grid, worst first. */
const GROUP_NAMES = [
  "ai_generated",
  "likely_ai",
  "suspicious",
  "missing_camera",
  "no_traces",
  "unchecked",
  "pending",
] as const;

type BatchGroupName = (typeof GROUP_NAMES)[number];

export interface BatchGroup {
  name: BatchGroupName;
  jobs: JobState[];
}

/** A duplicate joins the group of its earlier check. */
export function getGroupName(job: JobState): BatchGroupName {
  if (!job.summary) return isJobPending(job) ? "pending" : "unchecked";
  const { verdict, topEvidence } = job.summary;
  // Missing camera data ranks last, so it leads only if there is no other evidence.
  return topEvidence?.finding === "missing_camera" ? "missing_camera" : verdict;
}

/** Omits empty groups, and keeps the order of `jobs` within each. */
export function groupBatchJobs(jobs: JobState[]): BatchGroup[] {
  return GROUP_NAMES.map((name) => ({
    name,
    jobs: jobs.filter((job) => getGroupName(job) === name),
  })).filter((group) => group.jobs.length > 0);
}

/** In the grid's order. Two files with the same bytes share one check. */
export function listBatchCheckIds(jobs: JobState[]): string[] {
  const sortedJobs = groupBatchJobs(jobs).flatMap((group) => group.jobs);
  return [...new Set(sortedJobs.flatMap(({ summary }) => summary?.id ?? []))];
}

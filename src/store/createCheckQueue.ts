import { randomUUID } from "expo-crypto";
import type { StoreApi } from "zustand/vanilla";

import type { BatchJournal } from "../checks/BatchJournal";
import type { RunOptions } from "../checks/CheckJob";
import { CheckQueue } from "../checks/CheckQueue";
import type { CheckRepository } from "../checks/CheckRepository";
import type { JobState, OpenResult } from "../checks/JobState";
import { logFailure } from "../services/logFailure";
import type { Services } from "../services/Services";
import type { HistoryState } from "./historyStore";
import type { SettingsState } from "./settingsStore";
import type { UsageState } from "./usageStore";

interface Dependencies {
  services: Services;
  repository: CheckRepository;
  journal: BatchJournal;
  history: StoreApi<HistoryState>;
  settings: StoreApi<SettingsState>;
  usage: StoreApi<UsageState>;
  isPremium(): boolean;
}

/** Connects the queue to the plan, the settings, History and the free-check counter. */
export function createCheckQueue(dependencies: Dependencies): CheckQueue {
  const { services, repository, journal, history, settings, usage, isPremium } = dependencies;

  function getRunOptions({
    kind,
    checkToReplace,
  }: Pick<JobState, "kind" | "checkToReplace">): RunOptions | null {
    const { keepThumbnails, isDeepDetectionEnabled } = settings.getState();
    if (kind === "example") return { isDeep: true, isFreeCheck: false, keepThumbnails };
    if (isPremium()) {
      const isDeep = isDeepDetectionEnabled || checkToReplace !== undefined;
      return { isDeep, isFreeCheck: false, keepThumbnails };
    }
    const hasFreeCheck = usage.getState().remainingFreeChecks !== 0;
    if (kind === "batch" || checkToReplace || !hasFreeCheck) return null;
    return { isDeep: false, isFreeCheck: true, keepThumbnails };
  }

  async function saveResult(result: OpenResult): Promise<void> {
    const { keepThumbnails } = settings.getState();
    await history.getState().saveCheck(result.check, { ...result, keepThumbnails });
    if (result.isFreeCheck) await usage.getState().reconcileUsage();
  }

  /** Closes the open result if its check was deleted, and takes over a changed note. */
  async function syncOpenResult(): Promise<void> {
    const job = queue.singleJob;
    const result = job?.state.result;
    if (!job || !result?.isSaved) return;
    const storedCheck = await repository.getCheck(result.check.id);
    if (queue.singleJob?.state.result !== result) return;
    if (!storedCheck) return queue.removeSingleJob();
    if (storedCheck.note === result.check.note) return;
    job.setState({ result: { ...result, check: { ...result.check, note: storedCheck.note } } });
  }

  const queue = new CheckQueue({
    services,
    repository,
    journal,
    createId: randomUUID,
    getRunOptions,
    saveResult,
  });
  history.subscribe(() => syncOpenResult().catch(logFailure("Loading the open check")));
  return queue;
}

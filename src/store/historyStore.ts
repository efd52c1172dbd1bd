import { createStore, type StoreApi } from "zustand/vanilla";

import type { CheckSummary } from "../checks/Check";
import { createCheckHistory, type CheckHistory } from "../checks/CheckHistory";
import type { CheckRepository } from "../checks/CheckRepository";
import { readHistoryIndex } from "../checks/historyIndex";
import type { ThumbnailService } from "../services/ThumbnailService";

export interface HistoryState extends CheckHistory {
  recentChecks: CheckSummary[];
  /** Increases with each change, so that screens reload what they show. */
  revision: number;
}

export function createHistoryStore(
  repository: CheckRepository,
  thumbnails: ThumbnailService,
): StoreApi<HistoryState> {
  return createStore<HistoryState>((set) => ({
    recentChecks: readHistoryIndex(),
    revision: 0,
    ...createCheckHistory(repository, thumbnails, (recentChecks) =>
      set(({ revision }) => ({ recentChecks, revision: revision + 1 })),
    ),
  }));
}

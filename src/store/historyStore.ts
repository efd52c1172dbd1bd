import { createStore, type StoreApi } from "zustand/vanilla";

import type { CheckSummary } from "../checks/Check";
import { createCheckHistory, type CheckHistory } from "../checks/CheckHistory";
import type { CheckFilter, CheckRepository } from "../checks/CheckRepository";
import type { ThumbnailService } from "../services/ThumbnailService";

export interface HistoryState extends CheckHistory {
  /** Null until the database has answered. */
  recentChecks: CheckSummary[] | null;
  /** Increases with each change, so that screens reload what they show. */
  revision: number;
  /** Of the History screen. */
  filter: CheckFilter;
  setFilter(filter: CheckFilter): void;
}

export function createHistoryStore(
  repository: CheckRepository,
  thumbnails: ThumbnailService,
): StoreApi<HistoryState> {
  return createStore<HistoryState>((set) => ({
    recentChecks: null,
    revision: 0,
    filter: {},
    setFilter: (filter) => set({ filter }),
    ...createCheckHistory(repository, thumbnails, (recentChecks) =>
      set(({ revision, filter }) => ({
        recentChecks,
        revision: revision + 1,
        // An empty history shows no filter controls.
        filter: recentChecks.length > 0 ? filter : {},
      })),
    ),
  }));
}

import { createStore, type StoreApi } from "zustand/vanilla";

import type { CheckSummary } from "../checks/Check";
import { createCheckHistory, type CheckHistory } from "../checks/CheckHistory";
import type { CheckFilter, CheckRepository } from "../checks/CheckRepository";
import { i18n } from "../i18n/i18n";
import type { ThumbnailService } from "../services/ThumbnailService";
import type { SettingsState } from "./settingsStore";
import { showFailure } from "./showToast";

export interface HistoryState extends CheckHistory {
  /** Null until the first query resolves. */
  recentChecks: CheckSummary[] | null;
  /** Increases with each change, so that screens reload what they show. */
  revision: number;
  /** Of the History screen. */
  filter: CheckFilter;
  setFilter(filter: CheckFilter): void;
}

/** Deletes the stored thumbnails when `keepThumbnails` changes to false in `settings`. */
export function createHistoryStore(
  repository: CheckRepository,
  thumbnails: ThumbnailService,
  settings: StoreApi<SettingsState>,
): StoreApi<HistoryState> {
  const store = createStore<HistoryState>((set) => ({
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

  settings.subscribe(({ keepThumbnails }, previousSettings) => {
    if (keepThumbnails || !previousSettings.keepThumbnails) return;
    const { deleteAllThumbnails } = store.getState();
    deleteAllThumbnails().catch(showFailure(i18n.t("history.deleteFailed")));
  });
  return store;
}

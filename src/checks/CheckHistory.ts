import { logFailure } from "../services/logFailure";
import type { ThumbnailService } from "../services/ThumbnailService";
import type { Check, CheckSummary } from "./Check";
import type { CheckRepository } from "./CheckRepository";
import { createTaskQueue } from "./createTaskQueue";
import { getThumbnailPaths } from "./getThumbnailPaths";
import { HISTORY_INDEX_LENGTH, writeHistoryIndex } from "./historyIndex";

interface SaveOptions {
  previewUri: string | null;
  isFreeCheck: boolean;
  keepThumbnails: boolean;
}

/**
 * Keeps SQLite, the thumbnail files and the history index consistent. Changes run one at a time. A
 * thumbnail is written after its row and deleted before it, so a killed process leaves no picture
 * without a check.
 */
export interface CheckHistory {
  saveCheck(check: Check, options: SaveOptions): Promise<void>;
  deleteCheck(checkId: string): Promise<void>;
  deleteAllChecks(): Promise<void>;
  deleteAllThumbnails(): Promise<void>;
  rebuildIndex(): Promise<void>;
}

export function createCheckHistory(
  repository: CheckRepository,
  thumbnails: ThumbnailService,
  onChange: (recentChecks: CheckSummary[]) => void,
): CheckHistory {
  const enqueueTask = createTaskQueue();

  async function rebuildIndex(): Promise<void> {
    const recentChecks = await repository.listChecks({ limit: HISTORY_INDEX_LENGTH });
    writeHistoryIndex(recentChecks);
    onChange(recentChecks);
  }

  function applyChange(change: () => Promise<void>): Promise<void> {
    return enqueueTask(async () => {
      // After a kill during the change, the next launch finds no entry instead of a stale one.
      writeHistoryIndex([]);
      try {
        await change();
      } finally {
        await rebuildIndex().catch(logFailure("Rebuilding the history index"));
      }
    });
  }

  async function deleteAllThumbnailFiles(): Promise<void> {
    await thumbnails.deleteThumbnails(await thumbnails.listThumbnailPaths());
  }

  return {
    rebuildIndex: () => enqueueTask(rebuildIndex),

    saveCheck: (check, { previewUri, isFreeCheck, keepThumbnails }) =>
      applyChange(async () => {
        const storedCheck = keepThumbnails
          ? check
          : { ...check, thumbnailPath: null, waveform: null, spectrum: null };
        await repository.saveCheck(storedCheck, { isFreeCheck });
        if (previewUri && storedCheck.thumbnailPath) {
          // The check is saved. Without its file, a thumbnail shows the media type's icon.
          await thumbnails
            .saveThumbnail(previewUri, storedCheck.thumbnailPath)
            .catch(logFailure("Saving the thumbnail"));
        }
      }),

    deleteCheck: (checkId) =>
      applyChange(async () => {
        await thumbnails.deleteThumbnails(Object.values(getThumbnailPaths(checkId)));
        await repository.deleteCheck(checkId);
      }),

    deleteAllChecks: () =>
      applyChange(async () => {
        await deleteAllThumbnailFiles();
        await repository.deleteAllChecks();
      }),

    deleteAllThumbnails: () =>
      applyChange(async () => {
        await deleteAllThumbnailFiles();
        await repository.clearThumbnailColumns();
      }),
  };
}

import { logFailure } from "../services/logFailure";
import type { ThumbnailService } from "../services/ThumbnailService";
import type { Check, CheckSummary } from "./Check";
import type { CheckRepository } from "./CheckRepository";
import { HISTORY_INDEX_LENGTH, writeHistoryIndex } from "./historyIndex";

interface SaveOptions {
  previewUri: string | null;
  isFreeCheck: boolean;
  keepThumbnails: boolean;
}

/**
 * Keeps SQLite, the thumbnail files and the history index consistent. A thumbnail is written after
 * its row and deleted before it, so a killed process leaves no picture without a check.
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
  async function rebuildIndex(): Promise<void> {
    const recentChecks = await repository.listChecks({ limit: HISTORY_INDEX_LENGTH });
    writeHistoryIndex(recentChecks);
    onChange(recentChecks);
  }

  async function applyChange(change: () => Promise<void>): Promise<void> {
    // If the process dies during the change, the next launch finds no entry instead of a stale one.
    writeHistoryIndex([]);
    try {
      await change();
    } finally {
      await rebuildIndex().catch(logFailure("Rebuilding the history index"));
    }
  }

  async function deleteThumbnailFile(checkId: string): Promise<void> {
    const storedCheck = await repository.getCheck(checkId);
    if (storedCheck?.thumbnailPath) await thumbnails.deleteThumbnails([storedCheck.thumbnailPath]);
  }

  async function deleteAllThumbnailFiles(): Promise<void> {
    await thumbnails.deleteThumbnails(await thumbnails.listThumbnailPaths());
  }

  return {
    rebuildIndex,

    saveCheck: (check, { previewUri, isFreeCheck, keepThumbnails }) =>
      applyChange(async () => {
        const storedCheck = keepThumbnails
          ? check
          : { ...check, thumbnailPath: null, waveform: null, spectrum: null };
        await deleteThumbnailFile(check.id);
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
        await deleteThumbnailFile(checkId);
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

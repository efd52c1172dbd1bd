import { createTaskQueue } from "../services/createTaskQueue";
import { logFailure } from "../services/logFailure";
import type { ThumbnailService } from "../services/ThumbnailService";
import { type Check, type CheckSummary, getThumbnailPaths } from "./Check";
import type { CheckRepository } from "./CheckRepository";
import { deleteVersion1Index, HISTORY_INDEX_LENGTH, writeHistoryIndex } from "./historyIndex";

interface SaveOptions {
  previewUri: string | null;
  isFreeCheck: boolean;
  keepThumbnails: boolean;
}

/**
 * Keeps SQLite, the thumbnail files and the history index consistent. Changes run one at a time. Saving
 * or deleting a check changes its row first, so a failed statement changes no file.
 */
export interface CheckHistory {
  saveCheck(check: Check, options: SaveOptions): Promise<void>;
  /** A blank `text` removes the note. */
  saveNote(checkId: string, text: string): Promise<void>;
  deleteChecks(checkIds: string[]): Promise<void>;
  deleteAllChecks(): Promise<void>;
  deleteAllThumbnails(): Promise<void>;
  /** Completes the deletions that an earlier process left unfinished, and loads the history. */
  repairHistory(options: Pick<SaveOptions, "keepThumbnails">): Promise<void>;
}

export function createCheckHistory(
  repository: CheckRepository,
  thumbnails: ThumbnailService,
  onChange: (recentChecks: CheckSummary[]) => void,
): CheckHistory {
  const enqueueTask = createTaskQueue();

  async function rebuildIndex(): Promise<void> {
    const recentChecks = await repository.listChecks({ limit: HISTORY_INDEX_LENGTH });
    writeHistoryIndex(recentChecks.map((check) => check.id));
    onChange(recentChecks);
  }

  function applyChange(change: () => Promise<void>): Promise<void> {
    return enqueueTask(async () => {
      try {
        await change();
      } finally {
        await rebuildIndex().catch(logFailure("Rebuilding the history index"));
      }
    });
  }

  async function deleteOrphanedThumbnails(): Promise<void> {
    const checkIds = await repository.listDeletedCheckIds();
    if (checkIds.length === 0) return;
    await thumbnails.deleteThumbnails(
      checkIds.flatMap((checkId) => Object.values(getThumbnailPaths(checkId))),
    );
    await repository.clearDeletedCheckIds();
  }

  function applyDeletion(deleteRows: () => Promise<void>): Promise<void> {
    return applyChange(async () => {
      await deleteRows();
      // The checks are deleted. After a failure here, the next deletion or launch repeats the step.
      await deleteOrphanedThumbnails().catch(logFailure("Deleting the thumbnails"));
    });
  }

  async function deleteAllThumbnails(): Promise<void> {
    await thumbnails.deleteThumbnails(await thumbnails.listThumbnailPaths());
    await repository.clearThumbnailColumns();
  }

  return {
    saveCheck: (check, { previewUri, isFreeCheck, keepThumbnails }) =>
      applyChange(async () => {
        const storedCheck = keepThumbnails
          ? check
          : { ...check, thumbnailPath: null, previewDetails: null, waveform: null, spectrum: null };
        await repository.saveCheck(storedCheck, { isFreeCheck });
        if (previewUri && storedCheck.thumbnailPath) {
          // The check is saved. Without its file, a thumbnail shows the media type's icon.
          await thumbnails
            .saveThumbnail(previewUri, storedCheck.thumbnailPath)
            .catch(logFailure(`Saving thumbnail ${storedCheck.thumbnailPath}`));
        }
      }),

    saveNote: (checkId, text) =>
      applyChange(() => repository.saveNote(checkId, text.trim() || null)),

    deleteChecks: (checkIds) => applyDeletion(() => repository.deleteChecks(checkIds)),

    deleteAllChecks: () => applyDeletion(() => repository.deleteAllChecks()),

    deleteAllThumbnails: () => applyChange(deleteAllThumbnails),

    repairHistory: ({ keepThumbnails }) =>
      applyChange(async () => {
        deleteVersion1Index();
        if (!keepThumbnails) await deleteAllThumbnails();
        await deleteOrphanedThumbnails();
      }),
  };
}

import type { FileService } from "../services/FileService";
import { logFailure } from "../services/logFailure";

/** Deletes each input copy and preview as soon as the app's state no longer refers to it. */
export interface TemporaryFiles {
  /** Call it after putting `uri` in the state; a file that is not in use is deleted at once. */
  trackFile(uri: string): void;
  deleteUnusedFiles(): void;
}

export function createTemporaryFiles(
  files: FileService,
  isInUse: (uri: string) => boolean,
): TemporaryFiles {
  const trackedUris = new Set<string>();

  function deleteUnusedFiles(): void {
    for (const uri of trackedUris) {
      if (isInUse(uri)) continue;
      trackedUris.delete(uri);
      files.deleteTemporaryFile(uri).catch(logFailure("Deleting a temporary file"));
    }
  }

  return {
    deleteUnusedFiles,
    trackFile(uri) {
      trackedUris.add(uri);
      deleteUnusedFiles();
    },
  };
}

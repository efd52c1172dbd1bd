import type { FileService } from "../services/FileService";
import { logFailure } from "../services/logFailure";

export function deleteTemporaryFiles(fileService: FileService, uris: (string | null)[]): void {
  for (const uri of uris) {
    if (uri) fileService.deleteTemporaryFile(uri).catch(logFailure("Deleting a temporary file"));
  }
}

/** The temporary files that one job owns: its input copy and its previews. */
export class JobFiles {
  private readonly fileService: FileService;
  private uris: string[] = [];
  private isDisposed = false;

  constructor(fileService: FileService) {
    this.fileService = fileService;
  }

  /** Deletes a file at once if it arrives after `dispose`, as that of a cancelled run can. */
  addFile(uri: string): void {
    if (!this.uris.includes(uri)) this.uris.push(uri);
    if (this.isDisposed) this.dispose();
  }

  deleteFilesExcept(retainedUri: string | null): void {
    deleteTemporaryFiles(
      this.fileService,
      this.uris.filter((uri) => uri !== retainedUri),
    );
    this.uris = retainedUri ? [retainedUri] : [];
  }

  dispose(): void {
    this.isDisposed = true;
    this.deleteFilesExcept(null);
  }
}

import type { ByteSource } from "../analysis/bytes/ByteSource";
import type { Hasher } from "../analysis/bytes/Hasher";

export interface OpenedFile {
  source: ByteSource;
  hasher: Hasher;
  /** Returns the SHA-256 of the whole file in lowercase hex. `fraction` runs from 0 to 1. */
  computeSha256(onProgress: (fraction: number) => void): Promise<string>;
  close(): void;
}

export interface FileService {
  /** Hashing rejects with CancelledError when `signal` aborts. */
  openFile(uri: string, signal: AbortSignal): Promise<OpenedFile>;
  /** Deletes an input copy, a preview or a share card. A missing file is not an error. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Deletes the temporary files that an earlier process left. */
  deleteOrphanedFiles(): Promise<void>;
  /** Keeps the database, the settings and the thumbnails out of cloud backups. */
  excludeStorageFromBackups(): Promise<void>;
}

/** Keeps the file at `uri` open until `readFile` settles. */
export async function withOpenedFile<Result>(
  files: FileService,
  uri: string,
  readFile: (file: OpenedFile) => Result | Promise<Result>,
  signal = new AbortController().signal,
): Promise<Result> {
  const file = await files.openFile(uri, signal);
  try {
    return await readFile(file);
  } finally {
    file.close();
  }
}

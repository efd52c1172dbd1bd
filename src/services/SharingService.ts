export type ImageMimeType = "image/png" | "image/jpeg";

export interface SharedFile {
  /** The name that the recipient sees, with its extension and without a directory. */
  fileName: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
}

/** Each method opens the system share sheet, and resolves when the sheet closes. */
export interface SharingService {
  /** The caller deletes `uri`. On Android the recipient may read it after the sheet has closed. */
  shareImage(uri: string, mimeType: ImageMimeType): Promise<void>;
  /** Writes `file` to a temporary file, which the service deletes. */
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

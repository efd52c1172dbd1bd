export const THUMBNAIL_MAX_SIDE = 1080;

/** Previews are temporary JPEG files without metadata. A thumbnail is a stored preview. */
export interface ThumbnailService {
  /** Rejects if the platform cannot decode the file. */
  createImagePreview(uri: string): Promise<string>;
  createVideoPreview(uri: string, timeSec: number): Promise<string>;
  /** Copies the preview. `thumbnailPath` is relative, because iOS moves the app's directory. */
  saveThumbnail(previewUri: string, thumbnailPath: string): Promise<void>;
  getThumbnailUri(thumbnailPath: string): string;
  listThumbnailPaths(): Promise<string[]>;
  /** A missing file is not an error. */
  deleteThumbnails(thumbnailPaths: string[]): Promise<void>;
}

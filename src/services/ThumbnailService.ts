import type { RgbaImage } from "../analysis/pixels/types";

export const THUMBNAIL_MAX_SIDE = 1080;
/** JPEG has no alpha channel. Both white and black content stay visible over grey. */
export const PREVIEW_BACKGROUND_COLOR = "#808080";

/** Previews are temporary JPEG files without metadata. A thumbnail is a stored preview. */
export interface ThumbnailService {
  /** `maxSide` defaults to THUMBNAIL_MAX_SIDE. Rejects if the platform cannot decode the file. */
  createImagePreview(uri: string, maxSide?: number): Promise<string>;
  writePreview(pixels: RgbaImage): Promise<string>;
  /** Returns a JPEG data: URI, for an image that is small enough to store in the check's row. */
  encodeDataUri(pixels: RgbaImage): Promise<string>;
  /** Copies the preview. `thumbnailPath` is relative, because iOS moves the app's directory. */
  saveThumbnail(previewUri: string, thumbnailPath: string): Promise<void>;
  getThumbnailUri(thumbnailPath: string): string;
  listThumbnailPaths(): Promise<string[]>;
  /** A missing file is not an error. */
  deleteThumbnails(thumbnailPaths: string[]): Promise<void>;
}

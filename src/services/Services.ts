import type { PixelPlatform } from "../analysis/pixels/types";
import type { PurchaseService } from "../purchases/PurchaseService";
import type { FileService } from "./FileService";
import type { InputService } from "./InputService";
import type { ThumbnailService } from "./ThumbnailService";

export interface SecureStoreService {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface NetworkService {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
}

export interface PixelService {
  /** Loads no decoder or model until the platform's first call. */
  createPixelPlatform(uri: string): PixelPlatform;
}

/** A4, in points. */
export const PDF_PAGE = { width: 595, height: 842, margin: 42 };

export interface PrintingService {
  /** Returns `html` as a PDF with the page layout PDF_PAGE. Its images must be data: URIs. */
  renderPdf(html: string): Promise<Uint8Array>;
}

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

/** Everything that an entry point hands to `registerApp`. */
export interface Services {
  files: FileService;
  inputs: InputService;
  network: NetworkService;
  pixels: PixelService;
  printing: PrintingService;
  purchases: PurchaseService;
  secureStore: SecureStoreService;
  sharing: SharingService;
  thumbnails: ThumbnailService;
}

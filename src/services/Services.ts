import type { PixelPlatform } from "../analysis/pixels/types";
import type { PurchaseService } from "../purchases/PurchaseService";
import type { FileService } from "./FileService";
import type { InputService } from "./InputService";
import type { PrintingService } from "./PrintingService";
import type { SharingService } from "./SharingService";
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

import type { PurchaseService } from "../../src/purchases/PurchaseService";
import type { Services } from "../../src/services/Services";
import { createBrowserFileService } from "./fileService";
import { createBrowserInputService } from "./inputService";
import { createBrowserNetworkService } from "./networkService";
import { createBrowserPixelService } from "./pixelService";
import { createBrowserPrintingService } from "./printingService";
import { createBrowserSecureStoreService } from "./secureStoreService";
import { createBrowserSharingService } from "./sharingService";
import { createBrowserThumbnailService } from "./thumbnailService";

export async function createBrowserServices(purchases: PurchaseService): Promise<Services> {
  return {
    files: createBrowserFileService(),
    inputs: createBrowserInputService(),
    network: createBrowserNetworkService(),
    pixels: createBrowserPixelService(),
    printing: createBrowserPrintingService(),
    purchases,
    secureStore: createBrowserSecureStoreService(),
    sharing: createBrowserSharingService(),
    thumbnails: await createBrowserThumbnailService(),
  };
}

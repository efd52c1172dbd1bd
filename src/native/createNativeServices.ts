import { NativeStoreBilling } from "../../modules/store-billing";
import { createStorePurchaseService } from "../purchases/storePurchaseService";
import type { Services } from "../services/Services";
import { createNativeFileService } from "./files/fileService";
import { createNativeInputService } from "./inputs/inputService";
import { createNativeNetworkService } from "./networkService";
import { createNativePixelService } from "./pixels/createNativePixelService";
import { createNativePrintingService } from "./printingService";
import { createNativeSecureStoreService } from "./secureStoreService";
import { createNativeSharingService } from "./sharingService";
import { createNativeThumbnailService } from "./thumbnailService";

export function createNativeServices(): Services {
  const network = createNativeNetworkService();
  return {
    files: createNativeFileService(),
    inputs: createNativeInputService(),
    network,
    pixels: createNativePixelService(),
    printing: createNativePrintingService(),
    purchases: createStorePurchaseService(NativeStoreBilling, network.checkIsOnline),
    secureStore: createNativeSecureStoreService(),
    sharing: createNativeSharingService(),
    thumbnails: createNativeThumbnailService(),
  };
}

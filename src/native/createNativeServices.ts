import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  getItemAsync,
  type SecureStoreOptions,
  setItemAsync,
} from "expo-secure-store";

import { NativeStoreBilling } from "../../modules/store-billing";
import { createStorePurchaseService } from "../purchases/storePurchaseService";
import type { SecureStoreService, Services } from "../services/Services";
import { createNativeFileService } from "./files/fileService";
import { createNativeInputService } from "./inputs/inputService";
import { createNativeNetworkService } from "./networkService";
import { createNativePixelService } from "./pixels/pixelService";
import { createNativePrintingService } from "./printingService";
import { createNativeSharingService } from "./sharingService";
import { createNativeThumbnailService } from "./thumbnailService";

/** A check can complete after the screen locks, and no item may move to another device. */
const SECURE_STORE_OPTIONS: SecureStoreOptions = {
  keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

function createNativeSecureStoreService(): SecureStoreService {
  return {
    getItem: (key) => getItemAsync(key, SECURE_STORE_OPTIONS),
    setItem: (key, value) => setItemAsync(key, value, SECURE_STORE_OPTIONS),
  };
}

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

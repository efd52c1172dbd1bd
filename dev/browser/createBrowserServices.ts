import type { PurchaseService } from "../../src/purchases/PurchaseService";
import {
  type NetworkService,
  PDF_PAGE,
  type PrintingService,
  type SecureStoreService,
  type Services,
} from "../../src/services/Services";
import { createBrowserFileService } from "./fileService";
import { createBrowserInputService } from "./inputService";
import { createBrowserPixelService } from "./pixelService";
import { createBrowserSharingService } from "./sharingService";
import { createBrowserThumbnailService } from "./thumbnailService";

const SECURE_KEY_PREFIX = "secure-store:";

function createBrowserSecureStoreService(): SecureStoreService {
  return {
    getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
  };
}

function createBrowserNetworkService(): NetworkService {
  return {
    subscribeToConnectivity(listener) {
      const controller = new AbortController();
      const reportState = (): void => listener(navigator.onLine);
      window.addEventListener("online", reportState, { signal: controller.signal });
      window.addEventListener("offline", reportState, { signal: controller.signal });
      reportState();
      return () => controller.abort();
    },
  };
}

/** Prints through the dev server. See printMiddleware.cjs. */
function createBrowserPrintingService(): PrintingService {
  return {
    async renderPdf(html) {
      const body = JSON.stringify({ html, ...PDF_PAGE });
      const response = await fetch("/print", { method: "POST", body });
      if (!response.ok) {
        throw new Error(`POST /print returned ${response.status}: ${await response.text()}`);
      }
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}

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

import "@expo/metro-runtime";

import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import { loadAsync as loadFonts } from "expo-font";
import { createElement } from "react";

import { registerApp } from "../../src/registerApp";
import { createFakePurchaseService } from "../fakePurchaseService";
import { BrowserFrame } from "./BrowserFrame";
import { createBrowserServices } from "./createBrowserServices";

async function startBrowserApp(): Promise<void> {
  const purchases = createFakePurchaseService();
  // A phone build embeds Skia and the fonts.
  const [services] = await Promise.all([
    createBrowserServices(purchases),
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro resolves it to a URL.
    LoadSkiaWeb({ locateFile: () => require("canvaskit-wasm/bin/full/canvaskit.wasm") }),
    loadFonts({
      "Pretendard-Regular": require("pretendard/dist/public/static/Pretendard-Regular.otf"),
      "Pretendard-SemiBold": require("pretendard/dist/public/static/Pretendard-SemiBold.otf"),
      "Pretendard-Bold": require("pretendard/dist/public/static/Pretendard-Bold.otf"),
    }),
    // The engine imports these on first use. Fetching them now lets the preview work offline.
    import("../../src/analysis/examineCredentials"),
    import("../../src/analysis/c2pa/trust/trustAnchors.json"),
    import("../../src/analysis/pixels/analyzePixels"),
    import("brotli-lib/decode"),
  ]);
  registerApp(services, ({ children }) => createElement(BrowserFrame, { purchases }, children));
}

void startBrowserApp();

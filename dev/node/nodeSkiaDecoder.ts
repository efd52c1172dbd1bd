import type { SkiaModule } from "../../src/imaging/SkiaModule";
import { createCanvasKitDecoder } from "../createCanvasKitDecoder";

export const nodeSkiaDecoder = createCanvasKitDecoder(loadHeadlessSkia);

async function loadHeadlessSkia(): Promise<SkiaModule> {
  const { LoadSkiaWeb } = await import("@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb");
  await LoadSkiaWeb();
  const headless = await import("@shopify/react-native-skia/lib/commonjs/headless");
  return { ...headless, ...headless.getSkiaExports() };
}

import type { PixelSize, RgbaImage } from "../../src/analysis/pixels/types";
import { createPixelPlatform, type MediaFile } from "../../src/imaging/createPixelPlatform";
import type { PixelService } from "../../src/services/Services";
import { createCanvasKitDecoder } from "../createCanvasKitDecoder";
import { captureVideoFrame } from "./captureVideoFrame";
import { createBrowserModelRunner } from "./createBrowserModelRunner";
import { readBlob } from "./readBlob";

// Skia's main module needs the global CanvasKit at import, which the entry point loads later.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const skiaDecoder = createCanvasKitDecoder(async () => require("@shopify/react-native-skia"));

export function createBrowserPixelService(): PixelService {
  const runModel = createBrowserModelRunner();
  return {
    createPixelPlatform: (uri) => createPixelPlatform(createMediaFile(uri), skiaDecoder, runModel),
  };
}

function createMediaFile(uri: string): MediaFile {
  return {
    readBytes: async () => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
    decodeImage: async (reducedSize) =>
      skiaDecoder.importPixels(takePixels(await decodeBitmap(uri, reducedSize))),
    decodeVideoFrame: async (timeSec) =>
      skiaDecoder.importPixels(takePixels(await captureVideoFrame(uri, timeSec))),
  };
}

async function decodeBitmap(uri: string, reducedSize: PixelSize | null): Promise<ImageBitmap> {
  return createImageBitmap(await readBlob(uri), {
    colorSpaceConversion: "none",
    resizeWidth: reducedSize?.width,
    resizeHeight: reducedSize?.height,
    resizeQuality: "high",
  });
}

/** Closes `bitmap`. */
function takePixels(bitmap: ImageBitmap): RgbaImage {
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext("2d")!;
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  const { data } = context.getImageData(0, 0, width, height);
  return { width, height, data: new Uint8Array(data.buffer) };
}

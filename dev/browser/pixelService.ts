import type { PixelSize, RgbaImage } from "../../src/analysis/pixels/types";
import { createPixelPlatform, type MediaFile } from "../../src/imaging/createPixelPlatform";
import { MAX_VIDEO_FRAME_SIDE } from "../../src/imaging/decodedSize";
import type { PixelService } from "../../src/services/Services";
import { createCanvasKitDecoder } from "../createCanvasKitDecoder";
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

/** Rejects if the browser has no decoder for the video. */
async function captureVideoFrame(uri: string, timeSec: number): Promise<ImageBitmap> {
  const video = document.createElement("video");
  await new Promise((resolve, reject) => {
    video.onerror = () => reject(new Error(`Video decoding failed: ${video.error?.message}`));
    video.onloadeddata = () => {
      video.currentTime = timeSec;
    };
    video.onseeked = resolve;
    video.preload = "auto";
    video.src = uri;
  });
  const scale = Math.min(1, MAX_VIDEO_FRAME_SIDE / Math.max(video.videoWidth, video.videoHeight));
  return createImageBitmap(video, {
    resizeWidth: Math.round(video.videoWidth * scale),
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

import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";

import type { PixelPlatform, PixelSize, RgbaImage } from "../../src/analysis/pixels/types";
import { createModelRunner, type OnnxRuntime } from "../../src/imaging/createModelRunner";
import { createPixelPlatform, type MediaFile } from "../../src/imaging/createPixelPlatform";
import { createFrameExtractor } from "./extractVideoFrames";
import { nodeSkiaDecoder } from "./nodeSkiaDecoder";

const runModel = createModelRunner(loadOnnxRuntime, async (modelName) =>
  fileURLToPath(new URL(`../../assets/models/${modelName}.onnx`, import.meta.url)),
);

/** Video frames need `ffmpeg` on PATH. HEIC fails, because sharp ships without an HEVC decoder. */
export function createNodePixelPlatform(path: string): PixelPlatform {
  const extractFrame = createFrameExtractor(path);
  const file: MediaFile = {
    readBytes: () => readFile(path),
    decodeImage: async (reducedSize) =>
      nodeSkiaDecoder.importPixels(await decodeWithSharp(path, reducedSize)),
    decodeVideoFrame: async (timeSec, sampleTimesSec) =>
      nodeSkiaDecoder.importPixels(await extractFrame(timeSec, sampleTimesSec)),
  };
  return createPixelPlatform(file, nodeSkiaDecoder, runModel);
}

async function loadOnnxRuntime(): Promise<OnnxRuntime> {
  const runtime = await import("onnxruntime-web");
  runtime.env.wasm.numThreads = 1;
  return runtime;
}

async function decodeWithSharp(path: string, reducedSize: PixelSize | null): Promise<RgbaImage> {
  const { default: sharp } = await import("sharp");
  const { data, info } = await sharp(path, { autoOrient: true, ignoreIcc: true })
    .resize({ ...reducedSize, fit: "fill" })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

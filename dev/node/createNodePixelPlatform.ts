import { execFile } from "node:child_process";
import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

import type { PixelPlatform, PixelSize, RgbaImage } from "../../src/analysis/pixels/types";
import { createModelRunner, type OnnxRuntime } from "../../src/imaging/createModelRunner";
import { createPixelPlatform, type MediaFile } from "../../src/imaging/createPixelPlatform";
import { nodeSkiaDecoder } from "./nodeSkiaDecoder";

const MAX_FRAME_BYTES = 128 * 1024 * 1024;

const runModel = createModelRunner(loadOnnxRuntime, async (modelName) =>
  fileURLToPath(new URL(`../../assets/models/${modelName}.onnx`, import.meta.url)),
);

/** Video frames need `ffmpeg` on PATH. HEIC fails, because sharp ships without an HEVC decoder. */
export function createNodePixelPlatform(path: string): PixelPlatform {
  const file: MediaFile = {
    readBytes: () => readFile(path),
    decodeImage: async (reducedSize) =>
      nodeSkiaDecoder.importPixels(await decodeWithSharp(path, reducedSize)),
    decodeVideoFrame: async (timeSec) =>
      nodeSkiaDecoder.decodeBytes(await extractJpegFrame(path, timeSec)),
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

/** Encodes the frame as a JPEG of the highest quality, as expo-video-thumbnails does. */
async function extractJpegFrame(path: string, timeSec: number): Promise<Uint8Array> {
  const inputArguments = ["-v", "error", "-ss", timeSec.toFixed(3), "-i", `file:${path}`];
  const outputArguments = ["-frames:v", "1", "-qmin", "1", "-q:v", "1", "-f", "mjpeg", "pipe:1"];
  const { stdout } = await promisify(execFile)("ffmpeg", [...inputArguments, ...outputArguments], {
    encoding: "buffer",
    maxBuffer: MAX_FRAME_BYTES,
  });
  return stdout;
}

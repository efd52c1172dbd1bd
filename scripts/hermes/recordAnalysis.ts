import { createNodeHasher } from "../../dev/node/createNodeHasher";
import { analyzeFile } from "../../src/analysis/analyzeFile";
import type { ByteSource } from "../../src/analysis/bytes/ByteSource";
import type {
  DecodedImage,
  PixelPlatform,
  PixelRect,
  RgbaImage,
} from "../../src/analysis/pixels/types";
import {
  getCallKey,
  getReadKey,
  getRejectionCause,
  type Outcome,
  type PixelRecording,
  type Recording,
} from "./Recording";

/** Analyses `source` under Node and records each native call. */
export async function recordAnalysis(
  source: ByteSource,
  pixelPlatform?: PixelPlatform,
): Promise<{ recording: Recording; outcome: Outcome }> {
  const pixels: PixelRecording = { images: [], modelOutputs: [] };
  const recording: Recording = { size: source.size, results: {}, pixels: pixelPlatform && pixels };
  const hasher = createNodeHasher(source);

  async function recordCall(key: string, call: Promise<Uint8Array>): Promise<Uint8Array> {
    const bytes = await call;
    recording.results[key] = encodeBase64(bytes);
    return bytes;
  }

  const outcome = await analyzeFile({
    source: {
      size: source.size,
      readRange: (offset, length) =>
        recordCall(getCallKey("read", [{ offset, length }]), source.readRange(offset, length)),
    },
    hasher: {
      hashBytes: (algorithm, bytes) =>
        recordCall(getCallKey(algorithm, [bytes]), hasher.hashBytes(algorithm, bytes)),
      hashSegments: (algorithm, segments) =>
        recordCall(getCallKey(algorithm, segments), hasher.hashSegments(algorithm, segments)),
    },
    pixelPlatform: pixelPlatform && createRecordingPlatform(pixelPlatform, pixels),
  }).catch(getRejectionCause);
  return { recording, outcome };
}

function createRecordingPlatform(
  platform: PixelPlatform,
  recording: PixelRecording,
): PixelPlatform {
  function recordImage(image: DecodedImage): DecodedImage {
    const reads: Record<string, string> = {};
    recording.images.push({ width: image.width, height: image.height, reads });

    function recordRead(region: PixelRect, pixels: RgbaImage): RgbaImage {
      reads[getReadKey(region, pixels)] = encodeBase64(pixels.data);
      return pixels;
    }

    return {
      ...image,
      readRegion: (region) => recordRead(region, image.readRegion(region)),
      readResized: (region, outputSize) =>
        recordRead(region, image.readResized(region, outputSize)),
    };
  }

  return {
    decodeImage: (description) => platform.decodeImage(description).then(recordImage),
    decodeVideoFrame: (...times) => platform.decodeVideoFrame(...times).then(recordImage),
    decodeEmbeddedImage: (imageData) => platform.decodeEmbeddedImage(imageData).then(recordImage),
    async runModel(modelName, inputs) {
      const outputs = await platform.runModel(modelName, inputs);
      recording.modelOutputs.push(
        Object.entries(outputs).map(([name, { data, dimensions }]) => ({
          name,
          isFloat: data instanceof Float32Array,
          dimensions,
          base64: encodeBase64(data),
        })),
      );
      return outputs;
    },
  };
}

function encodeBase64({ buffer, byteOffset, byteLength }: ArrayBufferView): string {
  return Buffer.from(buffer, byteOffset, byteLength).toString("base64");
}

import { fromBase64 } from "@exodus/bytes/base64.js";

import type {
  DecodedImage,
  PixelPlatform,
  PixelRect,
  PixelSize,
  RgbaImage,
  Tensor,
} from "../../../src/analysis/pixels/types";
import { getReadKey, type PixelRecording, type RecordedTensor } from "../Recording";

/** Decodes the whole recording at once, so that the replayed calls take no time. */
export function createReplayPlatform(recording: PixelRecording): PixelPlatform {
  const images = recording.images.map(createReplayImage);
  const modelOutputs = recording.modelOutputs.map((tensors) =>
    Object.fromEntries(tensors.map((tensor) => [tensor.name, decodeTensor(tensor)])),
  );
  return {
    decodeImage: () => replayNextResult("decodeImage", images),
    decodeVideoFrame: () => replayNextResult("decodeVideoFrame", images),
    decodeEmbeddedImage: () => replayNextResult("decodeEmbeddedImage", images),
    runModel: () => replayNextResult("runModel", modelOutputs),
  };
}

/** On a phone these calls wait for another thread, and the event loop runs meanwhile. */
async function replayNextResult<Result>(methodName: string, results: Result[]): Promise<Result> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  const result = results.shift();
  if (!result) throw new Error(`The recording has no result left for ${methodName}`);
  return result;
}

function createReplayImage({ reads, ...size }: PixelRecording["images"][number]): DecodedImage {
  const pixelsByKey = new Map(Object.entries(reads).map(([key, text]) => [key, fromBase64(text)]));

  function replayRead(region: PixelRect, outputSize: PixelSize = region): RgbaImage {
    const key = getReadKey(region, outputSize);
    const data = pixelsByKey.get(key);
    if (!data) throw new Error(`The pixel read "${key}" did not occur under Node`);
    return { width: outputSize.width, height: outputSize.height, data };
  }

  return { ...size, readRegion: replayRead, readResized: replayRead, dispose: () => undefined };
}

function decodeTensor({ isFloat, dimensions, base64 }: RecordedTensor): Tensor {
  const bytes = fromBase64(base64);
  return { data: isFloat ? new Float32Array(bytes.buffer) : bytes, dimensions };
}

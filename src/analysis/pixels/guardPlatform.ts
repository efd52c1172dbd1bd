import type { CheckCancellation } from "../cancellation";
import { CancelledError } from "../errors";
import { throwPixelError } from "./PixelError";
import type { DecodedImage, PixelPlatform } from "./types";

/**
 * Returns a platform whose calls reject only with PixelError or CancelledError. Native work cannot
 * be aborted, so a cancelled call rejects at once and its result is discarded when it arrives.
 */
export function guardPlatform(
  platform: PixelPlatform,
  checkCancellation: CheckCancellation,
  signal?: AbortSignal,
): PixelPlatform {
  async function runCall<Result>(
    startCall: () => Promise<Result>,
    discardResult?: (result: Result) => void,
  ): Promise<Result> {
    await checkCancellation();
    return new Promise((resolve, reject) => {
      const cancelCall = (): void =>
        reject(new CancelledError("`signal` was aborted during a pixel call"));
      signal?.addEventListener("abort", cancelCall);
      startCall()
        .catch(throwPixelError)
        .finally(() => signal?.removeEventListener("abort", cancelCall))
        .then((result) => {
          if (!signal?.aborted) return resolve(result);
          discardResult?.(result);
          cancelCall();
        }, reject);
    });
  }

  return {
    decodeImage: (description) => runCall(() => platform.decodeImage(description), disposeImage),
    decodeVideoFrame: (timeSec, sampleTimesSec) =>
      runCall(() => platform.decodeVideoFrame(timeSec, sampleTimesSec), disposeImage),
    decodeEmbeddedImage: (imageData) =>
      runCall(() => platform.decodeEmbeddedImage(imageData), disposeImage),
    runModel: (modelName, inputs) => runCall(() => platform.runModel(modelName, inputs)),
  };
}

function disposeImage(image: DecodedImage): void {
  image.dispose();
}

import type { CheckCancellation } from "../cancellation";
import { throwPixelError } from "./PixelError";
import type { DecodedImage, PixelPlatform } from "./types";

const CANCELLATION_POLL_INTERVAL_MS = 50;

/**
 * Returns a platform whose calls reject only with PixelError or CancelledError. Native work cannot
 * be aborted, so a cancelled call rejects at once and its result is discarded when it arrives.
 */
export function guardPlatform(
  platform: PixelPlatform,
  checkCancellation: CheckCancellation,
): PixelPlatform {
  function waitForResult<Result>(call: Promise<Result>): Promise<Result> {
    let pollTimer: ReturnType<typeof setInterval>;
    return new Promise<Result>((resolve, reject) => {
      pollTimer = setInterval(
        () => checkCancellation().catch(reject),
        CANCELLATION_POLL_INTERVAL_MS,
      );
      call.catch(throwPixelError).then(resolve, reject);
    }).finally(() => clearInterval(pollTimer));
  }

  async function waitForImage(call: Promise<DecodedImage>): Promise<DecodedImage> {
    try {
      return await waitForResult(call);
    } catch (error) {
      call.then(disposeImage, () => undefined);
      throw error;
    }
  }

  return {
    decodeImage: (description) => waitForImage(platform.decodeImage(description)),
    decodeVideoFrame: (timeSec, sampleTimesSec) =>
      waitForImage(platform.decodeVideoFrame(timeSec, sampleTimesSec)),
    decodeEmbeddedImage: (imageData) => waitForImage(platform.decodeEmbeddedImage(imageData)),
    runModel: (modelName, inputs) => waitForResult(platform.runModel(modelName, inputs)),
  };
}

function disposeImage(image: DecodedImage): void {
  image.dispose();
}

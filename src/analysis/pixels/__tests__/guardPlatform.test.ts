import { createCancellationCheck } from "../../cancellation";
import { CancelledError } from "../../errors";
import { guardPlatform } from "../guardPlatform";
import { PixelError } from "../PixelError";

async function startCancelledDecoding() {
  let finishDecoding;
  const decodeImage = () => new Promise((resolve) => (finishDecoding = resolve));
  const controller = new AbortController();
  const platform = guardPlatform({ decodeImage }, createCancellationCheck(), controller.signal);
  const decoding = platform.decodeImage();
  await new Promise(setImmediate);
  controller.abort();
  return { decoding, finishDecoding };
}

test("converts a rejection with a string to PixelError", async () => {
  const runModel = () => Promise.reject("Session is released");
  const platform = guardPlatform({ runModel }, createCancellationCheck());

  await expect(platform.runModel("patterns", {})).rejects.toBeInstanceOf(PixelError);
});

test("notices a cancellation while the decoder is still running", async () => {
  const { decoding } = await startCancelledDecoding();

  await expect(decoding).rejects.toBeInstanceOf(CancelledError);
});

test("disposes an image that arrives after the cancellation", async () => {
  const image = { dispose: jest.fn() };
  const { decoding, finishDecoding } = await startCancelledDecoding();
  await Promise.allSettled([decoding]);

  finishDecoding(image);
  await new Promise(setImmediate);

  expect(image.dispose).toHaveBeenCalledTimes(1);
});

import { FormatError } from "../errors";

/** A decoder or a model failed. Deep Detection reports it, and the metadata result stands. */
export class PixelError extends Error {
  override readonly name = "PixelError";
}

/** Returns null if a decoder or a model fails. Programming errors and cancellation propagate. */
export async function tryPixelStep<Result>(
  runStep: () => Result | Promise<Result>,
): Promise<Result | null> {
  try {
    return await runStep();
  } catch (error) {
    if (!(error instanceof PixelError || error instanceof FormatError)) throw error;
    console.warn(`A pixel analysis step failed: ${error.message}`);
    return null;
  }
}

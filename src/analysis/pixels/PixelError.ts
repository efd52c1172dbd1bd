import { CancelledError, FormatError } from "../errors";

/** A decoder or a model failed. Deep Detection reports it, and the metadata result stands. */
export class PixelError extends Error {
  override readonly name = "PixelError";
}

/** Rethrows a platform's rejection. `cause` need not be an Error: ONNX Runtime uses strings. */
export function throwPixelError(cause: unknown): never {
  throw cause instanceof CancelledError ? cause : new PixelError(String(cause), { cause });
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

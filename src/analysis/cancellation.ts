import { CancelledError } from "./errors";

const MAX_BLOCKING_MS = 40;

/** Rejects with CancelledError after an abort. Await it between units of synchronous work. */
export type CheckCancellation = () => Promise<void>;

export function createCancellationCheck(signal?: AbortSignal): CheckCancellation {
  let lastYieldTime = Date.now();

  return async function checkCancellation() {
    if (!signal) return;
    if (Date.now() - lastYieldTime >= MAX_BLOCKING_MS) {
      // Touch events are macrotasks, so awaiting a resolved promise would not deliver Cancel.
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldTime = Date.now();
    }
    if (signal.aborted) throw new CancelledError("signal.aborted is true");
  };
}

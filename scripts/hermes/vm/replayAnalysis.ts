import "./installGlobals";

import { fromBase64 } from "@exodus/bytes/base64.js";
import { sha256, sha384, sha512 } from "@noble/hashes/sha2.js";

import { analyzeFile } from "../../../src/analysis/analyzeFile";
import type { HashSegment } from "../../../src/analysis/bytes/Hasher";
import { getCallKey, getRejectionCause, type Recording, type Replay } from "../Recording";
import { createReplayPlatform } from "./createReplayPlatform";

const HASH_FUNCTIONS = { "SHA-256": sha256, "SHA-384": sha384, "SHA-512": sha512 };

/** Runs inside the Hermes VM. Native calls return their recorded results. */
export async function replayAnalysis({ size, results, pixels }: Recording): Promise<Replay> {
  const bytesByKey = new Map(Object.entries(results).map(([key, text]) => [key, fromBase64(text)]));
  const pixelPlatform = pixels && createReplayPlatform(pixels);

  async function replayCall(operation: string, segments: HashSegment[]): Promise<Uint8Array> {
    const key = getCallKey(operation, segments);
    const bytes = bytesByKey.get(key);
    if (!bytes) throw new Error(`The call "${key}" did not occur under Node`);
    return bytes;
  }

  // The engine and the replayed pixel calls yield to the event loop only through setTimeout.
  const startTime = Date.now();
  const yieldTimes: number[] = [];
  const originalSetTimeout = setTimeout;
  Object.assign(globalThis, {
    setTimeout(callback: () => void) {
      yieldTimes.push(Date.now());
      originalSetTimeout(callback, 0);
    },
  });

  const outcome = await analyzeFile({
    source: { size, readRange: (offset, length) => replayCall("read", [{ offset, length }]) },
    hasher: {
      // A certificate that the engine under Node had already cached has no recorded digest.
      hashBytes: async (algorithm, bytes) =>
        bytesByKey.get(getCallKey(algorithm, [bytes])) ?? HASH_FUNCTIONS[algorithm](bytes),
      hashSegments: replayCall,
    },
    pixelPlatform,
    signal: {
      aborted: false,
      addEventListener() {},
      removeEventListener() {},
    } as unknown as AbortSignal,
  }).catch(getRejectionCause);

  const endTime = Date.now();
  Object.assign(globalThis, { setTimeout: originalSetTimeout });
  const intervals = [...yieldTimes, endTime].map(
    (time, index) => time - (yieldTimes[index - 1] ?? startTime),
  );
  return { outcome, durationMs: endTime - startTime, maxBlockingMs: Math.max(...intervals) };
}

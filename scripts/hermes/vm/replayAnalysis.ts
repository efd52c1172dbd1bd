import "./installGlobals";

import { fromBase64 } from "@exodus/bytes/base64.js";

import { analyzeFile } from "../../../src/analysis/analyzeFile";
import type { HashSegment } from "../../../src/analysis/bytes/Hasher";
import { getCallKey, getRejectionCause, type Recording, type Replay } from "../Recording";

/** Runs inside the Hermes VM. Native calls return their recorded results. */
export async function replayAnalysis(
  { size, results }: Recording,
  allRecordings: Recording[],
): Promise<Replay> {
  const bytesByKey = new Map(Object.entries(results).map(([key, text]) => [key, fromBase64(text)]));

  async function replayCall(operation: string, segments: HashSegment[]): Promise<Uint8Array> {
    const key = getCallKey(operation, segments);
    return bytesByKey.get(key) ?? findResult(allRecordings, key);
  }

  // The engine yields to the event loop only through setTimeout.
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
      hashBytes: (algorithm, bytes) => replayCall(algorithm, [bytes]),
      hashSegments: replayCall,
    },
    signal: { aborted: false } as AbortSignal,
  }).catch(getRejectionCause);

  const endTime = Date.now();
  Object.assign(globalThis, { setTimeout: originalSetTimeout });
  const intervals = [...yieldTimes, endTime].map(
    (time, index) => time - (yieldTimes[index - 1] ?? startTime),
  );
  return { outcome, durationMs: endTime - startTime, maxBlockingMs: Math.max(...intervals) };
}

/** Under Node, a certificate that several files share was hashed only for the first of them. */
function findResult(recordings: Recording[], key: string): Uint8Array {
  const result = recordings.find(({ results }) => key in results)?.results[key];
  if (result === undefined) throw new Error(`The call "${key}" did not occur under Node`);
  return fromBase64(result);
}

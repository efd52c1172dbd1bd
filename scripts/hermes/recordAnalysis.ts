import { createNodeHasher } from "../../dev/node/createNodeHasher";
import { analyzeFile } from "../../src/analysis/analyzeFile";
import type { ByteSource } from "../../src/analysis/bytes/ByteSource";
import { getCallKey, getRejectionCause, type Outcome, type Recording } from "./Recording";

/** Analyses `source` under Node and records each read and digest. */
export async function recordAnalysis(
  source: ByteSource,
): Promise<{ recording: Recording; outcome: Outcome }> {
  const recording: Recording = { size: source.size, results: {} };
  const hasher = createNodeHasher(source);

  async function recordCall(key: string, call: Promise<Uint8Array>): Promise<Uint8Array> {
    const bytes = await call;
    recording.results[key] = Buffer.from(bytes).toString("base64");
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
  }).catch(getRejectionCause);
  return { recording, outcome };
}

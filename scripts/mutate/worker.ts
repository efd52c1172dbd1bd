// A child process of index.ts. It answers each input index with a WorkerReply.
import { FileRejectedError } from "../../src/analysis/errors";
// Loaded here so that the time limit of the first signed input does not include it.
import "../../src/analysis/examineCredentials";
import { analyzeBytes } from "../../test/analyzeBytes";
import { createInputGenerator } from "./createInputGenerator";

const MAX_BUFFER_GROWTH_BYTES = 256 * 1024 * 1024;

export type WorkerReply = { outcome: string } | { fault: string };

const generateInput = await createInputGenerator(process.argv[2] ?? "");

async function analyzeInput(bytes: Uint8Array): Promise<WorkerReply> {
  try {
    return { outcome: (await analyzeBytes(bytes)).verdict };
  } catch (error) {
    if (error instanceof FileRejectedError) return { outcome: error.rejectionCause };
    return { fault: error instanceof Error ? String(error.stack) : String(error) };
  }
}

process.on("message", async (inputIndex: number) => {
  const bytes = generateInput(inputIndex);
  const initialBufferBytes = process.memoryUsage().arrayBuffers;
  const reply = await analyzeInput(bytes);
  const growthBytes = process.memoryUsage().arrayBuffers - initialBufferBytes;
  const isWithinLimit = growthBytes <= MAX_BUFFER_GROWTH_BYTES;
  process.send?.(isWithinLimit ? reply : { fault: `Buffers grew by ${growthBytes} bytes` });
});
process.send?.("ready");

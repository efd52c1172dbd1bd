// Analyses mutated copies of a corpus. A fault is an unexpected exception, a timeout or an
// exceeded memory limit.
import { type ChildProcess, fork } from "node:child_process";
import { once } from "node:events";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";

import { createInputGenerator } from "./createInputGenerator";
import type { WorkerReply } from "./worker";

const INPUT_TIMEOUT_MS = 10_000;
const MAX_HEAP_MEGABYTES = 256;

async function startWorker(directory: string): Promise<ChildProcess> {
  const worker = fork(join(import.meta.dirname, "worker.ts"), [directory], {
    execArgv: [...process.execArgv, `--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
  });
  await once(worker, "message");
  return worker;
}

/** A worker that exceeds its heap limit exits, so that also ends as a timeout. */
function requestAnalysis(worker: ChildProcess, inputIndex: number): Promise<WorkerReply> {
  return new Promise((resolve) => {
    const timeoutReply = { fault: `No reply within ${INPUT_TIMEOUT_MS} ms` };
    const timer = setTimeout(() => resolve(timeoutReply), INPUT_TIMEOUT_MS);
    worker.once("message", (reply: WorkerReply) => {
      clearTimeout(timer);
      resolve(reply);
    });
    worker.send(inputIndex);
  });
}

async function runInputs(directory: string, firstIndex: number, inputCount: number): Promise<void> {
  const counts: Record<string, number> = { fault: 0 };
  let worker = await startWorker(directory);
  for (let inputIndex = firstIndex; inputIndex < firstIndex + inputCount; inputIndex++) {
    const reply = await requestAnalysis(worker, inputIndex);
    const outcome = "fault" in reply ? "fault" : reply.outcome;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
    if ("fault" in reply) {
      console.log(`Input ${inputIndex}: ${reply.fault}`);
      process.exitCode = 1;
      worker.kill("SIGKILL");
      worker = await startWorker(directory);
    }
  }
  worker.kill("SIGKILL");
  console.log(`${inputCount} inputs:`, counts);
}

const { values: options, positionals } = parseArgs({
  options: {
    first: { type: "string", default: "0" },
    count: { type: "string", default: "100000" },
    output: { type: "string" },
  },
  allowPositionals: true,
});
const [directory] = positionals;
if (!directory) {
  console.error("Usage: npm run mutate -- DIRECTORY [--first INDEX] [--count N | --output FILE]");
  console.error("--output writes the input at INDEX to FILE instead of analysing it.");
  process.exit(2);
}

if (options.output) {
  const generateInput = await createInputGenerator(directory);
  writeFileSync(options.output, generateInput(Number(options.first)));
} else {
  await runInputs(directory, Number(options.first), Number(options.count));
}

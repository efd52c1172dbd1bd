import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";

import { withTemporaryDirectory } from "../withTemporaryDirectory";
import { bundleEngine } from "./bundleEngine";
import type { Recording, Replay } from "./Recording";

const BINARY_PATHS: Record<string, string | undefined> = {
  "darwin-arm64": "osx-bin/hermes",
  "darwin-x64": "osx-bin/hermes",
  "linux-x64": "linux64-bin/hermes",
  "win32-x64": "win64-bin/hermes.exe",
};

export interface FileReplays {
  /** In a new instance of the engine, as the first check after launch. */
  first: Replay;
  /** Again in that instance, with its modules loaded and its caches filled. */
  repeated: Replay;
}

/** Returns null, and says so, if hermes-engine-cli has no binary for this machine. */
export function findHermesBinary(): string | null {
  const machine = `${process.platform}-${process.arch}`;
  const binaryPath = BINARY_PATHS[machine];
  if (binaryPath) return createRequire(import.meta.url).resolve(`hermes-engine-cli/${binaryPath}`);
  console.log(`Skipped: hermes-engine-cli has no binary for ${machine}`);
  return null;
}

export async function replayOnHermes(
  hermesPath: string,
  recordings: Recording[],
): Promise<FileReplays[]> {
  const program = `
    function createEngine() {
      // A library would take the previous instance's polyfills for native functions.
      globalThis.atob = globalThis.TextDecoder = globalThis.TextEncoder = undefined;
      ${await bundleEngine()}
      return engine;
    }
    async function replayAll(recordings) {
      var replays = [];
      for (var recording of recordings) {
        var replayAnalysis = createEngine().replayAnalysis;
        var first = await replayAnalysis(recording);
        replays.push({ first, repeated: await replayAnalysis(recording) });
      }
      return replays;
    }
    replayAll(${JSON.stringify(recordings)}).then(
      (replays) => print(JSON.stringify({ replays })),
      (error) => print(JSON.stringify({ errorStack: error.stack })),
    );`;

  return withTemporaryDirectory(async (directory) => {
    const programPath = join(directory, "replay.js");
    writeFileSync(programPath, program);
    const output = execFileSync(hermesPath, ["-w", "-O", programPath], {
      encoding: "utf8",
      maxBuffer: Infinity,
    });
    const { replays, errorStack } = JSON.parse(output);
    if (!replays) throw new Error(`The engine threw on Hermes: ${errorStack}`);
    return replays;
  });
}

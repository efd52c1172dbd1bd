import { execFileSync } from "node:child_process";
import { join } from "node:path";

export const PROJECT_DIRECTORY = join(import.meta.dirname, "..");

/** Runs an installed Expo tool offline for the production variant. Returns its standard output. */
export function runExpoCommand(command: string[], workingDirectory = PROJECT_DIRECTORY): string {
  return execFileSync("npx", ["--no", "--", ...command], {
    cwd: workingDirectory,
    env: { ...process.env, APP_VARIANT: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
  });
}

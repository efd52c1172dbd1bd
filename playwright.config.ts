import { existsSync } from "node:fs";
import path from "node:path";

import { defineConfig } from "@playwright/test";

const PORT = process.env.E2E_PORT ?? "8081";
const BASE_URL = `http://localhost:${PORT}`;
const MINUTE_MS = 60_000;

function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const executablePath =
    process.env.CHROMIUM_PATH ??
    directories.map((directory) => path.join(directory, "chromium")).find(existsSync);
  if (!executablePath) throw new Error("chromium is not on PATH, and CHROMIUM_PATH is not set");
  return executablePath;
}

export default defineConfig({
  timeout: 6 * MINUTE_MS,
  expect: { timeout: MINUTE_MS },
  fullyParallel: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  globalSetup: "./e2e/support/buildBundle.ts",
  use: {
    baseURL: BASE_URL,
    actionTimeout: MINUTE_MS,
    locale: "en-GB",
    permissions: ["clipboard-read", "clipboard-write"],
    viewport: { width: 390, height: 844 },
    launchOptions: {
      executablePath: findChromium(),
      // Skia needs WebGL, which a machine without a GPU renders in software.
      args: ["--enable-unsafe-swiftshader", "--disable-gpu-compositing"],
    },
  },
  projects: [
    { name: "acceptance", testDir: "e2e/acceptance" },
    { name: "screenshots", testDir: "e2e/screenshots", use: { deviceScaleFactor: 2 } },
    { name: "timing", testDir: "e2e/timing", workers: 1 },
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    url: BASE_URL,
    timeout: 3 * MINUTE_MS,
    reuseExistingServer: !process.env.CI,
    env: { BROWSER: "none", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
  },
});

import { defineConfig } from "@playwright/test";

import findChromium from "./dev/findChromium.cjs";

const PORT = process.env.E2E_PORT ?? "8081";
const BASE_URL = `http://localhost:${PORT}`;
const MINUTE_MS = 60_000;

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

import { expect } from "@playwright/test";

import { SAMPLES } from "../support/files";
import { test } from "../support/test";

test.beforeEach(({ app }) => app.fillHistory([SAMPLES.cameraPhoto]));

test("a completed check uses one free check", async ({ app }) => {
  await expect(app.findText("1 of 2 free checks left")).toBeVisible();
});

test("Photos opens the Paywall when no checks are left", async ({ app }) => {
  await app.fillHistory([SAMPLES.aiImage]);

  await app.press("source.photos");

  await expect(app.findControl("common.premiumName", "heading")).toBeVisible();
});

test("the development panel resets the free checks", async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await app.findText("Reset free checks").click();

  await expect(app.findText("2 of 2 free checks left")).toBeVisible();
});

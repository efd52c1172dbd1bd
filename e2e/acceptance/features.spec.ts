import { expect } from "@playwright/test";
import sharp from "sharp";

import { buildJpeg } from "../../test/builders/buildJpeg";
import { buildMarkedImage, buildVideo, SAMPLES } from "../support/files";
import { test } from "../support/test";

// With mainFlows.spec.ts these use every feature, and the `app` fixture records each request.

test("a result is still there after a restart", async ({ app }) => {
  await app.checkFile(SAMPLES.aiImage);

  await app.open();
  await app.findCheckRow("sunset-ridge.png").click();

  await expect(app.findControl("verdict.ai_generated", "heading")).toBeVisible();
});

test("a pasted picture is not suspected for its lost camera data", async ({ app }) => {
  await app.pasteImage(await sharp(SAMPLES.cameraPhoto).png().toBuffer());

  await expect(app.findControl("verdict.no_traces", "heading")).toBeVisible();
  await expect(app.findText(app.t("headline.copy"))).toBeVisible();
});

test("an audio result plays its clip", async ({ app }) => {
  await app.checkFile(SAMPLES.aiAudio);

  await app.press("audio.play");

  await expect(app.findText(/^0:0[1-9] \//)).toBeVisible();
});

test("a PDF result names the page of its AI image", async ({ app }) => {
  await app.checkFile(SAMPLES.aiDocument);

  await expect(app.findText(/picture on page 2 was made with/)).toBeVisible();
});

test("Deep Detection finds a visible mark in a video's frames", async ({ app }) => {
  await app.grantPremium();

  await app.checkFile(buildVideo((await buildMarkedImage()).bytes));

  await expect(app.findControl("verdict.likely_ai", "heading")).toBeVisible();
});

test("a remote manifest is reported and not fetched", async ({ app, baseURL, context }) => {
  const manifestUrl = `${baseURL}/manifest.c2pa`;
  const requestedUrls = [];
  context.on("request", (request) => requestedUrls.push(request.url()));
  const bytes = buildJpeg({ xmp: { "dcterms:provenance": manifestUrl } });

  await app.checkFile({ name: "cloud.jpg", bytes });

  await expect(app.findText("Stored online, not checked")).toBeVisible();
  expect(requestedUrls).not.toContain(manifestUrl);
});

test("each page of Settings opens", async ({ app }) => {
  await app.openTab("settings");

  for (const titleKey of ["about.title", "privacy.title", "terms.title", "settings.licenses"]) {
    await app.press(titleKey);
    await expect(app.findControl(titleKey, "heading")).toBeVisible();
    await app.press("common.back");
  }
});

test("the development panel resets the free checks", async ({ app, page }) => {
  await app.fillHistory([SAMPLES.aiImage]);
  await page.setViewportSize({ width: 1280, height: 900 });

  await app.findText("Reset free checks").click();

  await expect(app.findText("2 of 2 free checks left")).toBeVisible();
});

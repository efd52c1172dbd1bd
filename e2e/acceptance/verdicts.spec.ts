import { expect } from "@playwright/test";
import sharp from "sharp";

import { buildJpeg } from "../../test/builders/buildJpeg";
import { buildMp3 } from "../../test/builders/buildMp3";
import { SAMPLES } from "../support/files";
import { test } from "../support/test";

test("a camera photo gives No traces with the caveat", async ({ app }) => {
  await app.checkFile(SAMPLES.cameraPhoto, "source.photos");

  await expect(app.findControl("verdict.no_traces", "heading")).toBeVisible();
  await expect(app.findMessage("caveat.noTraces")).toBeVisible();
});

test("Content Credentials that declare AI give strong proof", async ({ app, page }) => {
  await app.checkFile(SAMPLES.aiImage);

  await expect(app.findControl("verdict.ai_generated", "heading")).toBeVisible();
  await expect(page.getByRole("listitem").first()).toContainText(/Signed.*Strong.*Proof/);
});

test("an MP3 that credits an AI tool is AI-generated", async ({ app, page }) => {
  const bytes = buildMp3({ frames: { COMM: "Made with Suno" } });

  await app.checkFile({ name: "song.mp3", bytes });

  await expect(app.findControl("verdict.ai_generated", "heading")).toBeVisible();
  await expect(page.getByRole("listitem")).toContainText("Made with Suno");
});

test("a pasted picture is not suspected for its lost camera data", async ({ app }) => {
  await app.pasteImage(await sharp(SAMPLES.cameraPhoto).png().toBuffer());

  await expect(app.findControl("verdict.no_traces", "heading")).toBeVisible();
  await expect(app.findMessage("headline.copy")).toBeVisible();
});

test("a PDF result names the page of its AI image", async ({ app }) => {
  await app.checkFile(SAMPLES.aiDocument);

  await expect(app.findText(/picture on page 2 was made with/)).toBeVisible();
});

for (const verdict of ["ai_generated", "likely_ai", "no_traces"]) {
  test(`the engine gives the example labelled ${verdict} that verdict`, async ({ app }) => {
    await app.openExample(verdict);

    await expect(app.findControl(`verdict.${verdict}`, "heading")).toBeVisible();
  });
}

test.describe("a remote manifest", () => {
  const MANIFEST_PATH = "/manifest.c2pa";

  test.beforeEach(async ({ app, baseURL }) => {
    const bytes = buildJpeg({ xmp: { "dcterms:provenance": baseURL + MANIFEST_PATH } });
    await app.checkFile({ name: "cloud.jpg", bytes });
  });

  test("is reported as not checked", async ({ app }) => {
    await expect(app.findText("Stored online, not checked")).toBeVisible();
  });

  test("is not fetched", ({ baseURL, requestedUrls }) => {
    expect(requestedUrls).not.toContain(baseURL + MANIFEST_PATH);
  });
});

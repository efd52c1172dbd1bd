import { expect } from "@playwright/test";
import sharp from "sharp";

import { buildMp3 } from "../../test/builders/buildMp3";
import { buildUpsampledJpeg } from "../../test/builders/buildUpsampledJpeg";
import { SAMPLES, writeLongRecording } from "../support/files";
import { test } from "../support/test";

const WATERMARK_COLOR = [255, 201, 60];

async function readBottomLeftColor(png) {
  const { height } = await sharp(png).metadata();
  const pixel = sharp(png).extract({ left: 20, top: height - 20, width: 1, height: 1 });
  return [...(await pixel.removeAlpha().raw().toBuffer())];
}

async function expectNoCheckSaved(app) {
  await expect(app.findText("2 of 2 free checks left")).toBeVisible();
  await app.openTab("history");
  await expect(app.findText(app.t("history.empty"))).toBeVisible();
}

test("a camera photo gives No traces and uses one check", async ({ app }) => {
  await app.checkFile(SAMPLES.cameraPhoto, "source.photos");

  await expect(app.findControl("verdict.no_traces", "heading")).toBeVisible();
  await expect(app.findText(app.t("caveat.noTraces"))).toBeVisible();
  await app.press("result.checkAnother");
  await expect(app.findText("1 of 2 free checks left")).toBeVisible();
});

test("Content Credentials that declare AI give strong proof", async ({ app, page }) => {
  await app.fillHistory([SAMPLES.cameraPhoto]);

  await app.checkFile(SAMPLES.aiImage);

  await expect(app.findControl("verdict.ai_generated", "heading")).toBeVisible();
  await expect(page.getByRole("listitem").first()).toContainText(/Signed.*Strong.*Proof/);
});

test("Photos opens the Paywall when no checks are left", async ({ app }) => {
  await app.fillHistory([SAMPLES.cameraPhoto, SAMPLES.aiImage]);

  await app.press("source.photos");

  await expect(app.findControl("common.premiumName", "heading")).toBeVisible();
});

test("Cancel uses no check and saves nothing", async ({ app }, testInfo) => {
  await app.pickFile(writeLongRecording(testInfo.outputPath("interview.wav"), 500));

  await app.press("common.cancel");

  await expectNoCheckSaved(app);
});

test("Deep Detection works offline and gives only indications", async ({ app, page }) => {
  await app.checkFile({ name: "stripped.jpg", bytes: await buildUpsampledJpeg() });
  await app.grantPremium();
  await page.waitForLoadState("networkidle");
  await page.context().setOffline(true);

  await app.press("deep.run");

  const pixelRow = page.getByRole("listitem").filter({ hasText: "Repeating grid" });
  await expect(pixelRow).toContainText("Indication");
  await expect(page.getByRole("heading", { name: /^(Suspicious|Likely AI)$/ })).toBeVisible();
});

test("an MP3 that credits an AI tool is AI-generated", async ({ app, page }) => {
  const bytes = buildMp3({ frames: { COMM: "Made with Suno" } });

  await app.checkFile({ name: "song.mp3", bytes });

  await expect(app.findControl("verdict.ai_generated", "heading")).toBeVisible();
  await expect(page.getByRole("listitem")).toContainText("Made with Suno");
});

for (const [description, bytes] of [
  ["an empty file", new Uint8Array()],
  ["a renamed text file", "Shopping list"],
]) {
  test(`${description} uses no check and saves nothing`, async ({ app }) => {
    await app.pickFile({ name: "photo.jpg", bytes });

    await expect(app.findText("This file can't be read")).toBeVisible();
    await app.press("common.close");
    await expectNoCheckSaved(app);
  });
}

test("the same file again offers its previous result", async ({ app }) => {
  await app.fillHistory([SAMPLES.aiImage]);

  await app.pickFile(SAMPLES.aiImage);
  await app.findText("Open previous result").click();

  await expect(app.findControl("verdict.ai_generated", "heading")).toBeVisible();
});

test("only a free user's card has the watermark band", async ({ app }) => {
  await app.checkFile(SAMPLES.aiImage);
  await app.press("result.shareCard");

  const freeCard = await app.readSharedFile("share.share");
  await app.grantPremium();
  await expect(app.findText("Checked with Traceglass")).toHaveCount(0);
  const premiumCard = await app.readSharedFile("share.share");

  expect(await sharp(freeCard).metadata()).toMatchObject({ width: 1080 });
  expect(await readBottomLeftColor(freeCard)).toEqual(WATERMARK_COLOR);
  expect(await readBottomLeftColor(premiumCard)).not.toEqual(WATERMARK_COLOR);
});

test("a swipe deletes one check and its thumbnail", async ({ app, page }) => {
  await app.grantPremium();
  await app.press("deep.name", "switch");
  await app.fillHistory([SAMPLES.cameraPhoto, SAMPLES.aiImage, SAMPLES.strippedImage]);
  await app.openTab("history");

  await app.swipeRow("sunset-ridge.png");
  await app.press("history.delete");

  await expect(app.findCheckRow("sunset-ridge.png")).toHaveCount(0);
  await app.open("/history");
  await expect(page.getByRole("button", { name: /\.(jpg|png),/ })).toHaveCount(2);
  const paths = await app.runInApp(({ services }) => services.thumbnails.listThumbnailPaths());
  expect(paths).toHaveLength(2);
});

test("Dark and Spanish apply to every screen and to old checks", async ({ app, page }) => {
  await app.fillHistory([SAMPLES.aiImage]);
  await app.openTab("settings");

  await app.press("settings.themeOption.dark", "radio");
  await app.press("settings.language");
  await page.getByRole("radio", { name: "Español" }).click();
  await page.getByRole("tab", { name: "Inicio" }).click();
  await app.findCheckRow("sunset-ridge.png").click();

  await expect(page.getByRole("heading", { name: "Generado por IA" })).toBeVisible();
  await expect(app.findText("Resultado")).toHaveCSS("color", "rgb(245, 245, 245)");
});

test("Lifetime is active after a relaunch without the store", async ({ app, page }) => {
  await app.findText("2 of 2 free checks left").click();
  await page.getByRole("radio", { name: "Lifetime" }).click();
  await app.findText("Buy Lifetime for $39.99").click();
  await expect(app.findControl("common.premium")).toBeVisible();

  await app.setFakeStore({ mode: "offline" });
  await app.open();

  await expect(app.findControl("common.premium")).toBeVisible();
});

import { writeFileSync } from "node:fs";

import { expect } from "@playwright/test";
import sharp from "sharp";

import { SAMPLES, writeLongRecording } from "../support/files";
import { buildTaggedPhoto, findTagsLink } from "../support/reportFiles";
import { test } from "../support/test";

// A benchmark: it prints durations and sets no limit on them.

const PHOTO_SIZES = { "0.3-megapixel JPEG": [640, 480], "48-megapixel JPEG": [8000, 6000] };
const XMP_HISTORY_LENGTH = 500;
const RUN_COUNT = 5;

/** Returns the time from the last input event of `action` until the element `selector` is ready. */
async function measureScreen(page, selector, action) {
  await page.evaluate(() => {
    for (const type of ["click", "change", "input"]) {
      addEventListener(type, () => (globalThis.lastInputTime = performance.now()), true);
    }
  });
  const pendingDuration = page.waitForFunction((query) => {
    const element = document.querySelector(query);
    const isReady = element instanceof HTMLImageElement ? element.complete : element !== null;
    return isReady && performance.now() - globalThis.lastInputTime;
  }, selector);
  await action();
  return (await pendingDuration).jsonValue();
}

function measureControl(app, labelKey, action, values) {
  return measureScreen(app.page, `[aria-label="${app.t(labelKey, values)}"]`, action);
}

/** Returns the time from the press until the app hands a file to the sharing service. */
async function measureSharing(app, labelKey) {
  const pendingDuration = app.runInApp(
    ({ services: { sharing } }) =>
      new Promise((resolve) => {
        sharing.shareImage = async () => resolve(performance.now() - globalThis.lastInputTime);
        sharing.shareFile = sharing.shareImage;
      }),
  );
  await app.press(labelKey);
  return pendingDuration;
}

/** Visits each screen behind Result once, and returns the durations by name. */
async function measureResultScreens(app) {
  const durations = {};
  const viewerImage = `[aria-label="${app.t("viewer.zoom")}"] img`;
  durations["Open the viewer"] = await measureScreen(app.page, viewerImage, () =>
    app.press("result.viewPicture"),
  );
  await app.press("common.close");

  durations["Open the card"] = await measureControl(app, "share.share", () =>
    app.press("result.shareCard"),
  );
  durations["Render the 4:5 card"] = await measureSharing(app, "share.share");
  await app.press("share.format.story", "radio");
  durations["Render the 9:16 card"] = await measureSharing(app, "share.share");
  await app.press("common.close");

  durations["Open the report"] = await measureControl(app, "report.exportPdf", () =>
    app.press("result.seeFullReport"),
  );
  durations["Export the PDF"] = await measureSharing(app, "report.exportPdf");
  durations["Open All tags"] = await measureControl(
    app,
    "report.copyValue",
    () => findTagsLink(app).click(),
    { field: "Make" },
  );
  durations["Search All tags"] = await measureControl(
    app,
    "report.copyValue",
    () => app.page.getByRole("searchbox").fill("gps"),
    { field: "GPSLatitude" },
  );
  await app.press("common.back");
  await app.press("common.back");
  return durations;
}

async function writeNoisyPhoto(path, [width, height]) {
  const noise = { type: "gaussian", mean: 128, sigma: 12 };
  const jpeg = await sharp({ create: { width, height, channels: 3, noise } })
    .jpeg()
    .toBuffer();
  writeFileSync(path, await buildTaggedPhoto(jpeg, XMP_HISTORY_LENGTH));
  return path;
}

async function printCheckDuration(app, name, file) {
  const duration = await measureControl(app, "result.checkAnother", () => app.pickFile(file));
  console.log(`Pick to Result, ${name}: ${Math.round(duration)} ms`);
}

test("launch", async ({ app, page }) => {
  await expect(app.findControl("source.photos")).toBeVisible();
  console.log(`Launch to Home: ${Math.round(await page.evaluate(() => performance.now()))} ms`);
});

test("signed PNG", ({ app }, { title }) => printCheckDuration(app, title, SAMPLES.aiImage));

test("500 MB WAV", ({ app }, testInfo) =>
  printCheckDuration(app, testInfo.title, writeLongRecording(testInfo.outputPath("a.wav"), 500)));

for (const [name, size] of Object.entries(PHOTO_SIZES)) {
  test(name, async ({ app }, testInfo) => {
    await printCheckDuration(app, name, await writeNoisyPhoto(testInfo.outputPath("a.jpg"), size));
    await app.grantPremium();

    const runs = [];
    for (let index = 0; index < RUN_COUNT; index++) runs.push(await measureResultScreens(app));

    for (const [step, firstDuration] of Object.entries(runs[0])) {
      const median = runs.map((run) => run[step]).sort((a, b) => a - b)[Math.floor(RUN_COUNT / 2)];
      console.log(
        `${step}, ${name}: ${Math.round(median)} ms (first run ${Math.round(firstDuration)} ms)`,
      );
    }
  });
}

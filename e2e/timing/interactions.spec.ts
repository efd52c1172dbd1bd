import { expect } from "@playwright/test";
import sharp from "sharp";

import { SAMPLES, writeLongRecording } from "../support/files";
import { test } from "../support/test";

// A benchmark: it prints durations and sets no limit on them.

/** Prints the time from the last click or file selection of `action` until `label` is on screen. */
async function printDuration(page, name, label, action) {
  await page.evaluate(() => {
    for (const type of ["click", "change"]) {
      addEventListener(type, () => (globalThis.lastInputTime = performance.now()), true);
    }
  });
  const pendingDuration = page.waitForFunction(
    (selector) => document.querySelector(selector) && performance.now() - globalThis.lastInputTime,
    `[aria-label="${label}"]`,
  );
  await action();
  console.log(`${name}: ${Math.round(await (await pendingDuration).jsonValue())} ms`);
}

async function writeNoisyPhoto(path, width, height) {
  const noise = { type: "gaussian", mean: 128, sigma: 12 };
  await sharp({ create: { width, height, channels: 3, noise } }).toFile(path);
  return path;
}

const INPUTS = {
  "signed 64 KB PNG": () => SAMPLES.aiImage,
  "12-megapixel JPEG": (testInfo) => writeNoisyPhoto(testInfo.outputPath("a.jpg"), 4000, 3000),
  "500 MB WAV": (testInfo) => writeLongRecording(testInfo.outputPath("a.wav"), 500),
};

test("launch", async ({ app, page }) => {
  await expect(app.findControl("source.photos")).toBeVisible();
  console.log(`Launch to Home: ${Math.round(await page.evaluate(() => performance.now()))} ms`);
});

for (const [name, createFile] of Object.entries(INPUTS)) {
  test(name, async ({ app, page }, testInfo) => {
    const file = await createFile(testInfo);
    await printDuration(page, `Pick to Result, ${name}`, "Check another", () => app.pickFile(file));

    await app.grantPremium();
    await printDuration(page, `Open the report, ${name}`, "Share the report", () =>
      app.press("result.seeFullReport"),
    );

    await app.press("common.back");
    await printDuration(page, `Open the card, ${name}`, "Share", () =>
      app.press("result.shareCard"),
    );

    const startTime = performance.now();
    const card = await app.readSharedFile("share.share");
    console.log(`Render the card, ${name}: ${Math.round(performance.now() - startTime)} ms`);
    expect(card.length).toBeGreaterThan(0);
  });
}

import { expect } from "@playwright/test";
import sharp from "sharp";

import { SAMPLES } from "../support/files";
import { openResult, RESULT_CASES } from "../support/resultCases";
import { test } from "../support/test";

/** The tallest layouts, and the key of the first next step where no evidence row comes first. */
const FIRST_ROWS = {
  proof: null,
  mark: null,
  "mark-mirrored": null,
  "mark-in-video": null,
  "no-traces": "deep.run",
  "chat-copy": "steps.askOriginal.title",
  "voice-note": "steps.askOriginal.title",
  "credentials-changed": "steps.askOriginal.title",
  "credentials-location-removed": "steps.askOriginal.title",
};

for (const [name, stepKey] of Object.entries(FIRST_ROWS)) {
  test(`${name}: everything from the verdict to the first row shows without scrolling`, async ({
    app,
    page,
  }) => {
    await openResult(app, RESULT_CASES[name]);

    const verdict = page.getByRole("heading", {
      name: /^(No traces|Suspicious|Likely AI|AI-generated)$/,
    });
    const firstRow = stepKey ? app.findControl(stepKey) : page.getByRole("listitem").first();
    await expect(verdict).toBeInViewport({ ratio: 1 });
    await expect(firstRow).toBeInViewport({ ratio: 1 });
  });
}

test("the verdict chip does not cover a mark in the bottom left corner", async ({ app, page }) => {
  await openResult(app, RESULT_CASES["mark-mirrored"]);

  const outline = await page.getByTestId("mark-outline").boundingBox();
  const chip = await page.getByTestId("verdict-chip").boundingBox();

  expect(chip.y).toBeGreaterThanOrEqual(outline.y + outline.height);
});

test("an audio result plays its clip", async ({ app }) => {
  await app.checkFile(SAMPLES.aiAudio);

  await app.press("audio.play");

  await expect(app.findText(/^0:0[1-9] \//)).toBeVisible();
});

test("playback stops when another screen opens", async ({ app }) => {
  await app.checkFile(SAMPLES.aiAudio);
  await app.press("audio.play");
  await expect(app.findControl("audio.pause")).toBeVisible();

  await app.press("about.title");
  await app.press("common.back");

  await expect(app.findControl("audio.play")).toBeVisible();
  const [position, duration] = (await app.page.getByText(/^0:\d\d \/ /).innerText()).split(" / ");
  expect(position).not.toBe(duration);
});

test.describe("Look for the source", () => {
  test("shares a photo without its metadata", async ({ app }) => {
    await app.checkFile(SAMPLES.cameraPhoto);

    const metadata = await sharp(await app.readSharedFile("steps.findSource.title")).metadata();

    expect(metadata.format).toBe("jpeg");
    expect(metadata.exif).toBeUndefined();
  });

  test("shares only the picture inside a free user's screenshot", async ({ app }) => {
    await openResult(app, { ...RESULT_CASES.screenshot, isFree: true });

    const { width, height } = await sharp(
      await app.readSharedFile("steps.findSource.title"),
    ).metadata();

    expect(width / height).toBeCloseTo(1, 1);
  });

  test("keeps the white content of a transparent PNG visible", async ({ app }) => {
    await openResult(app, RESULT_CASES.transparent);

    const {
      channels: [red],
    } = await sharp(await app.readSharedFile("steps.findSource.title")).stats();

    expect(red.max - red.min).toBeGreaterThan(100);
  });
});

import { expect } from "@playwright/test";

import { SAMPLES, writeLongRecording } from "../support/files";
import { test } from "../support/test";

const RENAMED_TEXT_FILE = { name: "photo.jpg", bytes: "Shopping list" };

async function cancelCheck(app, testInfo) {
  await app.pickFile(writeLongRecording(testInfo.outputPath("interview.wav"), 500));
  await app.press("common.cancel");
}

async function dismissUnreadableFile(app) {
  await app.pickFile(RENAMED_TEXT_FILE);
  await app.press("common.close");
}

for (const [description, file] of Object.entries({
  "an empty file": { name: "photo.jpg", bytes: new Uint8Array() },
  "a renamed text file": RENAMED_TEXT_FILE,
})) {
  test(`${description} is reported as unreadable`, async ({ app }) => {
    await app.pickFile(file);

    await expect(app.findText("This file can't be read")).toBeVisible();
  });
}

for (const [description, startAndEndCheck] of Object.entries({
  "a cancelled check": cancelCheck,
  "an unreadable file": dismissUnreadableFile,
})) {
  test.describe(description, () => {
    test.beforeEach(({ app }, testInfo) => startAndEndCheck(app, testInfo));

    test("uses no free check", async ({ app }) => {
      await expect(app.findText("2 of 2 free checks left")).toBeVisible();
    });

    test("adds nothing to History", async ({ app }) => {
      await app.openTab("history");

      await expect(app.findMessage("history.empty")).toBeVisible();
    });
  });
}

test("the same file again offers its previous result", async ({ app }) => {
  await app.fillHistory([SAMPLES.aiImage]);

  await app.pickFile(SAMPLES.aiImage);
  await app.press("prompt.duplicate.open");

  await expect(app.findControl("verdict.ai_generated", "heading")).toBeVisible();
});

import { expect } from "@playwright/test";

import { SAMPLES } from "../support/files";
import { NOTE_TEXT } from "../support/history";
import { describeVariants, test } from "./describeVariants";

describeVariants(() => {
  test.beforeEach(async ({ app }) => {
    await app.grantPremiumWithoutDeepDetection();
    await app.checkFile(SAMPLES.aiImage);
    await app.press("note.add");
  });

  test("note: empty", async ({ capture, page }) => {
    await expect(page.getByRole("textbox")).toBeEmpty();
    await capture("note-empty", "note.storage");
  });

  test("note: with text", async ({ capture, page }) => {
    await page.getByRole("textbox").fill(NOTE_TEXT);

    await expect(page.getByRole("textbox")).toHaveValue(NOTE_TEXT);
    await capture("note", "note.storage");
  });

  test("note: closed with unsaved text", async ({ app, capture, page }) => {
    await page.getByRole("textbox").fill(NOTE_TEXT);

    await app.press("common.close");

    await capture("note-discard", "note.discardTitle");
  });
});

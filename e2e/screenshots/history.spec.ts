import { expect } from "@playwright/test";

import { SAMPLES } from "../support/files";
import { findCheckbox, seedHistory } from "../support/history";
import { describeVariants, test } from "./describeVariants";

describeVariants(() => {
  test("history and notes", async ({ app, capture, page }) => {
    await app.openTab("history");
    await capture("history-empty", "history.empty");
    await app.openTab("home");
    await app.grantPremium();
    await app.press("deep.name", "switch");
    const { aiDocument, cameraPhoto, likelyAiImage, aiAudio, aiImage } = SAMPLES;
    await app.fillHistory([aiDocument, cameraPhoto, likelyAiImage, aiAudio]);

    await app.checkFile(aiImage);
    await app.press("note.add");
    await capture("note-empty", "note.storage");
    await page.getByRole("textbox").fill("Posted as “this morning” in the town group");
    await capture("note", "note.storage");
    await app.press("common.close");
    await capture("note-discard", "note.discardTitle");
    await app.press("note.keepEditing");
    await app.press("note.save");
    await app.press("result.checkAnother");

    await app.openTab("history");
    await capture("history", "time.today");
    await app.swipeRow("evening-chimes.wav");
    await expect(app.findControl("history.delete")).toBeVisible();
    await capture("history-swipe", "time.today");
    await findCheckbox(app, app.t("verdict.suspicious")).click();
    await capture("history-filter-no-match", "history.showAll");
    await app.press("history.showAll");
    await page.getByRole("searchbox").fill("morning");
    await expect(app.findCheckRow("evening-chimes.wav")).toBeHidden();
    await capture("history-search", "time.today");
    await page.getByRole("searchbox").fill("zebra");
    await capture("history-search-no-match", "history.noSearchMatchBody");
    await app.press("common.clearSearch");

    await app.press("history.select");
    await findCheckbox(app, "sunset-ridge.png").click();
    await findCheckbox(app, "evening-chimes.wav").click();
    await capture("history-selection", "history.export");
    await app.press("history.delete");
    await capture("history-delete-selection", "history.deleteBody");
    await app.findText(app.t("history.deleteConfirm", { count: 2 })).click();
    await app.press("history.clearAll");
    await capture("history-clear-all", "history.clearTitle");
  });

  test("history that does not load", async ({ app, capture, page }) => {
    await seedHistory(app, 1);
    await app.stubMethod("repository.listChecks", "pending");
    await app.openTab("history");
    await expect(page.getByRole("progressbar")).toBeVisible();
    await capture("history-loading", "history.clearAll");
    await app.stubMethod("repository.listChecks", "rejected");
    await findCheckbox(app, app.t("verdict.ai_generated")).click();
    await capture("history-load-failed", "history.loadFailedTitle");
  });
});

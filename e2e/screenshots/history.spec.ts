import { expect } from "@playwright/test";

import { SAMPLES } from "../support/files";
import { findCheckbox, NOTE_TEXT, seedHistory } from "../support/history";
import { describeVariants, test } from "./describeVariants";

/** Opens History with five checks, the newest of which has a note. */
async function openFilledHistory(app) {
  const { aiDocument, cameraPhoto, likelyAiImage, aiAudio, aiImage } = SAMPLES;
  await app.grantPremiumWithoutDeepDetection();
  await app.fillHistory([aiDocument, cameraPhoto, likelyAiImage, aiAudio, aiImage]);
  await app.runInApp(({ history }, text) => {
    const { recentChecks, saveNote } = history.getState();
    return saveNote(recentChecks[0].id, text);
  }, NOTE_TEXT);
  await app.openTab("history");
}

async function selectTwoChecks(app) {
  await app.press("history.select");
  await findCheckbox(app, "sunset-ridge.png").click();
  await findCheckbox(app, "evening-chimes.wav").click();
}

describeVariants(() => {
  test("history: empty", async ({ app, capture }) => {
    await app.openTab("history");

    await capture("history-empty", "history.empty");
  });

  test.describe("history with five checks", () => {
    test.beforeEach(({ app }) => openFilledHistory(app));

    test("list", async ({ app, capture }) => {
      await expect(app.findCheckRow("sunset-ridge.png")).toContainText(NOTE_TEXT);
      await capture("history", "time.today");
    });

    test("swiped row", async ({ app, capture }) => {
      await app.swipeRow("evening-chimes.wav");

      await capture("history-swipe", app.findControl("history.delete"));
    });

    test("search", async ({ app, capture, page }) => {
      await page.getByRole("searchbox").fill("morning");

      await expect(app.findCheckRow("evening-chimes.wav")).toBeHidden();
      await capture("history-search", app.findCheckRow("sunset-ridge.png"));
    });

    test("selection", async ({ app, capture }) => {
      await selectTwoChecks(app);

      await capture("history-selection", app.findMessage("history.selectedCount", { count: 2 }));
    });

    test("deletion of the selection", async ({ app, capture }) => {
      await selectTwoChecks(app);

      await app.press("history.delete");

      await capture("history-delete-selection", "history.deleteBody");
    });

    test("Clear all", async ({ app, capture }) => {
      await app.press("history.clearAll");

      await capture("history-clear-all", "history.clearTitle");
    });
  });

  test.describe("history without a row to show", () => {
    test.beforeEach(({ app }) => seedHistory(app, 5));

    test("filter without a match", async ({ app, capture }) => {
      const verdict = app.t("verdict.suspicious");
      await app.openTab("history");

      await findCheckbox(app, verdict).click();

      await capture("history-filter-no-match", app.findMessage("history.noMatch", { verdict }));
    });

    test("search without a match", async ({ app, capture, page }) => {
      await app.openTab("history");

      await page.getByRole("searchbox").fill("zebra");

      await capture("history-search-no-match", "history.noSearchMatchBody");
    });

    test("loading", async ({ app, capture, page }) => {
      await app.stubMethod("repository.listChecks", "pending");

      await app.openTab("history");

      await capture("history-loading", page.getByRole("progressbar"));
    });

    test("loading failed", async ({ app, capture }) => {
      await app.stubMethod("repository.listChecks", "rejected");

      await app.openTab("history");

      await capture("history-load-failed", "history.loadFailedTitle");
    });
  });
});

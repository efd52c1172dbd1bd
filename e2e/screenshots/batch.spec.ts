import { buildMixedFiles, buildNumberedPicture, writeFiles } from "../support/batchFiles";
import { writeLongRecording } from "../support/files";
import { describeVariants, test } from "./describeVariants";

/** Pauses the batch at the save that follows `saveCount` others. */
function pauseAfterSaves(app, saveCount) {
  return app.runInApp(({ repository }, remainingCount) => {
    const saveCheck = repository.saveCheck.bind(repository);
    repository.saveCheck = async (...parameters) => {
      if (remainingCount-- === 0)
        await new Promise((resolve) => (globalThis.resumeBatch = resolve));
      return saveCheck(...parameters);
    };
  }, saveCount);
}

async function grantPremiumWithoutDeepDetection(app) {
  await app.grantPremium();
  await app.press("deep.name", "switch");
}

describeVariants(() => {
  test("a running, stopped and restored batch", async ({ app, capture, page }, testInfo) => {
    await grantPremiumWithoutDeepDetection(app);
    await pauseAfterSaves(app, 12);
    await app.pickFile(writeFiles(await buildMixedFiles(22), testInfo));
    await app.findText(app.t("batch.status.checking", { position: 13, total: 22 })).waitFor();
    await capture("batch-running", "batch.stop");
    await page.getByRole("group", { name: app.t("batch.group.pending") }).scrollIntoViewIfNeeded();
    await capture("batch-waiting", "batch.stop");

    await app.press("batch.stop");
    await page.evaluate(() => globalThis.resumeBatch());
    const status = app.findText(app.t("batch.status.stopped", { checkedCount: 13, total: 22 }));
    await status.waitFor();
    await page.getByRole("listitem").nth(3).scrollIntoViewIfNeeded();
    await capture("batch-stopped", status);

    await app.open();
    await capture("batch-restored", "batch.restored");
  });

  test("a finished batch", async ({ app, capture, page }, testInfo) => {
    await grantPremiumWithoutDeepDetection(app);
    await app.pickFile([
      ...writeFiles(await buildMixedFiles(23), testInfo),
      writeLongRecording(testInfo.outputPath("concert.wav"), 501),
    ]);
    const status = app.findText(app.t("batch.status.finished", { checkedCount: 21, total: 24 }));
    await status.waitFor();
    await capture("batch-finished", status);
    await capture("batch-unchecked", "batch.reason.too_large");
    await app.findCheckRow("listing-103.jpg").click();
    await app.press("batch.next");
    const position = app.findText(app.t("batch.position", { position: 2, total: 20 }));
    await capture("batch-result", position);
  });

  test("a batch that is importing", async ({ app, capture }) => {
    await app.grantPremium();
    await app.runInApp(({ services }) => {
      const file = { uri: null, name: "", importFile: () => new Promise(() => {}) };
      services.inputs.pickFiles = async () => ({ status: "selected", files: Array(14).fill(file) });
    });
    await app.press("source.files");
    await capture("batch-importing", "batch.status.importing");
    await app.press("common.close");
    await capture("batch-closed-early", app.findText(app.t("batch.closedEarly", { count: 14 })));
  });

  test("a free user's selection", async ({ app, capture }) => {
    await app.shareFiles((await buildMixedFiles(13)).slice(0, 8));
    await capture("batch-free-choice", "batch.choose.title");
    await app.press("common.close");
    await capture("home-files-waiting", "home.lockedChoiceBody");
  });

  test("too many files", async ({ app, capture }) => {
    await app.shareFiles(Array(101).fill(await buildNumberedPicture(0)));
    await capture("sheet-too-many-files", "prompt.pickFewer");
  });
});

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

async function stopBatch(app) {
  await app.press("batch.stop");
  await app.page.evaluate(() => globalThis.resumeBatch());
  const status = app.findMessage("batch.status.stopped", { checkedCount: 13, total: 22 });
  await status.waitFor();
  return status;
}

describeVariants(() => {
  test.describe("a batch at its 13th of 22 files", () => {
    function findStatus(app) {
      return app.findMessage("batch.status.checking", { position: 13, total: 22 });
    }

    test.beforeEach(async ({ app }, testInfo) => {
      await app.grantPremiumWithoutDeepDetection();
      await pauseAfterSaves(app, 12);
      await app.pickFile(writeFiles(await buildMixedFiles(22), testInfo));
      await app.page.waitForFunction(() => globalThis.resumeBatch);
    });

    test("running", async ({ app, capture, page }) => {
      await capture("batch-running", findStatus(app));

      const pendingGroup = page.getByRole("group", { name: app.t("batch.group.pending") });
      await pendingGroup.scrollIntoViewIfNeeded();
      await capture("batch-waiting", pendingGroup);
    });

    test("stopped", async ({ app, capture, page }) => {
      const status = await stopBatch(app);
      await page.getByRole("listitem").nth(3).scrollIntoViewIfNeeded();

      await capture("batch-stopped", status);
    });

    test("restored after a restart", async ({ app, capture }) => {
      await stopBatch(app);

      await app.open();

      await capture("batch-restored", "batch.restored");
    });
  });

  test.describe("a finished batch", () => {
    function findStatus(app) {
      return app.findMessage("batch.status.finished", { checkedCount: 21, total: 24 });
    }

    test.beforeEach(async ({ app }, testInfo) => {
      await app.grantPremiumWithoutDeepDetection();
      await app.pickFile([
        ...writeFiles(await buildMixedFiles(23), testInfo),
        writeLongRecording(testInfo.outputPath("concert.wav"), 501),
      ]);
      await findStatus(app).waitFor();
    });

    test("grid", async ({ app, capture }) => {
      await capture("batch-finished", findStatus(app));
      await capture("batch-unchecked", "batch.reason.too_large");
    });

    test("result with the pager", async ({ app, capture }) => {
      await app.findCheckRow("listing-103.jpg").click();

      await app.press("batch.next");

      await capture("batch-result", app.findMessage("batch.position", { position: 2, total: 20 }));
    });
  });

  test.describe("a batch whose first import never ends", () => {
    test.beforeEach(async ({ app }) => {
      await app.grantPremium();
      await app.runInApp(({ services }) => {
        const file = { uri: null, name: "", importFile: () => new Promise(() => {}) };
        services.inputs.pickFiles = async () => ({
          status: "selected",
          files: Array(14).fill(file),
        });
      });
      await app.press("source.files");
    });

    test("importing", async ({ capture }) => {
      await capture("batch-importing", "batch.status.importing");
    });

    test("closed early", async ({ app, capture }) => {
      await app.press("common.close");

      await capture("batch-closed-early", app.findMessage("batch.closedEarly", { count: 14 }));
    });
  });

  test.describe("a free user's selection", () => {
    test.beforeEach(async ({ app }) => app.shareFiles((await buildMixedFiles(13)).slice(0, 8)));

    test("choice of one file", async ({ capture }) => {
      await capture("batch-free-choice", "batch.choose.title");
    });

    test("files waiting on Home", async ({ app, capture }) => {
      await app.press("common.close");

      await capture("home-files-waiting", "home.lockedChoiceBody");
    });
  });

  test("too many files", async ({ app, capture }) => {
    await app.shareFiles(Array(101).fill(await buildNumberedPicture(0)));

    await capture("sheet-too-many-files", "prompt.pickFewer");
  });
});

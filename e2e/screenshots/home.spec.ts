import { expect } from "@playwright/test";

import { buildNumberedPicture } from "../support/batchFiles";
import { SAMPLES } from "../support/files";
import { describeVariants, test } from "./describeVariants";

function findFreeCheckCounter(app, count) {
  return app.findMessage("home.freeChecksLeft", { count, limit: 2 });
}

describeVariants(() => {
  test("first run", async ({ app, capture }) => {
    await capture("home-first-run", findFreeCheckCounter(app, 2));
    await capture("home-examples", "home.examples.mountain-lake");
  });

  test("a file that is being copied", async ({ app, capture }) => {
    await app.stubMethod("services.inputs.pickFiles", "pending");

    await app.press("source.files");

    await capture("home-copying", "home.importing");
  });

  test("one free check left", async ({ app, capture }) => {
    await app.fillHistory([SAMPLES.aiImage]);

    await capture("home-one-check-left", findFreeCheckCounter(app, 1));
  });

  test.describe("no free check left", () => {
    test.beforeEach(({ app }) => app.fillHistory([SAMPLES.aiImage, SAMPLES.strippedImage]));

    test("offer of Premium", async ({ capture }) => {
      await capture("home-no-checks-left", "home.noChecksTitle");
    });

    test("a shared file that waits for Premium", async ({ app, capture }) => {
      await app.shareFiles([await buildNumberedPicture(0)]);

      await app.press("common.close");

      await capture("home-file-waiting-for-premium", "home.lockedBody");
    });
  });

  test("Premium with three checks", async ({ app, capture }) => {
    await app.grantPremiumWithoutDeepDetection();
    await app.fillHistory([SAMPLES.likelyAiImage, SAMPLES.aiAudio, SAMPLES.aiImage]);

    await app.press("deep.name", "switch");

    await expect(app.findControl("deep.name", "switch")).toBeChecked();
    await capture("home-premium", "common.premium");
  });
});

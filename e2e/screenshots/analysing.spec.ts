import { expect } from "@playwright/test";

import { buildNumberedPicture } from "../support/batchFiles";
import { buildMarkedImage, buildVideo, SAMPLES, writeLongRecording } from "../support/files";
import { describeVariants, test } from "./describeVariants";

const FILE_BUILDERS = {
  image: buildMarkedImage,
  video: async () => buildVideo((await buildMarkedImage()).bytes),
  pdf: () => SAMPLES.aiDocument,
};

/** Pauses each check in its pixel stage. The decoders still work, because previews need them. */
async function pausePixelStage(app) {
  await app.grantPremium();
  await app.runInApp(({ services: { pixels } }) => {
    const { createPixelPlatform } = pixels;
    pixels.createPixelPlatform = (uri) => ({
      ...createPixelPlatform(uri),
      runModel: () => new Promise(() => {}),
    });
  });
}

function findActiveStage(app, stage) {
  const label = `${app.t(`analysing.stage.${stage}`)}, ${app.t("analysing.stageState.active")}`;
  return app.page.getByLabel(label, { exact: true });
}

describeVariants(() => {
  test.beforeEach(({ app }) => pausePixelStage(app));

  for (const [name, buildFile] of Object.entries(FILE_BUILDERS)) {
    test(`analysing: ${name}`, async ({ app, capture }) => {
      await app.pickFile(await buildFile());

      await capture(`analysing-${name}`, findActiveStage(app, "pixels"));
    });
  }

  test("analysing: hashing", async ({ app, capture }, testInfo) => {
    await app.pickFile(writeLongRecording(testInfo.outputPath("interview.wav"), 480));

    await capture("analysing-hashing", findActiveStage(app, "hashing"));
  });

  test("analysing: audio that plays", async ({ app, capture }) => {
    await app.stubMethod("repository.saveCheck", "pending");
    await app.pickFile(SAMPLES.aiAudio);

    await app.press("audio.play");

    await expect(app.findControl("audio.pause")).toBeVisible();
    await capture("analysing-audio", "analysing.title");
  });

  test.describe("on a small phone", () => {
    test.beforeEach(async ({ app, page }) => {
      await page.setViewportSize({ width: 320, height: 568 });
      await app.pickFile(SAMPLES.strippedImage);
      await findActiveStage(app, "pixels").waitFor();
    });

    test("analysing: the last stage is in the viewport", async ({ app, capture }) => {
      const stageName = app.findMessage("analysing.stage.pixels");

      await expect(stageName).toBeInViewport({ ratio: 1 });
      await capture("analysing-small-phone", stageName);
    });

    test("shares that arrived during a check", async ({ app, capture }) => {
      await app.shareFiles([await buildNumberedPicture(0)]);
      await app.shareFiles([await buildNumberedPicture(1)]);

      await app.press("common.cancel");

      await capture("sheet-files-waiting", "prompt.waitingFiles.body");
    });
  });
});

import { readFileSync } from "node:fs";

import { expect } from "@playwright/test";

import { buildEncryptedPdf } from "../../test/builders/buildEncryptedPdf";
import { buildNumberedPicture } from "../support/batchFiles";
import { buildMarkedImage, buildVideo, SAMPLES, writeLongRecording } from "../support/files";
import { describeVariants, test } from "./describeVariants";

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

describeVariants(() => {
  test("analysing", async ({ app, capture }, testInfo) => {
    await pausePixelStage(app);
    const image = await buildMarkedImage();
    for (const [name, file] of Object.entries({
      image,
      video: buildVideo(image.bytes),
      pdf: SAMPLES.aiDocument,
      hashing: writeLongRecording(testInfo.outputPath("interview.wav"), 480),
    })) {
      await app.pickFile(file);
      await capture(`analysing-${name}`, "analysing.title");
      await app.press("common.cancel");
    }
    await app.stubMethod("repository.saveCheck", "pending");
    await app.pickFile(SAMPLES.aiAudio);
    await app.press("audio.play");
    await capture("analysing-audio", "analysing.title");
  });

  test("analysing on a small phone, with shares that wait", async ({ app, capture, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await pausePixelStage(app);
    await app.pickFile(SAMPLES.strippedImage);
    const pixelStage = app.findText(app.t("analysing.stage.pixels"));
    await expect(pixelStage).toBeInViewport({ ratio: 1 });
    await capture("analysing-small-phone", pixelStage);
    await app.shareFiles([await buildNumberedPicture(0)]);
    await app.shareFiles([await buildNumberedPicture(1)]);
    await app.press("common.cancel");
    await capture("sheet-files-waiting", "prompt.waitingFiles.body");
  });

  test("input errors", async ({ app, capture }, testInfo) => {
    for (const [errorCode, file] of Object.entries({
      unreadable: { name: "notes.jpg", bytes: "Shopping list" },
      incomplete: { name: "cut.jpg", bytes: readFileSync(SAMPLES.cameraPhoto).subarray(0, 9000) },
      too_large: writeLongRecording(testInfo.outputPath("concert.wav"), 501),
      password_protected: { name: "contract.pdf", bytes: buildEncryptedPdf({}, 4, "secret") },
    })) {
      await app.pickFile(file);
      await capture(`sheet-${errorCode.replace("_", "-")}`, `prompt.error.${errorCode}.body`);
      await app.press("common.close");
    }
    await app.pickFile({ name: "poster.psd", bytes: "8BPS\0\x01".padEnd(64, "\0") });
    const message = app.t("prompt.error.unsupported_format.body", { formatName: "PSD" });
    await capture("sheet-unsupported-format", app.findText(message));
    await app.press("common.close");
    await app.stubMethod("services.inputs.pickPhotos", { status: "link_shared" });
    await app.press("source.photos");
    await capture("sheet-link", "prompt.error.link_shared.title");
    await app.press("common.close");
    await app.stubMethod("services.inputs.pickPhotos", { status: "photo_access_denied" });
    await app.press("source.photos");
    await capture("sheet-photo-access", "prompt.openSettings");
    await app.stubMethod("services.inputs.pickFiles", { status: "clipboard_empty" });
    await app.press("prompt.pickFrom.files");
    await capture("home-clipboard-empty", "home.clipboardEmpty");
    await app.stubMethod("services.inputs.pickFiles", "pending");
    await app.press("source.files");
    await capture("home-copying", "home.importing");
  });

  test("Deep Detection on an old check", async ({ app, capture }) => {
    await app.fillHistory([SAMPLES.strippedImage]);
    await app.grantPremium();
    await app.findCheckRow("IMG-WA0012.jpg").click();
    await app.press("deep.run");
    await capture("sheet-file-needed", "prompt.file_needed.title");
    await app.pickFile(SAMPLES.aiImage, "prompt.pickFrom.files");
    await capture("sheet-different-file", "prompt.different_file.title");
  });

  test("Deep Detection on an old shared bitmap", async ({ app, capture }) => {
    await app.fillHistory([SAMPLES.strippedImage]);
    await app.runInApp(async ({ history, input, repository }) => {
      const checkToReplace = await repository.getCheck(history.getState().recentChecks[0].id);
      checkToReplace.coverage.isReencoded = true;
      input.setState({ prompt: { type: "file_needed", checkToReplace } });
    });
    await capture("sheet-share-needed", "prompt.share_needed.title");
  });

  test("a plan that ends before its check", async ({ app, capture }) => {
    await app.runInApp(({ input }) =>
      input.setState({ prompt: { type: "error", errorCode: "premium_required" } }),
    );
    await capture("sheet-premium-required", "prompt.error.premium_required.title");
  });

  test("an unknown route", async ({ app, capture }) => {
    await app.open("/unknown");
    await capture("unknown-route", "errors.notFoundTitle");
  });

  test.describe(() => {
    test.use({ allowsConsoleErrors: true });

    test("error boundary", async ({ app, capture, page }) => {
      // The development build's error overlay would cover the screen.
      await page.addStyleTag({ content: "body > :not(#root) { display: none !important }" });
      await app.runInApp(({ history }) => history.setState({ recentChecks: {} }));
      await capture("error-boundary", "errors.crashTitle");
    });
  });
});

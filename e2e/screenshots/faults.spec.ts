import { buildEncryptedPdf } from "../../test/builders/buildEncryptedPdf";
import { buildMarkedImage, buildVideo, SAMPLES, writeLongRecording } from "../support/files";
import { describeVariants, test } from "./describeVariants";

describeVariants(() => {
  test("analysing", async ({ app, capture }, testInfo) => {
    await app.grantPremium();
    await app.runInApp(({ services }) => {
      const hang = () => new Promise(() => {});
      const platform = { decodeImage: hang, decodeVideoFrame: hang, decodeEmbeddedImage: hang };
      services.pixels.createPixelPlatform = () => platform;
    });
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
    await capture("analysing-audio");
  });

  test("input problems", async ({ app, capture }, testInfo) => {
    for (const [name, file] of Object.entries({
      unreadable: { name: "notes.jpg", bytes: "Shopping list" },
      "too-large": writeLongRecording(testInfo.outputPath("concert.wav"), 501),
      password: { name: "contract.pdf", bytes: buildEncryptedPdf({}, 4, "secret") },
    })) {
      await app.pickFile(file);
      await capture(`sheet-${name}`, "prompt.pickAnother");
      await app.press("common.close");
    }
    await app.stubMethod("services.inputs.pickPhotos", { status: "link_shared" });
    await app.press("source.photos");
    await capture("sheet-link", "prompt.pickAnother");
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

  test("storage and app problems", async ({ app, capture }) => {
    await app.runInApp(({ settings }) => settings.setState({ keepThumbnails: false }));
    await app.fillHistory([SAMPLES.strippedImage]);
    await app.grantPremium();
    await app.findCheckRow("IMG-WA0012.jpg").click();
    await capture("result-no-thumbnail");
    await app.press("deep.run");
    await capture("sheet-file-needed", "prompt.file_needed.title");
    await app.pickFile(SAMPLES.aiImage, "prompt.pickFrom.files");
    await capture("sheet-different-file", "prompt.different_file.title");

    await app.open("/result/deleted");
    await capture("result-deleted", "result.missingTitle");
    await app.open("/unknown");
    await capture("unknown-route", "errors.notFoundTitle");
    await app.press("common.goHome");

    await app.stubMethod("repository.saveCheck", "rejected");
    await app.checkFile(SAMPLES.aiImage);
    await capture("result-save-failed", "result.saveFailedTitle");
    await app.stubMethod("services.sharing.shareImage", "rejected");
    await app.press("result.shareCard");
    await app.press("share.share");
    await capture("card-share-failed", "share.failed");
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

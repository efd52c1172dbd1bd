import { SAMPLES } from "../support/files";
import { describeVariants, test } from "./describeVariants";

describeVariants(() => {
  test("a free user's checks", async ({ app, capture }) => {
    await capture("home-first-run", "home.title");
    await app.checkFile(SAMPLES.aiImage);
    await capture("result-ai-generated");
    await capture("result-credentials", "coverage.pixels");
    await app.press("result.viewPicture");
    await capture("picture");
    await app.press("common.close");
    await app.press("result.shareCard");
    await capture("card-free", "share.share");
    await app.press("common.close");
    await app.press("result.checkAnother");
    await capture("home-one-check-left");
    await app.pickFile(SAMPLES.aiImage);
    await capture("sheet-duplicate", "prompt.duplicate.title");
    await app.press("prompt.duplicate.open");
    await app.press("result.checkAnother");
    await app.checkFile(SAMPLES.strippedImage);
    await capture("result-deep-locked");
    await app.press("result.checkAnother");
    await capture("home-no-checks-left");
  });

  test("history", async ({ app, capture }) => {
    await app.openTab("history");
    await capture("history-empty", "history.empty");
    await app.openTab("home");
    await app.grantPremium();
    await app.press("deep.name", "switch");
    const { aiDocument, cameraPhoto, likelyAiImage, aiAudio, aiImage } = SAMPLES;
    await app.fillHistory([aiDocument, cameraPhoto, likelyAiImage, aiAudio, aiImage]);
    await app.press("deep.name", "switch");
    await capture("home-premium");
    await app.openTab("history");
    await capture("history", "time.today");
    await app.swipeRow("moonlit-valley.jpg");
    await capture("history-swipe");
    await app.press("verdict.suspicious", "radio");
    await capture("history-no-match", "history.showAll");
    await app.press("history.clearAll");
    await capture("history-clear-all", "history.clearTitle");
  });

  test("settings", async ({ app, capture, page }) => {
    await app.openTab("settings");
    await capture("settings-free", "settings.theme");
    await app.press("settings.restore");
    await capture("settings-nothing-to-restore", "paywall.nothingToRestore");
    await app.setFakeStore({ mode: "offline" });
    await app.press("settings.restore");
    await capture("settings-restore-offline", "paywall.error.offline.title");
    await app.setFakeStore({ mode: "success" });
    await app.grantPremium();
    await app.press("settings.restore");
    await capture("settings-restored", "paywall.restored");
    await app.findText(app.t("paywall.restored")).waitFor({ state: "hidden" });
    for (const pageName of ["about", "privacy", "terms"]) {
      await app.press(`${pageName}.title`);
      await capture(pageName, `${pageName}.intro`);
      await app.press("common.back");
    }
    await app.press("settings.language");
    await capture("settings-language");
    await page.getByRole("dialog").getByRole("radio", { checked: true }).click();
    await app.press("settings.licenses");
    await capture("licenses");
    await page.getByRole("button", { name: "@exodus/bytes" }).click();
    await capture("license-text");
  });

  test("paywall", async ({ app, capture, page }) => {
    const buyButton = page.getByRole("button", { name: "$19.99" });
    await app.setFakeStore({ mode: "offline", isDelayed: true });
    await app.press("deep.name", "switch");
    await capture("paywall-loading");
    await capture("paywall-offline", "common.tryAgain");
    await app.setFakeStore({ mode: "failure", isDelayed: false });
    await app.press("common.tryAgain");
    await capture("paywall", "common.premiumName");
    await buyButton.click();
    await capture("paywall-failed", "paywall.purchase.failed.title");
    await app.setFakeStore({ mode: "pending", isDelayed: true });
    await buyButton.click();
    await capture("paywall-buying");
    await capture("paywall-pending", "paywall.purchase.pending.title");
    await app.setFakeStore({ mode: "success", isDelayed: false });
    await buyButton.click();
    await capture("paywall-success", "paywall.activated");
  });
});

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

  test("Home with Premium", async ({ app, capture }) => {
    await app.grantPremium();
    await app.press("deep.name", "switch");
    await app.fillHistory([SAMPLES.likelyAiImage, SAMPLES.aiAudio, SAMPLES.aiImage]);
    await app.press("deep.name", "switch");
    await capture("home-premium", "common.premium");
  });
});

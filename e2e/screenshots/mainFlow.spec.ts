import { buildNumberedPicture } from "../support/batchFiles";
import { SAMPLES } from "../support/files";
import { describeVariants, test } from "./describeVariants";

describeVariants(() => {
  test("a free user's checks", async ({ app, capture }) => {
    await capture("home-first-run", "home.title");
    await app.fillHistory([SAMPLES.aiImage]);
    const counter = app.findText(app.t("home.freeChecksLeft", { count: 1, limit: 2 }));
    await capture("home-one-check-left", counter);
    await app.pickFile(SAMPLES.aiImage);
    await capture("sheet-duplicate", "prompt.duplicate.freeCheckNote");
    await app.press("prompt.duplicate.open");
    await app.press("result.checkAnother");
    await app.fillHistory([SAMPLES.strippedImage]);
    await capture("home-no-checks-left", "home.noChecksTitle");
    await app.shareFiles([await buildNumberedPicture(0)]);
    await app.press("common.close");
    await capture("home-file-waiting-for-premium", "home.discard");
  });

  test("an example", async ({ app, capture, page }) => {
    await capture("home-examples", "home.examples.mountain-lake");
    const name = app.t("home.examples.label", { verdict: app.t("verdict.likely_ai") });
    await page.getByRole("button", { name }).click();
    await capture("result-example", "result.checkAnother");
  });

  test("Home with Premium", async ({ app, capture }) => {
    await app.grantPremium();
    await app.press("deep.name", "switch");
    await app.fillHistory([SAMPLES.likelyAiImage, SAMPLES.aiAudio, SAMPLES.aiImage]);
    await app.press("deep.name", "switch");
    await capture("home-premium", "common.premium");
  });
});

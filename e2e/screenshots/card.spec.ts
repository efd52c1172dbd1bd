import { writeFileSync } from "node:fs";

import { expect } from "@playwright/test";

import { openResult, RESULT_CASES } from "../support/resultCases";
import { describeVariants, test } from "./describeVariants";

/** For each case, the text that shows its state on the card. */
const CARD_TEXT_KEYS = {
  "chat-copy": "share.watermark",
  proof: "caveat.credentialsSay",
  "no-traces": "caveat.noTraces",
  "no-thumbnail": "caveat.noTraces",
  "credentials-verified": "credentials.cameraTitle",
  "credentials-changed": "caveat.changed",
  screenshot: "headline.screenshot",
  audio: "kind.proof",
  "pdf-partly-read": "headline.noTracesInPart",
  "mark-in-screenshot": "kind.indication",
};
const STORY_CASE_NAMES = ["chat-copy", "audio", "mark-in-screenshot"];

async function openCard(app, resultCase) {
  await openResult(app, resultCase);
  await app.press("result.shareCard");
  await expect(app.findControl("result.shareCard", "heading")).toBeVisible();
}

describeVariants(() => {
  for (const [name, textKey] of Object.entries(CARD_TEXT_KEYS)) {
    test(`card: ${name}`, async ({ app, capture }) => {
      await openCard(app, RESULT_CASES[name]);

      await capture(`card-${name}`, textKey);
    });
  }

  for (const name of STORY_CASE_NAMES) {
    test(`story card: ${name}`, async ({ app, capture, variantName }) => {
      await openCard(app, RESULT_CASES[name]);

      await app.press("share.format.story", "radio");

      await expect(app.findControl("share.format.story", "radio")).toBeChecked();
      await capture(`card-${name}-story`, CARD_TEXT_KEYS[name]);
      const image = await app.readSharedFile("share.share");
      writeFileSync(`screenshots/${variantName}/card-${name}-story-shared.png`, image);
    });
  }

  test("card: screenshot without a known picture", async ({ app, capture }) => {
    await openCard(app, { ...RESULT_CASES.screenshot, stored: { previewDetails: null } });

    await capture("card-screenshot-hidden", "share.pictureHidden");
  });

  test("card: sharing failed", async ({ app, capture }) => {
    await openCard(app, RESULT_CASES["chat-copy"]);
    await app.stubMethod("services.sharing.shareImage", "rejected");

    await app.press("share.share");

    await capture("card-share-failed", "share.failed");
  });
});

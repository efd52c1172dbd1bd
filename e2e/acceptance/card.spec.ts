import { expect } from "@playwright/test";
import sharp from "sharp";

import { SAMPLES } from "../support/files";
import { test } from "../support/test";

const WATERMARK_COLOR = [255, 201, 60];

async function readBottomLeftColor(png) {
  const { height } = await sharp(png).metadata();
  const pixel = sharp(png).extract({ left: 20, top: height - 20, width: 1, height: 1 });
  return [...(await pixel.removeAlpha().raw().toBuffer())];
}

test.beforeEach(async ({ app }) => {
  await app.checkFile(SAMPLES.aiImage);
  await app.press("result.shareCard");
});

test("a free user's card has the watermark band", async ({ app }) => {
  const card = await app.readSharedFile("share.share");

  expect(await readBottomLeftColor(card)).toEqual(WATERMARK_COLOR);
});

test("a Premium user's card has no watermark band", async ({ app }) => {
  await app.grantPremium();
  await app.findControl("share.removeWatermark").waitFor({ state: "detached" });

  const card = await app.readSharedFile("share.share");

  expect(await readBottomLeftColor(card)).not.toEqual(WATERMARK_COLOR);
});

for (const [format, height] of Object.entries({ post: 1350, story: 1920 })) {
  test(`a ${format} card is 1080 × ${height} px`, async ({ app }) => {
    await app.press(`share.format.${format}`, "radio");

    const card = await app.readSharedFile("share.share");

    expect(await sharp(card).metadata()).toMatchObject({ width: 1080, height });
  });
}

import { expect } from "@playwright/test";

import { SAMPLES } from "../support/files";
import { test } from "../support/test";

function expectPictureBox(page, { x, width }) {
  return expect
    .poll(() => page.getByTestId("zoomed-picture").boundingBox())
    .toMatchObject({ x: expect.closeTo(x, 0), width: expect.closeTo(width, 0) });
}

test.use({ hasTouch: true });

test.beforeEach(async ({ app }) => {
  await app.checkFile(SAMPLES.cameraPhoto);
  await app.press("result.viewPicture");
  await expectPictureBox(app.page, { x: 0, width: 390 });
});

test("the viewer zooms to the point of a double tap", async ({ page }) => {
  await page.mouse.dblclick(100, 400);

  await expectPictureBox(page, { x: -200, width: 1170 });
});

test("the viewer pans no further than the picture's edge", async ({ page }) => {
  await page.mouse.dblclick(100, 400);
  await expectPictureBox(page, { x: -200, width: 1170 });

  await page.mouse.move(20, 400);
  await page.mouse.down();
  await page.mouse.move(380, 400, { steps: 12 });
  await page.mouse.up();

  await expectPictureBox(page, { x: 0, width: 1170 });
});

test("the viewer zooms with a pinch", async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  for (let distance = 20; distance <= 160; distance += 10) {
    await session.send("Input.dispatchTouchEvent", {
      type: distance === 20 ? "touchStart" : "touchMove",
      touchPoints: [-distance, distance].map((offset, id) => ({ id, x: 195 + offset, y: 400 })),
    });
  }

  await expect
    .poll(async () => (await page.getByTestId("zoomed-picture").boundingBox()).width)
    .toBeGreaterThan(780);
});

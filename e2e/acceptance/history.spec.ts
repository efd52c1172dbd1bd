import { expect } from "@playwright/test";

import { SAMPLES } from "../support/files";
import { findCheckbox, seedHistory, startLongPress } from "../support/history";
import { test } from "../support/test";

test("a result opens after a restart", async ({ app }) => {
  await app.checkFile(SAMPLES.aiImage);

  await app.open();
  await app.findCheckRow("sunset-ridge.png").click();

  await expect(app.findControl("verdict.ai_generated", "heading")).toBeVisible();
});

test.describe("Delete on a swiped row", () => {
  test.beforeEach(async ({ app }) => {
    await app.fillHistory([SAMPLES.cameraPhoto, SAMPLES.aiImage]);
    await app.openTab("history");
    await app.swipeRow("sunset-ridge.png");
    await app.press("history.delete");
    await app.findCheckRow("sunset-ridge.png").waitFor({ state: "detached" });
  });

  test("leaves only the other check after a restart", async ({ app, page }) => {
    await app.open("/history");

    await expect(page.getByRole("button", { name: /\.(jpg|png),/ })).toHaveText([/IMG_4821\.jpg/]);
  });

  test("leaves only the other check's thumbnail", async ({ app }) => {
    const [check] = await app.runInApp(({ repository }) => repository.listChecks({ limit: 1 }));

    const paths = await app.runInApp(({ services }) => services.thumbnails.listThumbnailPaths());

    expect(paths).toEqual([check.thumbnailPath]);
  });
});

test.describe("with 20 checks", () => {
  test.beforeEach(async ({ app }) => {
    await seedHistory(app, 20);
    await app.openTab("history");
    await expect(app.findCheckRow("file-4.jpg")).toBeVisible();
  });

  test("a long press and a drag select a range", async ({ app, page }) => {
    const { x } = await startLongPress(app, "file-1.jpg");
    const { y, height } = await findCheckbox(app, "file-4.jpg").boundingBox();

    await page.mouse.move(x, y + height / 2, { steps: 10 });
    await page.mouse.up();

    await expect(app.findText("4 selected")).toBeVisible();
  });

  test("a drag to the bottom edge scrolls and extends the selection", async ({ app, page }) => {
    const { x } = await startLongPress(app, "file-1.jpg");
    const { y } = await app.findControl("history.export").boundingBox();

    await page.mouse.move(x, y - 30, { steps: 10 });

    await expect(app.findText("19 selected")).toBeVisible();
  });

  test("swiping a row closes the row that was open", async ({ app }) => {
    await app.swipeRow("file-0.jpg");

    await app.swipeRow("file-2.jpg");

    await expect(app.findCheckRow("file-0.jpg")).toBeEnabled();
    await expect(app.findControl("history.delete")).toHaveCount(1);
  });
});

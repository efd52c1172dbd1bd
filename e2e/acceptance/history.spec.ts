import { expect } from "@playwright/test";

import { findCheckbox, seedHistory, startLongPress } from "../support/history";
import { test } from "../support/test";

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

import { expect } from "@playwright/test";

import { buildUpsampledJpeg } from "../../test/builders/buildUpsampledJpeg";
import { buildMarkedImage, buildVideo } from "../support/files";
import { test } from "../support/test";

test.describe("Deep Detection on an open result", () => {
  function findSpectrumRow(page) {
    return page.getByRole("listitem").filter({ hasText: "Repeating grid" });
  }

  test.beforeEach(async ({ app }) => {
    await app.checkFile({ name: "stripped.jpg", bytes: await buildUpsampledJpeg() });
    await app.grantPremium();
  });

  test("works offline", async ({ app, context, page }) => {
    await page.waitForLoadState("networkidle");
    await context.setOffline(true);

    await app.press("deep.run");

    await expect(findSpectrumRow(page)).toBeVisible();
  });

  test("gives an indication, not proof", async ({ app, page }) => {
    await app.press("deep.run");

    await expect(findSpectrumRow(page)).toContainText("Indication");
    await expect(page.getByRole("heading", { name: /^(Suspicious|Likely AI)$/ })).toBeVisible();
  });
});

test("Deep Detection finds a visible mark in a video's frames", async ({ app }) => {
  await app.grantPremium();

  await app.checkFile(buildVideo((await buildMarkedImage()).bytes));

  await expect(app.findControl("verdict.likely_ai", "heading")).toBeVisible();
});

import { expect } from "@playwright/test";

import { SAMPLES } from "../support/files";
import { test } from "../support/test";

for (const titleKey of ["about.title", "privacy.title", "terms.title", "settings.licenses"]) {
  test(`the row ${titleKey} opens its page`, async ({ app }) => {
    await app.openTab("settings");

    await app.press(titleKey);

    await expect(app.findControl(titleKey, "heading")).toBeVisible();
  });
}

test.describe("a saved result", () => {
  test.beforeEach(async ({ app }) => {
    await app.fillHistory([SAMPLES.aiImage]);
    await app.openTab("settings");
  });

  test("follows a change to Dark", async ({ app }) => {
    await app.press("settings.themeOption.dark", "radio");

    await app.openTab("home");
    await app.findCheckRow("sunset-ridge.png").click();

    await expect(app.findMessage("result.title")).toHaveCSS("color", "rgb(245, 245, 245)");
  });

  test("follows a change to Spanish", async ({ app, page }) => {
    await app.press("settings.language");
    await page.getByRole("radio", { name: "Español" }).click();

    await page.getByRole("tab", { name: "Inicio" }).click();
    await app.findCheckRow("sunset-ridge.png").click();

    await expect(page.getByRole("heading", { name: "Generado por IA" })).toBeVisible();
  });
});

import { expect } from "@playwright/test";

import { test } from "../support/test";

const DOUBLE_TAP_INTERVAL_MS = 100;

/** Unlike `dblclick`, the second tap goes to whatever is at that point by then. */
async function tapTwice(control) {
  await control.hover();
  await control.evaluate(async (element, intervalMs) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const tapCentre = () => document.elementFromPoint(x + width / 2, y + height / 2).click();
    const secondTap = new Promise((resolve) => setTimeout(resolve, intervalMs)).then(tapCentre);
    tapCentre();
    await secondTap;
  }, DOUBLE_TAP_INTERVAL_MS);
}

test.beforeEach(({ app }) => app.openPaywall());

test("Lifetime is active after a relaunch without the store", async ({ app }) => {
  await app.buyPlan("lifetime");
  await app.findMessage("settings.lifetimeActive").waitFor();

  await app.setFakeStore({ mode: "offline" });
  await app.open();

  await expect(app.findControl("common.premium")).toBeVisible();
});

test("a double tap on Back leaves the screen beneath open", async ({ app, page }) => {
  await app.press("terms.title");

  await tapTwice(app.findControl("common.back"));

  await app.press("paywall.restore");
  await expect(page).toHaveURL(/paywall/);
});

test("a toast does not cover the Buy button at 320 × 568", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await app.press("paywall.restore");

  const toast = await app.findMessage("paywall.nothingToRestore").boundingBox();
  const buyButton = await page.getByRole("button", { name: /^Buy/ }).boundingBox();
  expect(toast.y + toast.height).toBeLessThan(buyButton.y - buyButton.height);
});

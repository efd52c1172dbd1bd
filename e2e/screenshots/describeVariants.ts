import { expect } from "@playwright/test";

import { test as appTest } from "../support/test";

const ANIMATION_DURATION_MS = 800;

const VARIANTS = {
  dark: { colorScheme: "dark" },
  light: { colorScheme: "light" },
  "german-320": { colorScheme: "light", locale: "de-DE", viewport: { width: 320, height: 640 } },
  japanese: { colorScheme: "dark", locale: "ja-JP" },
};

export const test = appTest.extend({
  variantName: ["", { option: true }],

  /**
   * `capture(name, expected)` writes the screenshot, and asserts `expected` before and after it.
   * `expected` is a catalogue key, whose text is scrolled into view, or a locator, which is not.
   */
  capture: ({ app, page, variantName }, runTest) =>
    runTest(async (name, expected) => {
      const isTextKey = typeof expected === "string";
      const locator = isTextKey ? app.findMessage(expected).last() : expected;
      await expect(locator).toBeVisible();
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      if (isTextKey) await locator.scrollIntoViewIfNeeded();
      await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
      expect(await locator.isVisible(), `${locator} is visible after ${name}.png`).toBe(true);
    }),
});

export function describeVariants(defineTests) {
  for (const [variantName, options] of Object.entries(VARIANTS)) {
    test.describe(variantName, () => {
      test.use({ ...options, variantName });
      defineTests();
    });
  }
}

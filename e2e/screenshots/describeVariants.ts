import { expect } from "@playwright/test";

import { test as appTest } from "../support/test";

const ANIMATION_TIMEOUT_MS = 800;

const VARIANTS = {
  dark: { colorScheme: "dark" },
  light: { colorScheme: "light" },
  "german-320": { colorScheme: "light", locale: "de-DE", viewport: { width: 320, height: 640 } },
  japanese: { colorScheme: "dark", locale: "ja-JP" },
};

export const test = appTest.extend({
  variantName: ["", { option: true }],

  /**
   * `capture(name, expected)` asserts that `expected` is visible, and writes the screenshot.
   * `expected` is a catalogue key, whose text is scrolled into view, or a locator, which is not.
   */
  capture: ({ app, page, variantName }, runTest) =>
    runTest(async (name, expected) => {
      const isTextKey = typeof expected === "string";
      const locator = isTextKey ? app.findText(app.t(expected)).last() : expected;
      await expect(locator).toBeVisible();
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      if (isTextKey) await locator.scrollIntoViewIfNeeded();
      await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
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

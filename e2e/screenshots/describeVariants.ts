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

  /** `capture(name, textKey)` scrolls to the text of `textKey`, and writes the screenshot. */
  capture: ({ app, page, variantName }, runTest) =>
    runTest(async (name, textKey) => {
      if (textKey) {
        const text = app.findText(app.t(textKey)).last();
        await expect(text).toBeVisible();
        await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
        await text.scrollIntoViewIfNeeded();
      } else {
        await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      }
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

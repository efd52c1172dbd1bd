import { readFileSync } from "node:fs";

import { expect } from "@playwright/test";

import { SAMPLES } from "../support/files";
import { findCaseText, openResult, RESULT_CASES } from "../support/resultCases";
import { describeVariants, test } from "./describeVariants";

/** The cases whose lower half differs from the others'. */
const SCROLLED_CASE_NAMES = ["proof", "credentials-invalid", "pdf-partly-read", "deep-partial"];

describeVariants(() => {
  for (const [name, resultCase] of Object.entries(RESULT_CASES)) {
    test(`result: ${name}`, async ({ app, capture }) => {
      await openResult(app, resultCase);

      await capture(`result-${name}`, findCaseText(app, resultCase));
      if (SCROLLED_CASE_NAMES.includes(name)) {
        await capture(`result-${name}-scrolled`, "coverage.pixels");
      }
    });
  }

  test("result: example", async ({ app, capture }) => {
    await app.openExample("likely_ai");

    await capture("result-example", "result.exampleNote");
  });

  test("result: pasted", async ({ app, capture }) => {
    await app.pasteImage(readFileSync(SAMPLES.aiImage));

    await capture("result-pasted", "steps.pickFile.title");
    await capture("result-pasted-scrolled", "coverage.lostInCopying");
  });

  test("result: deleted", async ({ app, capture }) => {
    await app.open("/result/deleted");

    await capture("result-deleted", "result.missingTitle");
  });

  test("result: saving failed", async ({ app, capture }) => {
    await app.stubMethod("repository.saveCheck", "rejected");

    await app.checkFile(SAMPLES.aiImage);

    await capture("result-save-failed", "result.saveFailedTitle");
  });

  test.describe("viewer", () => {
    test.beforeEach(async ({ app }) => {
      await openResult(app, RESULT_CASES["mark-in-screenshot"]);
      await app.press("result.viewPicture");
    });

    test("whole screenshot", async ({ capture }) => {
      await capture("viewer", "viewer.examinedPicture");
    });

    test("zoomed to the mark", async ({ capture, page }) => {
      const picture = page.getByTestId("zoomed-picture");

      await page.getByRole("radio").first().click();

      await expect
        .poll(async () => (await picture.boundingBox()).width)
        .toBeGreaterThan(page.viewportSize().width);
      await capture("viewer-zoomed", picture);
    });
  });
});

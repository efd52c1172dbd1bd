import { readFileSync } from "node:fs";

import { SAMPLES } from "../support/files";
import { findCaseText, openResult, RESULT_CASE_GROUPS, RESULT_CASES } from "../support/resultCases";
import { describeVariants, test } from "./describeVariants";

/** The cases whose lower half differs from the others'. */
const SCROLLED_CASE_NAMES = ["proof", "credentials-invalid", "pdf-partly-read", "deep-partial"];

describeVariants(() => {
  for (const [groupName, resultCases] of Object.entries(RESULT_CASE_GROUPS)) {
    test(`result: ${groupName}`, async ({ app, capture }) => {
      for (const [name, resultCase] of Object.entries(resultCases)) {
        await openResult(app, resultCase);
        await capture(`result-${name}`, findCaseText(app, resultCase));
        if (SCROLLED_CASE_NAMES.includes(name)) {
          await capture(`result-${name}-scrolled`, "coverage.pixels");
        }
        await app.press("result.checkAnother");
        // Several cases use the same file, which would count as a duplicate.
        await app.runInApp(({ history }) => history.getState().deleteAllChecks());
      }
    });
  }

  test("result: pasted", async ({ app, capture }) => {
    await app.pasteImage(readFileSync(SAMPLES.aiImage));

    await capture("result-pasted", "steps.askOriginal.title");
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

  test("viewer", async ({ app, capture, page }) => {
    await openResult(app, RESULT_CASES["mark-in-screenshot"]);

    await app.press("result.viewPicture");
    await capture("viewer", "viewer.examinedPicture");
    await page.getByRole("radio").first().click();
    await capture("viewer-zoomed", "viewer.findSource");
  });
});

import { expect } from "@playwright/test";

import { buildPng } from "../../test/builders/buildPng";
import { buildUpsampledJpeg } from "../../test/builders/buildUpsampledJpeg";
import { SAMPLES } from "../support/files";
import { buildTaggedPhoto, findTagsLink } from "../support/reportFiles";
import { openResult, RESULT_CASES } from "../support/resultCases";
import { describeVariants, test } from "./describeVariants";

const PHOTO_NAME = "DSCN0027.jpg";
const LONG_PARAMETERS = `${"a misty mountain ridge at sunset, layered hills, soft light, ".repeat(80)}
Steps: 30, Sampler: Euler a, CFG scale: 7, Seed: 1234, Size: 1024x1024`;

const CASES = {
  ...RESULT_CASES,
  "long-value": {
    build: () => buildPng({ text: { parameters: LONG_PARAMETERS } }),
    textKey: "kind.proof",
  },
  spectrum: { build: buildUpsampledJpeg, isDeep: true, textKey: "evidence.title.spectrum_peaks" },
};

/** For each case, the text that shows its state in the report. */
const REPORT_TEXT_KEYS = {
  proof: "credentials.status",
  "credentials-verified": "credentials.signedOn",
  "credentials-changed": "credentials.history.otherVersion",
  "credentials-invalid": "credentials.claimedSigner",
  "long-value": "report.truncatedValue",
  "chat-copy": "tags.emptyTitle",
  audio: "report.group.mediaTags",
  "pdf-partly-read": "coverage.cause.over_limit",
  mark: "report.markField",
  "mark-in-video": "report.pixelCaveat",
  fingerprint: "report.pixelCaveat",
  spectrum: "report.spectrumExplanation",
};

async function openReport(app) {
  await app.grantPremium();
  await app.press("result.seeFullReport");
  await expect(app.findControl("report.title", "heading")).toBeVisible();
}

async function checkTaggedPhoto(app) {
  await app.checkFile({ name: PHOTO_NAME, bytes: await buildTaggedPhoto(SAMPLES.cameraPhoto) });
}

describeVariants(() => {
  for (const [name, textKey] of Object.entries(REPORT_TEXT_KEYS)) {
    test(`report: ${name}`, async ({ app, capture }) => {
      await openResult(app, CASES[name]);
      await openReport(app);

      await capture(`report-${name}`, app.findMessage(textKey).last());
      await capture(`report-${name}-scrolled`, textKey);
    });
  }

  test.describe("report of an open file", () => {
    test.beforeEach(async ({ app }) => {
      await checkTaggedPhoto(app);
      await openReport(app);
    });

    test("file details", async ({ capture }) => {
      await capture("report-details", "details.location");
    });

    test("all tags", async ({ app, capture }) => {
      await findTagsLink(app).click();

      await capture("tags", app.findText("DateTimeOriginal"));
    });

    test("tag search", async ({ app, capture, page }) => {
      await findTagsLink(app).click();

      await page.getByRole("searchbox").fill("gps");

      await expect(app.findText("DateTimeOriginal")).toBeHidden();
      await capture("tags-search", app.findText("GPSLatitude"));
    });

    test("tag search without a match", async ({ app, capture, page }) => {
      await findTagsLink(app).click();

      await page.getByRole("searchbox").fill("prompt");

      await capture("tags-no-match", "tags.noMatchTitle");
    });
  });

  test.describe("report of a file that is no longer open", () => {
    test.beforeEach(async ({ app }) => {
      await checkTaggedPhoto(app);
      await app.press("result.checkAnother");
      await app.findCheckRow(PHOTO_NAME).click();
      await openReport(app);
    });

    test("file details", async ({ capture }) => {
      await capture("report-details-closed", "details.closedBody");
    });

    test("all tags", async ({ app, capture }) => {
      await app.press("details.closedTitle");

      await capture("tags-closed", "tags.closedTitle");
    });

    test("all tags with a different file", async ({ app, capture }) => {
      await app.press("details.closedTitle");

      await app.pickFile(SAMPLES.aiImage);

      await capture("tags-different-file", "tags.differentFile");
    });
  });

  test("report: export failed", async ({ app, capture }) => {
    await app.checkFile(SAMPLES.aiDocument);
    await openReport(app);
    await app.stubMethod("services.printing.renderPdf", "rejected");

    await app.press("report.exportPdf");

    await capture("report-export-failed", "report.exportFailed");
  });
});

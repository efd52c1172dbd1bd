import { expect } from "@playwright/test";

import { buildPng } from "../../test/builders/buildPng";
import { buildUpsampledJpeg } from "../../test/builders/buildUpsampledJpeg";
import { SAMPLES } from "../support/files";
import { buildTaggedPhoto, findTagsLink } from "../support/reportFiles";
import { openResult, RESULT_CASES } from "../support/resultCases";
import { describeVariants, test } from "./describeVariants";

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
  spectrum: "report.spectrumExplanation",
};

async function openReport(app) {
  await app.grantPremium();
  await app.press("result.seeFullReport");
}

async function checkTaggedPhoto(app) {
  const photo = { name: "DSCN0027.jpg", bytes: await buildTaggedPhoto(SAMPLES.cameraPhoto) };
  await app.checkFile(photo);
  return photo;
}

describeVariants(() => {
  for (const [name, textKey] of Object.entries(REPORT_TEXT_KEYS)) {
    test(`report: ${name}`, async ({ app, capture }) => {
      await openResult(app, CASES[name]);
      await openReport(app);

      await capture(`report-${name}`, "report.title");
      await capture(`report-${name}-scrolled`, textKey);
    });
  }

  test("report: file details and all tags", async ({ app, capture, page }) => {
    await checkTaggedPhoto(app);
    await openReport(app);
    await capture("report-details", "details.location");

    await findTagsLink(app).click();
    await expect(app.findText("DateTimeOriginal")).toBeVisible();
    await capture("tags", "tags.title");
    await page.getByRole("searchbox").fill("gps");
    await expect(app.findText("GPSLatitude")).toBeInViewport();
    await capture("tags-search", "tags.title");
    await page.getByRole("searchbox").fill("prompt");
    await capture("tags-no-match", "tags.noMatchTitle");
  });

  test("report: file no longer open", async ({ app, capture, page }) => {
    const photo = await checkTaggedPhoto(app);
    await app.press("result.checkAnother");
    await page.getByRole("button", { name: photo.name }).click();
    await openReport(app);
    await capture("report-details-closed", "details.closedBody");

    await app.press("details.closedTitle");
    await capture("tags-closed", "tags.closedTitle");
    await app.pickFile(SAMPLES.aiImage);
    await capture("tags-different-file", "tags.differentFile");
  });

  test("report: export failed", async ({ app, capture }) => {
    await app.checkFile(SAMPLES.aiDocument);
    await openReport(app);
    await app.stubMethod("services.printing.renderPdf", "rejected");

    await app.press("report.exportPdf");

    await capture("report-export-failed", "report.exportFailed");
  });
});

import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";

import { expect } from "@playwright/test";

import { SAMPLES } from "../support/files";
import { openResult, RESULT_CASES } from "../support/resultCases";
import { test } from "../support/test";

async function exportPdf(app) {
  await app.grantPremium();
  await app.press("result.seeFullReport");
  return app.readSharedFile("report.exportPdf");
}

function readPdfText(pdf) {
  return execFileSync("pdftotext", ["-", "-"], { input: pdf, encoding: "utf8" }).normalize("NFKC");
}

function listPdfImageSizes(pdf) {
  const table = execFileSync("pdfimages", ["-list", "-"], { input: pdf, encoding: "utf8" });
  return [...table.matchAll(/ image +(\d+) +(\d+)/g)].map(([, width, height]) => ({
    width,
    height,
  }));
}

test("the PDF has the file's SHA-256", async ({ app }) => {
  await app.checkFile(SAMPLES.aiImage);

  const pdf = await exportPdf(app);

  const sha256 = createHash("sha256").update(readFileSync(SAMPLES.aiImage)).digest("hex");
  expect(readPdfText(pdf)).toContain(sha256);
});

test("the PDF shows a file name with Japanese text and markup as text", async ({ app }) => {
  const name = "夕焼け<b>速報<img src=x>&amp;.png";
  await app.checkFile({ name, bytes: readFileSync(SAMPLES.aiImage) });

  const pdf = await exportPdf(app);

  expect(readPdfText(pdf)).toContain(name);
});

test("the PDF of a screenshot embeds only the square picture inside it", async ({ app }) => {
  await openResult(app, RESULT_CASES.screenshot);

  const sizes = listPdfImageSizes(await exportPdf(app));

  expect(sizes.map(({ width, height }) => width / height)).toEqual([expect.closeTo(1, 1)]);
});

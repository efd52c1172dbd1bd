import { execFileSync } from "node:child_process";
import { basename } from "node:path";

import { expect } from "@playwright/test";

import { buildMixedFiles, writeFiles } from "../support/batchFiles";
import { test } from "../support/test";

const SECTION_KEYS = [
  "verdict.ai_generated",
  "verdict.likely_ai",
  "batch.group.suspicious",
  "batch.group.missing_camera",
  "verdict.no_traces",
  "batch.group.unchecked",
];

function analyzePaths(paths) {
  const output = execFileSync("npm", ["run", "-s", "analyze", "--", "--deep", ...paths], {
    encoding: "utf8",
    maxBuffer: Infinity,
  });
  return output
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
}

function getSectionKey({ error, verdict, evidence }) {
  if (error) return "batch.group.unchecked";
  if (verdict !== "suspicious") return `verdict.${verdict}`;
  const hasFinding = evidence.some((item) => item.source !== "missing_camera");
  return hasFinding ? "batch.group.suspicious" : "batch.group.missing_camera";
}

/** Returns `[title, file names]` for each section, from the top. */
function readGrid(page) {
  return page
    .getByRole("group")
    .evaluateAll((sections) =>
      sections.map((section) => [
        section.ariaLabel,
        Array.from(
          section.querySelectorAll("[aria-label]"),
          (cell) => cell.ariaLabel.split(", ")[0],
        ),
      ]),
    );
}

test("40 mixed files go from one selection to a sorted grid that matches the analyze script", async ({
  app,
  page,
}, testInfo) => {
  test.slow();
  const paths = writeFiles(await buildMixedFiles(40), testInfo);
  const analyses = analyzePaths(paths);
  const expectedGrid = SECTION_KEYS.map((key) => [
    app.t(key),
    analyses
      .filter((analysis) => getSectionKey(analysis) === key)
      .map(({ path }) => basename(path)),
  ]);
  const checkedCount = analyses.filter(({ error }) => !error).length;
  await app.grantPremium();

  await app.pickFile(paths);

  await app
    .findMessage("batch.status.finished", { checkedCount, total: 40 })
    .waitFor({ timeout: 0 });
  expect(await readGrid(page)).toEqual(expectedGrid);
});

// Measures Deep Detection on the sources that are not in the training split.
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";

import type { Analysis } from "../src/analysis/Analysis";
import type { EvidenceSource, Finding } from "../src/analysis/Evidence";
import { analyzeCopy, COPY_ENCODERS } from "./analyzeCopy";

const PIXEL_SOURCES: EvidenceSource[] = ["invisible_watermark", "visible_watermark", "frequency"];

const COLUMNS: Record<string, (analysis: Analysis) => boolean> = {
  "Likely AI": ({ verdict }) => verdict === "likely_ai",
  "Pixel finding": ({ evidence }) => evidence.some(({ source }) => PIXEL_SOURCES.includes(source)),
  Pattern: (analysis) => hasFinding(analysis, "watermark_pattern"),
  Classifier: (analysis) => hasFinding(analysis, "texture_statistics"),
  Peaks: (analysis) => hasFinding(analysis, "spectrum_peaks"),
};

interface Source {
  repo: string;
  blob: string;
  label: "ai" | "non_ai";
  generator: string;
  split?: "train" | "test";
}

function readSources(path: string): Source[] {
  const lines = readFileSync(path, "utf8").trim().split("\n");
  const [header = [], ...rows] = lines.map((line) => line.split("\t"));
  return rows.map((row) => Object.fromEntries(row.map((cell, index) => [header[index], cell])));
}

function hasFinding({ evidence }: Analysis, finding: Finding): boolean {
  return evidence.some((item) => item.finding === finding);
}

function summarizeAnalyses(analyses: Analysis[]): Record<string, number | string> {
  const cells = Object.entries(COLUMNS).map(([columnName, isCounted]) => {
    const count = analyses.filter(isCounted).length;
    return [columnName, `${count} (${((100 * count) / analyses.length).toFixed(1)}%)`];
  });
  return { Images: analyses.length, ...Object.fromEntries(cells) };
}

const { values: options, positionals } = parseArgs({
  options: {
    copy: { type: "string", default: "chat" },
    every: { type: "string", default: "1" },
  },
  allowPositionals: true,
});
const [sourcesPath, clonesDirectory] = positionals;
const encodeCopy = new Map(Object.entries(COPY_ENCODERS)).get(options.copy);
if (!sourcesPath || !clonesDirectory || !encodeCopy) {
  const copyNames = Object.keys(COPY_ENCODERS).join("|");
  console.error(
    `Usage: npm run evaluate:pixels -- SOURCES CLONES_DIRECTORY [--copy ${copyNames}] [--every N]`,
  );
  process.exit(2);
}

const sources = readSources(sourcesPath)
  .filter(({ split }) => split !== "train")
  .filter((_, index) => index % Number(options.every) === 0);
const analysesByGroup: Record<string, Analysis[]> = {};
for (const { repo, blob, label, generator } of sources) {
  const original = execFileSync("git", ["cat-file", "blob", blob], {
    cwd: join(clonesDirectory, repo),
    maxBuffer: Infinity,
  });
  const analysis = await analyzeCopy(original, encodeCopy);
  for (const group of [label, `${label}: ${generator}`]) {
    (analysesByGroup[group] ??= []).push(analysis);
  }
  if (label === "non_ai" && analysis.verdict === "likely_ai") {
    console.log(`False Likely AI: ${repo} ${blob} ${analysis.reasonKey}`);
  }
}

const groups = Object.entries(analysesByGroup).sort(([first], [second]) =>
  first.localeCompare(second),
);
console.table(
  Object.fromEntries(groups.map(([group, analyses]) => [group, summarizeAnalyses(analyses)])),
);

// Measures Deep Detection on copies of the sources of one split.
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";

import Papa from "papaparse";

import type { Analysis } from "../src/analysis/Analysis";
import { isPixelEvidence } from "../src/analysis/Evidence";
import { analyzeCopy, hasFinding, isLikelyAi } from "./analyzeCopy";
import { COPY_ENCODERS, type CopyName } from "./copies/copyEncoders";

const COLUMNS: Record<string, (analysis: Analysis) => boolean> = {
  "Likely AI": isLikelyAi,
  "Any evidence": ({ evidence }) => evidence.length > 0,
  "Pixel finding": ({ evidence }) => evidence.some(isPixelEvidence),
  Pattern: (analysis) => hasFinding(analysis, "watermark_pattern"),
  Mark: (analysis) => hasFinding(analysis, "visible_mark"),
  Fingerprint: (analysis) => hasFinding(analysis, "decoder_fingerprint"),
  Texture: (analysis) => hasFinding(analysis, "texture_statistics"),
  Appearance: (analysis) => hasFinding(analysis, "learned_appearance"),
  Peaks: (analysis) => hasFinding(analysis, "spectrum_peaks"),
  Length: (analysis) => hasFinding(analysis, "generator_length"),
  Size: (analysis) => hasFinding(analysis, "generator_size"),
};

interface Source {
  repo: string;
  blob: string;
  label: "ai" | "non_ai";
  generator: string;
  split?: string;
}

function isCopyName(name: string): name is CopyName {
  return Object.hasOwn(COPY_ENCODERS, name);
}

function summarizeAnalyses(analyses: Analysis[]): Record<string, number | string> {
  const cells = Object.entries(COLUMNS).map(([columnName, isCounted]) => {
    const count = analyses.filter(isCounted).length;
    return [columnName, `${count} (${((100 * count) / analyses.length).toFixed(1)}%)`];
  });
  return { Files: analyses.length, ...Object.fromEntries(cells) };
}

const { values: options, positionals } = parseArgs({
  options: {
    copy: { type: "string", default: "chat" },
    every: { type: "string", default: "1" },
    label: { type: "string" },
    split: { type: "string", default: "test" },
    // Keeps the sources whose chat copy is Likely AI.
    found: { type: "boolean", default: false },
  },
  allowPositionals: true,
});
const [sourcesPath, clonesDirectory] = positionals;
const copyNames = options.copy.split(",");
if (!sourcesPath || !clonesDirectory || !copyNames.every(isCopyName)) {
  console.error(
    "Usage: npm run evaluate:pixels -- SOURCES CLONES_DIRECTORY [--copy NAME,...] [--every N] " +
      `[--label ai|non_ai] [--split NAME] [--found]\nCopies: ${Object.keys(COPY_ENCODERS).join(", ")}`,
  );
  process.exit(2);
}

const sources = Papa.parse<Source>(readFileSync(sourcesPath, "utf8").trim(), { header: true })
  .data.filter(
    ({ split = "test", label }) => split === options.split && label === (options.label ?? label),
  )
  .filter((_, index) => index % Number(options.every) === 0);
const analysesByGroup: Record<string, Analysis[]> = {};
for (const { repo, blob, label, generator } of sources) {
  const original = execFileSync("git", ["cat-file", "blob", blob], {
    cwd: join(clonesDirectory, repo),
    maxBuffer: Infinity,
  });
  if (options.found && !isLikelyAi(await analyzeCopy(original, COPY_ENCODERS.chat))) continue;
  for (const copyName of copyNames) {
    const analysis = await analyzeCopy(original, COPY_ENCODERS[copyName]);
    for (const group of [label, `${label}: ${copyNames.length > 1 ? copyName : generator}`]) {
      (analysesByGroup[group] ??= []).push(analysis);
    }
    if (label === "non_ai" && isLikelyAi(analysis)) {
      console.log(`False Likely AI: ${copyName} ${repo} ${blob} ${analysis.reasonKey}`);
    }
  }
}

const groups = Object.entries(analysesByGroup).sort(([first], [second]) =>
  first.localeCompare(second),
);
console.table(
  Object.fromEntries(groups.map(([group, analyses]) => [group, summarizeAnalyses(analyses)])),
);

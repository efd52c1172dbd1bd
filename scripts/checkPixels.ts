// Fails if Deep Detection finds too little, or too much, in copies of the corpus's real files.
import { readFileSync } from "node:fs";

import type { Analysis } from "../src/analysis/Analysis";
import { isPixelEvidence } from "../src/analysis/Evidence";
import { analyzeCopy, hasFinding, isLikelyAi } from "./analyzeCopy";
import { COPY_ENCODERS, type CopyName } from "./copies/copyEncoders";
import { readCorpus, type CorpusFile } from "./readCorpus";

const REPOST_NAMES: CopyName[] = ["feed", "bubble", "story", "meme", "mirror", "reduced", "pair"];

interface Expectation {
  title: string;
  isSelected(file: CorpusFile): boolean;
  copyNames: CopyName[];
  /** The files share `copyNames` in turn, where there are too many for every combination. */
  isOneCopyPerFile?: boolean;
  isCounted(analysis: Analysis): boolean;
  minShare: number;
}

const EXPECTATIONS: Expectation[] = [
  {
    title: "Google's and OpenAI's chat copies show a pattern",
    isSelected: hasPatternVendor,
    copyNames: ["chat"],
    isCounted: hasStrongPattern,
    minShare: 0.65,
  },
  {
    title: "Their reposts show a pattern",
    isSelected: hasPatternVendor,
    copyNames: REPOST_NAMES,
    isCounted: hasStrongPattern,
    minShare: 0.58,
  },
  {
    title: "Their crops show a pattern",
    isSelected: hasPatternVendor,
    copyNames: ["square", "crop"],
    isCounted: hasStrongPattern,
    minShare: 0.25,
  },
  {
    title: "Other generators' chat copies match a decoder",
    isSelected: hasOtherGenerator,
    copyNames: ["chat"],
    isCounted: (analysis) =>
      hasFinding(analysis, "decoder_fingerprint") || hasFinding(analysis, "texture_statistics"),
    minShare: 0.2,
  },
  {
    title: "Other generators' chat copies look generated",
    isSelected: hasOtherGenerator,
    copyNames: ["chat"],
    isCounted: (analysis) => hasFinding(analysis, "learned_appearance"),
    minShare: 0.28,
  },
  {
    title: "Camera photos' chat copies have no pixel finding",
    isSelected: isCameraPhoto,
    copyNames: ["chat"],
    isCounted: ({ evidence }) => !evidence.some(isPixelEvidence),
    minShare: 0.94,
  },
  {
    title: "Camera photos' reposts stay below Likely AI",
    isSelected: isCameraPhoto,
    copyNames: [...REPOST_NAMES, "crop"],
    isOneCopyPerFile: true,
    isCounted: (analysis) => !isLikelyAi(analysis),
    minShare: 1,
  },
];

function hasPatternVendor({ origin, generator }: CorpusFile): boolean {
  return origin === "ai" && (generator === "Google" || generator === "OpenAI");
}

function hasOtherGenerator(file: CorpusFile): boolean {
  return file.origin === "ai" && !hasPatternVendor(file);
}

function isCameraPhoto({ origin }: CorpusFile): boolean {
  return origin === "camera";
}

function hasStrongPattern({ evidence }: Analysis): boolean {
  return evidence.some(
    (item) => item.finding === "watermark_pattern" && item.strength === "strong",
  );
}

async function analyzeCopies(files: CorpusFile[], expectation: Expectation): Promise<Analysis[]> {
  const { isSelected, copyNames, isOneCopyPerFile } = expectation;
  const analyses: Analysis[] = [];
  for (const [fileIndex, { path }] of files.filter(isSelected).entries()) {
    const names = isOneCopyPerFile ? [copyNames[fileIndex % copyNames.length]!] : copyNames;
    for (const name of names) {
      analyses.push(await analyzeCopy(readFileSync(path), COPY_ENCODERS[name]));
    }
  }
  return analyses;
}

const [directory] = process.argv.slice(2);
if (!directory) {
  console.error("Usage: npm run check:pixels -- DIRECTORY");
  process.exit(2);
}

const pictures = readCorpus(directory).filter(({ path }) => /\.(jpg|png|webp)$/.test(path));
for (const expectation of EXPECTATIONS) {
  const analyses = await analyzeCopies(pictures, expectation);
  const count = analyses.filter(expectation.isCounted).length;
  const minCount = Math.max(1, Math.ceil(expectation.minShare * analyses.length));
  const isMet = count >= minCount;
  const counts = `${count} of ${analyses.length}, at least ${minCount} expected`;
  console.log(`${isMet ? "PASS" : "FAIL"} ${expectation.title}: ${counts}`);
  if (!isMet) process.exitCode = 1;
}

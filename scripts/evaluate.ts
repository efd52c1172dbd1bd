// Compares the engine's results with the labels of a corpus. Exits with status 1 on a mismatch.
import { analyzePath } from "../dev/node/analyzePath";
import type { CredentialsReport } from "../src/analysis/c2pa/types";
import { type CorpusFile, isSigned, readCorpus } from "./readCorpus";

type Outcome = CorpusFile["allowedVerdicts"][number];

interface Evaluation {
  file: CorpusFile;
  outcome: Outcome;
  credentials: CredentialsReport | null;
}

async function evaluateFile(file: CorpusFile): Promise<Evaluation> {
  // Skia and ONNX Runtime take about a second to load.
  const pixelModule = file.isDeep ? await import("../dev/node/createNodePixelPlatform") : null;
  const result = await analyzePath(file.path, pixelModule?.createNodePixelPlatform(file.path));
  return "error" in result
    ? { file, outcome: result.error, credentials: null }
    : { file, outcome: result.verdict, credentials: result.credentials };
}

function isAiVerdict(outcome: Outcome): boolean {
  return outcome === "likely_ai" || outcome === "ai_generated";
}

function hasAllowedVerdict({ file, outcome }: Evaluation): boolean {
  return file.allowedVerdicts.includes(outcome);
}

function hasExpectedStatuses({ file, credentials }: Evaluation): boolean {
  const { expectedSignatureStatus, expectedBindingStatus } = file;
  return (
    (!expectedSignatureStatus || expectedSignatureStatus === credentials?.signatureStatus) &&
    (!expectedBindingStatus || expectedBindingStatus === credentials?.bindingStatus)
  );
}

function reportMismatches(evaluation: Evaluation): void {
  const { file, outcome, credentials } = evaluation;
  if (!hasAllowedVerdict(evaluation)) {
    console.log(`${file.path}: verdict ${outcome}, expected ${file.allowedVerdicts.join(" or ")}`);
    process.exitCode = 1;
  }
  if (!hasExpectedStatuses(evaluation)) {
    const actual = credentials && `${credentials.signatureStatus}/${credentials.bindingStatus}`;
    const expected = `${file.expectedSignatureStatus ?? "any"}/${file.expectedBindingStatus ?? "any"}`;
    console.log(`${file.path}: signature/binding ${actual ?? "absent"}, expected ${expected}`);
    process.exitCode = 1;
  }
}

function printCount(
  label: string,
  evaluations: Evaluation[],
  predicate: (evaluation: Evaluation) => boolean,
): void {
  console.log(`${label}: ${evaluations.filter(predicate).length} of ${evaluations.length}`);
}

const [directory] = process.argv.slice(2);
if (!directory) {
  console.error("Usage: npm run evaluate -- DIRECTORY");
  process.exit(2);
}

const evaluations: Evaluation[] = [];
for (const file of readCorpus(directory)) evaluations.push(await evaluateFile(file));
evaluations.forEach(reportMismatches);

const aiFiles = evaluations.filter(({ file }) => file.allowedVerdicts.every(isAiVerdict));
const otherFiles = evaluations.filter(({ file }) => !file.allowedVerdicts.some(isAiVerdict));
const signedFiles = evaluations.filter(({ file }) => isSigned(file));
printCount("Files with an allowed verdict", evaluations, hasAllowedVerdict);
printCount("AI files found", aiFiles, ({ outcome }) => isAiVerdict(outcome));
printCount("Other files called AI", otherFiles, ({ outcome }) => isAiVerdict(outcome));
printCount("Signed files with the expected statuses", signedFiles, hasExpectedStatuses);

// Runs the engine on the Hermes VM and exits with status 1 if a result differs from Node's.
import { isDeepStrictEqual } from "node:util";

import { createMemorySource } from "../../src/analysis/bytes/ByteSource";
import { buildFixtures } from "./buildFixtures";
import { recordAnalysis } from "./recordAnalysis";
import { recordDeepDetection } from "./recordDeepDetection";
import { findHermesBinary, replayOnHermes } from "./replayOnHermes";

const hermesPath = findHermesBinary();
if (!hermesPath) process.exit(0);

const nodeRuns = [];
for (const [name, bytes] of Object.entries(buildFixtures())) {
  nodeRuns.push({ name, ...(await recordAnalysis(createMemorySource(bytes))) });
}
nodeRuns.push(...(await recordDeepDetection()));
const recordings = nodeRuns.map(({ recording }) => recording);
const replays = await replayOnHermes(hermesPath, recordings);

for (const [index, { name, outcome }] of nodeRuns.entries()) {
  // The outcome from Hermes has passed through JSON, which drops undefined properties.
  const nodeJson = JSON.stringify(outcome);
  const hermesOutcome = replays[index]?.first.outcome;
  if (isDeepStrictEqual(hermesOutcome, JSON.parse(nodeJson))) {
    console.log(`${name}: ${typeof outcome === "string" ? outcome : outcome.verdict} on both`);
  } else {
    console.error(
      `${name} differs\n  Node: ${nodeJson}\n  Hermes: ${JSON.stringify(hermesOutcome)}`,
    );
    process.exitCode = 1;
  }
}

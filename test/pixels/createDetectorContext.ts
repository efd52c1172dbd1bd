import { join } from "node:path";

import { createCancellationCheck } from "../../src/analysis/cancellation";
import type { DetectorContext } from "../../src/analysis/pixels/Detector";
import { createModelRunner } from "../../src/imaging/createModelRunner";

// ONNX Runtime calls import(), which Jest's module system rejects, so Node itself loads it.
const requireOutsideJest = process.getBuiltinModule("node:module").createRequire(__filename);

async function loadOnnxRuntime() {
  const runtime = requireOutsideJest("onnxruntime-web");
  runtime.env.wasm.numThreads = 1;
  return runtime;
}

/** Runs the bundled models. */
export const runModel = createModelRunner(loadOnnxRuntime, async (modelName) =>
  join(__dirname, `../../assets/models/${modelName}.onnx`),
);

export function createDetectorContext(overrides: Partial<DetectorContext> = {}): DetectorContext {
  return {
    runModel,
    checkCancellation: createCancellationCheck(),
    ...overrides,
  };
}

import * as runtime from "onnxruntime-web/wasm";

import type { RunModel } from "../../src/analysis/pixels/types";
import { createModelRunner, type OnnxRuntime } from "../../src/imaging/createModelRunner";
import { getModelUri, MODEL_NAMES } from "../../src/imaging/getModelUri";
import { readBlob } from "./readBlob";

/** Downloads the runtime and the models at once, so that they work offline as on a phone. */
export function createBrowserModelRunner(): RunModel {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro resolves it to a URL.
  const wasmUri = downloadToBlobUri(require("onnxruntime-web/ort-wasm-simd-threaded.wasm"));
  const modelUris = new Map(
    MODEL_NAMES.map((modelName) => [modelName, getModelUri(modelName).then(downloadToBlobUri)]),
  );

  async function loadRuntime(): Promise<OnnxRuntime> {
    runtime.env.wasm.numThreads = 1;
    runtime.env.wasm.wasmPaths = { wasm: await wasmUri };
    return runtime;
  }

  return createModelRunner(loadRuntime, (modelName) => modelUris.get(modelName)!);
}

async function downloadToBlobUri(assetUri: string): Promise<string> {
  return URL.createObjectURL(await readBlob(assetUri));
}

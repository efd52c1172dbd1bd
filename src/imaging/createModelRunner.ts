import type * as OnnxRuntimeModule from "onnxruntime-react-native";

import type { ModelName, RunModel, Tensor } from "../analysis/pixels/types";

/** The exports that onnxruntime-react-native and onnxruntime-web have in common. */
export type OnnxRuntime = Pick<typeof OnnxRuntimeModule, "InferenceSession" | "Tensor">;

/** Loads each model at its first run and keeps its session. A failed load is tried again. */
export function createModelRunner(
  loadRuntime: () => Promise<OnnxRuntime>,
  getModelPath: (modelName: ModelName) => Promise<string>,
): RunModel {
  const sessions: Partial<Record<ModelName, OnnxRuntimeModule.InferenceSession>> = {};

  return async function runModel(modelName, inputs) {
    const runtime = await loadRuntime();
    sessions[modelName] ??= await runtime.InferenceSession.create(await getModelPath(modelName));
    const feeds = mapValues(inputs, ({ data, dimensions }) => {
      // The native binding reads from the start of the backing buffer and ignores byteOffset.
      return new runtime.Tensor(data.byteOffset === 0 ? data : data.slice(), dimensions);
    });
    const outputs = await sessions[modelName].run(feeds);
    return mapValues(outputs, ({ data, dims }) => ({
      data: data as Tensor["data"],
      dimensions: dims,
    }));
  };
}

function mapValues<Input, Output>(
  record: Record<string, Input>,
  convertValue: (value: Input) => Output,
): Record<string, Output> {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, convertValue(value)]),
  );
}

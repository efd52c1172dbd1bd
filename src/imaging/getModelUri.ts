/* eslint-disable @typescript-eslint/no-require-imports -- Metro bundles assets through require. */
import { Asset } from "expo-asset";

import type { ModelName } from "../analysis/pixels/types";

export async function getModelUri(modelName: ModelName): Promise<string> {
  const modelAssets: Record<ModelName, number> = {
    frequency: require("../../assets/models/frequency.onnx"),
    patterns: require("../../assets/models/patterns.onnx"),
  };
  // A release build uses no network here: the model is a file of the app's own package.
  const { localUri } = await Asset.fromModule(modelAssets[modelName]).downloadAsync();
  if (!localUri) throw new Error(`The asset of model "${modelName}" has no localUri`);
  return localUri;
}

/* eslint-disable @typescript-eslint/no-require-imports -- Metro bundles assets through require. */
import { Asset } from "expo-asset";

import type { ModelName } from "../analysis/pixels/types";

const MODEL_ASSETS: Record<ModelName, () => number> = {
  regions: () => require("../../assets/models/regions.onnx"),
  cornerMarks: () => require("../../assets/models/cornerMarks.onnx"),
  movingMark: () => require("../../assets/models/movingMark.onnx"),
  markAlignment: () => require("../../assets/models/markAlignment.onnx"),
  patterns: () => require("../../assets/models/patterns.onnx"),
  patternResidual: () => require("../../assets/models/patternResidual.onnx"),
  axisCrops: () => require("../../assets/models/axisCrops.onnx"),
  freeCrops: () => require("../../assets/models/freeCrops.onnx"),
  frequency: () => require("../../assets/models/frequency.onnx"),
  appearance: () => require("../../assets/models/appearance.onnx"),
};

export const MODEL_NAMES = Object.keys(MODEL_ASSETS) as ModelName[];

export async function getModelUri(modelName: ModelName): Promise<string> {
  // A release build uses no network here: the model is a file of the app's own package.
  const { localUri } = await Asset.fromModule(MODEL_ASSETS[modelName]()).downloadAsync();
  if (!localUri) throw new Error(`The asset of model "${modelName}" has no localUri`);
  return localUri;
}

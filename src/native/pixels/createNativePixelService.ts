import { createModelRunner } from "../../imaging/createModelRunner";
import { createPixelPlatform } from "../../imaging/createPixelPlatform";
import { getModelUri } from "../../imaging/getModelUri";
import type { PixelService } from "../../services/Services";
import { createNativeMediaFile } from "./createNativeMediaFile";
import { nativeSkiaDecoder } from "./nativeSkiaDecoder";

export function createNativePixelService(): PixelService {
  // Importing ONNX Runtime loads its native library, so the import waits for the first model run.
  const runModel = createModelRunner(() => import("onnxruntime-react-native"), getModelUri);
  return {
    createPixelPlatform: (uri) =>
      createPixelPlatform(createNativeMediaFile(uri), nativeSkiaDecoder, runModel),
  };
}

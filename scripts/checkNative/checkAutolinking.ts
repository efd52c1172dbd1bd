import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import packageJson from "../../package.json" with { type: "json" };
import { PROJECT_DIRECTORY } from "../runExpoCommand";
import { listLinkedLibraries } from "./listLinkedLibraries";

const ONNX_PACKAGE_NAME = "onnxruntime-react-native";
const EXPECTED_LIBRARY_NAMES = ["file-access", "store-billing", ONNX_PACKAGE_NAME];

/** Without the pins, a build takes the newest native runtime, which uploads telemetry. */
function checkOnnxRuntimePins(): void {
  const version = packageJson.dependencies[ONNX_PACKAGE_NAME];
  const pinsByPath = {
    "android/build.gradle": `onnxruntime-android:${version}@aar`,
    [`${ONNX_PACKAGE_NAME}.podspec`]: `"onnxruntime-c", "${version}"`,
  };
  for (const [path, pin] of Object.entries(pinsByPath)) {
    const text = readFileSync(
      join(PROJECT_DIRECTORY, "node_modules", ONNX_PACKAGE_NAME, path),
      "utf8",
    );
    assert(text.includes(pin), `${ONNX_PACKAGE_NAME}/${path} lacks ${pin}`);
  }
}

export function checkAutolinking(): void {
  for (const platform of ["android", "ios"] as const) {
    const linkedNames = listLinkedLibraries(platform).map((library) => library.name);
    for (const name of EXPECTED_LIBRARY_NAMES) {
      assert(linkedNames.includes(name), `${name} is not linked on ${platform}`);
    }
  }
  checkOnnxRuntimePins();
}

import { readFileSync } from "node:fs";

function readPackageFile(path) {
  return readFileSync(require.resolve(`onnxruntime-react-native/${path}`), "utf8");
}

test("pins the Android runtime to a release with the SME fixes and without telemetry", () => {
  expect(readPackageFile("android/build.gradle")).toContain("onnxruntime-android:1.28.0@aar");
});

test("pins the iOS runtime to a release without telemetry", () => {
  expect(readPackageFile("onnxruntime-react-native.podspec")).toContain(
    '"onnxruntime-c", "1.24.3"',
  );
});

test("aligns the Android library to 16 KB pages", () => {
  expect(readPackageFile("android/CMakeLists.txt")).toContain("max-page-size=16384");
});

test("fails at session creation, not at import, without the native library", async () => {
  // Metro resolves the package to this file; Jest would take the compiled copy.
  const { InferenceSession } = await import("onnxruntime-react-native/lib/index");

  await expect(InferenceSession.create("model.onnx")).rejects.toThrow("no available backend");
});

import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { runExpoCommand } from "./runExpoCommand";
import { withTemporaryDirectory } from "./withTemporaryDirectory";

const PLATFORMS = ["ios", "android"];
/** Source maps give paths from the project directory, with a leading slash. */
const UNSHIPPED_PATH_PATTERN = /^\/(dev|e2e|scripts|test)\/|^\/src\/(.+\/)?__tests__\//;
const NATIVE_SERVICES_PATH = "/src/native/createNativeServices.ts";

function exportBundles(outputDirectory: string): void {
  // The Hermes compiler has no binary for Linux on Arm.
  const canCompileBytecode = !(process.platform === "linux" && process.arch === "arm64");
  runExpoCommand([
    ...["expo", "export", "--source-maps", "--output-dir", outputDirectory],
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    ...(canCompileBytecode ? [] : ["--no-bytecode"]),
  ]);
}

function listSourcePaths(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(join(bundleDirectory, fileName), "utf8")).sources,
    );
}

function checkBundle(outputDirectory: string, platform: string): void {
  const sourcePaths = listSourcePaths(join(outputDirectory, "_expo/static/js", platform));
  assert(
    sourcePaths.includes(NATIVE_SERVICES_PATH),
    `The ${platform} bundle lacks ${NATIVE_SERVICES_PATH}`,
  );
  const unshippedPaths = sourcePaths.filter((path) => UNSHIPPED_PATH_PATTERN.test(path));
  assert(
    unshippedPaths.length === 0,
    `The ${platform} bundle contains ${unshippedPaths.join(", ")}`,
  );
  console.log(`${platform}: ${sourcePaths.length} modules, none of them development or test code`);
}

await withTemporaryDirectory(async (outputDirectory) => {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
});

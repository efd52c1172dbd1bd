// Prints the engine's result for each file as one line of JSON.
import { parseArgs } from "node:util";

import { analyzePath } from "../dev/node/analyzePath";

const { values: options, positionals: filePaths } = parseArgs({
  options: { deep: { type: "boolean" } },
  allowPositionals: true,
});
if (filePaths.length === 0) {
  console.error("Usage: npm run -s analyze -- [--deep] FILE...");
  process.exit(2);
}

// Skia and ONNX Runtime take about a second to load.
const pixelModule = options.deep ? await import("../dev/node/createNodePixelPlatform") : null;

for (const path of filePaths) {
  const startTime = performance.now();
  const result = await analyzePath(path, pixelModule?.createNodePixelPlatform(path));
  const durationMs = Number((performance.now() - startTime).toFixed(2));
  if ("error" in result) {
    console.error(`${path}: ${result.message}`);
    console.log(JSON.stringify({ path, error: result.error }));
  } else {
    console.log(JSON.stringify({ path, ...result, spectrum: undefined, durationMs }));
  }
}

import { join } from "node:path";

import { transformAsync } from "@babel/core";
import { build } from "esbuild";

/** Returns a script that assigns the exports of `vm/replayAnalysis.ts` to the variable `engine`. */
export async function bundleEngine(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(import.meta.dirname, "vm/replayAnalysis.ts")],
    bundle: true,
    write: false,
    format: "iife",
    globalName: "engine",
    target: "es2020",
    // Metro's package resolution for iOS and Android.
    platform: "neutral",
    conditions: ["react-native"],
    mainFields: ["react-native", "browser", "main"],
  });
  // The CLI's VM is older than the app's and needs classes and block scoping transformed.
  const result = await transformAsync(outputFiles.map(({ text }) => text).join(""), {
    filename: "engine.js",
    sourceType: "script",
    configFile: false,
    compact: false,
    presets: [
      ["babel-preset-expo", { unstable_transformProfile: "default", enableBabelRuntime: false }],
    ],
  });
  if (!result?.code)
    throw new Error(`Babel returned code ${JSON.stringify(result?.code)} for engine.js`);
  return result.code;
}

const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** Each entry point is an Expo project of its own, and passes its directory as `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push("bin", "onnx", "wasm");
  config.watchFolders = [__dirname];
  return withNativeWind(config, {
    input: path.join(__dirname, "src/styles/global.css"),
    configPath: path.join(__dirname, "tailwind.config.ts"),
    disableTypeScriptGeneration: true,
    inlineRem: 16,
  });
};

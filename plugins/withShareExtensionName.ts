import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import type { ExpoConfig } from "expo/config";
import { withFinalizedMod } from "expo/config-plugins";

/** expo-sharing gives its iOS extension the display name "expo-sharing-extension". */
export default function withShareExtensionName(config: ExpoConfig): ExpoConfig {
  return withFinalizedMod(config, [
    "ios",
    (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const plistPath = join(platformProjectRoot, "expo-sharing-extension", "Info.plist");
      const plist = readFileSync(plistPath, "utf8");
      writeFileSync(plistPath, plist.replaceAll("$(PRODUCT_NAME)", config.name));
      return modConfig;
    },
  ]);
}

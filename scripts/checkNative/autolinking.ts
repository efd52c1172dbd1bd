import assert from "node:assert/strict";

import { runExpoCommand } from "../runExpoCommand";

const EXPECTED_LIBRARY_NAMES = ["file-access", "store-billing", "onnxruntime-react-native"];

type Platform = "android" | "ios";

interface ExpoResolution {
  configuration?: { buildFromSource: string[] };
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { name: string; platforms: { android?: { sourceDir: string } } }>;
}

interface LinkedLibrary {
  name: string;
  androidDirectory?: string;
}

function runAutolinking<Output>(subcommand: string, platform: Platform): Output {
  const command = ["expo-modules-autolinking", subcommand, "--platform", platform, "--json"];
  return JSON.parse(runExpoCommand(command));
}

function listSourceBuiltLibraries(platform: Platform): string[] {
  return runAutolinking<ExpoResolution>("resolve", platform).configuration?.buildFromSource ?? [];
}

export function listLinkedLibraries(platform: Platform): LinkedLibrary[] {
  const { modules } = runAutolinking<ExpoResolution>("resolve", platform);
  const { dependencies } = runAutolinking<ReactNativeConfig>("react-native-config", platform);
  return [
    ...modules.map(({ packageName, projects }) => ({
      name: packageName,
      androidDirectory: projects?.[0]?.sourceDir,
    })),
    ...Object.values(dependencies).map(({ name, platforms }) => ({
      name,
      androidDirectory: platforms.android?.sourceDir,
    })),
  ];
}

export function checkAutolinking(): void {
  for (const platform of ["android", "ios"] as const) {
    const linkedNames = listLinkedLibraries(platform).map((library) => library.name);
    for (const name of EXPECTED_LIBRARY_NAMES) {
      assert(linkedNames.includes(name), `${name} is not linked on ${platform}`);
    }
    // Expo would otherwise link a prebuilt copy, which lacks the patch.
    assert(
      listSourceBuiltLibraries(platform).includes("expo-video-thumbnails"),
      `expo-video-thumbnails is not built from source on ${platform}`,
    );
  }
}

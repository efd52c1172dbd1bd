import { runExpoCommand } from "../runExpoCommand";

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

export function listSourceBuiltLibraries(platform: Platform): string[] {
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

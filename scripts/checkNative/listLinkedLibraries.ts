import { runExpoCommand } from "../runExpoCommand";

interface ExpoResolution {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { name: string; platforms: { android?: { sourceDir: string } } }>;
}

interface LinkedLibrary {
  name: string;
  androidDirectory?: string;
}

export function listLinkedLibraries(platform: "android" | "ios"): LinkedLibrary[] {
  function runAutolinking<Output>(subcommand: string): Output {
    const command = ["expo-modules-autolinking", subcommand, "--platform", platform, "--json"];
    return JSON.parse(runExpoCommand(command));
  }

  const { modules } = runAutolinking<ExpoResolution>("resolve");
  const { dependencies } = runAutolinking<ReactNativeConfig>("react-native-config");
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

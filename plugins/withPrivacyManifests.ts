import { writeFileSync } from "node:fs";
import { join } from "node:path";
import type { ExpoConfig } from "expo/config";
import { withXcodeProject, type XcodeProject } from "expo/config-plugins";
import { stringify as stringifyPlist } from "simple-plist";

const EXTENSION_NAME = "expo-sharing-extension";
const MANIFEST_NAME = "PrivacyInfo.xcprivacy";

/** Apple's reason codes, by the category of a required-reason API. */
type ApiReasons = Record<string, string[]>;
type PrivacyManifest = NonNullable<NonNullable<ExpoConfig["ios"]>["privacyManifests"]>;

function buildManifest(apiReasons: ApiReasons): PrivacyManifest {
  return {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: Object.entries(apiReasons).map(([category, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
  };
}

/** Expo's addResourceFileToGroup finds a build phase by its comment, and would take the app's. */
function addManifestToExtension(project: XcodeProject): void {
  const file = project.addFile(MANIFEST_NAME, project.findPBXGroupKey({ name: EXTENSION_NAME }));
  // An earlier prebuild has added it.
  if (!file) return;

  file.uuid = project.generateUuid();
  project.addToPbxBuildFileSection(file);
  const resourcePhases = project.hash.project.objects.PBXResourcesBuildPhase;
  for (const { value: phaseId } of project.pbxTargetByName(EXTENSION_NAME).buildPhases) {
    resourcePhases[phaseId]?.files.push({ value: file.uuid, comment: MANIFEST_NAME });
  }
}

/**
 * Apple requires a manifest in each executable, and Expo writes only the app's. List this plugin
 * before expo-sharing, which creates the extension's target: Xcode mods run in reverse order.
 */
export default function withPrivacyManifests(
  config: ExpoConfig,
  apiReasons: { app: ApiReasons; shareExtension: ApiReasons },
): ExpoConfig {
  config.ios = { ...config.ios, privacyManifests: buildManifest(apiReasons.app) };
  return withXcodeProject(config, (modConfig) => {
    writeFileSync(
      join(modConfig.modRequest.platformProjectRoot, EXTENSION_NAME, MANIFEST_NAME),
      stringifyPlist(buildManifest(apiReasons.shareExtension)),
    );
    addManifestToExtension(modConfig.modResults);
    return modConfig;
  });
}

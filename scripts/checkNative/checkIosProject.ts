import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { dirname, join } from "node:path";
import configPlugins, { type XcodeProject } from "expo/config-plugins";
import { parse as parsePlist } from "simple-plist";
import permissionTexts from "../../src/i18n/permissionTexts.json" with { type: "json" };

const { XcodeUtils } = configPlugins.IOSConfig;

const APP_NAME = "Traceglass";
const EXTENSION_NAME = "expo-sharing-extension";
const PRIVACY_MANIFEST_NAME = "PrivacyInfo.xcprivacy";
const APP_GROUPS_KEY = "com.apple.security.application-groups";
const EXPECTED_APP_GROUP = "group.app.traceglass";
const EXPECTED_USAGE_KEYS = [
  "NSCameraUsageDescription",
  // A build phase of expo-dev-client removes this key from release builds.
  "NSLocalNetworkUsageDescription",
  "NSPhotoLibraryAddUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

function readPlist(directory: string, fileName: string): Record<string, unknown> {
  return parsePlist(readFileSync(join(directory, fileName), "utf8"));
}

function checkPermissions(appDirectory: string): void {
  const infoKeys = Object.keys(readPlist(appDirectory, "Info.plist"));
  const usageKeys = infoKeys.filter((key) => key.endsWith("UsageDescription"));
  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
  assert(!infoKeys.includes("UIBackgroundModes"), "Info.plist declares UIBackgroundModes");

  for (const [locale, texts] of Object.entries(permissionTexts)) {
    assert.deepEqual(Object.keys(texts), Object.keys(permissionTexts.en));
    const stringsPath = join(appDirectory, "Supporting", `${locale}.lproj`, "InfoPlist.strings");
    assert.deepEqual(
      readFileSync(stringsPath, "utf8").split("\n"),
      Object.entries(texts).map(([key, text]) => `${key} = "${text}";`),
    );
  }
}

function checkSceneLifecycle(appDirectory: string): void {
  const { UIApplicationSceneManifest = {} } = readPlist(appDirectory, "Info.plist");
  assert.match(JSON.stringify(UIApplicationSceneManifest), /EXExpoAppSceneDelegate/);

  const appDelegate = readFileSync(join(appDirectory, "AppDelegate.swift"), "utf8");
  assert.match(appDelegate, /ExpoReactNativeFactoryProvider/);
  // The scene delegate starts React Native.
  assert.doesNotMatch(appDelegate, /startReactNative/);
}

function checkPodLinkage(iosDirectory: string): void {
  const properties = readFileSync(join(iosDirectory, "Podfile.properties.json"), "utf8");
  assert.doesNotMatch(properties, /useFrameworks/, "ios.useFrameworks breaks Skia");
}

function listResourceNames(project: XcodeProject, targetName: string): string[] {
  const resourcePhases = project.hash.project.objects.PBXResourcesBuildPhase;
  const buildPhases: { value: string }[] = project.pbxTargetByName(targetName).buildPhases;
  return buildPhases
    .flatMap(({ value: phaseId }) => resourcePhases[phaseId]?.files ?? [])
    .map(({ value: fileId }) => project.pbxBuildFileSection()[fileId].fileRef_comment);
}

function checkPrivacyManifest(iosDirectory: string, targetName: string): void {
  const manifest = readPlist(join(iosDirectory, targetName), PRIVACY_MANIFEST_NAME);
  assert.equal(manifest.NSPrivacyTracking, false);
  assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
  const apiTypes = JSON.stringify(manifest.NSPrivacyAccessedAPITypes);
  assert.match(apiTypes, /CategoryUserDefaults[^}]*1C8F\.1/);
  assert.match(apiTypes, /CategoryFileTimestamp[^}]*C617\.1/);

  const resourceNames = listResourceNames(XcodeUtils.getPbxproj(dirname(iosDirectory)), targetName);
  const manifestCount = resourceNames.filter((name) => name === PRIVACY_MANIFEST_NAME).length;
  assert.equal(manifestCount, 1, `Target ${targetName} bundles ${manifestCount} privacy manifests`);
}

function checkShareExtension(appDirectory: string, extensionDirectory: string): void {
  const extensionInfo = readPlist(extensionDirectory, "Info.plist");
  assert.equal(extensionInfo.CFBundleDisplayName, "Traceglass");
  assert.equal(extensionInfo.MainTargetUrlScheme, "traceglass");

  const appEntitlements = readPlist(appDirectory, "Traceglass.entitlements");
  const extensionEntitlements = readPlist(
    extensionDirectory,
    "expo-sharing-extension.entitlements",
  );
  assert.deepEqual(appEntitlements[APP_GROUPS_KEY], [EXPECTED_APP_GROUP]);
  assert.deepEqual(extensionEntitlements[APP_GROUPS_KEY], [EXPECTED_APP_GROUP]);
}

export function checkIosProject(iosDirectory: string): void {
  const appDirectory = join(iosDirectory, APP_NAME);
  checkSceneLifecycle(appDirectory);
  checkPodLinkage(iosDirectory);
  checkPermissions(appDirectory);
  checkPrivacyManifest(iosDirectory, APP_NAME);
  checkPrivacyManifest(iosDirectory, EXTENSION_NAME);
  checkShareExtension(appDirectory, join(iosDirectory, EXTENSION_NAME));
}

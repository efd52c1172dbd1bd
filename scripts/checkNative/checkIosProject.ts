import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { parse as parsePlist } from "simple-plist";
import permissionTexts from "../../src/i18n/permissionTexts.json" with { type: "json" };

const APP_GROUPS_KEY = "com.apple.security.application-groups";
const EXPECTED_APP_GROUP = "group.app.traceglass";
const EXPECTED_USAGE_KEYS = [
  // A build phase of expo-dev-client removes this key from release builds.
  "NSLocalNetworkUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

function readPlist(directory: string, fileName: string): Record<string, unknown> {
  return parsePlist(readFileSync(join(directory, fileName), "utf8"));
}

function checkPermissions(appDirectory: string): void {
  const infoKeys = Object.keys(readPlist(appDirectory, "Info.plist"));
  const usageKeys = infoKeys.filter((key) => key.endsWith("UsageDescription"));
  assert.deepEqual(usageKeys, EXPECTED_USAGE_KEYS);
  assert(!infoKeys.includes("UIBackgroundModes"), "Info.plist declares UIBackgroundModes");

  for (const [locale, { photos }] of Object.entries(permissionTexts)) {
    const stringsPath = join(appDirectory, "Supporting", `${locale}.lproj`, "InfoPlist.strings");
    assert.equal(
      readFileSync(stringsPath, "utf8"),
      `NSPhotoLibraryUsageDescription = "${photos}";`,
    );
  }
}

function checkPrivacyManifest(appDirectory: string): void {
  const manifest = readPlist(appDirectory, "PrivacyInfo.xcprivacy");
  assert.equal(manifest.NSPrivacyTracking, false);
  assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
  assert.match(JSON.stringify(manifest.NSPrivacyAccessedAPITypes), /CategoryUserDefaults/);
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
  const appDirectory = join(iosDirectory, "Traceglass");
  checkPermissions(appDirectory);
  checkPrivacyManifest(appDirectory);
  checkShareExtension(appDirectory, join(iosDirectory, "expo-sharing-extension"));
}

import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import configPlugins, { type AndroidManifest } from "expo/config-plugins";
import { listLinkedLibraries } from "./autolinking";

const { Manifest } = configPlugins.AndroidConfig;

const MANIFEST_PATH = "src/main/AndroidManifest.xml";
const ACTIVITY_PATH = "app/src/main/java/app/traceglass/MainActivity.kt";
const EXPECTED_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.MODIFY_AUDIO_SETTINGS",
  "android.permission.VIBRATE",
];
const EXPECTED_SHARE_TYPES = ["image/*", "video/*", "audio/*", "application/pdf"];

async function readLibraryManifests(): Promise<AndroidManifest[]> {
  const manifestPaths = listLinkedLibraries("android")
    .flatMap(({ androidDirectory }) =>
      androidDirectory ? join(androidDirectory, MANIFEST_PATH) : [],
    )
    .filter((path) => existsSync(path));
  return Promise.all(manifestPaths.map((path) => Manifest.readAndroidManifestAsync(path)));
}

/** Merges as Gradle does. Maven dependencies have manifests too, which only a build can read. */
function mergePermissions(manifests: AndroidManifest[]): string[] {
  const declarations = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);
  const names = new Set(declarations.map(({ $: attributes }) => attributes["android:name"]));
  for (const { $: attributes } of declarations) {
    if (attributes["tools:node"] === "remove") names.delete(attributes["android:name"]);
  }
  return [...names].sort();
}

function listShareTypes(manifest: AndroidManifest, action: string): unknown[] {
  const sendFilter = Manifest.getMainActivityOrThrow(manifest)["intent-filter"]?.find(
    (filter) => filter.action?.[0]?.$["android:name"] === `android.intent.action.${action}`,
  );
  return sendFilter?.data?.map(({ $: attributes }) => attributes["android:mimeType"]) ?? [];
}

export async function checkAndroidProject(androidDirectory: string): Promise<void> {
  const manifest = await Manifest.readAndroidManifestAsync(
    join(androidDirectory, "app", MANIFEST_PATH),
  );
  const permissions = mergePermissions([manifest, ...(await readLibraryManifests())]);
  assert.deepEqual(permissions, EXPECTED_PERMISSIONS);

  const attributes: Record<string, unknown> = Manifest.getMainApplicationOrThrow(manifest).$;
  assert.equal(attributes["android:allowBackup"], "false");
  // From Android 12, only these rules keep the app's files out of a device-to-device transfer.
  assert.equal(
    attributes["android:dataExtractionRules"],
    "@xml/secure_store_data_extraction_rules",
  );
  assert.equal(attributes["android:localeConfig"], "@xml/locales_config");

  for (const action of ["SEND", "SEND_MULTIPLE"]) {
    const shareTypes = listShareTypes(manifest, action);
    for (const mimeType of EXPECTED_SHARE_TYPES) {
      assert(shareTypes.includes(mimeType), `The ${action} filter lacks ${mimeType}`);
    }
  }
  const activitySource = readFileSync(join(androidDirectory, ACTIVITY_PATH), "utf8");
  assert.match(activitySource, /LAUNCHED_FROM_HISTORY.*ACTION_SEND_MULTIPLE.*super\.onCreate\(/s);
}

import type { ExpoConfig } from "expo/config";
import packageJson from "./package.json" with { type: "json" };
import permissionTexts from "./src/i18n/permissionTexts.json" with { type: "json" };

interface Variant {
  name: string;
  applicationId: string;
  scheme: string;
}

const VARIANTS: Record<string, Variant> = {
  production: { name: "Traceglass", applicationId: "app.traceglass", scheme: "traceglass" },
  preview: {
    name: "Traceglass Preview",
    applicationId: "app.traceglass.preview",
    scheme: "traceglass-preview",
  },
  development: {
    name: "Traceglass Dev",
    applicationId: "app.traceglass.dev",
    scheme: "traceglass-dev",
  },
};

const variantName = process.env.APP_VARIANT ?? "production";
const variant = VARIANTS[variantName];
if (!variant) {
  throw new Error(`APP_VARIANT "${variantName}" is not one of ${Object.keys(VARIANTS).join(", ")}`);
}
const isDevelopment = variantName === "development";

/** Both stores need a higher value with each upload. */
const BUILD_NUMBER = 3;

/** Libraries and Expo's template declare these permissions, and the app uses none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  "ACCESS_WIFI_STATE",
  "CAMERA",
  "READ_EXTERNAL_STORAGE",
  "RECORD_AUDIO",
  "SYSTEM_ALERT_WINDOW",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
  "WRITE_EXTERNAL_STORAGE",
  // A development build loads its bundle from Metro. Billing goes through the Play Store app.
  ...(isDevelopment ? [] : ["INTERNET"]),
];

/** Apple's reason codes for the required-reason APIs that the app and its libraries call. */
const IOS_API_REASONS = {
  app: {
    // Checking that a file fits before it is written.
    DiskSpace: ["E174.1"],
    // Files in the app's containers, and files that the user picked.
    FileTimestamp: ["C617.1", "3B52.1"],
    // Measuring elapsed time.
    SystemBootTime: ["35F9.1"],
    // The app's own defaults, and those of the app group that carries a share.
    UserDefaults: ["CA92.1", "1C8F.1"],
  },
  // Deleting old shares from the app group's container, and passing a new one to the app.
  shareExtension: { FileTimestamp: ["C617.1"], UserDefaults: ["1C8F.1"] },
};

const FONT_PATHS = ["Regular", "SemiBold", "Bold"].map(
  (weight) => `./node_modules/pretendard/dist/public/static/Pretendard-${weight}.otf`,
);

/** Above the size of a batch: iOS hides the app from a larger share, which explains nothing. */
const MAX_SHARED_FILE_COUNT = 1000;

const SHARED_MIME_TYPES = [
  "image/*",
  "video/*",
  "audio/*",
  "application/pdf",
  "application/ogg",
  "application/x-caf",
  "application/octet-stream",
];

/** Links and text are accepted so that the app can explain that it needs the file itself. */
const SHARE_TARGET_OPTIONS = {
  ios: {
    enabled: true,
    extensionBundleIdentifier: `${variant.applicationId}.share`,
    appGroupId: `group.${variant.applicationId}`,
    activationRule: {
      supportsImageWithMaxCount: MAX_SHARED_FILE_COUNT,
      supportsMovieWithMaxCount: MAX_SHARED_FILE_COUNT,
      supportsFileWithMaxCount: MAX_SHARED_FILE_COUNT,
      supportsWebUrlWithMaxCount: 1,
      supportsText: true,
    },
  },
  android: {
    enabled: true,
    singleShareMimeTypes: [...SHARED_MIME_TYPES, "text/plain"],
    multipleShareMimeTypes: SHARED_MIME_TYPES,
  },
};

const config: ExpoConfig = {
  name: variant.name,
  slug: "traceglass",
  version: packageJson.version,
  scheme: variant.scheme,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  locales: Object.fromEntries(
    Object.entries(permissionTexts).map(([locale, texts]) => [locale, { ios: texts }]),
  ),
  ios: {
    bundleIdentifier: variant.applicationId,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The share sheet's Save Image action runs in the app's process.
      NSPhotoLibraryAddUsageDescription: permissionTexts.en.NSPhotoLibraryAddUsageDescription,
      // With limited access the system picker already offers every photo.
      PHPhotoLibraryPreventAutomaticLimitedAccessAlert: true,
    },
  },
  android: {
    package: variant.applicationId,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon.png",
      backgroundColor: "#FFC93C",
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    "expo-status-bar",
    // iOS 27 terminates an app without scenes at launch. Static frameworks would break Skia.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-router", { sitemap: false }],
    ["expo-dev-client", { addGeneratedScheme: isDevelopment }],
    ["expo-font", { fonts: FONT_PATHS }],
    ["expo-localization", { supportedLocales: Object.keys(permissionTexts) }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["./plugins/withPrivacyManifests.ts", IOS_API_REASONS],
    ["expo-sharing", SHARE_TARGET_OPTIONS],
    "./plugins/withShareExtensionName.ts",
    "./plugins/withoutShareReplay.ts",
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: permissionTexts.en.NSPhotoLibraryUsageDescription,
        // The app never opens the camera, but App Store Connect finds the picker's camera code.
        cameraPermission: permissionTexts.en.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/logo.png",
        imageWidth: 120,
        backgroundColor: "#F6F5F2",
        dark: { backgroundColor: "#121116" },
      },
    ],
  ],
};

export default config;

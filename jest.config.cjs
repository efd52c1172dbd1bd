const expoPreset = require("jest-expo/jest-preset");

const ESM_ONLY_PACKAGES = "@noble|@exodus|cborg";
const UNCOMPILED_PACKAGES = `${ESM_ONLY_PACKAGES}|@shopify|@gorhom|nativewind|onnxruntime-react-native|sonner-native`;
const ENGINE_DIRECTORIES = ["src/analysis", "dev/node", "scripts"];
const APP_DIRECTORIES = ["src/checks", "src/store", "src/screens", "src/components"];

// cborg declares only an "import" entry, which Jest's CommonJS resolver does not select.
const moduleNameMapper = { "^cborg$": "<rootDir>/node_modules/cborg/cborg.js" };

function listTestPatterns(directories) {
  return directories.map((directory) => `<rootDir>/${directory}/**/__tests__/**/*.test.{ts,tsx}`);
}

function createNativeProject({
  displayName,
  platform,
  directories,
  ignoredDirectories = [],
  setupFiles = [],
}) {
  const [packagePattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch: listTestPatterns(directories),
    testPathIgnorePatterns: ignoredDirectories.map((directory) => `<rootDir>/${directory}/`),
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: [
      "react-native-gesture-handler/jestSetup.js",
      "@shopify/react-native-skia/jestSetup.js",
      "<rootDir>/test/mockNativeLibraries.ts",
      ...setupFiles,
    ],
    transformIgnorePatterns: [
      packagePattern.replace("(?!(", `(?!(${UNCOMPILED_PACKAGES}|`),
      ...otherPatterns,
    ],
    moduleNameMapper,
  };
}

module.exports = {
  // With a cold transform cache, the first render of the router takes about a minute.
  testTimeout: 180_000,
  projects: [
    {
      displayName: "engine",
      testEnvironment: "<rootDir>/test/NodeRealmEnvironment.cjs",
      testMatch: listTestPatterns(ENGINE_DIRECTORIES),
      // A lookup of a global is slow in the sandbox, and the pixel loops call Math.
      sandboxInjectedGlobals: ["Math"],
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES})/)`],
      moduleNameMapper,
    },
    createNativeProject({
      displayName: "app",
      platform: "ios",
      directories: APP_DIRECTORIES,
      setupFiles: ["<rootDir>/test/app/mockDeviceLibraries.ts"],
    }),
    createNativeProject({
      displayName: "ios",
      platform: "ios",
      directories: ["src", "dev", "modules"],
      ignoredDirectories: [...ENGINE_DIRECTORIES, ...APP_DIRECTORIES],
    }),
    createNativeProject({
      displayName: "android",
      platform: "android",
      directories: ["src/native", "modules"],
    }),
  ],
};

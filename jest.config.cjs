const expoPreset = require("jest-expo/jest-preset");

const ESM_ONLY_PACKAGES = "@noble|@exodus|cborg";
const UNCOMPILED_PACKAGES = `${ESM_ONLY_PACKAGES}|@shopify|@gorhom|nativewind|onnxruntime-react-native|sonner-native`;
const ENGINE_DIRECTORIES = ["src/analysis", "dev/node", "scripts"];

// cborg declares only an "import" entry, which Jest's CommonJS resolver does not select.
const moduleNameMapper = { "^cborg$": "<rootDir>/node_modules/cborg/cborg.js" };

function listTestPatterns(directories) {
  return directories.map((directory) => `<rootDir>/${directory}/**/__tests__/**/*.test.{ts,tsx}`);
}

function createPhoneProject(platform, directories) {
  const [packagePattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: listTestPatterns(directories),
    testPathIgnorePatterns: ENGINE_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`),
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: [
      "react-native-gesture-handler/jestSetup.js",
      "@shopify/react-native-skia/jestSetup.js",
      "<rootDir>/test/mockNativeLibraries.ts",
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
    createPhoneProject("ios", ["src", "dev", "modules"]),
    createPhoneProject("android", ["src/native", "modules"]),
  ],
};

const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");

const SHIPPED_FILES = ["index.ts", "{app,src,modules}/**/*.{ts,tsx}"];
const TEST_FILES = ["**/__tests__/**", "test/**", "e2e/**"];

const UI_LAYERS = ["./app", "./src/screens", "./src/components", "./src/hooks"];
const DOMAIN_LAYERS = ["./src/checks", "./src/purchases"];

/** Imports point one way: screens → store → checks and purchases → analysis and services. */
const IMPORT_ZONES = [
  { target: ["./index.ts", "./app", "./src", "./modules"], from: ["./dev", "./scripts", "./test"] },
  { target: ["./app", "./src/!(native)/**", "./src/*.tsx"], from: ["./src/native", "./modules"] },
  { target: "./src/analysis", from: "./src", except: ["./analysis"] },
  { target: "./src/components", from: "./src/screens" },
  { target: "./src/store", from: UI_LAYERS },
  { target: ["./src/services", "./src/native"], from: "./src/checks" },
  {
    target: [...DOMAIN_LAYERS, "./src/services", "./src/native"],
    from: [...UI_LAYERS, "./src/store"],
  },
];

const HERMES_MESSAGE = "Hermes does not provide this API.";
const MISSING_GLOBALS = [
  "Buffer",
  "crypto",
  "DecompressionStream",
  "SharedArrayBuffer",
  "TextDecoder",
  "WebAssembly",
  "Worker",
  "document",
  "localStorage",
  "window",
];
const MISSING_PROPERTIES = [
  { property: "formatRange" },
  { property: "formatToParts" },
  { property: "toSorted" },
  { property: "throwIfAborted" },
  { object: "Array", property: "fromAsync" },
  { object: "Intl", property: "DisplayNames" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "Locale" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "Segmenter" },
  { object: "Map", property: "groupBy" },
  { object: "Object", property: "groupBy" },
  { object: "Uint8Array", property: "fromBase64" },
  { object: "Uint8Array", property: "fromHex" },
];

module.exports = defineConfig([
  { ignores: ["android/", "dist/", "ios/", "**/.expo/"] },
  expoConfig,
  prettierConfig,
  {
    files: ["**/*.cjs", "dev/*/app.config.js"],
    languageOptions: { sourceType: "commonjs", globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      "import/no-nodejs-modules": "error",
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
      "no-restricted-globals": [
        "error",
        ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
        ...["fetch", "XMLHttpRequest", "WebSocket"].map((name) => ({
          name,
          message: "The app makes no network request.",
        })),
      ],
      "no-restricted-properties": [
        "error",
        ...MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ["dev/browser/**/*.{ts,tsx}"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        { zones: [{ target: "./dev/browser", from: ["./src/native", "./modules"] }] },
      ],
    },
  },
  {
    files: ["src/{store,checks,purchases}/**/*.ts"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { name: "expo-router", message: "Only the UI layers navigate." },
      ],
    },
  },
  {
    files: ["src/analysis/**/*.ts"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(react|expo|@expo/|@shopify/|onnxruntime)",
              message: "The engine is plain TypeScript.",
            },
          ],
        },
      ],
    },
  },
  {
    // A catalogue loads on first use, and the first render cannot await an import.
    files: ["src/i18n/languages.ts"],
    rules: { "@typescript-eslint/no-require-imports": ["error", { allow: ["^\\./locales/"] }] },
  },
]);

import { cpSync, symlinkSync } from "node:fs";
import { join } from "node:path";
import { PROJECT_DIRECTORY, runExpoCommand } from "../runExpoCommand";
import { withTemporaryDirectory } from "../withTemporaryDirectory";
import { checkAutolinking } from "./autolinking";
import { checkAndroidProject } from "./checkAndroidProject";
import { checkIosProject } from "./checkIosProject";
import { checkModuleSyntax } from "./checkModuleSyntax";

const PREBUILD_INPUT_PATHS = [
  "app.config.ts",
  "assets/images",
  "package.json",
  "plugins",
  "src/i18n/permissionTexts.json",
];

/** Prebuilds in a copy, which leaves the project's own ios/ and android/ untouched. */
function prebuildCopy(copyDirectory: string): void {
  for (const path of PREBUILD_INPUT_PATHS) {
    cpSync(join(PROJECT_DIRECTORY, path), join(copyDirectory, path), { recursive: true });
  }
  symlinkSync(join(PROJECT_DIRECTORY, "node_modules"), join(copyDirectory, "node_modules"));
  runExpoCommand(["expo", "prebuild", "--no-install"], copyDirectory);
}

checkModuleSyntax(join(PROJECT_DIRECTORY, "modules"));
checkAutolinking();

await withTemporaryDirectory(async (copyDirectory) => {
  prebuildCopy(copyDirectory);
  await checkAndroidProject(join(copyDirectory, "android"));
  checkIosProject(join(copyDirectory, "ios"));
});
console.log("The module syntax, the autolinking and both generated projects are as expected");

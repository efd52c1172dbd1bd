import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { PROJECT_DIRECTORY } from "../runExpoCommand";
import { findSyntaxErrorLines } from "./findSyntaxErrorLines";

const MODULES_DIRECTORY = join(PROJECT_DIRECTORY, "modules");

export function checkModuleSyntax(): void {
  const errorLocations = readdirSync(MODULES_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((path) => /\.(kt|swift)$/.test(path))
    .flatMap((path) => {
      const language = path.endsWith(".kt") ? "kotlin" : "swift";
      const sourceText = readFileSync(join(MODULES_DIRECTORY, path), "utf8");
      return findSyntaxErrorLines(language, sourceText).map((line) => `modules/${path}:${line}`);
    });
  assert(errorLocations.length === 0, `Syntax errors at ${errorLocations.join(", ")}`);
}

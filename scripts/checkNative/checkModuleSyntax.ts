import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

registerDynamicLanguage({ kotlin, swift });

function findErrorNodes(node: SgNode): SgNode[] {
  // The parser recovers from a missing token by inserting an empty leaf.
  if (node.kind() === "ERROR" || (node.isLeaf() && node.text() === "")) return [node];
  return node.children().flatMap(findErrorNodes);
}

/** Returns line numbers from 1. */
export function findSyntaxErrorLines(language: "kotlin" | "swift", sourceText: string): number[] {
  const rootNode = parse(language, sourceText).root();
  return findErrorNodes(rootNode).map((node) => node.range().start.line + 1);
}

export function checkModuleSyntax(modulesDirectory: string): void {
  const errorLocations = readdirSync(modulesDirectory, { recursive: true, encoding: "utf8" })
    .filter((path) => /\.(kt|swift)$/.test(path))
    .flatMap((path) => {
      const language = path.endsWith(".kt") ? "kotlin" : "swift";
      const sourceText = readFileSync(join(modulesDirectory, path), "utf8");
      return findSyntaxErrorLines(language, sourceText).map(
        (line) => `${join(modulesDirectory, path)}:${line}`,
      );
    });
  assert(errorLocations.length === 0, `Syntax errors at ${errorLocations.join(", ")}`);
}

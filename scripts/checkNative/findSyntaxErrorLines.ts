import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";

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

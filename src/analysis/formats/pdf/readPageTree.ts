import { FormatError } from "../../errors";
import { MAX_NESTING_DEPTH, MAX_PDF_PAGE_COUNT } from "../../limits";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import {
  type PdfDictionary,
  type PdfFile,
  type PdfObject,
  toArray,
  toUnsignedInteger,
} from "./syntax/objects";

export const PAGES_BLOCK_NAME = "PDF Pages";

/** What a page, a form or a tiling pattern draws. Both members may be references. */
export interface Drawing {
  contents: PdfObject;
  resources: PdfObject;
}

export interface Page extends Drawing {
  dictionary: PdfDictionary;
}

interface PageTree {
  pageCount: number;
  /** The pages up to the limit, or up to the first corrupt node. */
  firstPages: Page[];
}

export async function readPageTree(
  file: PdfFile,
  catalog: PdfDictionary,
  collector: MetadataCollector,
): Promise<PageTree> {
  const firstPages: Page[] = [];
  const visitedBranches = new Set<PdfDictionary>();
  let declaredPageCount = 0;

  async function visitNode(
    reference: PdfObject,
    parentResources: PdfObject,
    depth: number,
  ): Promise<void> {
    const node = await file.resolve(reference);
    if (!(node instanceof Map) || visitedBranches.has(node) || depth > MAX_NESTING_DEPTH) {
      throw new FormatError(`Page tree node at depth ${depth} is missing, cyclic or too deep`);
    }
    const resources = node.get("Resources") ?? parentResources;
    if (!node.has("Kids")) {
      firstPages.push({ dictionary: node, contents: node.get("Contents"), resources });
      return;
    }

    visitedBranches.add(node);
    if (depth === 0)
      declaredPageCount = toUnsignedInteger(await file.resolve(node.get("Count"))) ?? 0;
    for (const child of toArray(await file.resolve(node.get("Kids")))) {
      if (firstPages.length >= MAX_PDF_PAGE_COUNT) return;
      await visitNode(child, resources, depth + 1);
    }
  }

  await collector.tryReadBlock(PAGES_BLOCK_NAME, () =>
    visitNode(catalog.get("Pages"), undefined, 0),
  );
  return { pageCount: Math.max(declaredPageCount, firstPages.length), firstPages };
}

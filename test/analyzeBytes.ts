import { createNodeHasher } from "../dev/node/createNodeHasher";
import type { Analysis, AnalysisRequest } from "../src/analysis/Analysis";
import { analyzeFile } from "../src/analysis/analyzeFile";
import { createMemorySource } from "../src/analysis/bytes/ByteSource";

export function analyzeBytes(
  bytes: Uint8Array,
  request: Partial<AnalysisRequest> = {},
): Promise<Analysis> {
  const source = createMemorySource(bytes);
  return analyzeFile({ source, hasher: createNodeHasher(source), ...request });
}

import { readFileSync } from "node:fs";
import { join } from "node:path";

import type { Verdict } from "../src/analysis/Analysis";
import type { BindingStatus, SignatureStatus } from "../src/analysis/c2pa/types";
import type { MediaType } from "../src/analysis/MediaMetadata";

/** An entry of a corpus's `manifest.json`. */
export interface CorpusFile {
  path: string;
  mediaType: MediaType;
  allowedVerdicts: (Verdict | "unreadable" | "too_large")[];
  /** The verdict is that with Deep Detection. */
  isDeep?: boolean;
  /** Absent for a file without credentials. Null allows any status. */
  expectedSignatureStatus?: SignatureStatus | null;
  expectedBindingStatus?: BindingStatus | null;
  /** What made the file, such as `camera` or `ai`, and for `ai` the product. */
  origin?: string;
  generator?: string | null;
}

/** Lists the files of the corpus in `directory`, with `directory` prepended to each path. */
export function readCorpus(directory: string): CorpusFile[] {
  const files: CorpusFile[] = JSON.parse(readFileSync(join(directory, "manifest.json"), "utf8"));
  return files.map((file) => ({ ...file, path: join(directory, file.path) }));
}

export function isSigned(file: CorpusFile): boolean {
  return file.expectedSignatureStatus !== undefined;
}

import type { Analysis } from "../../src/analysis/Analysis";
import { analyzeFile } from "../../src/analysis/analyzeFile";
import { FileRejectedError } from "../../src/analysis/errors";
import type { PixelPlatform } from "../../src/analysis/pixels/types";
import { createNodeHasher } from "./createNodeHasher";
import { withFileSource } from "./withFileSource";

export type PathAnalysis = Analysis | { error: "unreadable" | "too_large"; message: string };

/** Runs the app's engine on a file. A refused or inaccessible file gives an `error` result. */
export async function analyzePath(
  filePath: string,
  pixelPlatform?: PixelPlatform,
): Promise<PathAnalysis> {
  try {
    return await withFileSource(filePath, (source) =>
      analyzeFile({ source, hasher: createNodeHasher(source), pixelPlatform }),
    );
  } catch (error) {
    if (error instanceof FileRejectedError && error.rejectionCause === "too_large") {
      return { error: "too_large", message: error.message };
    }
    if (error instanceof FileRejectedError || isSystemError(error)) {
      return { error: "unreadable", message: error.message };
    }
    throw error;
  }
}

function isSystemError(error: unknown): error is NodeJS.ErrnoException {
  return typeof error === "object" && error !== null && "syscall" in error;
}

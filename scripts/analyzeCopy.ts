import { writeFile } from "node:fs/promises";
import { join } from "node:path";

import { analyzePath } from "../dev/node/analyzePath";
import { createNodePixelPlatform } from "../dev/node/createNodePixelPlatform";
import type { Analysis } from "../src/analysis/Analysis";
import type { Finding } from "../src/analysis/Evidence";
import type { EncodeCopy } from "./copies/copyEncoders";
import { withTemporaryDirectory } from "./withTemporaryDirectory";

/** Runs Deep Detection on a copy of `original` without metadata. */
export function analyzeCopy(original: Uint8Array, encodeCopy: EncodeCopy): Promise<Analysis> {
  return withTemporaryDirectory(async (outputDirectory) => {
    const copyPath = join(outputDirectory, "copy");
    await writeFile(copyPath, await encodeCopy(original));
    const result = await analyzePath(copyPath, createNodePixelPlatform(copyPath));
    if ("error" in result) throw new Error(`The copy is ${result.error}: ${result.message}`);
    return result;
  });
}

export function isLikelyAi({ verdict }: Analysis): boolean {
  return verdict === "likely_ai";
}

export function hasFinding({ evidence }: Analysis, finding: Finding): boolean {
  return evidence.some((item) => item.finding === finding);
}

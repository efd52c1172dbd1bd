import { join } from "node:path";

import sharp, { type Sharp } from "sharp";

import { analyzePath } from "../dev/node/analyzePath";
import { createNodePixelPlatform } from "../dev/node/createNodePixelPlatform";
import type { Analysis } from "../src/analysis/Analysis";
import { withTemporaryDirectory } from "./withTemporaryDirectory";

type EncodeCopy = (original: Sharp) => Sharp;

const REDUCE_ONLY = { fit: "inside", withoutEnlargement: true } as const;

export const COPY_ENCODERS = {
  lossless: (original) => original.png({ compressionLevel: 0 }),
  chat: (original) => original.resize(1280, 1280, REDUCE_ONLY).jpeg({ quality: 80 }),
  small: (original) => original.resize(640, 640, REDUCE_ONLY).jpeg({ quality: 70 }),
  webp: (original) => original.resize(1280, 1280, REDUCE_ONLY).webp({ quality: 80 }),
  square: (original) => original.resize(1080, 1080, { fit: "cover" }).jpeg({ quality: 80 }),
  screenshot: (original) => original.resize(1080, 2400, { fit: "contain" }).jpeg({ quality: 90 }),
} satisfies Record<string, EncodeCopy>;

/** Runs Deep Detection on a copy without metadata. `original` is a path or a file's bytes. */
export function analyzeCopy(
  original: string | Uint8Array,
  encodeCopy: EncodeCopy,
): Promise<Analysis> {
  return withTemporaryDirectory(async (outputDirectory) => {
    const copyPath = join(outputDirectory, "copy");
    // Converting the colour profile would change the pixels.
    await encodeCopy(sharp(original, { autoOrient: true, ignoreIcc: true })).toFile(copyPath);
    const result = await analyzePath(copyPath, createNodePixelPlatform(copyPath));
    if ("error" in result) throw new Error(result.message);
    return result;
  });
}

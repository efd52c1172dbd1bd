import { execFile } from "node:child_process";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";

import { withTemporaryDirectory } from "../withTemporaryDirectory";

const SCALE_FILTER =
  "scale='min(1280,iw)':'min(1280,ih)':force_original_aspect_ratio=decrease:force_divisible_by=2";

/** Encodes an MP4 as a chat app does: at most 1280 px, x264 at CRF 26, uncut, without metadata. */
export function encodeVideoCopy(original: Uint8Array): Promise<Uint8Array> {
  return withTemporaryDirectory(async (directory) => {
    // ffmpeg needs a seekable input for an MP4 whose index is at the end.
    const originalPath = join(directory, "original");
    const outputPath = join(directory, "copy");
    await writeFile(originalPath, original);
    await promisify(execFile)("ffmpeg", [
      ...["-v", "error", "-y", "-i", originalPath, "-map", "0:v:0", "-map_metadata", "-1"],
      ...["-vf", SCALE_FILTER, "-c:v", "libx264", "-preset", "veryfast", "-crf", "26"],
      ...["-pix_fmt", "yuv420p", "-f", "mp4", outputPath],
    ]);
    return readFile(outputPath);
  });
}

import { execFile } from "node:child_process";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";

import { withTemporaryDirectory } from "./withTemporaryDirectory";

const SCALE_FILTER =
  "scale='min(1280,iw)':'min(1280,ih)':force_original_aspect_ratio=decrease:force_divisible_by=2";

/** Writes an MP4 as a chat app does: at most 1280 px, x264 at CRF 26, uncut and without metadata. */
export function encodeVideoCopy(original: Uint8Array, outputPath: string): Promise<void> {
  return withTemporaryDirectory(async (directory) => {
    // ffmpeg needs a seekable input for an MP4 whose index is at the end.
    const originalPath = join(directory, "original");
    await writeFile(originalPath, original);
    await promisify(execFile)("ffmpeg", [
      ...["-v", "error", "-y", "-i", originalPath, "-map", "0:v:0", "-map_metadata", "-1"],
      ...["-vf", SCALE_FILTER, "-c:v", "libx264", "-preset", "veryfast", "-crf", "26"],
      ...["-pix_fmt", "yuv420p", "-f", "mp4", outputPath],
    ]);
  });
}

import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { createNodePixelPlatform } from "../../dev/node/createNodePixelPlatform";
import { withFileSource } from "../../dev/node/withFileSource";
import { buildPhoto } from "../benchmark/buildPhoto";
import { COPY_ENCODERS } from "../copies/copyEncoders";
import { withTemporaryDirectory } from "../withTemporaryDirectory";
import { recordAnalysis } from "./recordAnalysis";
import type { Outcome, Recording } from "./Recording";

interface DeepDetectionRun {
  name: string;
  isVideo: boolean;
  recording: Recording;
  outcome: Outcome;
}

/** Records a chat copy, a lossless picture (which adds the payloads), a screenshot and a video. */
export function recordDeepDetection(): Promise<DeepDetectionRun[]> {
  return withTemporaryDirectory(async (directory) => {
    const photo = await buildPhoto(1280, 960);
    const pictures = {
      JPEG: photo,
      PNG: await COPY_ENCODERS.lossless(await buildPhoto(1024, 1024)),
      screenshot: await COPY_ENCODERS.feed(photo),
    };
    for (const [name, bytes] of Object.entries(pictures))
      writeFileSync(join(directory, name), bytes);
    writePanningVideo(join(directory, "JPEG"), join(directory, "video"));

    const runs: DeepDetectionRun[] = [];
    for (const name of [...Object.keys(pictures), "video"]) {
      const path = join(directory, name);
      const nodeRun = await withFileSource(path, (source) =>
        recordAnalysis(source, createNodePixelPlatform(path)),
      );
      runs.push({ name: `Deep Detection of a ${name}`, isVideo: name === "video", ...nodeRun });
    }
    return runs;
  });
}

/** Writes 2 s at 1280 × 720 in which every frame differs. */
function writePanningVideo(photoPath: string, outputPath: string): void {
  execFileSync("ffmpeg", [
    ...["-v", "error", "-loop", "1", "-framerate", "12", "-t", "2", "-i", photoPath],
    ...["-vf", "crop=1280:720:0:10*n", "-preset", "veryfast", "-f", "mp4", outputPath],
  ]);
}

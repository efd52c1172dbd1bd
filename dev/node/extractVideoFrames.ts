import { execFile } from "node:child_process";
import { promisify } from "node:util";

import type { RgbaImage } from "../../src/analysis/pixels/types";
import { MAX_VIDEO_FRAME_SIDE } from "../../src/imaging/decodedSize";

type ExtractFrame = (timeSec: number, sampleTimesSec?: number[]) => Promise<RgbaImage>;

/** A seek decodes from the previous keyframe, so seeking is faster only in a longer video. */
const MAX_SINGLE_PASS_SEC = 40;
const PAM_HEADER = /^P7\nWIDTH (\d+)\nHEIGHT (\d+)\n.*?ENDHDR\n/s;
const MAX_PAM_HEADER_LENGTH = 128;
const BYTES_PER_PIXEL = 4;

/** Returns a function that gives the frame shown at `timeSec`. It needs `ffmpeg` on PATH. */
export function createFrameExtractor(path: string): ExtractFrame {
  const framesByTime = new Map<number, RgbaImage>();

  return async function extractFrame(timeSec, sampleTimesSec = [timeSec]) {
    if (!framesByTime.has(timeSec)) {
      const isSinglePass = Math.max(...sampleTimesSec) <= MAX_SINGLE_PASS_SEC;
      const timesSec = isSinglePass ? sampleTimesSec : [timeSec];
      const frames = await decodeFrames(path, isSinglePass ? 0 : timeSec, timesSec);
      frames.forEach((frame, index) => framesByTime.set(timesSec[index]!, frame));
    }
    const frame = framesByTime.get(timeSec);
    if (!frame) throw new Error(`ffmpeg returned no frame at ${timeSec} s`);
    framesByTime.delete(timeSec);
    return frame;
  };
}

async function decodeFrames(
  path: string,
  seekTimeSec: number,
  timesSec: number[],
): Promise<RgbaImage[]> {
  // Each frame's timestamp becomes the index of the next time, and `fps` keeps the last frame of
  // each index. `tpad` repeats the final frame, which stays on screen until the file ends.
  const timeIndex = timesSec.map((timeSec) => `gt(T,${timeSec - seekTimeSec})`).join("+");
  const maxSize = `'min(iw,${MAX_VIDEO_FRAME_SIDE})':'min(ih,${MAX_VIDEO_FRAME_SIDE})'`;
  const filters = [
    "tpad=stop=-1:stop_mode=clone",
    `setpts='(${timeIndex})/TB'`,
    "fps=1:start_time=0",
    `scale=${maxSize}:force_original_aspect_ratio=decrease`,
    "format=rgba",
  ];
  const { stdout } = await promisify(execFile)(
    "ffmpeg",
    [
      ...["-v", "error", "-ss", seekTimeSec.toFixed(3), "-i", `file:${path}`],
      ...["-vf", filters.join(), "-frames:v", String(timesSec.length)],
      ...["-c:v", "pam", "-f", "image2pipe", "pipe:1"],
    ],
    { encoding: "buffer", maxBuffer: Infinity },
  );
  return parsePamImages(stdout);
}

function parsePamImages(bytes: Buffer): RgbaImage[] {
  const header = PAM_HEADER.exec(bytes.toString("latin1", 0, MAX_PAM_HEADER_LENGTH));
  if (!header) return [];
  const width = Number(header[1]);
  const height = Number(header[2]);
  const endOffset = header[0].length + width * height * BYTES_PER_PIXEL;
  const data = bytes.subarray(header[0].length, endOffset);
  return [{ width, height, data }, ...parsePamImages(bytes.subarray(endOffset))];
}

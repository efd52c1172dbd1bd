import { execFileSync } from "node:child_process";
import { truncateSync, writeFileSync } from "node:fs";

import sharp from "sharp";

import { buildWav } from "../../test/builders/buildWav";

export const SAMPLES = {
  aiImage: "dev/samples/sunset-ridge.png",
  likelyAiImage: "dev/samples/moonlit-valley.jpg",
  strippedImage: "dev/samples/IMG-WA0012.jpg",
  cameraPhoto: "dev/samples/IMG_4821.jpg",
  aiAudio: "dev/samples/evening-chimes.wav",
  aiDocument: "dev/samples/press-kit.pdf",
};

/** Writes a sparse file of silence, and returns `path`. */
export function writeLongRecording(path, megabyteCount) {
  writeFileSync(path, buildWav({ dataSize: 0xffffffff }));
  truncateSync(path, megabyteCount * 1024 * 1024);
  return path;
}

/** A picture without metadata that has a generator's sparkle in its corner. */
export async function buildMarkedImage() {
  const sparkle = `<svg width="48" height="48" viewBox="-24 -24 48 48">
    <path d="M0-26Q6-6 26 0Q6 6 0 26Q-6 6-26 0Q-6-6 0-26" fill="white" opacity="0.5"/>
  </svg>`;
  const picture = sharp(SAMPLES.likelyAiImage)
    .resize(1024, 1024)
    .composite([{ input: Buffer.from(sparkle), left: 944, top: 944 }]);
  return { name: "IMG-WA0007.jpg", bytes: await picture.jpeg({ quality: 85 }).toBuffer() };
}

/** A two-second clip of a still picture. VP9 plays in every Chromium build, unlike H.264. */
export function buildVideo(jpeg) {
  const inputArguments = "-v error -f jpeg_pipe -framerate 4 -i - -vf loop=7:1";
  const outputArguments = "-c:v vp9 -crf 20 -pix_fmt yuv420p -movflags empty_moov -f mp4 -";
  const ffmpegArguments = `${inputArguments} ${outputArguments}`.split(" ");
  const bytes = execFileSync("ffmpeg", ffmpegArguments, { input: jpeg });
  return { name: "storm-clip.mp4", bytes };
}

import { readFileSync, writeFileSync } from "node:fs";
import { basename } from "node:path";

import sharp from "sharp";

import { buildVideo, SAMPLES } from "./files";

const PICTURE_PATHS = [
  "assets/examples/balloons.bin",
  SAMPLES.cameraPhoto,
  "assets/examples/mountain-lake.bin",
  SAMPLES.strippedImage,
  SAMPLES.likelyAiImage,
];

/** The pictures take these EXIF tags in turn. Null gives a picture without metadata. */
const EXIF_CYCLE = [
  null,
  { Make: "NIKON", Model: "D750" },
  { Software: "Midjourney" },
  null,
  { Artist: "Midjourney" },
  null,
  null,
];

/** Each index gives another picture. Every tenth has a generator's size. */
export async function buildNumberedPicture(index) {
  const [width, height] = index % 10 === 3 ? [1024, 1024] : [640 + index, 480];
  const picture = sharp(PICTURE_PATHS[index % PICTURE_PATHS.length])
    .resize(width, height)
    .flop(index % 2 === 1)
    .modulate({ hue: Math.floor(index / PICTURE_PATHS.length) * 14 });
  const IFD0 = EXIF_CYCLE[index % EXIF_CYCLE.length];
  const bytes = await (IFD0 ? picture.withExif({ IFD0 }) : picture).jpeg().toBuffer();
  return { name: `listing-${101 + index}.jpg`, bytes };
}

/** Pictures of each verdict, a video, audio, a PDF, a repeated file and two that cannot be read. */
export async function buildMixedFiles(count) {
  const samples = [SAMPLES.aiAudio, SAMPLES.aiDocument, SAMPLES.aiImage].map((path) => ({
    name: basename(path),
    bytes: readFileSync(path),
  }));
  const { bytes } = await buildNumberedPicture(0);
  const otherFiles = [
    ...samples,
    buildVideo(bytes),
    { name: "listing-101 (1).jpg", bytes },
    { name: "notes.jpg", bytes: Buffer.from("Shopping list") },
    { name: "download.jpg", bytes: bytes.subarray(0, bytes.length / 8) },
  ];
  const pictures = Array.from({ length: count - otherFiles.length }, (_, index) =>
    buildNumberedPicture(index),
  );
  return [...(await Promise.all(pictures)), ...otherFiles];
}

/** Returns the paths. */
export function writeFiles(files, testInfo) {
  return files.map(({ name, bytes }) => {
    writeFileSync(testInfo.outputPath(name), bytes);
    return testInfo.outputPath(name);
  });
}

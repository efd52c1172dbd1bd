// Writes dev/samples and Home's examples. Every file is drawn or synthesised here; its metadata only
// imitates a camera or a generator.
import { writeFileSync } from "node:fs";
import { join } from "node:path";

import sharp from "sharp";

import { buildChimes } from "./buildChimes";
import { buildPressKit } from "./buildPressKit";
import { buildBalloons, buildAurora, buildMountainLake } from "./examplePictures";
import {
  buildCameraPhoto,
  buildCreditedImage,
  buildSignedImage,
  buildStrippedPhoto,
} from "./imageSamples";

const SAMPLE_DIRECTORY = join(import.meta.dirname, "../../dev/samples");
const EXAMPLE_DIRECTORY = join(import.meta.dirname, "../../assets/examples");
const EXAMPLE_THUMBNAIL_WIDTH = 480;

const SAMPLE_BUILDERS = {
  "IMG_4821.jpg": buildCameraPhoto,
  "IMG-WA0012.jpg": buildStrippedPhoto,
  "moonlit-valley.jpg": buildCreditedImage,
  "sunset-ridge.png": buildSignedImage,
  "evening-chimes.wav": buildChimes,
  "press-kit.pdf": buildPressKit,
};

const EXAMPLE_BUILDERS = {
  balloons: buildBalloons,
  aurora: buildAurora,
  "mountain-lake": buildMountainLake,
};

for (const [fileName, buildSample] of Object.entries(SAMPLE_BUILDERS)) {
  writeFileSync(join(SAMPLE_DIRECTORY, fileName), await buildSample());
}

for (const [name, buildExample] of Object.entries(EXAMPLE_BUILDERS)) {
  const jpeg = await buildExample();
  writeFileSync(join(EXAMPLE_DIRECTORY, `${name}.bin`), jpeg);
  await sharp(jpeg)
    .resize(EXAMPLE_THUMBNAIL_WIDTH)
    .jpeg({ quality: 90 })
    .toFile(join(EXAMPLE_DIRECTORY, `${name}-thumbnail.jpg`));
}

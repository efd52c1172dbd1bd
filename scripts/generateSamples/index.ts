// Writes dev/samples. Every sample is drawn or synthesised here; its metadata only imitates a
// camera or a generator.
import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { buildChimes } from "./buildChimes";
import { buildPressKit } from "./buildPressKit";
import {
  buildCameraPhoto,
  buildCreditedImage,
  buildSignedImage,
  buildStrippedPhoto,
} from "./imageSamples";

const OUTPUT_DIRECTORY = join(import.meta.dirname, "../../dev/samples");

const SAMPLE_BUILDERS = {
  "IMG_4821.jpg": buildCameraPhoto,
  "IMG-WA0012.jpg": buildStrippedPhoto,
  "moonlit-valley.jpg": buildCreditedImage,
  "sunset-ridge.png": buildSignedImage,
  "evening-chimes.wav": buildChimes,
  "press-kit.pdf": buildPressKit,
};

for (const [fileName, buildSample] of Object.entries(SAMPLE_BUILDERS)) {
  writeFileSync(join(OUTPUT_DIRECTORY, fileName), await buildSample());
}

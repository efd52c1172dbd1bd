import { readFile } from "node:fs/promises";

import sharp, { type Sharp } from "sharp";

const IMAGE_DIRECTORY = "assets/images";

const logo = await readFile(`${IMAGE_DIRECTORY}/logo.svg`, "utf8");
// The systems apply their own mask, so the tile loses its rounded corners.
const squareLogo = logo.replace(' rx="16"', "");
// Android shows only the central two thirds of an adaptive icon's layers.
const adaptiveForeground = logo
  .replace(/<rect width="64"[^>]*>/, "")
  .replace('viewBox="0 0 64 64"', 'viewBox="-20 -20 104 104"');

async function writeImage(fileName: string, image: Sharp): Promise<void> {
  await image.png({ compressionLevel: 9 }).toFile(`${IMAGE_DIRECTORY}/${fileName}`);
}

// The App Store rejects an icon with an alpha channel.
await writeImage("icon.png", sharp(Buffer.from(squareLogo)).removeAlpha());
await writeImage("adaptive-icon.png", sharp(Buffer.from(adaptiveForeground)));
await writeImage("logo.png", sharp(Buffer.from(logo)).resize(512));

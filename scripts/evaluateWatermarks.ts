// Measures how many watermarked images get the right watermark row after their metadata is removed.
import { readFileSync } from "node:fs";
import { join } from "node:path";

import sharp, { type Sharp } from "sharp";

import { analyzePath } from "../dev/node/analyzePath";
import { createNodePixelPlatform } from "../dev/node/createNodePixelPlatform";
import { withTemporaryDirectory } from "./withTemporaryDirectory";

const PRODUCT_NAMES = {
  baidu: "Baidu",
  bing: "Bing Image Creator",
  "dall-e-2": "DALL·E 2",
  doubao: "Doubao",
  "dwt-dct-sd1": "Stable Diffusion",
  "dwt-dct-sdxl": "Stable Diffusion XL",
  gemini: "Gemini",
  grok: "Grok",
  hailuo: "Hailuo",
  jimeng: "Jimeng",
  kling: "Kling",
  "meta-ai": "Meta AI",
  microsoft: "Microsoft Copilot",
  qwen: "Qwen",
  samsung: "Galaxy AI",
  sora: "Sora",
  veo: "Veo",
  vidu: "Vidu",
  yuanbao: "Yuanbao",
};

const COPY_ENCODERS: Record<string, (original: Sharp) => Sharp> = {
  Lossless: (original) => original.png(),
  "1280 px, JPEG quality 80": (original) =>
    original.resize(1280, 1280, { fit: "inside", withoutEnlargement: true }).jpeg({ quality: 80 }),
};

/** An entry of `images` in the directory's `manifest.json`. */
interface WatermarkedImage {
  file: string;
  kind: "visible" | "invisible";
  watermark: keyof typeof PRODUCT_NAMES;
}

async function hasExpectedRow(
  copy: Sharp,
  { kind, watermark }: WatermarkedImage,
): Promise<boolean> {
  const result = await withTemporaryDirectory(async (outputDirectory) => {
    const copyPath = join(outputDirectory, "copy");
    await copy.toFile(copyPath);
    return analyzePath(copyPath, createNodePixelPlatform(copyPath));
  });
  if ("error" in result) throw new Error(result.message);
  return result.evidence.some(
    (item) => item.source === `${kind}_watermark` && item.detectorName === PRODUCT_NAMES[watermark],
  );
}

const [directory] = process.argv.slice(2);
if (!directory) {
  console.error("Usage: npm run evaluate:watermarks -- DIRECTORY");
  process.exit(2);
}

const { images }: { images: WatermarkedImage[] } = JSON.parse(
  readFileSync(join(directory, "manifest.json"), "utf8"),
);
for (const [copyName, encodeCopy] of Object.entries(COPY_ENCODERS)) {
  console.log(copyName);
  for (const kind of ["visible", "invisible"]) {
    const imagesOfKind = images.filter((image) => image.kind === kind);
    let foundCount = 0;
    for (const image of imagesOfKind) {
      // sharp writes no metadata. Converting the colour profile would change the pixels.
      const original = sharp(join(directory, image.file), { autoOrient: true, ignoreIcc: true });
      if (await hasExpectedRow(encodeCopy(original), image)) foundCount++;
      else console.log(`  Missed ${image.file}`);
    }
    console.log(`  Found ${foundCount} of ${imagesOfKind.length} ${kind} watermarks`);
  }
}

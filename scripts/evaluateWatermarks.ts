// Measures how many watermarked images get the right watermark row after their metadata is removed.
import { readFileSync } from "node:fs";
import { join } from "node:path";

import type { Evidence } from "../src/analysis/Evidence";
import { analyzeCopy } from "./analyzeCopy";
import { COPY_ENCODERS } from "./copies/copyEncoders";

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

/** An entry of `images` in the directory's `manifest.json`. */
interface WatermarkedImage {
  file: string;
  kind: "visible" | "invisible";
  watermark: keyof typeof PRODUCT_NAMES;
}

function isExpectedRow(item: Evidence, { kind, watermark }: WatermarkedImage): boolean {
  return item.source === `${kind}_watermark` && item.detectorName === PRODUCT_NAMES[watermark];
}

const [directory] = process.argv.slice(2);
if (!directory) {
  console.error("Usage: npm run evaluate:watermarks -- DIRECTORY");
  process.exit(2);
}

const { images }: { images: WatermarkedImage[] } = JSON.parse(
  readFileSync(join(directory, "manifest.json"), "utf8"),
);
for (const copyName of ["lossless", "chat"] as const) {
  console.log(`Copy: ${copyName}`);
  for (const kind of ["visible", "invisible"]) {
    const imagesOfKind = images.filter((image) => image.kind === kind);
    let foundCount = 0;
    for (const image of imagesOfKind) {
      const original = readFileSync(join(directory, image.file));
      const { evidence } = await analyzeCopy(original, COPY_ENCODERS[copyName]);
      if (evidence.some((item) => isExpectedRow(item, image))) foundCount++;
      else console.log(`  Missed ${image.file}`);
    }
    console.log(`  Found ${foundCount} of ${imagesOfKind.length} ${kind} watermarks`);
  }
}

import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import sharp from "sharp";

import { createNodePixelPlatform } from "../createNodePixelPlatform";

const directory = mkdtempSync(join(tmpdir(), "pixel-platform-"));

afterAll(() => rmSync(directory, { recursive: true }));

function createFlatImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: "#505050" } });
}

async function decodeFile(encoder, description) {
  const path = join(directory, `image.${description.format}`);
  await encoder.toFile(path);
  return createNodePixelPlatform(path).decodeImage(description);
}

test("decodes a greyscale TIFF, which Skia cannot, to RGBA", async () => {
  const image = await decodeFile(createFlatImage(8, 8).toColourspace("b-w"), { format: "tiff" });

  expect([...image.readRegion({ x: 7, y: 7, width: 1, height: 1 }).data]).toEqual([
    80, 80, 80, 255,
  ]);
});

test("halves a rotated 24-megapixel photo", async () => {
  const encoder = createFlatImage(6000, 4000).withMetadata({ orientation: 6 });

  const image = await decodeFile(encoder, { format: "jpeg", width: 4000, height: 6000 });

  expect(image).toMatchObject({ width: 2000, height: 3000 });
});

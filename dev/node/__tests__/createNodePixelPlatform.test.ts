import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import sharp from "sharp";

import { getBounds } from "../../../src/analysis/pixels/geometry";
import { analyzeBytes } from "../../../test/analyzeBytes";
import { createEncoder } from "../../../test/pixels/createEncoder";
import { createPixels } from "../../../test/pixels/createPixels";
import { createNodePixelPlatform } from "../createNodePixelPlatform";

const directory = mkdtempSync(join(tmpdir(), "pixel-platform-"));
const path = join(directory, "input");

afterAll(() => rmSync(directory, { recursive: true }));

function createFlatImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: "#505050" } });
}

async function decodeFile(bytes) {
  writeFileSync(path, bytes);
  const { description } = await analyzeBytes(bytes);
  return createNodePixelPlatform(path).decodeImage(description);
}

function readPixel(image, x, y) {
  return [...image.readRegion({ x, y, width: 1, height: 1 }).data];
}

test("decodes a greyscale TIFF, which Skia cannot, to RGBA", async () => {
  const image = await decodeFile(
    await createFlatImage(8, 8).toColourspace("b-w").tiff().toBuffer(),
  );

  expect(readPixel(image, 7, 7)).toEqual([80, 80, 80, 255]);
});

test("halves a rotated 24-megapixel photo", async () => {
  const encoder = createFlatImage(6000, 4000).withMetadata({ orientation: 6 });

  const image = await decodeFile(await encoder.jpeg().toBuffer());

  expect(image).toMatchObject({ width: 2000, height: 3000 });
});

describe("EXIF orientation", () => {
  const STORED_PIXELS = createPixels({ width: 5, height: 2 }, (x, y) => [50 * x, 200 * y, 7]);

  function encodeImage(format, orientation) {
    const encoder = createEncoder(STORED_PIXELS).withMetadata({ orientation });
    return encoder.toFormat(format, { lossless: true }).toBuffer();
  }

  async function expectDisplayedPixels(bytes, referenceBytes = bytes) {
    const reference = sharp(referenceBytes, { autoOrient: true, ignoreIcc: true }).ensureAlpha();
    const image = await decodeFile(bytes);
    const pixels = image.readRegion(getBounds(image));
    expect([...pixels.data]).toEqual([...(await reference.raw().toBuffer())]);
  }

  describe.each(["png", "webp"])("of a %s file", (format) => {
    test.each([1, 2, 3, 4, 5, 6, 7, 8])("applies the value %d", async (orientation) => {
      await expectDisplayedPixels(await encodeImage(format, orientation));
    });
  });

  test("is applied once to a WebP whose EXIF chunk has no prefix", async () => {
    const prefixedWebp = await encodeImage("webp", 6);
    const prefixOffset = prefixedWebp.indexOf("Exif\0\0");
    const webp = Buffer.from(prefixedWebp).copyWithin(prefixOffset, prefixOffset + 6);

    await expectDisplayedPixels(webp, prefixedWebp);
  });
});

describe("transparency", () => {
  test.each([0, 255])("decodes a transparent PNG with one pixel of alpha %d", async (alpha) => {
    const pixels = createPixels({ width: 1500, height: 1500 }, () => [0, 0, 0, 0]);
    pixels.data[pixels.data.length - 1] = alpha;

    const image = await decodeFile(await createEncoder(pixels).png().toBuffer());

    expect(readPixel(image, 1499, 1499)).toEqual([0, 0, 0, alpha]);
  });

  test("rejects a PNG whose pixel data is corrupt", async () => {
    const png = await createFlatImage(64, 64).png().toBuffer();
    const dataOffset = png.indexOf("IDAT") + 4;

    await expect(decodeFile(png.fill(0xff, dataOffset, dataOffset + 8))).rejects.toThrow(/png/i);
  });
});

describe("video frames", () => {
  /** The grey level of each frame is 10 times its index plus 10. */
  function openVideo({ frameRate, frameCount, size = "16x16" }) {
    const source = `color=size=${size}:rate=${frameRate},format=gray,geq=lum=10*N+10`;
    const outputArguments = ["-frames:v", String(frameCount), "-c:v", "png", "-f", "mov", path];
    execFileSync("ffmpeg", ["-v", "error", "-y", "-f", "lavfi", "-i", source, ...outputArguments]);
    return createNodePixelPlatform(path);
  }

  test("returns the frame that is shown at each sample time", async () => {
    const video = openVideo({ frameRate: 2, frameCount: 8 });
    const timesSec = [0.2, 0.4, 1.7, 3.9];

    const levels = [];
    for (const timeSec of timesSec) {
      levels.push(readPixel(await video.decodeVideoFrame(timeSec, timesSec), 0, 0)[0]);
    }

    expect(levels).toEqual([10, 10, 40, 80]);
  });

  test("seeks in a long video", async () => {
    const frame = await openVideo({ frameRate: 0.1, frameCount: 12 }).decodeVideoFrame(90);

    expect(readPixel(frame, 0, 0)).toEqual([100, 100, 100, 255]);
  });

  test("returns the only frame of a video at any time", async () => {
    const frame = await openVideo({ frameRate: 0.2, frameCount: 1 }).decodeVideoFrame(2.5);

    expect(readPixel(frame, 0, 0)).toEqual([10, 10, 10, 255]);
  });

  test("reduces a frame to 1920 px", async () => {
    const video = openVideo({ frameRate: 1, frameCount: 1, size: "3840x200" });

    expect(await video.decodeVideoFrame(0)).toMatchObject({ width: 1920, height: 100 });
  });
});

import sharp from "sharp";

import { createPixels, getPixel } from "../../../test/pixels/createPixels";
import { decodeTestImage } from "../../../test/pixels/decodeTestImage";
import { createEncoder } from "../../../test/pixels/createEncoder";

const RED = [200, 30, 40, 255];
const BLUE = [20, 60, 220, 255];

function getBounds({ width, height }) {
  return { x: 0, y: 0, width, height };
}

function createGray(value) {
  return [value, value, value];
}

describe("decoding", () => {
  test("applies the EXIF orientation", async () => {
    const pixels = createPixels({ width: 64, height: 32 }, (x) => createGray(x < 32 ? 0 : 255));
    const jpeg = await createEncoder(pixels).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const image = await decodeTestImage(jpeg);

    const rotatedPixels = image.readRegion(getBounds(image));
    expect(rotatedPixels).toMatchObject({ width: 32, height: 64 });
    expect(getPixel(rotatedPixels, 0, 63)).toEqual([255, 255, 255, 255]);
  });

  test("returns the stored values of an image with a colour profile", async () => {
    const pixels = createPixels({ width: 1, height: 1 }, () => RED);
    const png = await createEncoder(pixels).withIccProfile("p3").png().toBuffer();
    const storedValues = await sharp(png, { ignoreIcc: true }).raw().toBuffer();

    const image = await decodeTestImage(png);

    expect([...storedValues]).not.toEqual(RED);
    expect([...image.readRegion(getBounds(image)).data]).toEqual([...storedValues]);
  });

  test("returns colours that are not premultiplied", async () => {
    const pixels = createPixels({ width: 1, height: 1 }, () => [255, 0, 255, 128]);

    const image = await decodeTestImage(await createEncoder(pixels).png().toBuffer());

    expect([...image.readRegion(getBounds(image)).data]).toEqual([255, 0, 255, 128]);
  });

  test("rejects bytes that are not an image", async () => {
    await expect(decodeTestImage(new Uint8Array(100))).rejects.toThrow("no codec");
  });
});

describe("readRegion", () => {
  test("copies the pixels at the region's offset", async () => {
    const pixels = createPixels({ width: 8, height: 8 }, (x, y) => [x, y, 0]);
    const image = await decodeTestImage(pixels);

    const region = image.readRegion({ x: 5, y: 2, width: 2, height: 1 });

    expect([...region.data]).toEqual([5, 2, 0, 255, 6, 2, 0, 255]);
  });
});

describe("readResized", () => {
  test("resamples only the region", async () => {
    const pixels = createPixels({ width: 64, height: 64 }, (x, y) =>
      x >= 32 && y >= 16 ? BLUE : RED,
    );
    const image = await decodeTestImage(pixels);

    const resized = image.readResized(
      { x: 32, y: 16, width: 32, height: 32 },
      { width: 2, height: 1 },
    );

    expect([...resized.data]).toEqual([...BLUE, ...BLUE]);
  });

  test("averages detail that is finer than the output", async () => {
    const stripes = createPixels({ width: 100, height: 100 }, (x) => createGray((x % 2) * 200));
    const image = await decodeTestImage(stripes);

    const resized = image.readResized(getBounds(image), { width: 20, height: 20 });

    expect(resized).toEqual(createPixels({ width: 20, height: 20 }, () => createGray(100)));
  });

  test("keeps the detail of an axis that is not reduced", async () => {
    const getStripeColor = (_x, y) => createGray((y % 2) * 200);
    const image = await decodeTestImage(createPixels({ width: 160, height: 32 }, getStripeColor));

    const resized = image.readResized(getBounds(image), { width: 32, height: 32 });

    expect(resized).toEqual(createPixels({ width: 32, height: 32 }, getStripeColor));
  });
});

import { createDetectorContext } from "../../../../../test/pixels/createDetectorContext";
import { createEncoder } from "../../../../../test/pixels/createEncoder";
import { createPixels, getPixel } from "../../../../../test/pixels/createPixels";
import { createScenePixels } from "../../../../../test/pixels/createScenePixels";
import { decodeTestImage } from "../../../../../test/pixels/decodeTestImage";
import { convertToBits, embedDwtDctPayload } from "../../../../../test/pixels/embedPayloads";
import { detectDwtDctPayload } from "../detectDwtDctPayload";

const SIZE = { width: 264, height: 256 };
const SCENE = createScenePixels(SIZE);
const SDXL_BITS = (0xb3ec907bb19e).toString(2);

async function detectPayload(source) {
  return detectDwtDctPayload(await decodeTestImage(source), createDetectorContext());
}

test.each([
  ["Stable Diffusion", "StableDiffusionV1", convertToBits(Buffer.from("StableDiffusionV1"))],
  ["Stable Diffusion 2", "SDV2", convertToBits(Buffer.from("SDV2"))],
  ["Stable Diffusion XL", "0xB3EC907BB19E", SDXL_BITS],
  ["FLUX", "0x2AFE879CF52E", (0x2afe879cf52e).toString(2)],
])("decodes the payload of %s", async (detectorName, value, bits) => {
  const payloads = await detectPayload(embedDwtDctPayload(SCENE, bits));

  expect(payloads).toMatchObject([{ detectorName, value }]);
});

test("decodes a payload that was written with red and blue exchanged", async () => {
  const markedPixels = embedDwtDctPayload(SCENE, SDXL_BITS);
  const exchangedPixels = createPixels(SIZE, (x, y) =>
    getPixel(markedPixels, x, y).slice(0, 3).reverse(),
  );

  expect(await detectPayload(exchangedPixels)).toHaveLength(1);
});

test("decodes a payload after JPEG compression without chroma subsampling", async () => {
  const encoder = createEncoder(embedDwtDctPayload(SCENE, SDXL_BITS));
  const jpeg = await encoder.jpeg({ quality: 95, chromaSubsampling: "4:4:4" }).toBuffer();

  expect(await detectPayload(jpeg)).toHaveLength(1);
});

test("decodes a payload from half of the rows of a larger image", async () => {
  const scene = createScenePixels({ width: 512, height: 1024 });
  const image = await decodeTestImage(embedDwtDctPayload(scene, SDXL_BITS));
  const readRegion = jest.spyOn(image, "readRegion");

  const payloads = await detectDwtDctPayload(image, createDetectorContext());

  expect(payloads).toHaveLength(1);
  expect(readRegion).toHaveBeenCalledTimes(64);
});

test("ignores a photographer's own payload", async () => {
  const markedPixels = embedDwtDctPayload(SCENE, convertToBits(Buffer.from("(c)Ana")));

  expect(await detectPayload(markedPixels)).toEqual([]);
});

test("finds nothing in an unmarked image", async () => {
  expect(await detectPayload(SCENE)).toEqual([]);
});

test.each([
  ["0", [128, 128, 128]],
  ["1", [128, 128, 154]],
])("finds nothing in a flat image whose blocks all read as %s", async (_, color) => {
  expect(await detectPayload(createPixels(SIZE, () => color))).toEqual([]);
});

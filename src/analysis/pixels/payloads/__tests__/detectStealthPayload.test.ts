import { createEncoder } from "../../../../../test/pixels/createEncoder";
import { createPixels, getPixel } from "../../../../../test/pixels/createPixels";
import { createScenePixels } from "../../../../../test/pixels/createScenePixels";
import { decodeTestImage } from "../../../../../test/pixels/decodeTestImage";
import { embedStealthPayload } from "../../../../../test/pixels/embedPayloads";
import { detectStealthPayload } from "../detectStealthPayload";

const SCENE = createScenePixels({ width: 160, height: 128 });
const PARAMETERS = "a café at night\nSteps: 20, Sampler: Euler";

async function detectInPng(pixels) {
  return detectStealthPayload(await decodeTestImage(await createEncoder(pixels).png().toBuffer()));
}

test.each(["stealth_pngcomp", "stealth_pnginfo", "stealth_rgbcomp", "stealth_rgbinfo"])(
  "reads the text of a %s payload",
  async (magic) => {
    const payloads = await detectInPng(embedStealthPayload(SCENE, magic, PARAMETERS));

    expect(payloads).toMatchObject([{ value: PARAMETERS, detectorName: null }]);
  },
);

test("names NovelAI if the payload does", async () => {
  const pixels = embedStealthPayload(SCENE, "stealth_pngcomp", '{"Software": "NovelAI"}');

  expect(await detectInPng(pixels)).toMatchObject([{ detectorName: "NovelAI" }]);
});

test("reports the magic alone if an edit damaged the payload", async () => {
  const markedPixels = embedStealthPayload(SCENE, "stealth_pngcomp", PARAMETERS);
  const editedPixels = createPixels(SCENE, (x, y) => getPixel(x < 2 ? markedPixels : SCENE, x, y));

  expect(await detectInPng(editedPixels)).toMatchObject([{ value: "stealth_pngcomp" }]);
});

test("finds nothing in an unmarked image", async () => {
  expect(await detectInPng(SCENE)).toEqual([]);
});

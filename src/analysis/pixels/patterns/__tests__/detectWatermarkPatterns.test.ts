import { createDetectorContext } from "../../../../../test/pixels/createDetectorContext";
import { createEncoder } from "../../../../../test/pixels/createEncoder";
import { createPixels } from "../../../../../test/pixels/createPixels";
import { createScenePixels } from "../../../../../test/pixels/createScenePixels";
import { decodeTestImage } from "../../../../../test/pixels/decodeTestImage";
import { embedPattern } from "../../../../../test/pixels/embedPattern";
import { detectWatermarkPatterns } from "../detectWatermarkPatterns";

const SIZE = { width: 768, height: 512 };
const SCENE = createScenePixels(SIZE);

let googlePixels;

beforeAll(async () => {
  googlePixels = await embedPattern(SCENE, "google");
});

async function detectPatterns(source, contextOverrides = {}) {
  return detectWatermarkPatterns(
    await decodeTestImage(source),
    createDetectorContext(contextOverrides),
  );
}

test("Google's pattern is a strong indication", async () => {
  const evidence = await detectPatterns(googlePixels);

  expect(evidence).toEqual([
    {
      source: "invisible_watermark",
      kind: "indication",
      strength: "strong",
      finding: "watermark_pattern",
      field: "Pixels › Phase template",
      value: "Gemini, Imagen",
      detectorName: "Google AI",
    },
  ]);
});

test("OpenAI's pattern names OpenAI", async () => {
  const evidence = await detectPatterns(await embedPattern(SCENE, "openai"));

  expect(evidence).toMatchObject([{ detectorName: "OpenAI" }]);
});

test.each([
  ["a reduced JPEG", (image) => image.resize(600)],
  ["a 12-megapixel enlargement", (image) => image.resize(4242)],
  ["a central square", (image) => image.extract({ left: 128, top: 0, width: 512, height: 512 })],
  [
    "a copy without its bottom strip",
    (image) => image.extract({ left: 0, top: 0, width: 768, height: 450 }),
  ],
  ["a screenshot", (image) => image.extend({ top: 500, bottom: 600, background: "black" })],
])("the pattern is found in %s", async (_, editImage) => {
  const jpeg = await editImage(createEncoder(googlePixels)).jpeg({ quality: 80 }).toBuffer();

  const evidence = await detectPatterns(jpeg);

  expect(evidence).toMatchObject([{ detectorName: "Google AI" }]);
});

test.each([
  ["an unmarked scene", () => SCENE],
  ["a flat colour", () => createPixels(SIZE, () => [90, 90, 90])],
  ["a checkerboard", () => createPixels(SIZE, (x, y) => Array(3).fill((x ^ y) & 4 ? 255 : 0))],
])("%s matches no pattern", async (_, createImage) => {
  expect(await detectPatterns(createImage())).toEqual([]);
});

test.each([
  [1, 1],
  [8, 0],
])(
  "a borderline score in a file of %i images gives %i items",
  async (imageCount, expectedCount) => {
    const runModel = async () => ({ vendorScores: { data: Float32Array.of(6.1, 0) } });

    const evidence = await detectPatterns(SCENE, { runModel, imageCount });

    expect(evidence).toHaveLength(expectedCount);
  },
);

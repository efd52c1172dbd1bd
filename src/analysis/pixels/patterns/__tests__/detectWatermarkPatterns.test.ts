import { createEncoder } from "../../../../../test/pixels/createEncoder";
import { createPixels, getPixel } from "../../../../../test/pixels/createPixels";
import { createScenePixels } from "../../../../../test/pixels/createScenePixels";
import { embedPattern } from "../../../../../test/pixels/embedPattern";
import { runDetector } from "../../../../../test/pixels/runDetector";
import { detectWatermarkPatterns } from "../detectWatermarkPatterns";

const SIZE = { width: 768, height: 512 };
const SCENE = createScenePixels(SIZE);

let googlePixels;

beforeAll(async () => {
  googlePixels = await embedPattern(SCENE, "google");
});

async function detectPatterns(source, scene = {}) {
  return (await runDetector(detectWatermarkPatterns, [source], scene)).evidence;
}

async function createFaintlyMarkedFrame(seed) {
  const scene = createScenePixels(SIZE, seed);
  const marked = await embedPattern(scene, "google");
  return createPixels(SIZE, (x, y) => getPixel(x < 110 && y < 110 ? marked : scene, x, y));
}

async function computeClipRate(frames) {
  const { scores } = await runDetector(detectWatermarkPatterns, frames, { origin: "video" });
  return Math.min(...scores.map((score) => score.falsePositiveRate));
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

test.each([
  ["openai", "OpenAI"],
  ["firefly", "Adobe Firefly"],
  ["sana", "Sana"],
])("the pattern of %s names %s", async (vendor, detectorName) => {
  const evidence = await detectPatterns(await embedPattern(SCENE, vendor));

  expect(evidence).toMatchObject([{ detectorName }]);
});

test.each([
  ["a reduced JPEG", (image) => image.resize(600)],
  ["a 12-megapixel enlargement", (image) => image.resize(4242)],
  ["a central square", (image) => image.extract({ left: 128, top: 0, width: 512, height: 512 })],
  [
    "a copy without its bottom strip",
    (image) => image.extract({ left: 0, top: 0, width: 768, height: 450 }),
  ],
  [
    "a crop along both axes",
    (image) => image.extract({ left: 41, top: 57, width: 690, height: 420 }),
  ],
])("the pattern is found in %s", async (_, editImage) => {
  const jpeg = await editImage(createEncoder(googlePixels)).jpeg({ quality: 80 }).toBuffer();

  const evidence = await detectPatterns(jpeg);

  expect(evidence).toMatchObject([{ detectorName: "Google AI" }]);
});

test.each([
  ["a mirror image", SIZE],
  ["a narrower mirror image", { ...SIZE, width: 600 }],
  ["a shorter mirror image", { ...SIZE, height: 450 }],
])("the pattern is found in %s", async (_, size) => {
  const crop = createEncoder(googlePixels).extract({ left: 0, top: 0, ...size });

  const evidence = await detectPatterns(await crop.flop().png().toBuffer());

  expect(evidence).toMatchObject([{ detectorName: "Google AI", isMirrored: true }]);
});

test("the pattern is found in the region that bounds its picture", async () => {
  const meme = createEncoder(googlePixels).extend({ top: 512, background: "white" });
  const regions = [100, 512].map((y) => ({ ...SIZE, x: 0, y }));

  const evidence = await detectPatterns(await meme.png().toBuffer(), { regions });

  expect(evidence).toMatchObject([{ pictureRegion: { x: 0, y: 0.5, width: 1, height: 0.5 } }]);
});

test("a faint pattern scores higher in a video's frames together than in any one", async () => {
  const frames = await Promise.all([1, 12_345, 987_654].map(createFaintlyMarkedFrame));
  const frameRates = [];
  for (const frame of frames) frameRates.push(await computeClipRate([frame]));

  expect(await computeClipRate(frames)).toBeLessThan(Math.min(...frameRates));
});

test.each([
  ["an unmarked scene", () => SCENE],
  ["a flat colour", () => createPixels(SIZE, () => [90, 90, 90])],
  ["a checkerboard", () => createPixels(SIZE, (x, y) => Array(3).fill((x ^ y) & 4 ? 255 : 0))],
])("%s matches no pattern", async (_, createImage) => {
  expect(await detectPatterns(createImage())).toEqual([]);
});

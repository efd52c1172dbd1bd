import { createPixels, getPixel } from "../../../../../test/pixels/createPixels";
import { createScenePixels } from "../../../../../test/pixels/createScenePixels";
import { runDetector } from "../../../../../test/pixels/runDetector";
import { classifyAppearance } from "../classifyAppearance";

const SIZE = { width: 256, height: 256 };
const PICTURE = createScenePixels(SIZE);
const BLACK_FRAME = createPixels(SIZE, () => [0, 0, 0]);
const PICTURE_REGION = { x: 0, y: 100, ...SIZE };
const SCREENSHOT = createPixels({ width: 256, height: 500 }, (x, y) =>
  y >= 100 && y < 356 ? getPixel(PICTURE, x, y - 100) : [255, 255, 255],
);

async function computeRate(frames, scene = {}) {
  const { scores } = await runDetector(classifyAppearance, frames, scene);
  return scores[0].falsePositiveRate;
}

test("the rate depends on the picture", async () => {
  expect(await computeRate([PICTURE])).not.toBe(await computeRate([SCREENSHOT]));
});

test("a screenshot has the rate of its picture", async () => {
  const rate = await computeRate([SCREENSHOT], { regions: [PICTURE_REGION], isFramed: true });

  expect(rate).toBe(await computeRate([PICTURE]));
});

test("a region that may be only a part of the picture is ignored", async () => {
  const rate = await computeRate([SCREENSHOT], { regions: [PICTURE_REGION], isFramed: false });

  expect(rate).toBe(await computeRate([SCREENSHOT]));
});

test("a video's opening and closing frames are ignored", async () => {
  const rate = await computeRate([BLACK_FRAME, PICTURE, BLACK_FRAME], { origin: "video" });

  expect(rate).toBe(await computeRate([PICTURE, PICTURE, PICTURE], { origin: "video" }));
});

test("a picture with a side below 192 px is too small", async () => {
  const pixels = createScenePixels({ width: 600, height: 191 });

  const result = await runDetector(classifyAppearance, [pixels]);

  expect(result).toMatchObject({ status: "too_small", scores: [] });
});

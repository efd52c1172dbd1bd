import { createPixels } from "../../../../../test/pixels/createPixels";
import { detectInFrames, encodeJpeg } from "./detectInJpeg";
import { drawTemplate, hashCoordinates } from "./overlays";

const FRAME_SIZE = { width: 640, height: 480 };
const VIDU_BOX = { x: 524, y: 442, width: 102, height: 24 };
const OPENAI_LOGO_BOX = { x: 586, y: 428, width: 20, height: 20 };

/** The background is a texture that differs in each of the 8 frames. */
async function detectInVideo(listOverlays, textureContrast = 0) {
  const jpegs = Array.from({ length: 8 }, (_, frameIndex) => {
    const background = createPixels(FRAME_SIZE, (x, y) =>
      Array(3).fill(60 + textureContrast * hashCoordinates(x >> 1, (y >> 1) + 300 * frameIndex)),
    );
    return encodeJpeg(listOverlays(frameIndex), background);
  });
  return detectInFrames(await Promise.all(jpegs));
}

test("finds a mark that is too faint for any single frame", async () => {
  const mark = await drawTemplate("vidu", VIDU_BOX, 0.36);

  const scores = await detectInVideo(() => [mark], 120);

  expect(scores.map(({ detectorName, frameIndex }) => [detectorName, frameIndex])).toEqual([
    ["Vidu", undefined],
  ]);
});

test("finds a mark that only one frame shows", async () => {
  const mark = await drawTemplate("vidu", VIDU_BOX, 0.8);

  const scores = await detectInVideo((frameIndex) => (frameIndex === 3 ? [mark] : []), 40);

  expect(scores).toMatchObject([{ detectorName: "Vidu", frameIndex: 3 }]);
});

test("finds the logo that ends Sora's corner animation", async () => {
  const logo = await drawTemplate("sora-2024", OPENAI_LOGO_BOX, 0.8);

  const [bestScore] = await detectInVideo((frameIndex) => (frameIndex >= 6 ? [logo] : []));

  expect(bestScore).toMatchObject({ detectorName: "Sora" });
});

test("ignores the same logo in a video that shows it throughout", async () => {
  const logo = await drawTemplate("sora-2024", OPENAI_LOGO_BOX, 0.8);

  expect(await detectInVideo(() => [logo])).toEqual([]);
});

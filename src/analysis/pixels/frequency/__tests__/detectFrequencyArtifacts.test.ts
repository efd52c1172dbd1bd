import { createEncoder } from "../../../../../test/pixels/createEncoder";
import { createPixels, getPixel } from "../../../../../test/pixels/createPixels";
import { createScenePixels } from "../../../../../test/pixels/createScenePixels";
import { runDetector } from "../../../../../test/pixels/runDetector";
import { detectFrequencyArtifacts } from "../detectFrequencyArtifacts";

const SIZE = { width: 512, height: 400 };
const SCENE = createScenePixels(SIZE);

function computeWave(position, period) {
  return Math.cos((2 * Math.PI * position) / period);
}

function addToScene(getOffset, size = SIZE) {
  return createPixels(size, (x, y) =>
    getPixel(SCENE, x, y)
      .slice(0, 3)
      .map((value) => value + 4 * getOffset(x, y)),
  );
}

function addCheckerboard(period, size = SIZE) {
  return addToScene((x, y) => computeWave(x, period) * computeWave(y, period), size);
}

async function detectArtifacts(source, scene = {}) {
  return (await runDetector(detectFrequencyArtifacts, [source], scene)).evidence;
}

test.each([2, 4, 5.3, 8])(
  "a checkerboard with a period of %d px is found in a JPEG",
  async (period) => {
    const jpeg = await createEncoder(addCheckerboard(period)).jpeg({ quality: 90 }).toBuffer();

    const evidence = await detectArtifacts(jpeg);

    expect(evidence).toContainEqual({
      source: "frequency",
      kind: "indication",
      strength: "weak",
      finding: "spectrum_peaks",
      field: "Pixels › Grid period",
      value: `${period.toFixed(1)} px`,
      detectorName: null,
    });
  },
);

test("a grid of rows and columns is found", async () => {
  const evidence = await detectArtifacts(
    addToScene((x, y) => computeWave(x, 4) + computeWave(y, 4)),
  );

  expect(evidence).toContainEqual(expect.objectContaining({ value: "4.0 px" }));
});

test("stripes are not a grid", async () => {
  expect(await detectArtifacts(addToScene((x) => computeWave(x, 5)))).toEqual([]);
});

test.each([10, 50, 80])("the blocks of a JPEG of quality %i give no item", async (quality) => {
  const jpeg = await createEncoder(SCENE).jpeg({ quality }).toBuffer();

  expect(await detectArtifacts(jpeg)).toEqual([]);
});

test("the steps that JPEG makes of a gradient are not a grid", async () => {
  const gradient = createPixels(SIZE, (x, y) => Array(3).fill((x + y) / 8));
  const jpeg = await createEncoder(gradient).jpeg({ quality: 60 }).toBuffer();

  const evidence = await detectArtifacts(jpeg);

  expect(evidence).not.toContainEqual(expect.objectContaining({ finding: "spectrum_peaks" }));
});

test("a flat colour gives no item", async () => {
  expect(await detectArtifacts(createPixels(SIZE, () => [90, 90, 90]))).toEqual([]);
});

test("a video frame gives no item", async () => {
  expect(await detectArtifacts(addCheckerboard(4), { origin: "video" })).toEqual([]);
});

test("an image with a side below 384 px is too small", async () => {
  const pixels = addCheckerboard(4, { width: 512, height: 383 });

  const result = await runDetector(detectFrequencyArtifacts, [pixels]);

  expect(result).toMatchObject({ status: "too_small", scores: [] });
});

test("a wave shows in the spectrum as two points on opposite sides of the centre", async () => {
  // 32 cycles in 128 px horizontally, 16 vertically.
  const wave = createPixels({ width: 384, height: 384 }, (x, y) =>
    Array(3).fill(128 + 20 * Math.cos(2 * Math.PI * (x / 4 + y / 8))),
  );

  const { artifacts } = await runDetector(detectFrequencyArtifacts, [wave]);

  const { size, magnitudes } = artifacts.spectrum;
  const getMagnitude = (x, y) => magnitudes[(size / 2 + y) * size + size / 2 + x];
  expect([getMagnitude(32, 16), getMagnitude(-32, -16)]).toEqual([255, 255]);
  expect([getMagnitude(32, -16), getMagnitude(16, 32)]).toEqual([0, 0]);
});

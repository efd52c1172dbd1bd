import { createDetectorContext, runModel } from "../../../../../test/pixels/createDetectorContext";
import { createEncoder } from "../../../../../test/pixels/createEncoder";
import { createPixels, getPixel } from "../../../../../test/pixels/createPixels";
import { createScenePixels } from "../../../../../test/pixels/createScenePixels";
import { decodeTestImage } from "../../../../../test/pixels/decodeTestImage";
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

function overrideFalsePositiveRate(rate) {
  return async (modelName, inputs) => ({
    ...(await runModel(modelName, inputs)),
    falsePositiveRate: { data: Float32Array.of(rate) },
  });
}

async function detectArtifacts(source, contextOverrides = {}) {
  return detectFrequencyArtifacts(
    await decodeTestImage(source),
    createDetectorContext(contextOverrides),
  );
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
  expect(await detectArtifacts(addCheckerboard(4), { imageOrigin: "video_frame" })).toEqual([]);
});

test("an image with a side below 384 px gives no item", async () => {
  expect(await detectArtifacts(addCheckerboard(4, { width: 512, height: 383 }))).toEqual([]);
});

test.each([
  [0.01, "weak"],
  [0.001, "moderate"],
])("a false-positive rate of %d gives a %s classifier item", async (rate, strength) => {
  const evidence = await detectArtifacts(SCENE, { runModel: overrideFalsePositiveRate(rate) });

  expect(evidence).toMatchObject([
    { finding: "texture_statistics", strength, value: "512 × 400 px" },
  ]);
});

test.each([
  [1600, 0.01],
  [1601, 0],
])("an image %i px wide with a false-positive rate of %d gives no item", async (width, rate) => {
  const pixels = createPixels({ width, height: 384 }, () => [90, 90, 90]);

  const evidence = await detectArtifacts(pixels, { runModel: overrideFalsePositiveRate(rate) });

  expect(evidence).toEqual([]);
});

test("the classifier's false-positive limit holds for a whole document", async () => {
  const context = {
    runModel: overrideFalsePositiveRate(0.01),
    imageOrigin: "document",
    imageCount: 8,
  };

  expect(await detectArtifacts(SCENE, context)).toEqual([]);
});

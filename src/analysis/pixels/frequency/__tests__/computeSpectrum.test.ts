import { createDetectorContext, runModel } from "../../../../../test/pixels/createDetectorContext";
import { createPixels } from "../../../../../test/pixels/createPixels";
import { decodeTestImage } from "../../../../../test/pixels/decodeTestImage";
import { computeSpectrum } from "../computeSpectrum";
import { detectFrequencyArtifacts } from "../detectFrequencyArtifacts";

/** 32 cycles in 128 px horizontally, 16 vertically. */
const WAVE = createPixels({ width: 384, height: 384 }, (x, y) =>
  Array(3).fill(128 + 20 * Math.cos(2 * Math.PI * (x / 4 + y / 8))),
);

test("a wave shows as two points on opposite sides of the centre", async () => {
  const image = await decodeTestImage(WAVE);

  const { size, magnitudes } = await computeSpectrum(image, createDetectorContext());

  const getMagnitude = (x, y) => magnitudes[(size / 2 + y) * size + size / 2 + x];
  expect([getMagnitude(32, 16), getMagnitude(-32, -16)]).toEqual([255, 255]);
  expect([getMagnitude(32, -16), getMagnitude(16, 32)]).toEqual([0, 0]);
});

test("the spectrum reuses the detector's model run", async () => {
  const image = await decodeTestImage(WAVE);
  const context = createDetectorContext({ runModel: jest.fn(runModel) });
  await detectFrequencyArtifacts(image, context);

  await computeSpectrum(image, context);

  expect(context.runModel).toHaveBeenCalledTimes(1);
});

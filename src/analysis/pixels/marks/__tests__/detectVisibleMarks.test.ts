import sharp from "sharp";

import { createDetectorContext } from "../../../../../test/pixels/createDetectorContext";
import { createPixels } from "../../../../../test/pixels/createPixels";
import { createScenePixels } from "../../../../../test/pixels/createScenePixels";
import { decodeTestImage } from "../../../../../test/pixels/decodeTestImage";
import { createCancellationCheck } from "../../../cancellation";
import { CancelledError } from "../../../errors";
import { MAX_STRONG_RATE } from "../../Detector";
import { detectVisibleMarks } from "../detectVisibleMarks";
import { detectInFrames, detectInJpeg, encodeJpeg, IMAGE_SIZE } from "./detectInJpeg";
import { drawShape, drawStrip, drawTemplate, drawText } from "./overlays";

const JIMENG_BOX = { x: 790, y: 940, width: 200, height: 52 };
const DALLE_COLORS = ["#FFFF66", "#42FFFF", "#51DA4C", "#FF6E3C", "#3C46FF"];

test("names the product and locates its mark", async () => {
  const scores = await detectInJpeg([drawShape()]);

  expect(scores).toMatchObject([
    {
      finding: "visible_mark",
      detectorName: "Gemini",
      value: expect.stringMatching(/^\d+ × \d+ px \(94\d, 94\d\)$/),
      markRegion: { x: expect.closeTo(944, -1), width: expect.closeTo(48, -1) },
    },
  ]);
});

test("finds a mark in the corner of a picture inside a screenshot", async () => {
  const pictureRegion = { x: 100, y: 50, width: 700, height: 600 };

  const scores = await detectInJpeg([drawShape({ left: 720, top: 570 })], {
    regions: [pictureRegion],
  });

  expect(scores).toMatchObject([
    {
      detectorName: "Gemini",
      pictureRegion,
      markRegion: { x: expect.closeTo(720, -1), y: expect.closeTo(570, -1) },
    },
  ]);
});

test("finds the fainter sparkle at a margin of twice its size", async () => {
  const scores = await detectInJpeg([drawShape({ left: 880, top: 880, opacity: 0.3 })]);

  expect(scores).toMatchObject([{ detectorName: "Gemini" }]);
});

test.each([0.5, 3])("finds the sparkle in a copy scaled by %d", async (scale) => {
  const background = createScenePixels({ width: 1024 * scale, height: 1024 * scale });
  const sparkle = drawShape({ left: 944 * scale, top: 944 * scale, size: 48 * scale });

  const scores = await detectInJpeg([sparkle], { background });

  expect(scores).toMatchObject([{ detectorName: "Gemini" }]);
});

test("finds the sparkle across an edge of the background", async () => {
  const background = createPixels(IMAGE_SIZE, (x) => (x < 964 ? [20, 30, 60] : [220, 210, 190]));

  const scores = await detectInJpeg([drawShape()], { background });

  expect(scores).toMatchObject([{ detectorName: "Gemini" }]);
});

test("finds the sparkle on a nearly white background", async () => {
  const background = createPixels(IMAGE_SIZE, () => [246, 246, 246]);

  const scores = await detectInJpeg([drawShape()], { background });

  expect(scores).toMatchObject([{ detectorName: "Gemini" }]);
});

test("attributes the sparkle in a video frame to Veo", async () => {
  const scores = await detectInJpeg([drawShape()], { origin: "video" });

  expect(scores).toMatchObject([{ detectorName: "Veo" }]);
});

test.each([false, true])("finds the DALL·E 2 strip with isMirrored %s", async (isMirrored) => {
  const jpeg = await sharp(await encodeJpeg(drawStrip(DALLE_COLORS)))
    .flop(isMirrored)
    .toBuffer();

  expect(await detectInFrames([jpeg])).toMatchObject([{ detectorName: "DALL·E 2", isMirrored }]);
});

test("finds Runway's three discs", async () => {
  const discs = [
    ["#f00", 872, 892],
    ["#0f0", 892, 928],
    ["#00f", 912, 892],
  ].map(([color, left, top]) => ({
    ...drawShape({ path: "M50 0 a50 50 0 1 0 0.01 0", size: 70, opacity: 1, color, left, top }),
    blend: "screen",
  }));

  const scores = await detectInJpeg(discs, {
    background: createPixels(IMAGE_SIZE, () => [40, 40, 40]),
  });

  expect(scores).toMatchObject([{ detectorName: "Runway" }]);
});

test("finds a wordmark whose font weight differs from the template's", async () => {
  const scores = await detectInJpeg([drawText("KLIΠG AI 1.6", 31, 830, 970)]);

  expect(scores).toMatchObject([{ detectorName: "Kling" }]);
});

test("reports Samsung's mark as an edit", async () => {
  const icon = await drawTemplate("samsung-icon", { x: 18, y: 982, width: 22, height: 24 }, 0.45);

  const scores = await detectInJpeg([icon, drawText("AI-generated content", 22, 52, 985)]);

  expect(scores).toMatchObject([{ detectorName: "Galaxy AI", involvement: "edited" }]);
});

test("gives a barely visible mark a higher false-positive rate than a clear one", async () => {
  const [faintScore] = await detectInJpeg([await drawTemplate("jimeng", JIMENG_BOX, 0.08)]);
  const [clearScore] = await detectInJpeg([await drawTemplate("jimeng", JIMENG_BOX, 0.6)]);

  expect(faintScore.falsePositiveRate).toBeLessThan(MAX_STRONG_RATE);
  expect(clearScore.falsePositiveRate).toBeLessThan(faintScore.falsePositiveRate / 100);
});

test.each([
  [128, 128],
  [128, 3000],
  [3000, 128],
])("finds nothing in an unmarked image of %d × %d", async (width, height) => {
  const scores = await detectInJpeg([], { background: createScenePixels({ width, height }) });

  expect(scores).toEqual([]);
});

test("rejects after cancellation", async () => {
  const checkCancellation = createCancellationCheck(AbortSignal.abort());
  const scene = {
    origin: "image",
    frames: [await decodeTestImage(await encodeJpeg([]))],
    regions: [],
  };

  const detection = detectVisibleMarks(scene, createDetectorContext({ checkCancellation }));

  await expect(detection).rejects.toThrow(CancelledError);
});

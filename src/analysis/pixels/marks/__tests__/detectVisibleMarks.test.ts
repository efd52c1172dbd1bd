import { createPixels } from "../../../../../test/pixels/createPixels";
import { createScenePixels } from "../../../../../test/pixels/createScenePixels";
import { createCancellationCheck } from "../../../cancellation";
import { CancelledError } from "../../../errors";
import { detectInJpeg, IMAGE_SIZE } from "./detectInJpeg";
import { drawShape, drawStrip, drawTemplate, drawText } from "./overlays";

const JIMENG_BOX = { x: 790, y: 940, width: 200, height: 52 };

test("reports a mark as a strong indication", async () => {
  const evidence = await detectInJpeg([drawShape()]);

  expect(evidence).toMatchObject([
    {
      source: "visible_watermark",
      kind: "indication",
      strength: "strong",
      finding: "visible_mark",
      detectorName: "Gemini",
      value: expect.stringMatching(/^\d+ × \d+ px \(94\d, 94\d\)$/),
    },
  ]);
});

test("gives the region as fractions of the image's width and height", async () => {
  const background = createScenePixels({ width: 1200, height: 800 });

  const [evidence] = await detectInJpeg([drawShape({ left: 1120, top: 720 })], { background });

  expect(evidence.region).toEqual({
    x: expect.closeTo(1120 / 1200),
    y: expect.closeTo(720 / 800),
    width: expect.closeTo(48 / 1200),
    height: expect.closeTo(48 / 800),
  });
});

test("finds the fainter sparkle at a margin of twice its size", async () => {
  const evidence = await detectInJpeg([drawShape({ left: 880, top: 880, opacity: 0.3 })]);

  expect(evidence).toMatchObject([{ detectorName: "Gemini" }]);
});

test.each([0.5, 3])("finds the sparkle in a copy scaled by %d", async (scale) => {
  const background = createScenePixels({ width: 1024 * scale, height: 1024 * scale });
  const sparkle = drawShape({ left: 944 * scale, top: 944 * scale, size: 48 * scale });

  const evidence = await detectInJpeg([sparkle], { background });

  expect(evidence).toMatchObject([{ detectorName: "Gemini" }]);
});

test("finds the sparkle across an edge of the background", async () => {
  const background = createPixels(IMAGE_SIZE, (x) => (x < 964 ? [20, 30, 60] : [220, 210, 190]));

  const evidence = await detectInJpeg([drawShape()], { background });

  expect(evidence).toMatchObject([{ detectorName: "Gemini" }]);
});

test("attributes the sparkle in a video frame to Veo", async () => {
  const evidence = await detectInJpeg([drawShape()], { imageOrigin: "video_frame", imageCount: 8 });

  expect(evidence).toMatchObject([{ detectorName: "Veo" }]);
});

test("finds the DALL·E 2 strip", async () => {
  const strip = drawStrip(["#FFFF66", "#42FFFF", "#51DA4C", "#FF6E3C", "#3C46FF"]);

  const evidence = await detectInJpeg(strip);

  expect(evidence).toMatchObject([{ detectorName: "DALL·E 2" }]);
});

test("finds a wordmark whose font weight differs from the template's", async () => {
  const evidence = await detectInJpeg([drawText("KlingAI 3.0", 30, 850, 975)]);

  expect(evidence).toMatchObject([{ detectorName: "Kling" }]);
});

test("reports Samsung's mark as an edit", async () => {
  const icon = await drawTemplate("samsung-icon", { x: 18, y: 982, width: 22, height: 24 }, 0.45);

  const evidence = await detectInJpeg([icon, drawText("AI-generated content", 22, 52, 985)]);

  expect(evidence).toMatchObject([{ detectorName: "Galaxy AI", involvement: "edited" }]);
});

test("reports only the vendor's mark when the generic label is present too", async () => {
  const badge = await drawTemplate("ai-label-badge", { x: 30, y: 30, width: 145, height: 58 }, 0.9);
  const logo = await drawTemplate("jimeng", JIMENG_BOX, 0.2);

  const evidence = await detectInJpeg([badge, logo]);

  expect(evidence).toMatchObject([{ detectorName: "Jimeng" }]);
});

test("accepts fewer barely visible marks in a file with many images", async () => {
  const singleImageEvidence = [];
  const documentEvidence = [];

  for (const opacity of [0.055, 0.06, 0.065, 0.07]) {
    const logo = await drawTemplate("jimeng", JIMENG_BOX, opacity);
    singleImageEvidence.push(...(await detectInJpeg([logo], { imageCount: 1 })));
    documentEvidence.push(...(await detectInJpeg([logo], { imageCount: 64 })));
  }

  expect(documentEvidence.length).toBeLessThan(singleImageEvidence.length);
});

test.each([
  [128, 128],
  [128, 3000],
  [3000, 128],
])("finds nothing in an unmarked image of %d × %d", async (width, height) => {
  const evidence = await detectInJpeg([], { background: createScenePixels({ width, height }) });

  expect(evidence).toEqual([]);
});

test("rejects after cancellation", async () => {
  const checkCancellation = createCancellationCheck(AbortSignal.abort());

  await expect(detectInJpeg([], { checkCancellation })).rejects.toThrow(CancelledError);
});

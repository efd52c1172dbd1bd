import { analyzeBytes } from "../../../test/analyzeBytes";
import { CAMERA_EXIF } from "../../../test/builders/buildExif";
import { buildJpeg } from "../../../test/builders/buildJpeg";
import { buildMp4 } from "../../../test/builders/buildMp4";
import { buildPng } from "../../../test/builders/buildPng";

async function listFindings(bytes, request) {
  const { evidence } = await analyzeBytes(bytes, request);
  return evidence.map(({ finding }) => finding);
}

test("a generator size and missing camera data give only Suspicious", async () => {
  const analysis = await analyzeBytes(buildJpeg({ width: 1024, height: 1536 }));

  expect(analysis).toMatchObject({
    verdict: "suspicious",
    evidence: [{ source: "dimensions", value: "1024 × 1536" }, { source: "missing_camera" }],
  });
});

test("a generator size does not count beside camera data", async () => {
  const jpeg = buildJpeg({ width: 1024, height: 1024, exif: CAMERA_EXIF });

  expect(await listFindings(jpeg)).toEqual([]);
});

test.each([
  [512, 512],
  [1280, 768],
  [1920, 1080],
  [2304, 1728],
])("the common size %d × %d is not a generator size", async (width, height) => {
  expect(await listFindings(buildJpeg({ width, height }))).toEqual(["missing_camera"]);
});

test("a video can have a generator size but needs no camera data", async () => {
  expect(await listFindings(buildMp4({ width: 1280, height: 704 }))).toEqual(["generator_size"]);
});

test("a clip of exactly 8 s at 24 fps is only Suspicious, even at a generator size", async () => {
  const mp4 = buildMp4({ frameCount: 192, durationSec: 8, width: 1280, height: 704 });

  expect(await analyzeBytes(mp4)).toMatchObject({
    verdict: "suspicious",
    evidence: [
      { finding: "generator_size" },
      { finding: "generator_length", videoTiming: { frameCount: 192, frameRate: 24 } },
    ],
  });
});

test.each([
  [121, 24],
  [141, 25],
  [81, 16],
])("%d frames at %d fps are a generator length", async (frameCount, frameRate) => {
  const mp4 = buildMp4({ frameCount, durationSec: frameCount / frameRate });

  expect(await listFindings(mp4)).toEqual(["generator_length"]);
});

test.each([
  [192, 23.976],
  [200, 25],
  [240, 30],
  [150, 30],
  [122, 24],
])("%d frames at %d fps are not a generator length", async (frameCount, frameRate) => {
  const mp4 = buildMp4({ frameCount, durationSec: frameCount / frameRate });

  expect(await listFindings(mp4)).toEqual([]);
});

test("a generator length does not count beside camera data", async () => {
  const keys = { "com.apple.quicktime.make": "Apple", "com.apple.quicktime.model": "iPhone 15" };

  expect(await listFindings(buildMp4({ frameCount: 192, durationSec: 8, keys }))).toEqual([]);
});

test("an image that the clipboard re-encoded needs no camera data", async () => {
  expect(await listFindings(buildPng(), { isReencoded: true })).toEqual([]);
});

test("an image that still has a generator's tag does not count as re-encoded", async () => {
  const png = buildPng({ text: { Software: "NovelAI" } });

  const { coverage } = await analyzeBytes(png, { isReencoded: true });

  expect(coverage.isReencoded).toBe(false);
});

test.each([
  ["iOS", { xmp: { "exif:UserComment": "Screenshot" } }],
  ["Android", { exif: { Software: "Android AP2A.240805.005" } }],
])("a screenshot that %s labelled needs no camera data", async (_system, options) => {
  const analysis = await analyzeBytes(buildPng(options));

  expect(analysis).toMatchObject({ verdict: "no_traces", coverage: { isScreenshot: true } });
});

import { nodeSkiaDecoder } from "../../../../dev/node/nodeSkiaDecoder";
import { createPixels } from "../../../../test/pixels/createPixels";
import { createCancellationCheck } from "../../cancellation";
import { CancelledError, FormatError } from "../../errors";
import { analyzePixels } from "../analyzePixels";
import { PIXEL_DETECTORS } from "../pixelDetectors";
import { findPictureRegions } from "../regions/findPictureRegions";

jest.mock("../regions/findPictureRegions");
jest.mock("../pixelDetectors", () => ({
  PIXEL_DETECTORS: [
    { name: "patterns", runDetector: jest.fn() },
    { name: "marks", runDetector: jest.fn() },
  ],
}));

const [detectWithModel, detectMark] = PIXEL_DETECTORS.map(({ runDetector }) => runDetector);
const MARK = { finding: "visible_mark", detectorName: "Sora" };
const EMPTY_RESULT = { status: "completed", scores: [], artifacts: {} };
const IMAGE = { description: { mediaType: "image", width: 128, height: 128 } };
const VIDEO = { description: { mediaType: "video", durationSec: 8 } };

function createImage({ side = 128, red = 0 } = {}) {
  return nodeSkiaDecoder.importPixels(createPixels({ width: side, height: side }, () => [red]));
}

function createEmbeddedImage(pageNumber, side, overrides = {}) {
  return { pageNumber, width: side, height: side, readImageData: jest.fn(), ...overrides };
}

function createDocument(images) {
  return { description: { mediaType: "pdf" }, document: { images } };
}

function runAnalysis(metadata, platformOverrides = {}, signal = undefined) {
  const platform = {
    decodeImage: () => createImage(),
    decodeVideoFrame: (timeSec) => createImage({ red: timeSec * 2 }),
    decodeEmbeddedImage: () => createImage(),
    runModel: async () => ({}),
    ...platformOverrides,
  };
  return analyzePixels(metadata, platform, createCancellationCheck(signal));
}

function rejectCall() {
  return Promise.reject(new Error("Out of memory"));
}

beforeEach(() => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  findPictureRegions.mockResolvedValue({ regions: [] });
  const scores = [{ ...MARK, falsePositiveRate: 0 }];
  detectMark.mockReset().mockResolvedValue({ ...EMPTY_RESULT, scores });
  detectWithModel
    .mockReset()
    .mockImplementation((_, { runModel }) => runModel().then(() => EMPTY_RESULT));
});

describe("an image", () => {
  test("gives the detectors' findings", async () => {
    const { evidence, coverage } = await runAnalysis(IMAGE);

    expect(evidence).toMatchObject([MARK]);
    expect(coverage).toMatchObject({ status: "completed", analyzedImageCount: 1 });
  });

  test("is too small below 128 pixels", async () => {
    const analysis = await runAnalysis(IMAGE, { decodeImage: () => createImage({ side: 127 }) });

    expect(analysis).toMatchObject({ evidence: [], coverage: { status: "too_small" } });
  });

  test("keeps the picture inside a screenshot, even without a finding", async () => {
    const regions = [{ x: 0, y: 32, width: 128, height: 64 }];
    findPictureRegions.mockResolvedValue({ regions, isFramed: true });
    detectMark.mockResolvedValue(EMPTY_RESULT);

    const { coverage } = await runAnalysis(IMAGE);

    expect(coverage.pictureRegion).toEqual({ x: 0, y: 0.25, width: 1, height: 0.5 });
  });

  test("lists a detector for which it is too small", async () => {
    detectMark.mockResolvedValue({ ...EMPTY_RESULT, status: "too_small" });

    const { coverage } = await runAnalysis(IMAGE);

    expect(coverage).toMatchObject({
      status: "completed",
      skippedDetectors: [{ detector: "marks", cause: "too_small" }],
    });
  });

  test("is not decoded above MAX_PIXEL_COUNT", async () => {
    const decodeImage = jest.fn();
    const description = { mediaType: "image", width: 20_000, height: 20_000 };

    const { coverage } = await runAnalysis({ description }, { decodeImage });

    expect(coverage.status).toBe("failed");
    expect(decodeImage).not.toHaveBeenCalled();
  });
});

describe("a failure", () => {
  test("of the decoder is reported", async () => {
    const { coverage } = await runAnalysis(IMAGE, { decodeImage: rejectCall });

    expect(coverage).toMatchObject({ status: "failed", skippedImageCount: 1 });
  });

  test("of a model keeps the other detectors' findings", async () => {
    const analysis = await runAnalysis(IMAGE, { runModel: rejectCall });

    expect(analysis).toMatchObject({ evidence: [MARK], coverage: { status: "failed" } });
  });

  test("of a model names its detector", async () => {
    const { coverage } = await runAnalysis(IMAGE, { runModel: rejectCall });

    expect(coverage.skippedDetectors).toEqual([{ detector: "patterns", cause: "failed" }]);
  });

  test("is not hidden if it is a programming error", async () => {
    detectMark.mockRejectedValue(new TypeError("layout is undefined"));

    await expect(runAnalysis(IMAGE)).rejects.toThrow(TypeError);
  });
});

test("a cancellation stops before the next detector and disposes the image", async () => {
  const controller = new AbortController();
  detectWithModel.mockImplementation(async () => {
    controller.abort();
    return EMPTY_RESULT;
  });
  const image = await createImage();
  const dispose = jest.spyOn(image, "dispose");

  const analysis = runAnalysis(IMAGE, { decodeImage: async () => image }, controller.signal);

  await expect(analysis).rejects.toThrow(CancelledError);
  expect(detectMark).not.toHaveBeenCalled();
  expect(dispose).toHaveBeenCalledTimes(1);
});

describe("a video", () => {
  test("is sampled at eight evenly spaced times", async () => {
    const { coverage } = await runAnalysis(VIDEO);

    expect(coverage.frameTimesSec).toEqual([0.5, 1.5, 2.5, 3.5, 4.5, 5.5, 6.5, 7.5]);
  });

  test("is sampled at its start if its duration is unknown", async () => {
    const { coverage } = await runAnalysis({ description: { mediaType: "video" } });

    expect(coverage.frameTimesSec).toEqual([0]);
  });

  test("is too small, without decoding, if its header says so", async () => {
    const description = { ...VIDEO.description, width: 64, height: 48 };

    const { coverage } = await runAnalysis({ description }, { decodeVideoFrame: rejectCall });

    expect(coverage.status).toBe("too_small");
  });

  test("gives each detector all frames in one call", async () => {
    await runAnalysis(VIDEO);

    expect(detectMark.mock.calls.map(([scene]) => scene.frames.length)).toEqual([8]);
  });

  test("of one frame is sampled at its start", async () => {
    const decodeVideoFrame = (timeSec) => (timeSec > 0 ? rejectCall() : createImage());

    const { coverage } = await runAnalysis(VIDEO, { decodeVideoFrame });

    expect(coverage).toMatchObject({
      status: "completed",
      frameTimesSec: [0],
      skippedImageCount: 0,
    });
  });

  test("has a repeated keyframe analysed once", async () => {
    const decodeVideoFrame = (timeSec) => createImage({ red: timeSec < 4 ? 0 : 1 });

    const { coverage } = await runAnalysis(VIDEO, { decodeVideoFrame });

    expect(coverage).toMatchObject({ frameTimesSec: [0.5, 4.5], skippedImageCount: 0 });
  });

  test("completes without a frame that cannot be decoded", async () => {
    const decodeVideoFrame = (timeSec) => (timeSec > 7 ? rejectCall() : createImage());

    const { coverage } = await runAnalysis(VIDEO, { decodeVideoFrame });

    expect(coverage).toMatchObject({ status: "completed", skippedImageCount: 1 });
  });
});

describe("a PDF", () => {
  test("has its eight largest images analysed, the largest first", async () => {
    const images = Array.from({ length: 10 }, (_, index) =>
      createEmbeddedImage(index + 1, 200 + index),
    );

    const { evidence, coverage } = await runAnalysis(createDocument(images));

    expect(evidence).toMatchObject([{ pageNumber: 10 }]);
    expect(coverage).toMatchObject({ analyzedImageCount: 8, skippedImageCount: 2 });
  });

  test("fails if its only image is malformed", async () => {
    const readImageData = () => Promise.reject(new FormatError("Invalid deflate data"));
    const document = createDocument([createEmbeddedImage(1, 200, { readImageData })]);

    const { coverage } = await runAnalysis(document);

    expect(coverage).toMatchObject({ status: "failed", skippedImageCount: 1 });
  });

  test("names the encoding if no image is supported", async () => {
    const scan = { readImageData: undefined, unsupportedEncoding: "JBIG2" };
    const images = [1, 2].map((pageNumber) => createEmbeddedImage(pageNumber, 200, scan));

    const { coverage } = await runAnalysis(createDocument(images));

    expect(coverage).toMatchObject({ status: "unsupported", unsupportedEncodings: ["JBIG2"] });
  });

  test("is too small if it has only icons", async () => {
    const { coverage } = await runAnalysis(createDocument([createEmbeddedImage(1, 32)]));

    expect(coverage.status).toBe("too_small");
  });
});

test.each([
  ["audio", { description: { mediaType: "audio" } }],
  ["a PDF of text", createDocument([])],
])("%s has no images", async (_, metadata) => {
  const { coverage } = await runAnalysis(metadata);

  expect(coverage.status).toBe("no_images");
});

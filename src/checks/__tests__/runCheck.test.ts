import { createFakeServices } from "../../../test/app/createFakeServices";
import { writeTemporaryFile } from "../../../test/app/fakeDeviceState";
import { readTemporaryFile } from "../../../test/app/operations";
import { buildCheck, buildEvidence } from "../../../test/builders/buildCheck";
import { buildJpeg } from "../../../test/builders/buildJpeg";
import { buildMp4 } from "../../../test/builders/buildMp4";
import { buildPdf } from "../../../test/builders/buildPdf";
import { createPixels } from "../../../test/pixels/createPixels";
import { analyzePixels } from "../../analysis/pixels/analyzePixels";
import { runCheck } from "../runCheck";
import { openRepository } from "./openRepository";

jest.mock("../../analysis/pixels/analyzePixels", () => ({ analyzePixels: jest.fn() }));

const VISIBLE_MARK = buildEvidence({
  source: "visible_watermark",
  kind: "indication",
  finding: "visible_mark",
  region: { x: 0.9, y: 0.9, width: 0.025, height: 0.025 },
});

/** The pixels that are read from the image carry its `label`. */
function createImage(label, { side = 64, isBlank = false } = {}) {
  return {
    width: side,
    height: side,
    readResized: (_, size) => ({
      ...createPixels(size, (x) => [0, isBlank ? 0 : x * 4, 0]),
      label,
    }),
    dispose() {},
  };
}

function mockPixelAnalysis(evidence, coverage) {
  const completedCoverage = { ...buildCheck().coverage.pixels, status: "completed", ...coverage };
  analyzePixels.mockImplementation(async (_, platform) => {
    for (const timeSec of completedCoverage.frameTimesSec) await platform.decodeVideoFrame(timeSec);
    return { evidence, coverage: completedCoverage };
  });
}

/** Returns the check and the content of its last preview. */
async function checkBytes(bytes, { platform = {}, ...request } = {}) {
  const services = { ...createFakeServices(), pixels: { createPixelPlatform: () => platform } };
  const file = { uri: writeTemporaryFile(bytes), name: "input", source: "files" };
  const progress = {};
  const { check } = await runCheck(
    { checkId: "new", file, isDeep: false, ...request },
    {
      services,
      repository: await openRepository(),
      signal: new AbortController().signal,
      onProgress: (change) => Object.assign(progress, change),
    },
  );
  const { imageUri } = progress.preview;
  return { check, preview: imageUri && readTemporaryFile(imageUri) };
}

describe("a video", () => {
  const platform = { decodeVideoFrame: async (timeSec) => createImage(timeSec) };

  test("shows the first frame that is not blank", async () => {
    const decodeVideoFrame = jest
      .fn(async () => createImage("scene"))
      .mockResolvedValueOnce(createImage("fade", { isBlank: true }));

    const { preview } = await checkBytes(buildMp4(), { platform: { decodeVideoFrame } });

    expect(preview.label).toBe("scene");
  });

  test("shows the first frame with a visible mark", async () => {
    mockPixelAnalysis([{ ...VISIBLE_MARK, frameTimesSec: [2.5, 6] }]);

    const { preview } = await checkBytes(buildMp4(), { platform, isDeep: true });

    expect(preview.label).toBe(2.5);
  });

  test("keeps a copy of each examined frame", async () => {
    mockPixelAnalysis([], { frameTimesSec: [0.5, 1.5] });

    const { check } = await checkBytes(buildMp4(), { platform, isDeep: true });

    expect(check.previewDetails.frames).toMatchObject([{ timeSec: 0.5 }, { timeSec: 1.5 }]);
  });
});

test("a mark's close-up has the resolution of the full-size image", async () => {
  mockPixelAnalysis([VISIBLE_MARK]);
  const platform = { decodeImage: async () => createImage("photo", { side: 4000 }) };

  const { check } = await checkBytes(buildJpeg(), { platform, isDeep: true });

  expect(check.previewDetails.closeUpUri).toBe("data:image/jpeg,200x200");
});

test("a PDF shows the image that has the evidence", async () => {
  const generatedImage = buildJpeg({ exif: { Software: "Midjourney" } });
  const pdf = buildPdf({ pages: [{ images: [buildJpeg(), generatedImage] }] });
  const platform = { decodeEmbeddedImage: async ({ bytes }) => createImage(bytes.length) };

  const { preview } = await checkBytes(pdf, { platform });

  expect(preview.label).toBe(generatedImage.length);
});

describe("a check that replaces another", () => {
  async function replaceCheck(overrides) {
    const { check } = await checkBytes(buildJpeg());
    return (await checkBytes(buildJpeg(), { checkToReplace: { ...check, ...overrides } })).check;
  }

  test("keeps its id and its note", async () => {
    const overrides = { id: "old", note: "From the town group" };

    expect(await replaceCheck(overrides)).toMatchObject(overrides);
  });

  test("records the new time", async () => {
    const { createdAt } = await replaceCheck({ createdAt: new Date(0).toISOString() });

    expect(Date.parse(createdAt)).toBeGreaterThan(0);
  });
});

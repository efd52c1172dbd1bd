import { buildCheck, buildEvidence } from "../../../test/builders/buildCheck";
import {
  getCloseUpRegion,
  getMarkRegion,
  getPictureRegion,
  listPreviewFindings,
} from "../pictureRegions";

const PICTURE_REGION = { x: 0, y: 0.25, width: 1, height: 0.5 };

function buildMark(overrides) {
  const region = { x: 0.875, y: 0.625, width: 0.125, height: 0.125 };
  return buildEvidence({
    source: "visible_watermark",
    finding: "visible_mark",
    region,
    ...overrides,
  });
}

/** A check in which Deep Detection examined PICTURE_REGION. `coverage` may be partial. */
function buildExaminedCheck({ coverage, ...overrides } = {}) {
  return buildCheck({
    verdict: "suspicious",
    evidence: [],
    coverage: { ...coverage, pixels: { pictureRegion: PICTURE_REGION } },
    ...overrides,
  });
}

describe("getPictureRegion", () => {
  test("returns the examined picture of a copy without a finding", () => {
    expect(getPictureRegion(buildExaminedCheck())).toEqual(PICTURE_REGION);
  });

  test.each([
    ["a camera photo", { coverage: { cameraName: "X100" } }],
    ["a generated poster", { verdict: "ai_generated" }],
    ["an image whose mark is outside the picture", { evidence: [buildMark()] }],
  ])("does not crop %s", (_, overrides) => {
    expect(getPictureRegion(buildExaminedCheck(overrides))).toBeNull();
  });
});

test("getMarkRegion is relative to the picture inside a screenshot", () => {
  const check = buildCheck({ evidence: [buildMark({ pictureRegion: PICTURE_REGION })] });

  expect(getMarkRegion(check)).toEqual({ x: 0.875, y: 0.75, width: 0.125, height: 0.25 });
});

test("getCloseUpRegion shows nothing of the screenshot around the picture", () => {
  const check = buildCheck({ evidence: [buildMark({ pictureRegion: PICTURE_REGION })] });

  expect(getCloseUpRegion(check, 1)).toEqual({ x: 0.75, y: 0.5, width: 0.25, height: 0.25 });
});

test.each([
  ["another video frame", { frameTimesSec: [1] }, { frameTimesSec: [2] }],
  ["another image of a PDF", { imageIndex: 1 }, { imageIndex: 0 }],
])("listPreviewFindings leaves out a mark in %s", (_, previewLocation, otherLocation) => {
  const evidence = [buildMark(previewLocation), buildMark(otherLocation)];

  expect(listPreviewFindings(buildCheck({ evidence }))).toEqual([evidence[0]]);
});

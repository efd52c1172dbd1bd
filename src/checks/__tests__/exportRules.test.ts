import { buildCheck, buildEvidence } from "../../../test/builders/buildCheck";
import { getExportedValue, isUncroppedScreenshot, redactFileText } from "../exportRules";

const SOURCE_TYPE = "http://cv.iptc.org/newscodes/digitalsourcetype/trainedAlgorithmicMedia";

describe("getExportedValue", () => {
  test.each([
    ["the matched text", { value: "Anna, Job ID: 1", matchedText: "Job ID: 1" }, "Job ID: 1"],
    ["no coordinates in the matched text", { matchedText: "Suno 43.4684,11.8815" }, "Suno […]"],
    ["a measurement", { finding: "generator_size", value: "1024 × 1024" }, "1024 × 1024"],
    ["a source type", { source: "c2pa", value: SOURCE_TYPE }, SOURCE_TYPE],
    ["null for free text without matchedText", { value: "Anna, Job ID: 1" }, null],
    ["null for a decoded prompt", { finding: "watermark_payload", value: "Anna at home" }, null],
  ])("returns %s", (_, overrides, expectedValue) => {
    expect(getExportedValue(buildEvidence(overrides))).toBe(expectedValue);
  });
});

test("redactFileText reduces a credit that is also evidence to its matched part", () => {
  const evidence = [buildEvidence({ value: "Suno, for Anna", matchedText: "Suno" })];

  expect(redactFileText("Example Press · Suno, for Anna", evidence)).toBe("Example Press · Suno");
});

describe("isUncroppedScreenshot", () => {
  const { coverage } = buildCheck();
  const PHONE_SCREEN = { width: 739, height: 1600 };
  const previewDetails = {
    aspectRatio: 0.46,
    pictureRegion: { x: 0, y: 0.3, width: 1, height: 0.4 },
  };

  test.each([
    ["a labelled screenshot", true, { coverage: { ...coverage, isScreenshot: true } }],
    ["an unlabelled copy in the shape of a phone screen", true, PHONE_SCREEN],
    ["a screen recording", true, { ...PHONE_SCREEN, mediaType: "video" }],
    ["a screenshot with a known picture", false, { ...PHONE_SCREEN, previewDetails }],
    ["a tall camera photo", false, { ...PHONE_SCREEN, coverage: { ...coverage, cameraName: "X" } }],
    ["a 9:16 picture", false, { width: 1080, height: 1920 }],
  ])("for %s is %s", (_, expected, overrides) => {
    const check = buildCheck({ verdict: "no_traces", evidence: [], ...overrides });

    expect(isUncroppedScreenshot(check)).toBe(expected);
  });
});

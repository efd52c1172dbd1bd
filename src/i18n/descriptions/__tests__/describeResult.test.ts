import { buildCheck, buildCredentials, buildEvidence } from "../../../../test/builders/buildCheck";
import { getTranslator } from "../../__tests__/getTranslator";
import { describeResult } from "../describeResult";

const t = getTranslator("en");

const INDICATION = { kind: "indication", detectorName: null };
const WEAK = { ...INDICATION, strength: "weak" };
const MISSING_CAMERA = { ...WEAK, source: "missing_camera", finding: "missing_camera" };
const CHANGED = { ...WEAK, source: "c2pa", finding: "credentials_changed" };
const PATTERN = { ...INDICATION, finding: "watermark_pattern", detectorName: "Google AI" };
const DECLARATION = { source: "c2pa", finding: "ai_declaration", detectorName: "OpenAI" };

/** `items` are overrides of buildEvidence, and `coverage` may be partial. */
function describeCheck(verdict, items, { coverage, ...overrides } = {}) {
  const check = buildCheck({ verdict, evidence: items.map(buildEvidence), ...overrides });
  return describeResult(t, { ...check, coverage: { ...check.coverage, ...coverage } });
}

describe("the headline of a proof", () => {
  test.each([
    ["image", {}, "This picture was made with Midjourney."],
    ["video", { detectorName: null }, "This video was made with an AI tool."],
    ["image", { involvement: "edited" }, "This picture was edited with Midjourney."],
    ["pdf", { pageNumber: 3 }, "A picture on page 3 was made with Midjourney."],
    [
      "pdf",
      { attachmentName: "a.png" },
      "A file attached to this document was made with Midjourney.",
    ],
  ])("names the media and the tool: %s with %j", (mediaType, item, expectedHeadline) => {
    expect(describeCheck("ai_generated", [item], { mediaType }).headline).toBe(expectedHeadline);
  });

  test.each([
    [{ signatureStatus: "invalid" }, "Its credentials are invalid, so we can’t confirm that."],
    [{ bindingStatus: "mismatch" }, "It changed after it was signed, so we can’t confirm that."],
  ])("is only a claim if the credentials have %j", (statuses, caveat) => {
    const credentials = buildCredentials(statuses);

    const description = describeCheck("ai_generated", [DECLARATION], { credentials });

    expect(description).toEqual({ headline: "This picture says that OpenAI was used.", caveat });
  });
});

test("a visible mark is a strong sign that a real photo can also have", () => {
  const mark = { ...INDICATION, finding: "visible_mark", detectorName: "Gemini" };

  expect(describeCheck("likely_ai", [mark])).toEqual({
    headline: "This picture carries Gemini’s mark.",
    caveat: "A strong sign, but not proof. A real photo edited with Gemini has it too.",
  });
});

test.each([
  ["likely_ai", "strong"],
  ["suspicious", "moderate"],
])("a hidden pattern under %s is called our own comparison", (verdict, strength) => {
  const { caveat } = describeCheck(verdict, [{ ...PATTERN, strength }]);

  expect(caveat).toContain("Our own comparison, not the maker’s check.");
});

test("a fingerprint names its generator and is called our own comparison", () => {
  const fingerprint = { ...INDICATION, finding: "decoder_fingerprint", detectorName: "Grok" };

  expect(describeCheck("likely_ai", [{ ...fingerprint, strength: "strong" }])).toEqual({
    headline: "This picture matches Grok’s fingerprint.",
    caveat: "A strong sign, but not proof. Our own comparison, not the maker’s check.",
  });
});

test("the classifier's finding is called an impression", () => {
  const { caveat } = describeCheck("suspicious", [{ ...WEAK, finding: "learned_appearance" }]);

  expect(caveat).toBe("Only our impression, not proof. Real files can have it too.");
});

test("changed credentials lead a Suspicious result that has a stronger item", () => {
  const { headline } = describeCheck("suspicious", [{ ...PATTERN, strength: "moderate" }, CHANGED]);

  expect(headline).toBe("This picture changed after it was signed.");
});

test.each([
  ["IMG-20260912-WA0012.jpg", "WhatsApp removes them"],
  ["FB_IMG_1767950000.jpg", "Facebook removes them"],
  ["holiday.jpg", "Most apps and websites remove them"],
])("a stripped photo named %s says that %s", (fileName, expectedCause) => {
  expect(describeCheck("suspicious", [MISSING_CAMERA], { fileName })).toEqual({
    headline: "This copy can’t tell us much.",
    caveat: expect.stringContaining(expectedCause),
  });
});

test("a signed picture without camera data is not called a copy", () => {
  const { headline } = describeCheck("suspicious", [MISSING_CAMERA], {
    credentials: buildCredentials(),
  });

  expect(headline).toBe("This picture has no camera details.");
});

describe.each([
  ["a camera photo", { coverage: { cameraName: "X100" } }, "We found no traces of AI."],
  ["a paste", { coverage: { isReencoded: true } }, "This copy can’t tell us much."],
  ["a screenshot", { coverage: { isScreenshot: true } }, "This screenshot can’t tell us much."],
  ["a video without camera data", { mediaType: "video" }, "This copy can’t tell us much."],
  [
    "a signed photo whose location was removed",
    { credentials: buildCredentials({ bindingStatus: "mismatch", isLocationRemoved: true }) },
    "This copy can’t tell us much.",
  ],
  ["a tagged voice note", { mediaType: "audio", format: "caf" }, "This copy can’t tell us much."],
  ["a tagged song", { mediaType: "audio" }, "We found no traces of AI in the tags."],
  [
    "an untagged voice note",
    { mediaType: "audio", format: "amr", coverage: { hasTags: false } },
    "This voice note has no tags, so we can’t tell.",
  ],
  [
    "a file with a skipped block",
    { mediaType: "pdf", coverage: { skipped: [{ part: "XMP", cause: "too_large" }] } },
    "We found no traces of AI in the parts we could read.",
  ],
])("No traces in %s", (_, overrides, expectedHeadline) => {
  test("has its own headline", () => {
    expect(describeCheck("no_traces", [], overrides).headline).toBe(expectedHeadline);
  });

  test("denies that the file is authentic", () => {
    const { caveat } = describeCheck("no_traces", [], overrides);

    expect(caveat).toMatch(/(not that the file is|doesn’t mean it’s) authentic/);
  });
});

test("a proof in a clip says that the sound was not checked", () => {
  const { caveat } = describeCheck("ai_generated", [{}], { mediaType: "audio" });

  expect(caveat).toContain("We check tags, not the sound.");
});

import { buildCheck, buildCredentials, buildEvidence } from "../../../../test/builders/buildCheck";
import { summarizeCheck } from "../../../checks/Check";
import { getTranslator } from "../../__tests__/getTranslator";
import { describeEvidence, describeTopFinding } from "../describeEvidence";

const t = getTranslator("en");

const DECLARATION = { source: "c2pa", finding: "ai_declaration" };
const MARK = { kind: "indication", finding: "visible_mark", detectorName: "Gemini" };
const CAPTURE = { action: "c2pa.created", sourceType: "digitalCapture", isConfirmed: true };

/** `items` are overrides of buildEvidence. */
function describeItems(items, overrides) {
  const check = buildCheck({ evidence: items.map(buildEvidence), ...overrides });
  return check.evidence.map((evidence) => describeEvidence(t, evidence, check));
}

function describeItem(item, overrides) {
  return describeItems([item], overrides)[0];
}

describe("the title", () => {
  test.each([
    [{}, "Made with Midjourney"],
    [{ involvement: "edited" }, "Edited with Midjourney"],
    [{ kind: "indication" }, "Points to Midjourney"],
    [MARK, "Gemini’s mark"],
    [{ finding: "watermark_pattern", detectorName: "Google AI" }, "Google’s hidden pattern"],
    [{ finding: "decoder_fingerprint", detectorName: "Grok" }, "Grok’s fingerprint"],
    [{ finding: "generator_size" }, "A size AI generators use"],
    [{ ...DECLARATION, detectorName: null }, "Declared as AI"],
    [{ ...DECLARATION, detectorName: null, kind: "indication" }, "A tag that hints at AI"],
    [{ detectorName: "Example\nTool\u202e" }, "Made with Example Tool\ufffd"],
  ])("of %j is %j", (item, expectedTitle) => {
    expect(describeItem(item).title).toBe(expectedTitle);
  });

  test("differs between items that state the same", () => {
    const edit = { finding: "ai_declaration", involvement: "edited", detectorName: "Google AI" };

    const titles = describeItems([edit, edit, edit, edit]).map(({ title }) => title);

    expect(titles).toEqual([
      "Edited with Google AI",
      "Declared as AI",
      "Declared as AI (EXIF)",
      "Declared as AI (4)",
    ]);
  });
});

describe("the summary", () => {
  test.each([
    [{}, "Signed by Example Inc, unchanged since"],
    [{ signerStatus: "unknown" }, "Signed, but the signer is not verified"],
    [{ signatureStatus: "invalid" }, "From credentials that we couldn’t confirm"],
    [{ bindingStatus: "mismatch" }, "From credentials that we couldn’t confirm"],
    [{ bindingStatus: "unchecked" }, "From credentials that we couldn’t confirm"],
  ])("of a declaration in credentials with %j is %j", (statuses, expectedSummary) => {
    const credentials = buildCredentials(statuses);

    expect(describeItem(DECLARATION, { credentials }).summary).toBe(expectedSummary);
  });

  test("does not give a PDF's image the signer of the document", () => {
    const { summary } = describeItem(
      { ...DECLARATION, pageNumber: 2 },
      { credentials: buildCredentials() },
    );

    expect(summary).toBe("The file states that AI was used");
  });

  test("names a mark's corner within the picture, not within the screenshot", () => {
    const pictureRegion = { x: 0, y: 0, width: 1, height: 0.4 };
    const region = { x: 0.9, y: 0.36, width: 0.05, height: 0.02 };

    expect(describeItem({ ...MARK, region, pictureRegion }).summary).toBe("Bottom right corner");
  });

  test("gives a clip's length and frame rate", () => {
    const item = { finding: "generator_length", videoTiming: { frameCount: 192, frameRate: 24 } };

    expect(describeItem(item).summary).toBe("8\u00a0s at 24 frames a second");
  });
});

test.each([
  [{}, null],
  [{ pageNumber: 4 }, "Picture on page 4"],
  [{ attachmentName: "a\n.png" }, "Attachment “a .png”"],
  [{ frameTimesSec: [2.5] }, "At 2.5\u00a0s"],
  [{ frameTimesSec: [0.5, 2.5], isMirrored: true }, "In 2 of 3 frames · Mirror image"],
])("the location of %j is %j", (item, expectedLocation) => {
  const coverage = { pixels: { frameTimesSec: [0.5, 1.5, 2.5] } };

  expect(describeItem(item, { coverage }).location).toBe(expectedLocation);
});

describe("describeTopFinding", () => {
  function describeCameraPhoto(credentials) {
    const check = buildCheck({ evidence: [], credentials, coverage: { cameraName: "X100" } });
    return describeTopFinding(t, summarizeCheck(check));
  }

  test("gives the title of the top item", () => {
    expect(describeTopFinding(t, summarizeCheck(buildCheck()))).toBe("Made with Midjourney");
  });

  test("says that a document only contains its generated picture", () => {
    const check = buildCheck({ mediaType: "pdf", evidence: [buildEvidence({ pageNumber: 2 })] });

    expect(describeTopFinding(t, summarizeCheck(check))).toBe("Contains work by Midjourney");
  });

  test("names the camera of a photo without evidence", () => {
    expect(describeCameraPhoto(null)).toBe("X100");
  });

  test.each([
    ["trusted", "Signed by the camera"],
    ["unknown", "X100 (unconfirmed)"],
  ])("calls a capture with a %s signer %j", (signerStatus, expectedTitle) => {
    const credentials = buildCredentials({ signerStatus, actions: [CAPTURE] });

    expect(describeCameraPhoto(credentials)).toBe(expectedTitle);
  });
});

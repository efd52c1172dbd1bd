import { buildCheck, buildEvidence } from "../../../../test/builders/buildCheck";
import { getTranslator } from "../../__tests__/getTranslator";
import { listCoverageFacts } from "../describeCoverage";
import { buildCredentials } from "./buildCredentials";
import { getFactValue } from "./getFactValue";

const t = getTranslator("en");

const COMPLETED_PIXELS = {
  status: "completed",
  analyzedImageCount: 1,
  skippedImageCount: 0,
  frameTimesSec: [],
};

/** Lists the facts of a check that has no evidence by default. `coverage` may be partial. */
function listFacts({ coverage, ...overrides }) {
  const check = buildCheck({ evidence: [], ...overrides });
  return listCoverageFacts(t, { ...check, coverage: { ...check.coverage, ...coverage } });
}

test("lists the absent metadata of a stripped image", () => {
  expect(listFacts({ mediaType: "image" })).toEqual([
    { label: "Content Credentials", value: "None" },
    { label: "AI labels and tags", value: "None" },
    { label: "Camera", value: "None" },
    { label: "Pixels", value: "Not examined" },
  ]);
});

test.each(["Content Credentials", "AI labels and tags", "Camera"])(
  "reports %s of a pasted image as lost instead of absent",
  (label) => {
    const facts = listFacts({ coverage: { isReencoded: true } });

    expect(getFactValue(facts, label)).toBe("Lost in copying");
  },
);

test("reports embedded credentials as found", () => {
  const facts = listFacts({ credentials: buildCredentials() });

  expect(getFactValue(facts, "Content Credentials")).toBe("Found");
});

test("reports remote credentials as not checked", () => {
  const facts = listFacts({ coverage: { hasRemoteCredentials: true } });

  expect(getFactValue(facts, "Content Credentials")).toBe("Stored online, not checked");
});

test("reports a generator tag as found", () => {
  const facts = listFacts({ evidence: [buildEvidence({ source: "exif" })] });

  expect(getFactValue(facts, "AI labels and tags")).toBe("Found");
});

test("renders cameraName as one line of plain text", () => {
  const facts = listFacts({ coverage: { cameraName: "Example\nX100\u202e" } });

  expect(getFactValue(facts, "Camera")).toBe("Example X100\ufffd");
});

test.each(["audio", "video"])("states that the sound of %s was not examined", (mediaType) => {
  expect(getFactValue(listFacts({ mediaType }), "Sound")).toBe("Not examined");
});

test("lists neither camera nor pixels for audio", () => {
  const labels = listFacts({ mediaType: "audio" }).map((fact) => fact.label);

  expect(labels).toEqual(["Content Credentials", "AI labels and tags", "Sound"]);
});

describe("for a PDF", () => {
  const pages = { totalCount: 35, checkedCount: 20, imageCount: 6 };

  test("reports the checked and total page counts", () => {
    const facts = listFacts({ mediaType: "pdf", coverage: { pages } });

    expect(getFactValue(facts, "Pages")).toBe("20 of 35 checked");
  });

  test("says that a document without a readable page could not be examined", () => {
    const noPages = { totalCount: 0, checkedCount: 0, imageCount: 0 };

    const facts = listFacts({ mediaType: "pdf", coverage: { pages: noPages } });

    expect(getFactValue(facts, "Pages")).toBe("Could not be examined");
  });

  test("states that the text was not examined", () => {
    const facts = listFacts({ mediaType: "pdf", coverage: { pages } });

    expect(getFactValue(facts, "Text")).toBe("Not examined");
  });

  test("reports the examined and skipped image counts", () => {
    const pixels = { ...COMPLETED_PIXELS, analyzedImageCount: 4, skippedImageCount: 2 };

    const facts = listFacts({ mediaType: "pdf", coverage: { pages, pixels } });

    expect(getFactValue(facts, "Pictures examined")).toBe("4");
    expect(getFactValue(facts, "Pictures skipped")).toBe("2");
  });
});

describe("after Deep Detection", () => {
  test.each([
    ["completed", "Nothing found"],
    ["failed", "Could not be examined"],
    ["too_small", "Picture too small"],
  ])("describes the status %s as %j", (status, expectedValue) => {
    const facts = listFacts({ coverage: { pixels: { ...COMPLETED_PIXELS, status } } });

    expect(getFactValue(facts, "Pixels")).toBe(expectedValue);
  });

  test("reports pixel evidence instead of the status", () => {
    const evidence = [buildEvidence({ source: "frequency", kind: "indication" })];

    const facts = listFacts({ evidence, coverage: { pixels: COMPLETED_PIXELS } });

    expect(getFactValue(facts, "Pixels")).toBe("Signs found");
  });

  test("lists the times of the examined video frames", () => {
    const pixels = { ...COMPLETED_PIXELS, frameTimesSec: [0.5, 1.5] };

    const facts = listFacts({ mediaType: "video", coverage: { pixels } });

    expect(getFactValue(facts, "Frames examined")).toBe("0.5\u00a0s · 1.5\u00a0s");
  });
});

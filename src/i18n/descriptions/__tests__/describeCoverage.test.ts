import { buildCheck, buildCredentials, buildEvidence } from "../../../../test/builders/buildCheck";
import { getTranslator } from "../../__tests__/getTranslator";
import {
  listCoverageFacts,
  listUnexaminedParts,
  summarizeUnexaminedParts,
} from "../describeCoverage";
import { getFactValue } from "./getFactValue";

const t = getTranslator("en");

const COMPLETED_PIXELS = {
  status: "completed",
  analyzedImageCount: 1,
  skippedImageCount: 0,
  frameTimesSec: [],
};
const PARTIAL_PIXELS = {
  ...COMPLETED_PIXELS,
  skippedDetectors: [{ detector: "frequency", cause: "too_small" }],
};

/** Builds a check that has no evidence by default. `coverage` may be partial. */
function buildCheckWithCoverage({ coverage, ...overrides }) {
  const check = buildCheck({ evidence: [], ...overrides });
  return { ...check, coverage: { ...check.coverage, ...coverage } };
}

function listFacts(overrides) {
  return listCoverageFacts(t, buildCheckWithCoverage(overrides));
}

test("lists the absent metadata of a stripped image", () => {
  expect(listFacts({ mediaType: "image" })).toEqual([
    { label: "Camera", value: "None" },
    { label: "AI labels and tags", value: "None" },
    { label: "Content Credentials", value: "None" },
    { label: "Pixels", value: "Not examined" },
  ]);
});

test("reports the state of the credentials", () => {
  const facts = listFacts({ credentials: buildCredentials({ signatureStatus: "invalid" }) });

  expect(getFactValue(facts, "Content Credentials")).toBe("Invalid");
});

test("does not report skipped credentials as absent", () => {
  const facts = listFacts({ coverage: { skipped: [{ part: "C2PA", cause: "malformed" }] } });

  expect(getFactValue(facts, "Content Credentials")).toBe("Could not be examined");
});

test("marks the camera of a file that changed after signing as unconfirmed", () => {
  const credentials = buildCredentials({ bindingStatus: "mismatch" });

  const facts = listFacts({ credentials, coverage: { cameraName: "X100" } });

  expect(getFactValue(facts, "Camera")).toBe("X100 (unconfirmed)");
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

  expect(labels).toEqual(["AI labels and tags", "Content Credentials", "Sound"]);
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

  test("reports the number of examined images", () => {
    const pixels = { ...COMPLETED_PIXELS, analyzedImageCount: 4 };

    const facts = listFacts({ mediaType: "pdf", coverage: { pages, pixels } });

    expect(getFactValue(facts, "Pictures examined")).toBe("4");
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

  test("does not say that nothing was found if a detector did not run", () => {
    const facts = listFacts({ coverage: { pixels: PARTIAL_PIXELS } });

    expect(getFactValue(facts, "Pixels")).toBe("Examined only in part");
  });

  test("reports pixel evidence instead of the status", () => {
    const evidence = [
      buildEvidence({ source: "frequency", finding: "spectrum_peaks", kind: "indication" }),
    ];

    const facts = listFacts({ evidence, coverage: { pixels: COMPLETED_PIXELS } });

    expect(getFactValue(facts, "Pixels")).toBe("Signs found");
  });

  test("lists the times of the examined video frames", () => {
    const pixels = { ...COMPLETED_PIXELS, frameTimesSec: [0.5, 1.5] };

    const facts = listFacts({ mediaType: "video", coverage: { pixels } });

    expect(getFactValue(facts, "Frames examined")).toBe("0.5\u00a0s · 1.5\u00a0s");
  });
});

describe("listUnexaminedParts", () => {
  const skippedImages = { ...COMPLETED_PIXELS, skippedImageCount: 2 };

  test.each([
    [{ skipped: [{ part: "XMP", cause: "too_large" }] }, "XMP", "Too large"],
    [{ skipped: [{ part: "a\n.zip", cause: "unsupported" }] }, "a .zip", "Not supported"],
    [{ pages: { totalCount: 35, checkedCount: 20 } }, "Pages 21–35", "Over the limit"],
    [{ pages: { totalCount: 3, checkedCount: 2 } }, "Page 3", "Damaged"],
    [{ isReencoded: true }, "The original’s tags", "Lost in copying"],
    [{ pixels: skippedImages }, "2 pictures", "Skipped"],
    [
      { pixels: { ...skippedImages, unsupportedEncodings: ["JBIG2"] } },
      "2 pictures",
      "Not supported: JBIG2",
    ],
    [{ pixels: PARTIAL_PIXELS }, "Texture", "Picture too small"],
  ])("given %j, lists %j as %j", (coverage, label, value) => {
    expect(listUnexaminedParts(t, buildCheckWithCoverage({ coverage }))).toEqual([
      { label, value },
    ]);
  });
});

describe("summarizeUnexaminedParts", () => {
  test("returns null for a complete check", () => {
    expect(summarizeUnexaminedParts(t, buildCheck())).toBeNull();
  });

  test("names at most three parts", () => {
    const skipped = ["EXIF", "XMP", "IPTC", "C2PA"].map((part) => ({ part, cause: "malformed" }));

    const summary = summarizeUnexaminedParts(t, buildCheckWithCoverage({ coverage: { skipped } }));

    expect(summary).toBe("Not examined: EXIF · XMP · IPTC · …");
  });
});

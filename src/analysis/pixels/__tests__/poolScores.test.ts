import { MAX_STRONG_RATE } from "../Detector";
import { poolScores } from "../poolScores";

const MARK = { finding: "visible_mark", detectorName: "Sora", falsePositiveRate: 1e-9 };
const PATTERN = { finding: "watermark_pattern", detectorName: "OpenAI", falsePositiveRate: 1e-9 };
const TEXTURE = { finding: "texture_statistics", detectorName: null, falsePositiveRate: 0.0001 };
const FINGERPRINT = { finding: "decoder_fingerprint", detectorName: "Grok" };
const APPEARANCE = { finding: "learned_appearance", detectorName: null };
const BORDERLINE_MARK = { ...MARK, falsePositiveRate: MAX_STRONG_RATE };
const REGION = { x: 10, y: 50, width: 80, height: 100 };
const VIDEO = { frameCount: 3, frameTimesSec: [1, 2, 3] };

function createScene(scores, overrides = {}) {
  return {
    frameSize: { width: 100, height: 200 },
    frameCount: 1,
    frameTimesSec: [],
    regions: [],
    detectorRuns: [{ result: { scores } }],
    ...overrides,
  };
}

function listStrengths(scores) {
  return poolScores([createScene(scores)]).map((item) => item.strength);
}

test("two faint patterns give only one moderate item", () => {
  const scores = [PATTERN, FINGERPRINT].map((score) => ({ ...score, falsePositiveRate: 0.001 }));

  expect(listStrengths(scores)).toEqual(["moderate", "weak"]);
});

test.each([
  [1e-5, ["strong"]],
  [0.001, ["moderate"]],
])("a fingerprint with the rate %d gives the strengths %j", (falsePositiveRate, expected) => {
  expect(listStrengths([{ ...FINGERPRINT, falsePositiveRate }])).toEqual(expected);
});

test.each([TEXTURE, APPEARANCE])("$finding alone is at most weak", (score) => {
  expect(listStrengths([{ ...score, falsePositiveRate: 0 }])).toEqual(["weak"]);
});

test.each([TEXTURE, APPEARANCE])("$finding alone gives no item at a common rate", (score) => {
  expect(listStrengths([{ ...score, falsePositiveRate: 0.03 }])).toEqual([]);
});

describe("the classifier and a partner", () => {
  function listPairStrengths(appearanceRate, partnerRate, partner = TEXTURE) {
    return listStrengths([
      { ...APPEARANCE, falsePositiveRate: appearanceRate },
      { ...partner, falsePositiveRate: partnerRate },
    ]);
  }

  test.each([TEXTURE, PATTERN])("are both moderate with a rare $finding", (partner) => {
    expect(listPairStrengths(0.05, 0.001, partner)).toEqual(["moderate", "moderate"]);
  });

  test("are both weak at rates that give no item alone", () => {
    expect(listPairStrengths(0.03, 0.03)).toEqual(["weak", "weak"]);
  });

  test("are no pair if the classifier disagrees", () => {
    expect(listPairStrengths(0.6, 0)).toEqual(["weak"]);
  });

  test("are no pair if the partner's score is common", () => {
    expect(listPairStrengths(0, 0.5)).toEqual(["weak"]);
  });

  test("are no pair if the partner is too faint to name its generator", () => {
    expect(listPairStrengths(0.005, 0.01, PATTERN)).toEqual(["weak"]);
  });

  test("are no pair if the partner is a grid", () => {
    expect(listPairStrengths(0.005, 0.001, { finding: "spectrum_peaks" })).toEqual([
      "weak",
      "weak",
    ]);
  });

  test("are no pair in two pictures of a document", () => {
    const scenes = [APPEARANCE, TEXTURE].map((score) =>
      createScene([{ ...score, falsePositiveRate: 0.001 }]),
    );

    expect(poolScores(scenes).map((item) => item.strength)).toEqual(["weak", "weak"]);
  });
});

test("stores the region and orientation of the best match", () => {
  const bestScore = { ...PATTERN, falsePositiveRate: 0, pictureRegion: REGION, isMirrored: true };

  const evidence = poolScores([createScene([PATTERN, bestScore], { regions: [REGION] })]);

  expect(evidence).toMatchObject([
    { pictureRegion: { x: 0.1, y: 0.25, width: 0.8, height: 0.5 }, isMirrored: true },
  ]);
});

test("reports a repeated finding on the page where it is strongest", () => {
  const evidence = poolScores([
    createScene([{ ...TEXTURE, falsePositiveRate: 0.001 }], {
      documentLocation: { pageNumber: 1 },
    }),
    createScene([TEXTURE], { documentLocation: { pageNumber: 4 } }),
  ]);

  expect(evidence).toMatchObject([{ pageNumber: 4 }]);
});

describe("a borderline score", () => {
  test("counts in the upright whole frame, whatever else was searched", () => {
    expect(poolScores([createScene([BORDERLINE_MARK], { regions: [REGION] })])).toHaveLength(1);
  });

  test.each([
    [
      "one of several views",
      [createScene([{ ...BORDERLINE_MARK, pictureRegion: REGION }], { regions: [REGION] })],
    ],
    ["one of several frames", [createScene([{ ...BORDERLINE_MARK, frameIndex: 0 }], VIDEO)]],
    ["one of several pictures", [createScene([BORDERLINE_MARK]), createScene([])]],
  ])("does not count in %s", (_, scenes) => {
    expect(poolScores(scenes)).toEqual([]);
  });

  test("counts in one region of one frame if its detector scored no other", () => {
    const score = { ...BORDERLINE_MARK, pictureRegion: REGION, frameIndex: 1, isOnlyView: true };

    const evidence = poolScores([createScene([score], { ...VIDEO, regions: [REGION] })]);

    expect(evidence).toMatchObject([{ frameTimesSec: [2] }]);
  });

  test("counts for every frame if it comes from all frames together", () => {
    const evidence = poolScores([createScene([BORDERLINE_MARK], VIDEO)]);

    expect(evidence).toMatchObject([{ frameTimesSec: [1, 2, 3] }]);
  });
});

describe("a mark", () => {
  test("in several frames keeps its region in the first", () => {
    const scores = [
      { ...MARK, frameIndex: 1, markRegion: REGION },
      { ...MARK, frameIndex: 2, markRegion: { ...REGION, x: 20 }, falsePositiveRate: 0 },
    ];

    const evidence = poolScores([createScene(scores, VIDEO)]);

    expect(evidence).toMatchObject([{ frameTimesSec: [2, 3], region: { x: 0.1 } }]);
  });

  test("of a product replaces the generic label", () => {
    const label = { ...MARK, detectorName: null, falsePositiveRate: 0 };

    expect(poolScores([createScene([label, MARK])])).toMatchObject([{ detectorName: "Sora" }]);
  });

  test("of another generator in another picture is another item", () => {
    const scenes = [createScene([MARK]), createScene([{ ...MARK, detectorName: "Veo" }])];

    expect(poolScores(scenes).map((item) => item.detectorName)).toEqual(["Sora", "Veo"]);
  });
});

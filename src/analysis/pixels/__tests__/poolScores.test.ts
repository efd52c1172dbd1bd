import { MAX_STRONG_RATE } from "../Detector";
import { poolScores } from "../poolScores";

const MARK = { finding: "visible_mark", detectorName: "Sora", falsePositiveRate: 1e-9 };
const PATTERN = { finding: "watermark_pattern", detectorName: "OpenAI", falsePositiveRate: 1e-9 };
const TEXTURE = { finding: "texture_statistics", detectorName: null, falsePositiveRate: 0.0001 };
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

test.each([
  [0.001, ["moderate"]],
  [0.01, ["weak"]],
  [0.1, []],
])("a classifier rate of %d gives the strengths %j", (falsePositiveRate, expectedStrengths) => {
  const evidence = poolScores([createScene([{ ...TEXTURE, falsePositiveRate }])]);

  expect(evidence.map((item) => item.strength)).toEqual(expectedStrengths);
});

test("the classifier is never strong", () => {
  const evidence = poolScores([createScene([{ ...TEXTURE, falsePositiveRate: 0 }])]);

  expect(evidence).toMatchObject([{ kind: "indication", strength: "moderate" }]);
});

test("a faint pattern and the classifier give only one moderate item", () => {
  const evidence = poolScores([createScene([TEXTURE, { ...PATTERN, falsePositiveRate: 0.001 }])]);

  expect(evidence.map((item) => item.strength)).toEqual(["moderate", "weak"]);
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
    createScene([{ ...TEXTURE, falsePositiveRate: 0.005 }], {
      documentLocation: { pageNumber: 1 },
    }),
    createScene([TEXTURE], { documentLocation: { pageNumber: 4 } }),
  ]);

  expect(evidence).toMatchObject([{ strength: "moderate", pageNumber: 4 }]);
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

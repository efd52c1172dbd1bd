import { mergeEvidence } from "../mergeEvidence";

const MARK = { finding: "visible_mark", detectorName: "Sora", strength: "strong" };
const PEAKS = { finding: "spectrum_peaks", detectorName: null, strength: "moderate" };
const TEXTURE = { finding: "texture_statistics", detectorName: null, strength: "moderate" };

test("merges a mark in several frames and keeps its region in the first", () => {
  const evidence = mergeEvidence([
    { location: { frameTimeSec: 1 }, evidence: [] },
    { location: { frameTimeSec: 2 }, evidence: [{ ...MARK, region: { x: 0.1 } }] },
    { location: { frameTimeSec: 3 }, evidence: [{ ...MARK, region: { x: 0.8 } }] },
  ]);

  expect(evidence).toMatchObject([{ frameTimesSec: [2, 3], region: { x: 0.1 } }]);
});

test("reports a repeated finding on the page where it is strongest", () => {
  const evidence = mergeEvidence([
    { location: { pageNumber: 1 }, evidence: [{ ...TEXTURE, strength: "weak" }] },
    { location: { pageNumber: 4 }, evidence: [TEXTURE] },
  ]);

  expect(evidence).toMatchObject([{ strength: "moderate", pageNumber: 4 }]);
});

test("keeps the marks of different generators apart", () => {
  const evidence = mergeEvidence([
    { location: {}, evidence: [MARK, { ...MARK, detectorName: "Veo" }] },
  ]);

  expect(evidence.map((item) => item.detectorName)).toEqual(["Sora", "Veo"]);
});

test("leaves at most one moderate item", () => {
  const evidence = mergeEvidence([
    { location: { pageNumber: 1 }, evidence: [PEAKS] },
    { location: { pageNumber: 2 }, evidence: [TEXTURE] },
  ]);

  expect(evidence.map((item) => item.strength)).toEqual(["moderate", "weak"]);
});

test("labels every item an indication", () => {
  const evidence = mergeEvidence([{ location: {}, evidence: [{ ...MARK, kind: "proof" }] }]);

  expect(evidence).toMatchObject([{ kind: "indication" }]);
});

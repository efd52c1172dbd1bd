import { rankEvidence } from "../rankEvidence";
import { buildEvidence } from "./buildEvidence";

test.each([
  ["proof before an indication", { kind: "proof" }, { source: "c2pa" }],
  ["a strong item before a weak one", {}, { strength: "weak", finding: "ai_declaration" }],
  ["credentials before other metadata", { source: "c2pa" }, { finding: "ai_declaration" }],
  [
    "changed credentials before other weak items",
    { source: "c2pa", strength: "weak", finding: "credentials_changed" },
    { source: "c2pa", strength: "weak" },
  ],
  ["the document before its pages", {}, { source: "c2pa", pageNumber: 1 }],
  [
    "a generator size before missing camera data",
    { finding: "generator_size" },
    { finding: "missing_camera" },
  ],
])("ranks %s", (_name, firstProperties, secondProperties) => {
  const first = buildEvidence(firstProperties);
  const second = buildEvidence(secondProperties);

  expect(rankEvidence([second, first])[0]).toBe(first);
});

test("keeps the first page of a fact that several pages repeat", () => {
  const evidence = [7, 3, 12].map((pageNumber) => buildEvidence({ pageNumber }));

  expect(rankEvidence(evidence)).toMatchObject([{ pageNumber: 3 }]);
});

test("keeps the creation of a file that the same generator then edited", () => {
  const evidence = ["edited", "made"].map((involvement) => buildEvidence({ involvement }));

  expect(rankEvidence(evidence)).toMatchObject([{ involvement: "made" }]);
});

test("keeps the strong items of different generators", () => {
  const evidence = ["ChatGPT", "Midjourney"].map((detectorName) => buildEvidence({ detectorName }));

  expect(rankEvidence(evidence)).toHaveLength(2);
});

test("keeps one moderate item of a finding", () => {
  const evidence = ["Kling", "Qwen"].map((detectorName) =>
    buildEvidence({ finding: "aigc_label", strength: "moderate", detectorName }),
  );

  expect(rankEvidence(evidence)).toHaveLength(1);
});

test.each([
  { finding: "ai_declaration", detectorName: "Google AI" },
  { finding: "generator_tag", detectorName: "Google AI" },
  { finding: "ai_declaration", detectorName: null },
])("drops the tag %j, which repeats the credentials", (properties) => {
  const declaration = buildEvidence({
    source: "c2pa",
    finding: "ai_declaration",
    detectorName: "Google AI",
  });

  expect(rankEvidence([buildEvidence(properties), declaration])).toEqual([declaration]);
});

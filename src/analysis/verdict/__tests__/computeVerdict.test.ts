import * as fc from "fast-check";

import { computeVerdict } from "../computeVerdict";
import { buildEvidence } from "./buildEvidence";

test("one strong proof gives ai_generated", () => {
  const evidence = [buildEvidence({ strength: "weak" }), buildEvidence({ kind: "proof" })];

  expect(computeVerdict(evidence)).toBe("ai_generated");
});

test.each([
  [[], "no_traces"],
  [["weak"], "suspicious"],
  [["weak", "weak", "weak"], "suspicious"],
  [["moderate", "weak", "weak"], "suspicious"],
  [["moderate", "moderate"], "likely_ai"],
  [["strong"], "likely_ai"],
  [["strong", "strong"], "likely_ai"],
])("indications of strengths %j give %s", (strengths, expectedVerdict) => {
  const evidence = strengths.map((strength) => buildEvidence({ strength }));

  expect(computeVerdict(evidence)).toBe(expectedVerdict);
});

test("pixel evidence never gives ai_generated", () => {
  const pixelItem = fc.record({
    source: fc.constantFrom("frequency", "invisible_watermark", "visible_watermark"),
    kind: fc.constantFrom("proof", "indication"),
    strength: fc.constantFrom("strong", "moderate", "weak"),
  });

  fc.assert(
    fc.property(fc.array(pixelItem), (items) => {
      expect(computeVerdict(items.map(buildEvidence))).not.toBe("ai_generated");
    }),
    { seed: 1 },
  );
});

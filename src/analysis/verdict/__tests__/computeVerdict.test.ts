import * as fc from "fast-check";

import { computeVerdict, selectReason } from "../computeVerdict";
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

test.each([
  [{ source: "c2pa", kind: "proof", involvement: "contains" }, "credentials_contains"],
  [{ source: "c2pa" }, "metadata_suggests"],
  [{ source: "aigc_label", finding: "aigc_label", kind: "proof" }, "label_declares"],
  [{ source: "aigc_label", finding: "aigc_label" }, "label_suggests"],
  [{ source: "xmp", kind: "proof", involvement: "edited" }, "metadata_edited"],
  [{ source: "media_tag" }, "metadata_suggests"],
  [{ kind: "proof", finding: "generation_parameters" }, "generation_parameters"],
  [{ kind: "proof", pageNumber: 2 }, "document_contains"],
  [{ source: "visible_watermark", pageNumber: 2 }, "document_suggests"],
  [{ source: "visible_watermark", finding: "visible_mark" }, "visible_watermark"],
  [{ source: "frequency", finding: "spectrum_peaks" }, "pixel_statistics"],
  [{ source: "dimensions", finding: "generator_size" }, "generator_size"],
  [{ source: "dimensions", finding: "generator_length" }, "generator_length"],
  [{ source: "c2pa", finding: "credentials_changed", pageNumber: 2 }, "credentials_changed"],
  [{ kind: "proof", attachmentName: "photo.png" }, "document_contains"],
])("%j gives the reason %s", (properties, expectedReasonKey) => {
  const { reasonKey } = selectReason(buildEvidence(properties), "image");

  expect(reasonKey).toBe(expectedReasonKey);
});

test.each([{ pageNumber: 2 }, { attachmentName: "photo.png" }])(
  "copies %j to reasonParams",
  (location) => {
    const { reasonParams } = selectReason(buildEvidence(location), "pdf");

    expect(reasonParams).toEqual({ mediaType: "pdf", ...location });
  },
);

import { selectReason } from "../selectReason";
import { buildEvidence } from "./buildEvidence";

test.each([
  [{ source: "c2pa", kind: "proof", involvement: "contains" }, "credentials_contains"],
  [{ source: "c2pa" }, "metadata_suggests"],
  [{ source: "aigc_label", kind: "proof" }, "label_declares"],
  [{ source: "aigc_label" }, "label_suggests"],
  [{ source: "xmp", kind: "proof", involvement: "edited" }, "metadata_edited"],
  [{ source: "media_tag" }, "metadata_suggests"],
  [{ kind: "proof", finding: "generation_parameters" }, "generation_parameters"],
  [{ kind: "proof", pageNumber: 2 }, "document_contains"],
  [{ source: "visible_watermark", pageNumber: 2 }, "document_suggests"],
  [{ source: "visible_watermark" }, "visible_watermark"],
  [{ source: "frequency" }, "pixel_statistics"],
  [{ source: "dimensions" }, "generator_size"],
])("%j gives the reason %s", (properties, expectedReasonKey) => {
  const { reasonKey } = selectReason(buildEvidence(properties), "image", null);

  expect(reasonKey).toBe(expectedReasonKey);
});

test.each([
  ["invalid", "match", true],
  ["valid", "mismatch", true],
  ["unchecked", "unchecked", undefined],
])(
  "signature %s and binding %s set isUnconfirmed to %s",
  (signatureStatus, bindingStatus, expected) => {
    const declaration = buildEvidence({ source: "c2pa", kind: "proof" });

    const { reasonParams } = selectReason(declaration, "video", { signatureStatus, bindingStatus });

    expect(reasonParams).toEqual({ mediaType: "video", isUnconfirmed: expected });
  },
);

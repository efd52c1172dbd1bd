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
  [{ source: "dimensions", finding: "generator_length" }, "generator_length"],
  [{ source: "c2pa", finding: "credentials_changed", pageNumber: 2 }, "credentials_changed"],
  [{ kind: "proof", attachmentName: "photo.png" }, "document_contains"],
])("%j gives the reason %s", (properties, expectedReasonKey) => {
  const { reasonKey } = selectReason(buildEvidence(properties), "image");

  expect(reasonKey).toBe(expectedReasonKey);
});

test.each([{ pageNumber: 2 }, { attachmentName: "photo.png" }])("passes on %j", (location) => {
  const { reasonParams } = selectReason(buildEvidence(location), "pdf");

  expect(reasonParams).toEqual({ mediaType: "pdf", ...location });
});

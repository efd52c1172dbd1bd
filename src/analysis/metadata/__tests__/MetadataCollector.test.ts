import { FormatError } from "../../errors";
import { MAX_ENTRY_COUNT, MAX_RETAINED_METADATA_LENGTH } from "../../limits";
import { MetadataCollector } from "../MetadataCollector";

const DESCRIPTION = { format: "png", mediaType: "image", mimeType: "image/png" } as const;
const FIELD = {
  source: "exif",
  block: "EXIF",
  key: "Artist",
  role: "creator",
  value: "Ana",
} as const;

test("records a malformed block and keeps the others", async () => {
  const collector = new MetadataCollector();

  await collector.tryAddFields("XMP", () => Promise.reject(new FormatError("Truncated")));
  collector.addFields("EXIF", [FIELD]);

  expect(collector.toMetadata(DESCRIPTION)).toMatchObject({
    fields: [FIELD],
    skipped: [{ part: "XMP", cause: "malformed" }],
  });
});

test("rethrows an error other than FormatError", async () => {
  const result = new MetadataCollector().tryAddFields("XMP", () => Promise.reject(new TypeError()));

  await expect(result).rejects.toThrow(TypeError);
});

test("keeps a field after one that exceeds the size limit", () => {
  const collector = new MetadataCollector();

  collector.addFields("EXIF", [
    { ...FIELD, value: "x".repeat(MAX_RETAINED_METADATA_LENGTH) },
    FIELD,
  ]);

  expect(collector).toMatchObject({
    fields: [FIELD],
    skipped: [{ part: "EXIF", cause: "too_large" }],
  });
});

test("keeps the fields of a block after one that has too many", () => {
  const collector = new MetadataCollector();
  collector.addFields("XMP", new Array(MAX_ENTRY_COUNT + 1).fill({ ...FIELD, block: "XMP" }));

  collector.addFields("EXIF", [FIELD]);

  expect(collector.fields.at(-1)).toEqual(FIELD);
  expect(collector.skipped).toEqual([{ part: "XMP", cause: "too_many" }]);
});

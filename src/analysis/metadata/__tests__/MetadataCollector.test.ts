import { FormatError } from "../../errors";
import { MAX_METADATA_BLOCK_BYTES } from "../../limits";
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

  await collector.addFields("XMP", () => Promise.reject(new FormatError("Truncated")));
  await collector.addFields("EXIF", () => [FIELD]);

  expect(collector.toMetadata(DESCRIPTION)).toMatchObject({
    fields: [FIELD],
    malformedBlocks: ["XMP"],
  });
});

test("does not hide a programming error", async () => {
  const result = new MetadataCollector().addFields("XMP", () => Promise.reject(new TypeError()));

  await expect(result).rejects.toThrow(TypeError);
});

test("skips further blocks once the fields reach the size limit", async () => {
  const collector = new MetadataCollector();
  await collector.addFields("XMP", () => [
    { ...FIELD, value: "x".repeat(MAX_METADATA_BLOCK_BYTES - FIELD.key.length) },
  ]);

  await collector.addFields("EXIF", () => [FIELD]);

  expect(collector.toMetadata(DESCRIPTION).malformedBlocks).toEqual(["EXIF"]);
});

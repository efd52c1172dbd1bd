import type { ByteSource } from "../../bytes/ByteSource";
import { hasSignature } from "../../bytes/hasSignature";
import { readFixedWidthFields } from "../mediaTags/readFixedWidthFields";
import type { MetadataCollector } from "../MetadataCollector";

const TAG_SIZE = 128;
const TAG_LAYOUT = {
  Title: { offset: 3, length: 30 },
  Artist: { offset: 33, length: 30 },
  Album: { offset: 63, length: 30 },
  Comment: { offset: 97, length: 30 },
};

/** Collects the ID3v1 tag that ends at `endOffset`. Returns its size, or 0 if none does. */
export async function collectId3v1Tag(
  source: ByteSource,
  endOffset: number,
  collector: MetadataCollector,
): Promise<number> {
  if (endOffset < TAG_SIZE) return 0;
  const bytes = await source.readRange(endOffset - TAG_SIZE, TAG_SIZE);
  if (!hasSignature(bytes, "TAG")) return 0;
  collector.addFields("ID3v1", readFixedWidthFields(bytes, "ID3v1", TAG_LAYOUT));
  return TAG_SIZE;
}

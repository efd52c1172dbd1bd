import { type ByteSource, createRangeSource } from "../../bytes/ByteSource";
import { collectId3v2Tags } from "../../metadata/id3/collectId3v2Tags";
import type { MetadataCollector } from "../../metadata/MetadataCollector";

/** Collects the ID3v2 tags at the start of `source` and returns the rest of it. */
export async function collectLeadingTags(
  source: ByteSource,
  collector: MetadataCollector,
): Promise<ByteSource> {
  const offset = await collectId3v2Tags(source, 0, collector);
  return createRangeSource(source, { offset, length: Math.max(0, source.size - offset) });
}

import type { ByteSource } from "../../bytes/ByteSource";
import { decodeLatin1 } from "../../bytes/text";
import { collectApeTag } from "../../metadata/ape/collectApeTag";
import { collectId3v1Tag } from "../../metadata/id3/collectId3v1Tag";
import { collectId3v2Tags } from "../../metadata/id3/collectId3v2Tags";
import { readAppendedId3v2Size } from "../../metadata/id3/id3v2Header";
import type { MetadataCollector } from "../../metadata/MetadataCollector";

const MAX_TAG_COUNT = 8;
const LYRICS3_FOOTER_SIZE = 15;
const LYRICS3_FOOTER_PATTERN = /^(\d{6})LYRICS200$/;

/** Collects the tags at the end of the file, in any order. Returns the offset where they start. */
export async function collectTrailingTags(
  source: ByteSource,
  collector: MetadataCollector,
): Promise<number> {
  let endOffset = source.size;
  for (let tagCount = 0; tagCount < MAX_TAG_COUNT; tagCount++) {
    const tagSize =
      (await collectId3v1Tag(source, endOffset, collector)) ||
      (await collectApeTag(source, endOffset, collector)) ||
      (await collectAppendedId3v2Tag(source, endOffset, collector)) ||
      (await readLyrics3Size(source, endOffset));
    if (tagSize === 0) break;
    endOffset -= tagSize;
  }
  return endOffset;
}

async function collectAppendedId3v2Tag(
  source: ByteSource,
  endOffset: number,
  collector: MetadataCollector,
): Promise<number> {
  const tagSize = await readAppendedId3v2Size(source, endOffset);
  if (tagSize > 0) await collectId3v2Tags(source, endOffset - tagSize, collector);
  return tagSize;
}

/** A Lyrics3 tag holds no provenance, but it can separate an APE tag from the end of the file. */
async function readLyrics3Size(source: ByteSource, endOffset: number): Promise<number> {
  if (endOffset < LYRICS3_FOOTER_SIZE) return 0;
  const footer = await source.readRange(endOffset - LYRICS3_FOOTER_SIZE, LYRICS3_FOOTER_SIZE);
  const match = LYRICS3_FOOTER_PATTERN.exec(decodeLatin1(footer));
  const tagSize = match ? Number(match[1]) + LYRICS3_FOOTER_SIZE : 0;
  return tagSize <= endOffset ? tagSize : 0;
}

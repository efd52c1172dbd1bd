import { hasSignature } from "../../bytes/byteArrays";
import { type ByteSource, createRangeSource } from "../../bytes/ByteSource";
import { decodeLatin1 } from "../../bytes/text";
import { collectApeTag } from "../../metadata/ape/collectApeTag";
import { readFixedWidthFields } from "../../metadata/fields";
import { collectId3v2Tags } from "../../metadata/id3/collectId3v2Tags";
import { readAppendedId3v2Size } from "../../metadata/id3/id3v2Header";
import type { MetadataCollector } from "../../metadata/MetadataCollector";

const MAX_TAG_COUNT = 8;
const LYRICS3_FOOTER_SIZE = 15;
const LYRICS3_FOOTER_PATTERN = /^(\d{6})LYRICS200$/;

const ID3V1_TAG_SIZE = 128;
const ID3V1_LAYOUT = {
  Title: { offset: 3, length: 30 },
  Artist: { offset: 33, length: 30 },
  Album: { offset: 63, length: 30 },
  Comment: { offset: 97, length: 30 },
};

/** Collects the ID3v2 tags at the start of `source` and returns the rest of it. */
export async function collectLeadingTags(
  source: ByteSource,
  collector: MetadataCollector,
): Promise<ByteSource> {
  const offset = await collectId3v2Tags(source, 0, collector);
  return createRangeSource(source, { offset, length: Math.max(0, source.size - offset) });
}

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

/** Collects the ID3v1 tag that ends at `endOffset`. Returns its size, or 0 if none does. */
async function collectId3v1Tag(
  source: ByteSource,
  endOffset: number,
  collector: MetadataCollector,
): Promise<number> {
  if (endOffset < ID3V1_TAG_SIZE) return 0;
  const bytes = await source.readRange(endOffset - ID3V1_TAG_SIZE, ID3V1_TAG_SIZE);
  if (!hasSignature(bytes, "TAG")) return 0;
  collector.addFields("ID3v1", readFixedWidthFields(bytes, "ID3v1", ID3V1_LAYOUT));
  return ID3V1_TAG_SIZE;
}

import type { ByteSource } from "../../bytes/ByteSource";
import { findInTail } from "../../bytes/findInTail";
import { MAX_ENTRY_COUNT } from "../../limits";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { BOX_SIZE_LENGTH, type BoxHeader, readBoxHeader } from "./boxes";

const LEADING_FRAGMENT_COUNT = 16;
const TAIL_LENGTH = 1024 * 1024;
/** The type of a movie fragment and the header of its first child. */
const FRAGMENT_SIGNATURE = "moof\0\0\0\x10mfhd";
/** A trailer also parses as a truncated box, but not as one of these. */
const CONTENT_TYPE_PATTERN = /^(ftyp|moov|moof|mdat|meta|udta|uuid|jxl.|jbrd|brob|jumb|Exif|xml )$/;

/**
 * Lists the top-level boxes. A fragmented movie can have thousands of them, and keeps its metadata
 * before the first fragment or after the last, so the fragments in its middle are omitted.
 */
export async function listTopLevelBoxes(
  source: ByteSource,
  collector: MetadataCollector,
): Promise<BoxHeader[]> {
  const boxes: BoxHeader[] = [];
  let fragmentCount = 0;
  let box = await readBoxHeader(source, 0, source.size);
  while (box && boxes.length <= MAX_ENTRY_COUNT) {
    boxes.push(box);
    collector.isIncomplete = box.isTruncated && CONTENT_TYPE_PATTERN.test(box.type);
    let nextOffset = box.endOffset;
    if (box.type === "moof" && ++fragmentCount === LEADING_FRAGMENT_COUNT) {
      nextOffset = Math.max(nextOffset, await findLastFragment(source));
    }
    box = await readBoxHeader(source, nextOffset, source.size);
  }
  return collector.limitEntries("ISO BMFF", boxes);
}

/** Returns 0 if the last fragment exceeds the tail; fragments that large are few enough to walk. */
async function findLastFragment(source: ByteSource): Promise<number> {
  const typeOffset = await findInTail(source, TAIL_LENGTH, FRAGMENT_SIGNATURE, () => true);
  return typeOffset === null ? 0 : typeOffset - BOX_SIZE_LENGTH;
}

import type { ByteSource } from "../../bytes/ByteSource";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import {
  ELEMENT_IDS,
  type ElementHeader,
  findLastElement,
  getEndOffset,
  MasterElement,
  MAX_HEADER_SIZE,
  readElementHeader,
} from "./elements";
import { MATROSKA_BLOCK } from "./tagFields";

const MAX_ELEMENT_COUNT = 256;
const TAGS_TAIL_LENGTH = 256 * 1024;
const SEEK_TARGET_IDS = [
  ELEMENT_IDS.seekHead,
  ELEMENT_IDS.info,
  ELEMENT_IDS.tracks,
  ELEMENT_IDS.tags,
];

/**
 * Lists a segment's children up to its first cluster, then the metadata after the clusters, which
 * it finds through the seek heads or in the tail of the file. It never walks the clusters.
 */
export async function listSegmentElements(
  source: ByteSource,
  segment: ElementHeader,
  collector: MetadataCollector,
): Promise<ElementHeader[]> {
  const elements: ElementHeader[] = [];
  function addElement(element: ElementHeader | null): void {
    if (!element || elements.length > MAX_ELEMENT_COUNT) return;
    if (elements.every(({ data }) => data.offset !== element.data.offset)) elements.push(element);
  }

  let element = await readElementHeader(source, segment.data.offset);
  while (element && elements.length <= MAX_ELEMENT_COUNT) {
    elements.push(element);
    if (element.id === ELEMENT_IDS.cluster) break;
    element = await readElementHeader(source, getEndOffset(element));
  }
  collector.isIncomplete = isSegmentIncomplete(segment, elements[elements.length - 1], source.size);

  // A seek head can point to a second one, which this loop reaches after `addElement`.
  let hasIndexedTags = false;
  for (const seekHead of elements) {
    if (seekHead.id !== ELEMENT_IDS.seekHead) continue;
    const positions = await collector.tryReadBlock("Matroska SeekHead", () =>
      readSeekPositions(source, seekHead),
    );
    for (const position of collector.limitEntries(
      MATROSKA_BLOCK,
      positions ?? [],
      MAX_ELEMENT_COUNT,
    )) {
      const target = await readElementHeader(source, segment.data.offset + position);
      hasIndexedTags ||= target?.id === ELEMENT_IDS.tags;
      addElement(target);
    }
  }

  if (!hasIndexedTags) {
    addElement(await findLastElement(source, TAGS_TAIL_LENGTH, ELEMENT_IDS.tags, ELEMENT_IDS.tag));
  }
  return collector.limitEntries(MATROSKA_BLOCK, elements, MAX_ELEMENT_COUNT);
}

/** A live recording declares no size, so it is incomplete only if it ends before its first cluster. */
function isSegmentIncomplete(
  segment: ElementHeader,
  lastLeadingElement: ElementHeader | undefined,
  fileSize: number,
): boolean {
  if (Number.isFinite(segment.data.length)) return getEndOffset(segment) > fileSize;
  if (lastLeadingElement?.id === ELEMENT_IDS.cluster) return false;
  return !lastLeadingElement || getEndOffset(lastLeadingElement) + MAX_HEADER_SIZE > fileSize;
}

async function readSeekPositions(source: ByteSource, header: ElementHeader): Promise<number[]> {
  const seekHead = await MasterElement.read(source, header);
  return seekHead
    .listMasters(ELEMENT_IDS.seek)
    .filter((seek) => SEEK_TARGET_IDS.includes(seek.getUnsigned(ELEMENT_IDS.seekId)))
    .map((seek) => seek.getUnsigned(ELEMENT_IDS.seekPosition));
}

import { ByteReader } from "../../bytes/ByteReader";
import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import { readPrefix } from "../../bytes/rangeReads";
import {
  ELEMENT_IDS,
  type ElementHeader,
  findLastElement,
  getEndOffset,
  MasterElement,
  readElementHeader,
} from "./elements";

const MAX_LEADING_ELEMENT_COUNT = 64;
const CLUSTER_TAIL_LENGTH = 1536 * 1024;

interface BlockHeader {
  trackNumber: number;
  /** Relative to the cluster's timestamp. */
  timestamp: number;
}

/** Locates the first frame of `trackNumber` among the leading blocks of `cluster`. */
export async function locateFirstFrame(
  source: ByteSource,
  cluster: ElementHeader,
  trackNumber: number,
): Promise<ByteRange | null> {
  let element = await readElementHeader(source, cluster.data.offset);
  for (let elementCount = 0; element && elementCount < MAX_LEADING_ELEMENT_COUNT; elementCount++) {
    const { id, data } = element;
    if (id === ELEMENT_IDS.simpleBlock || id === ELEMENT_IDS.block) {
      const reader = await readPrefix(source, data);
      if (parseBlockHeader(reader).trackNumber === trackNumber) {
        return { offset: data.offset + reader.offset, length: data.length - reader.offset };
      }
    }
    const holdsBlocks = id === ELEMENT_IDS.blockGroup || id === ELEMENT_IDS.cluster;
    element = await readElementHeader(source, holdsBlocks ? data.offset : getEndOffset(element));
  }
  return null;
}

/** Returns the timestamp of the last block, or 0 if no cluster starts in the tail of the file. */
export async function readLastTimestamp(source: ByteSource): Promise<number> {
  const header = await findLastElement(
    source,
    CLUSTER_TAIL_LENGTH,
    ELEMENT_IDS.cluster,
    ELEMENT_IDS.timestamp,
  );
  if (!header) return 0;
  const { offset, length } = header.data;
  const cluster = new MasterElement(
    await source.readRange(offset, Math.min(length, source.size - offset)),
  );
  const blocks = [
    ...cluster.listBytes(ELEMENT_IDS.simpleBlock),
    ...cluster
      .listMasters(ELEMENT_IDS.blockGroup)
      .map((group) => group.getBytes(ELEMENT_IDS.block)),
  ];
  const lastBlockTimestamp = blocks.reduce(
    (latest, block) => Math.max(latest, parseBlockHeader(new ByteReader(block)).timestamp),
    0,
  );
  return cluster.getUnsigned(ELEMENT_IDS.timestamp) + lastBlockTimestamp;
}

/** Assumes a one-byte track number, which covers 126 tracks. */
function parseBlockHeader(reader: ByteReader): BlockHeader {
  const trackNumber = reader.readUint8() & 0x7f;
  const timestamp = (reader.readUint16BE() << 16) >> 16; // signed
  reader.skipBytes(1); // flags
  return { trackNumber, timestamp };
}

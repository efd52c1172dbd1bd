import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import { FormatError } from "../../errors";
import { assertEntryCount } from "../../limits";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { MAX_PAGE_SIZE, readPage } from "./pages";

const MAX_STREAM_COUNT = 64;
/** The identification header and the comment header. */
const HEADER_PACKET_COUNT = 2;

export interface LogicalStream {
  serialNumber: number;
  /** The file ranges of each complete header packet. */
  packets: ByteRange[][];
  /** The ranges of a header packet that continues on a later page. */
  pendingParts: ByteRange[];
}

/** Locates the header packets of every logical stream without reading them. */
export async function listLogicalStreams(
  source: ByteSource,
  collector: MetadataCollector,
): Promise<LogicalStream[]> {
  const streams: LogicalStream[] = [];
  await collector.tryReadBlock("Ogg", async () => {
    collector.isIncomplete = !(await addHeaderPages(source, streams));
  });
  return streams;
}

/** Returns false if the file ends before the first page of media data. */
async function addHeaderPages(source: ByteSource, streams: LogicalStream[]): Promise<boolean> {
  let offset = 0;
  let page = await readPage(source, offset);
  for (let pageCount = 1; page; pageCount++) {
    assertEntryCount(pageCount, "Ogg header page");
    const stream = findOrAddStream(streams, page.serialNumber);
    // Audio headers precede all media pages, but a long manifest packet can interleave with them.
    const hasHeaders =
      stream.packets.length === HEADER_PACKET_COUNT &&
      streams.every(({ packets }) => packets.length > 0);
    if (page.hasGranulePosition && hasHeaders) return true;

    for (const part of page.parts) {
      if (stream.packets.length === HEADER_PACKET_COUNT) break;
      stream.pendingParts.push(part);
      if (part.endsPacket) stream.packets.push(stream.pendingParts.splice(0));
    }
    offset = page.endOffset;
    page = await readPage(source, offset);
  }
  if (source.size - offset > MAX_PAGE_SIZE) throw new FormatError(`No page at offset ${offset}`);
  return false;
}

function findOrAddStream(streams: LogicalStream[], serialNumber: number): LogicalStream {
  const knownStream = streams.find((stream) => stream.serialNumber === serialNumber);
  if (knownStream) return knownStream;
  assertEntryCount(streams.length + 1, "Ogg stream", MAX_STREAM_COUNT);
  const stream = { serialNumber, packets: [], pendingParts: [] };
  streams.push(stream);
  return stream;
}

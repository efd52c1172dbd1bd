import { assertEntryCount } from "../../assertEntryCount";
import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import { FormatError } from "../../errors";
import { readPage } from "./pages";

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
export async function listLogicalStreams(source: ByteSource): Promise<LogicalStream[]> {
  const streams: LogicalStream[] = [];
  let page = await readPage(source, 0);
  for (let pageCount = 1; page; pageCount++) {
    assertEntryCount(pageCount, "Ogg header page");
    const stream = findOrAddStream(streams, page.serialNumber);
    // Audio headers precede all media pages, but a long manifest packet can interleave with them.
    const hasHeaders =
      stream.packets.length === HEADER_PACKET_COUNT &&
      streams.every(({ packets }) => packets.length > 0);
    if (page.hasGranulePosition && hasHeaders) break;

    for (const part of page.parts) {
      if (stream.packets.length === HEADER_PACKET_COUNT) break;
      stream.pendingParts.push(part);
      if (part.endsPacket) stream.packets.push(stream.pendingParts.splice(0));
    }
    page = await readPage(source, page.endOffset);
  }
  return streams;
}

function findOrAddStream(streams: LogicalStream[], serialNumber: number): LogicalStream {
  const knownStream = streams.find((stream) => stream.serialNumber === serialNumber);
  if (knownStream) return knownStream;
  if (streams.length === MAX_STREAM_COUNT) {
    throw new FormatError(`Ogg stream count exceeds limit ${MAX_STREAM_COUNT}`);
  }
  const stream = { serialNumber, packets: [], pendingParts: [] };
  streams.push(stream);
  return stream;
}

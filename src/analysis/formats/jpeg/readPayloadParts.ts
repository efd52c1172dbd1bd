import { ByteBudget } from "../../bytes/ByteBudget";
import type { ByteSource } from "../../bytes/ByteSource";
import { readMetadataBlock } from "../../bytes/readMetadataBlock";
import type { JpegSegment } from "./segments";

/** Reads the parts of a block that spans `segments`, omitting the header of each payload. */
export async function readPayloadParts(
  source: ByteSource,
  segments: JpegSegment[],
  getHeaderSize: (segment: JpegSegment) => number,
): Promise<Uint8Array[]> {
  const budget = new ByteBudget();
  const parts: Uint8Array[] = [];
  for (const segment of segments) {
    budget.consume(segment.payload.length);
    const payload = await readMetadataBlock(source, segment.payload);
    parts.push(payload.subarray(getHeaderSize(segment)));
  }
  return parts;
}

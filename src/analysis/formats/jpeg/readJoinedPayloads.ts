import type { ByteSource } from "../../bytes/ByteSource";
import { concatBytes } from "../../bytes/concatBytes";
import { readMetadataBlock } from "../../bytes/readMetadataBlock";
import { FormatError } from "../../errors";
import { MAX_METADATA_BLOCK_BYTES } from "../../limits";
import type { JpegSegment } from "./segments";

/** Reassembles a block that spans `segments`, omitting the header of each payload. */
export async function readJoinedPayloads(
  source: ByteSource,
  segments: JpegSegment[],
  getHeaderSize: (segment: JpegSegment) => number,
): Promise<Uint8Array> {
  const totalLength = segments.reduce((length, { payload }) => length + payload.length, 0);
  if (totalLength > MAX_METADATA_BLOCK_BYTES) {
    throw new FormatError(`Joined length ${totalLength} exceeds limit ${MAX_METADATA_BLOCK_BYTES}`);
  }
  const parts: Uint8Array[] = [];
  for (const segment of segments) {
    const payload = await readMetadataBlock(source, segment.payload);
    parts.push(payload.subarray(getHeaderSize(segment)));
  }
  return concatBytes(parts);
}

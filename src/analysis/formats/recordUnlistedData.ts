import type { ByteRange, ByteSource } from "../bytes/ByteSource";
import { MAX_ENTRY_COUNT } from "../limits";
import type { MetadataCollector } from "../metadata/MetadataCollector";

/** Fewer bytes cannot hold the header of a chunk or a box. */
const HEADER_SIZE = 8;

/** Records `part` if `remainder`, which follows a list of `entryCount` entries, is not padding. */
export async function recordUnlistedData(
  part: string,
  source: ByteSource,
  { remainder, entryCount }: { remainder: ByteRange; entryCount: number },
  collector: MetadataCollector,
): Promise<void> {
  if (remainder.length <= HEADER_SIZE) return;
  const header = await source.readRange(remainder.offset, HEADER_SIZE);
  if (header.every((byte) => byte === 0)) return;
  collector.skipPart(part, entryCount >= MAX_ENTRY_COUNT ? "too_many" : "malformed");
}

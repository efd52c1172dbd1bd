import type { ByteRange, ByteSource } from "./ByteSource";
import { concatBytes } from "./concatBytes";

/** Presents the concatenation of `segments` of `source` as a file of its own. */
export function createSegmentedSource(source: ByteSource, segments: ByteRange[]): ByteSource {
  const size = segments.reduce((sum, segment) => sum + segment.length, 0);

  async function readRange(offset: number, length: number): Promise<Uint8Array> {
    const parts: Uint8Array[] = [];
    let relativeOffset = offset;
    let remainingLength = length;
    for (const segment of segments) {
      if (remainingLength === 0) break;
      const partLength = Math.min(segment.length - relativeOffset, remainingLength);
      if (partLength > 0) {
        parts.push(await source.readRange(segment.offset + relativeOffset, partLength));
        remainingLength -= partLength;
      }
      relativeOffset = Math.max(0, relativeOffset - segment.length);
    }
    return concatBytes(parts);
  }

  return { size, readRange };
}

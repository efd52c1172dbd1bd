import { concatBytes } from "./byteArrays";

export interface ByteRange {
  offset: number;
  length: number;
}

/** Random access to a file. Callers must not modify the returned bytes. */
export interface ByteSource {
  readonly size: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

export function createMemorySource(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    async readRange(offset, length) {
      return bytes.subarray(offset, offset + length);
    },
  };
}

/** Presents `range` of `source` as a file of its own. */
export function createRangeSource(source: ByteSource, range: ByteRange): ByteSource {
  return {
    size: range.length,
    readRange: (offset, length) =>
      source.readRange(range.offset + offset, Math.max(0, Math.min(length, range.length - offset))),
  };
}

/** Presents the concatenation of `segments` of `source` as a file of its own. */
export function createSegmentedSource(source: ByteSource, segments: ByteRange[]): ByteSource {
  const size = segments.reduce((sum, segment) => sum + segment.length, 0);
  // Successive reads are close together, so each search starts at the previous segment.
  let segmentIndex = 0;
  let segmentStart = 0;

  /** Returns the range of `source` from `offset` to the end of its segment. */
  function locateOffset(offset: number): ByteRange | null {
    while (offset < segmentStart && segmentIndex > 0) {
      segmentIndex--;
      segmentStart -= segments[segmentIndex]?.length ?? 0;
    }
    for (let segment = segments[segmentIndex]; segment; segment = segments[++segmentIndex]) {
      const skippedLength = offset - segmentStart;
      if (skippedLength < segment.length) {
        return { offset: segment.offset + skippedLength, length: segment.length - skippedLength };
      }
      segmentStart += segment.length;
    }
    return null;
  }

  async function readRange(offset: number, length: number): Promise<Uint8Array> {
    const parts: Uint8Array[] = [];
    for (let readLength = 0; readLength < length;) {
      const range = locateOffset(offset + readLength);
      if (!range) break;
      const partLength = Math.min(range.length, length - readLength);
      parts.push(await source.readRange(range.offset, partLength));
      readLength += partLength;
    }
    return concatBytes(parts);
  }

  return { size, readRange };
}

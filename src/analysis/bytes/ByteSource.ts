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

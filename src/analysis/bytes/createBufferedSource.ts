import type { CheckCancellation } from "../cancellation";
import { FormatError } from "../errors";
import type { ByteSource } from "./ByteSource";

const SEQUENTIAL_READ_AHEAD_BYTES = 32 * 1024;
/** A parser that seeks often needs only a header before it seeks again. */
const SEEK_READ_AHEAD_BYTES = 4 * 1024;
const MAX_BUFFER_BYTES = 256 * 1024;
/** Parsers alternate between a table and the data that it points to, so one buffer is too few. */
const MAX_BUFFER_COUNT = 8;

interface BufferedSource extends ByteSource {
  /** Bytes read from the underlying source, including read-ahead. */
  readonly bytesRead: number;
}

interface ReadBuffer {
  offset: number;
  bytes: Uint8Array;
}

/** Coalesces nearby reads, since each read of `source` is a native call on the phone. */
export function createBufferedSource(
  source: ByteSource,
  checkCancellation: CheckCancellation,
): BufferedSource {
  const buffers: ReadBuffer[] = [];
  let lastEndOffset = 0;
  const bufferedSource = { size: source.size, bytesRead: 0, readRange };

  async function readRange(offset: number, requestedLength: number): Promise<Uint8Array> {
    if (offset < 0) throw new FormatError(`Read offset ${offset} is negative`);
    const length = Math.min(requestedLength, source.size - offset);
    if (length <= 0) return new Uint8Array(0);

    for (const buffer of buffers) {
      const startIndex = offset - buffer.offset;
      if (startIndex >= 0 && startIndex + length <= buffer.bytes.length) {
        return buffer.bytes.subarray(startIndex, startIndex + length);
      }
    }

    await checkCancellation();
    const isSequential = offset <= lastEndOffset && offset + length > lastEndOffset;
    const readAheadLength = isSequential ? SEQUENTIAL_READ_AHEAD_BYTES : SEEK_READ_AHEAD_BYTES;
    lastEndOffset = Math.min(offset + length + readAheadLength, source.size);
    const bytes = await source.readRange(offset, lastEndOffset - offset);
    bufferedSource.bytesRead += bytes.length;
    if (bytes.length <= MAX_BUFFER_BYTES) buffers.unshift({ offset, bytes });
    if (buffers.length > MAX_BUFFER_COUNT) buffers.pop();
    return bytes.subarray(0, length);
  }

  return bufferedSource;
}

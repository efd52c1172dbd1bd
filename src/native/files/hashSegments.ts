import type { ByteRange } from "../../analysis/bytes/ByteSource";
import type { HashSegment } from "../../analysis/bytes/Hasher";
import type { CheckCancellation } from "../../analysis/cancellation";

/** Bounds the memory in use, and the delay before a cancellation takes effect. */
const CHUNK_BYTES = 4 * 1024 * 1024;

/** An incremental hash that reads ranges of one file. */
export interface FileHash {
  update(bytes: Uint8Array): void;
  updateFromRange(range: ByteRange): Promise<void>;
  digest(): Uint8Array;
}

interface HashRequest {
  hash: FileHash;
  segments: HashSegment[];
  fileSize: number;
  checkCancellation: CheckCancellation;
  /** `fraction` is the end offset of the last hashed chunk, divided by `fileSize`. */
  onProgress?: (fraction: number) => void;
}

/** Ignores the part of a range that lies beyond `fileSize`. */
export async function hashSegments(request: HashRequest): Promise<Uint8Array> {
  const { hash, segments, fileSize, checkCancellation, onProgress } = request;

  for (const segment of segments) {
    if (ArrayBuffer.isView(segment)) {
      hash.update(segment);
      continue;
    }
    const endOffset = Math.min(segment.offset + segment.length, fileSize);
    for (let offset = segment.offset; offset < endOffset; offset += CHUNK_BYTES) {
      await checkCancellation();
      const length = Math.min(CHUNK_BYTES, endOffset - offset);
      await hash.updateFromRange({ offset, length });
      onProgress?.((offset + length) / fileSize);
    }
  }
  return hash.digest();
}

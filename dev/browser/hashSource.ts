import { sha256, sha384, sha512 } from "@noble/hashes/sha2.js";
import {
  type ByteSource,
  createMemorySource,
  createRangeSource,
} from "../../src/analysis/bytes/ByteSource";
import { createCancellationCheck } from "../../src/analysis/cancellation";
import type { HashRequest } from "../../src/native/files/createOpenedFile";

const CHUNK_BYTES = 2 * 1024 * 1024;
// Web Crypto has no incremental digest.
const HASH_FUNCTIONS = { "SHA-256": sha256, "SHA-384": sha384, "SHA-512": sha512 };

export async function hashSource(source: ByteSource, request: HashRequest): Promise<Uint8Array> {
  const checkCancellation = createCancellationCheck(request.signal);
  const hash = HASH_FUNCTIONS[request.algorithm].create();
  let hashedByteCount = 0;

  for (const segment of request.segments) {
    const segmentSource =
      "offset" in segment ? createRangeSource(source, segment) : createMemorySource(segment);
    for (let offset = 0; offset < segmentSource.size; offset += CHUNK_BYTES) {
      await checkCancellation();
      const chunk = await segmentSource.readRange(offset, CHUNK_BYTES);
      hash.update(chunk);
      hashedByteCount += chunk.length;
      request.onProgress?.(hashedByteCount);
    }
  }
  return hash.digest();
}

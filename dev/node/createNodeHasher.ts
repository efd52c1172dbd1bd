import { createHash } from "node:crypto";

import type { ByteSource } from "../../src/analysis/bytes/ByteSource";
import type { Hasher } from "../../src/analysis/bytes/Hasher";

const CHUNK_SIZE = 1024 * 1024;

export function createNodeHasher(source: ByteSource): Hasher {
  return {
    hashBytes: async (algorithm, bytes) =>
      new Uint8Array(createHash(algorithm).update(bytes).digest()),

    async hashSegments(algorithm, segments) {
      const hash = createHash(algorithm);
      for (const segment of segments) {
        if (ArrayBuffer.isView(segment)) {
          hash.update(segment);
          continue;
        }
        const endOffset = Math.min(segment.offset + segment.length, source.size);
        for (let offset = segment.offset; offset < endOffset; offset += CHUNK_SIZE) {
          hash.update(await source.readRange(offset, Math.min(CHUNK_SIZE, endOffset - offset)));
        }
      }
      return new Uint8Array(hash.digest());
    },
  };
}

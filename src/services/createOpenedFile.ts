import { bytesToHex } from "@noble/hashes/utils.js";
import { CryptoDigestAlgorithm, digest } from "expo-crypto";

import type { ByteRange, ByteSource } from "../analysis/bytes/ByteSource";
import type { HashAlgorithm, HashSegment } from "../analysis/bytes/Hasher";
import { type CheckCancellation, createCancellationCheck } from "../analysis/cancellation";
import type { OpenedFile } from "./FileService";

/** expo-crypto has one-shot digests only, so it needs the whole input in memory. */
const MAX_ONE_SHOT_BYTES = 32 * 1024 * 1024;

const DIGEST_ALGORITHMS: Record<HashAlgorithm, CryptoDigestAlgorithm> = {
  "SHA-256": CryptoDigestAlgorithm.SHA256,
  "SHA-384": CryptoDigestAlgorithm.SHA384,
  "SHA-512": CryptoDigestAlgorithm.SHA512,
};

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
async function hashSegments(request: HashRequest): Promise<Uint8Array> {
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

/** The operations that a platform provides for one file. */
interface PlatformFile {
  source: ByteSource;
  createHash(algorithm: HashAlgorithm): FileHash;
  close(): void;
}

async function hashBytes(algorithm: HashAlgorithm, bytes: Uint8Array): Promise<Uint8Array> {
  const input = bytes as Uint8Array<ArrayBuffer>;
  return new Uint8Array(await digest(DIGEST_ALGORITHMS[algorithm], input));
}

export function createOpenedFile(file: PlatformFile, signal: AbortSignal): OpenedFile {
  const { source, createHash, close } = file;
  const fileSize = source.size;
  const checkCancellation = createCancellationCheck(signal);

  async function hashWholeFile(onProgress: (fraction: number) => void): Promise<Uint8Array> {
    if (fileSize <= MAX_ONE_SHOT_BYTES) {
      await checkCancellation();
      const sha256 = await hashBytes("SHA-256", await source.readRange(0, fileSize));
      onProgress(1);
      return sha256;
    }
    const hash = createHash("SHA-256");
    const segments = [{ offset: 0, length: fileSize }];
    return hashSegments({ hash, segments, fileSize, checkCancellation, onProgress });
  }

  return {
    source,
    hasher: {
      hashBytes,
      hashSegments: (algorithm, segments) =>
        hashSegments({ hash: createHash(algorithm), segments, fileSize, checkCancellation }),
    },
    computeSha256: async (onProgress) => bytesToHex(await hashWholeFile(onProgress)),
    close,
  };
}

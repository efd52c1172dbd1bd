import { bytesToHex } from "@noble/hashes/utils.js";
import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import type { ByteSource } from "../../analysis/bytes/ByteSource";
import type { HashAlgorithm, HashSegment } from "../../analysis/bytes/Hasher";
import { createCancellationCheck } from "../../analysis/cancellation";
import type { OpenedFile } from "../../services/FileService";

/** expo-crypto has one-shot digests only, so it needs the whole input in memory. */
const MAX_ONE_SHOT_BYTES = 32 * 1024 * 1024;

const DIGEST_ALGORITHMS: Record<HashAlgorithm, CryptoDigestAlgorithm> = {
  "SHA-256": CryptoDigestAlgorithm.SHA256,
  "SHA-384": CryptoDigestAlgorithm.SHA384,
  "SHA-512": CryptoDigestAlgorithm.SHA512,
};

export interface HashRequest {
  algorithm: HashAlgorithm;
  segments: HashSegment[];
  signal: AbortSignal;
  onProgress?: (hashedByteCount: number) => void;
}

/** The operations that a platform provides for one file. */
export interface PlatformFile {
  source: ByteSource;
  /** Hashes in bounded memory. Rejects with CancelledError when `request.signal` aborts. */
  streamHash(request: HashRequest): Promise<Uint8Array>;
  close(): void;
}

async function hashBytes(algorithm: HashAlgorithm, bytes: Uint8Array): Promise<Uint8Array> {
  const input = bytes as Uint8Array<ArrayBuffer>;
  return new Uint8Array(await digest(DIGEST_ALGORITHMS[algorithm], input));
}

export function createOpenedFile(file: PlatformFile, signal: AbortSignal): OpenedFile {
  const { source, streamHash, close } = file;
  const checkCancellation = createCancellationCheck(signal);

  async function hashWholeFile(onProgress: (fraction: number) => void): Promise<Uint8Array> {
    if (source.size <= MAX_ONE_SHOT_BYTES) {
      return hashBytes("SHA-256", await source.readRange(0, source.size));
    }
    return streamHash({
      algorithm: "SHA-256",
      segments: [{ offset: 0, length: source.size }],
      signal,
      onProgress: (hashedByteCount) => onProgress(hashedByteCount / source.size),
    });
  }

  return {
    source,
    hasher: {
      hashBytes,
      hashSegments: (algorithm, segments) => streamHash({ algorithm, segments, signal }),
    },
    async computeSha256(onProgress) {
      const hash = await hashWholeFile(onProgress);
      await checkCancellation();
      onProgress(1);
      return bytesToHex(hash);
    },
    close,
  };
}

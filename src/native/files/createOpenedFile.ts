import { bytesToHex } from "@noble/hashes/utils.js";
import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import type { ByteSource } from "../../analysis/bytes/ByteSource";
import type { HashAlgorithm } from "../../analysis/bytes/Hasher";
import { createCancellationCheck } from "../../analysis/cancellation";
import type { OpenedFile } from "../../services/FileService";
import { type FileHash, hashSegments } from "./hashSegments";

/** expo-crypto has one-shot digests only, so it needs the whole input in memory. */
const MAX_ONE_SHOT_BYTES = 32 * 1024 * 1024;

const DIGEST_ALGORITHMS: Record<HashAlgorithm, CryptoDigestAlgorithm> = {
  "SHA-256": CryptoDigestAlgorithm.SHA256,
  "SHA-384": CryptoDigestAlgorithm.SHA384,
  "SHA-512": CryptoDigestAlgorithm.SHA512,
};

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

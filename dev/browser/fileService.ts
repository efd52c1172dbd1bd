import { sha256, sha384, sha512 } from "@noble/hashes/sha2.js";
import type { ByteSource } from "../../src/analysis/bytes/ByteSource";
import type { HashAlgorithm } from "../../src/analysis/bytes/Hasher";
import { createOpenedFile, type FileHash } from "../../src/services/createOpenedFile";
import type { FileService } from "../../src/services/FileService";
import { readBlob } from "./readBlob";

// Web Crypto has no incremental digest.
const HASH_FUNCTIONS = { "SHA-256": sha256, "SHA-384": sha384, "SHA-512": sha512 };

function createBlobSource(blob: Blob): ByteSource {
  return {
    size: blob.size,
    readRange: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}

function createSourceHash(source: ByteSource, algorithm: HashAlgorithm): FileHash {
  const hash = HASH_FUNCTIONS[algorithm].create();
  return {
    update: (bytes) => hash.update(bytes),
    async updateFromRange({ offset, length }) {
      hash.update(await source.readRange(offset, length));
    },
    digest: () => hash.digest(),
  };
}

/** Temporary files are blob: URIs. They end with the page, and a browser makes no backup. */
export function createBrowserFileService(): FileService {
  return {
    async openFile(uri, signal) {
      const source = createBlobSource(await readBlob(uri));
      return createOpenedFile(
        { source, createHash: (algorithm) => createSourceHash(source, algorithm), close() {} },
        signal,
      );
    },
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
    async deleteOrphanedFiles() {},
    async excludeStorageFromBackups() {},
  };
}

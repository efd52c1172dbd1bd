import type { ByteSource } from "../../src/analysis/bytes/ByteSource";
import { createOpenedFile } from "../../src/native/files/createOpenedFile";
import type { FileService } from "../../src/services/FileService";
import { hashSource } from "./hashSource";
import { readBlob } from "./readBlob";

function createBlobSource(blob: Blob): ByteSource {
  return {
    size: blob.size,
    readRange: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}

/** Temporary files are blob: URIs. They end with the page, and a browser makes no backup. */
export function createBrowserFileService(): FileService {
  return {
    async openFile(uri, signal) {
      const source = createBlobSource(await readBlob(uri));
      return createOpenedFile(
        { source, streamHash: (request) => hashSource(source, request), close() {} },
        signal,
      );
    },
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
    async deleteLeftoverFiles() {},
    async excludeStorageFromBackups() {},
  };
}

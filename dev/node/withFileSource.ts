import { closeSync, fstatSync, openSync, readSync } from "node:fs";

import type { ByteSource } from "../../src/analysis/bytes/ByteSource";

/** Keeps `filePath` open while `callback` runs. Reads are synchronous, as they are on the phone. */
export async function withFileSource<Result>(
  filePath: string,
  callback: (source: ByteSource) => Promise<Result>,
): Promise<Result> {
  const fileDescriptor = openSync(filePath, "r");
  try {
    const { size } = fstatSync(fileDescriptor);
    return await callback({
      size,
      async readRange(offset, length) {
        const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
        if (bytes.length === 0) return bytes;
        return bytes.subarray(0, readSync(fileDescriptor, bytes, 0, bytes.length, offset));
      },
    });
  } finally {
    closeSync(fileDescriptor);
  }
}

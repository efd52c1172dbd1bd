import { File, FileMode } from "expo-file-system";
import type { ByteSource } from "../../analysis/bytes/ByteSource";

interface FileSource {
  source: ByteSource;
  close(): void;
}

export function openFileSource(uri: string): FileSource {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  const { size } = file;

  async function readRange(offset: number, length: number): Promise<Uint8Array> {
    // A malformed file can declare an offset or length that overflows the native integer types.
    const availableLength = Math.min(length, size - offset);
    if (availableLength <= 0) return new Uint8Array(0);
    handle.offset = offset;
    return handle.readBytes(availableLength);
  }

  return { source: { size, readRange }, close: () => handle.close() };
}

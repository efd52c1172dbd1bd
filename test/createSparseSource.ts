import type { ByteSource } from "../src/analysis/bytes/ByteSource";

/** A file of `parts`, where a number stands for that many zero bytes that are never allocated. */
export function createSparseSource(parts: (Uint8Array | number)[]): ByteSource {
  const segments: { offset: number; bytes: Uint8Array }[] = [];
  let size = 0;
  for (const part of parts) {
    if (typeof part !== "number") segments.push({ offset: size, bytes: part });
    size += typeof part === "number" ? part : part.length;
  }

  async function readRange(offset: number, length: number) {
    const result = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
    for (const segment of segments) {
      const startIndex = segment.offset - offset;
      if (startIndex >= result.length || startIndex + segment.bytes.length <= 0) continue;
      const bytes = segment.bytes.subarray(Math.max(0, -startIndex), result.length - startIndex);
      result.set(bytes, Math.max(0, startIndex));
    }
    return result;
  }

  return { size, readRange };
}

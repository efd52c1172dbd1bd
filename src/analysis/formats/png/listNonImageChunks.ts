import type { ByteSource } from "../../bytes/ByteSource";
import { MAX_ENTRY_COUNT } from "../../limits";
import { PNG_SIGNATURE, type PngChunk, readNextChunks } from "./chunks";

/** Lists the chunks other than IDAT. Writers append text after the image data, and after IEND. */
export async function listNonImageChunks(source: ByteSource): Promise<PngChunk[]> {
  const chunks: PngChunk[] = [];
  let offset = PNG_SIGNATURE.length;
  while (offset < source.size && chunks.length < MAX_ENTRY_COUNT) {
    const nextChunks = await readNextChunks(source, offset);
    const lastChunk = nextChunks[nextChunks.length - 1];
    if (!lastChunk) break;
    chunks.push(...nextChunks);
    offset = isSameImageChunkSize(lastChunk, chunks[chunks.length - 2])
      ? await skipImageData(source, lastChunk)
      : lastChunk.endOffset;
  }
  return chunks.filter(({ type }) => type !== "IDAT");
}

/**
 * Returns an offset up to which only image data follows `chunk`. IDAT chunks are consecutive and
 * encoders write hundreds of one size, so such a chunk many strides ahead accounts for all between.
 */
async function skipImageData(source: ByteSource, chunk: PngChunk): Promise<number> {
  const stride = chunk.endOffset - chunk.offset;
  const maxStrideCount = Math.floor((source.size - chunk.endOffset) / stride);
  for (let strideCount = maxStrideCount; strideCount > 1; strideCount >>= 1) {
    const [laterChunk] = await readNextChunks(source, chunk.offset + strideCount * stride);
    if (isSameImageChunkSize(chunk, laterChunk)) return chunk.endOffset + strideCount * stride;
  }
  return chunk.endOffset;
}

function isSameImageChunkSize(chunk: PngChunk, other: PngChunk | undefined): boolean {
  return chunk.type === "IDAT" && other?.type === "IDAT" && chunk.data.length === other.data.length;
}
